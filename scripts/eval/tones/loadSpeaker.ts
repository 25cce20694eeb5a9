import sortBy from "lodash/sortBy";
import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { getSyllableTone, removeTones } from "@/src/domain/jyutping/syllable";
import { type Tone, TONES } from "@/src/domain/jyutping/tones";

import { decodeWav, type Recording } from "./decodeWav";

type Clip = {
  recording: Recording;
  /** Jyutping without its tone. */
  syllable: string;
  /** For scoring only. */
  labelledTone: Tone;
};

export type SpeakerClips = { setupRecordings: Recording[]; clips: Clip[] };

const SETUP_FILE_NAMES = TONES.map((tone) => `si${tone}.wav`);

function loadClip(filePath: string): Clip {
  try {
    const jyutping = path.basename(filePath, ".wav");
    const labelledTone = getSyllableTone(jyutping);
    if (labelledTone === null) throw new Error("Expected a file name such as maa5.wav.");
    const recording = decodeWav(readFileSync(filePath));
    return { recording, syllable: removeTones(jyutping), labelledTone };
  } catch (error) {
    throw new Error(`Cannot load ${filePath}: ${(error as Error).message}`, { cause: error });
  }
}

function hashAudio({ recording }: Clip): string {
  return createHash("sha256").update(recording.samples).digest("hex");
}

/** Orders by toneless syllable and then by audio, because the order of file names reveals tones. */
function loadClips(directory: string, fileNames: string[]): Clip[] {
  const clips = fileNames.map((fileName) => loadClip(path.join(directory, fileName)));
  return sortBy(clips, "syllable", hashAudio);
}

export function loadSpeaker(directory: string): SpeakerClips {
  const fileNames = readdirSync(directory).filter(
    (fileName) => fileName.endsWith(".wav") && !SETUP_FILE_NAMES.includes(fileName),
  );
  if (fileNames.length === 0) {
    throw new Error(`${directory} has no <jyutping>.wav file other than si1.wav to si6.wav.`);
  }
  return {
    setupRecordings: loadClips(directory, SETUP_FILE_NAMES).map((clip) => clip.recording),
    clips: loadClips(directory, fileNames),
  };
}
