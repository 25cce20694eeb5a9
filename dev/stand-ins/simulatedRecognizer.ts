import { readScenario, type Scenario, waitWhileStalled } from "@/dev/scenario";
import { encodeWav } from "@/src/domain/audio/encodeWav";
import type { FileStore } from "@/src/platform/files/FileStore";
import type {
  RecognitionFailure,
  RecognitionOptions,
  Recognizer,
} from "@/src/platform/speech/Recognizer";
import { waitForDelay } from "@/src/services/audio/waitForDelay";

import { simulatedPermission } from "./simulatedPermission";
import { showSimulationLabel } from "./simulationLabel";

const TICK_MS = 80;
const TICKS_PER_CHARACTER = 3;
const SAMPLE_RATE = 16_000;

const IMMEDIATE_FAILURES: Partial<Record<Scenario["recognizer"], RecognitionFailure>> = {
  interrupted: "cancelled",
  offline: "offline",
  unavailable: "unavailable",
  failing: "failed",
};

/** Common characters, each with another that differs from it only in tone. */
const TONE_MISTAKES: Record<string, string> = {
  你: "尼",
  我: "餓",
  好: "號",
  想: "上",
  買: "賣",
  係: "喺",
  佢: "區",
  早: "做",
  有: "油",
  一: "日",
  該: "改",
  去: "許",
};

function createTranscript(targetText: string, scenario: Scenario["recognizer"]): string[] {
  const characters: string[] = targetText.match(/\p{Letter}/gu) ?? [];
  if (scenario === "nothingHeard") return [];
  if (scenario === "halfHeard") return characters.slice(0, Math.ceil(characters.length / 2));
  if (scenario === "misheard") return ["咦", ...characters.slice(0, 2), ..."唔知"];
  if (scenario !== "toneMistake") return characters;

  const mistakeIndex = characters.findLastIndex((character) => character in TONE_MISTAKES);
  return characters.map((character, index) =>
    index === mistakeIndex ? TONE_MISTAKES[character] : character,
  );
}

async function reportUntilStopped(
  characters: string[],
  options: RecognitionOptions,
): Promise<void> {
  for (let tick = 0; !options.signal.aborted && !options.stopSignal.aborted; tick++) {
    const heardCount = Math.floor(tick / TICKS_PER_CHARACTER);
    options.onLevel(characters.length > 0 ? 0.25 + 0.75 * Math.abs(Math.sin(tick)) : 0);
    options.onTranscript(characters.slice(0, heardCount).join(""));
    await waitForDelay(TICK_MS, options.stopSignal);
  }
}

/** One second of a quiet 220 Hz tone. */
export function createRecording(): Uint8Array {
  const samples = Float32Array.from(
    { length: SAMPLE_RATE },
    (_, index) => 0.1 * Math.sin((2 * Math.PI * 220 * index) / SAMPLE_RATE),
  );
  return encodeWav([samples], SAMPLE_RATE);
}

/** Never listens: it derives its transcript from the target and the selected scenario. */
export function createSimulatedRecognizer(files: FileStore): Recognizer {
  return {
    ...simulatedPermission,
    isAvailable: async () => readScenario().recognizer !== "unavailable",
    canDownloadOfflineModel: async () => readScenario().recognizer === "offline",
    downloadOfflineModel: () => waitWhileStalled("modelDownload"),

    async recognizeSpeech(options) {
      showSimulationLabel("Simulated recogniser: it does not hear you");
      const scenario = readScenario().recognizer;
      const failure = IMMEDIATE_FAILURES[scenario];
      if (failure) return { status: failure };

      const characters = createTranscript(options.targetText, scenario);
      await reportUntilStopped(characters, options);
      if (!options.signal.aborted) await waitWhileStalled("recognizer");
      if (options.signal.aborted) return { status: "cancelled" };
      if (readScenario().permission === "denied") return { status: "permissionDenied" };
      if (characters.length === 0) return { status: "noSpeech" };

      const hasRecording = scenario !== "noRecording";
      if (hasRecording) await files.writeBytes(options.recordingPath, createRecording());
      return { status: "recognized", transcript: characters.join(""), hasRecording };
    },
  };
}
