import meanBy from "lodash/meanBy";
import without from "lodash/without";

import { type Tone, TONES } from "@/src/domain/jyutping/tones";
import { adaptProfile } from "@/src/domain/pitch/adaptProfile";
import { calibrateVoice } from "@/src/domain/pitch/calibrateVoice";
import { classifyTone } from "@/src/domain/pitch/classifyTone";
import { createPitchTracker, type PitchFrame } from "@/src/domain/pitch/createPitchTracker";

import type { Recording } from "./decodeWav";
import type { SpeakerClips } from "./loadSpeaker";
import { addNoise, resampleSignal } from "./signals";

export type Conditions = {
  /** White noise on every recording, those of the set-up included. */
  snrDb?: number;
  /** A pitch shift that grows evenly from 0 at the set-up to this value at the last clip. */
  driftSemitones?: number;
  sampleRate?: number;
};

export type ClipResult = { labelledTone: Tone; heardTones: Tone[] };

type Summary = {
  clipCount: number;
  accuracy: number;
  trueAcceptRate: number;
  trueRejectRate: number;
};

function trackRecording(
  recording: Recording,
  { snrDb, sampleRate = recording.sampleRate }: Conditions,
  shiftSemitones: number,
  noiseSeed: number,
): PitchFrame[] {
  const ratio = sampleRate / recording.sampleRate / 2 ** (shiftSemitones / 12);
  const cleanSamples = resampleSignal(recording.samples, ratio);
  const samples = snrDb === undefined ? cleanSamples : addNoise(cleanSamples, snrDb, noiseSeed);
  return createPitchTracker().addSamples(samples, sampleRate);
}

/** Runs the set-up and then every clip as one practice session. */
export function evaluateSpeaker(
  { setupRecordings, clips }: SpeakerClips,
  conditions: Conditions,
): ClipResult[] {
  const initialProfile = calibrateVoice(
    setupRecordings.map((recording, index) =>
      trackRecording(recording, conditions, 0, clips.length + index),
    ),
  );
  if (!initialProfile) throw new Error("Too few of si1.wav to si6.wav contain a voice.");

  let profile = initialProfile;
  return clips.map(({ recording, syllable, labelledTone }, index) => {
    const shiftSemitones = ((conditions.driftSemitones ?? 0) * (index + 1)) / clips.length;
    const frames = trackRecording(recording, conditions, shiftSemitones, index);
    const verdict = classifyTone(frames, syllable, profile);
    if (verdict) profile = adaptProfile(profile, verdict);
    return { labelledTone, heardTones: verdict?.tones ?? [] };
  });
}

/** No verdict is wrong. "Between" accepts both tones, and is accurate if its first tone is right. */
export function summarizeResults(results: ClipResult[]): Summary {
  const falseAcceptsPerClip = meanBy(
    results,
    (result) => without(result.heardTones, result.labelledTone).length,
  );
  return {
    clipCount: results.length,
    accuracy: meanBy(results, (result) => Number(result.heardTones[0] === result.labelledTone)),
    trueAcceptRate: meanBy(results, (result) =>
      Number(result.heardTones.includes(result.labelledTone)),
    ),
    trueRejectRate: 1 - falseAcceptsPerClip / (TONES.length - 1),
  };
}
