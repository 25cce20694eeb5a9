import { readScenario, type Scenario, waitWhileStalled } from "@/dev/scenario";
import type { Tone } from "@/src/domain/jyutping/tones";
import type { Microphone } from "@/src/platform/audio/Microphone";
import { waitForDelay } from "@/src/services/audio/waitForDelay";
import {
  joinSignals,
  NATIVE_CONTOURS,
  SAMPLE_RATE,
  synthesizeHum,
  synthesizeSilence,
  synthesizeTone,
  synthesizeUtterance,
  synthesizeVoice,
} from "@/test/audio/synthesize";

import { simulatedPermission } from "./simulatedPermission";
import { showSimulationLabel } from "./simulationLabel";

type SimulatedInput = Exclude<Scenario["microphone"], "real" | "stalled">;

const BUFFER_MS = 100;
const BUFFER_LENGTH = (SAMPLE_RATE * BUFFER_MS) / 1000;
/** The tones of 我要一個菠蘿包. */
const SENTENCE_TONES: Tone[] = [5, 3, 1, 3, 1, 4, 1];

function synthesizeSentence(): Float32Array {
  const signals = SENTENCE_TONES.flatMap((tone) => [
    synthesizeSilence(90),
    synthesizeVoice(NATIVE_CONTOURS[tone], { durationMs: 240 }),
  ]);
  return joinSignals(...signals, synthesizeSilence(200));
}

const SYNTHESIZERS: Record<Exclude<SimulatedInput, "failing">, () => Float32Array> = {
  tone1: () => synthesizeTone(1),
  tone2: () => synthesizeTone(2),
  tone3: () => synthesizeTone(3),
  tone4: () => synthesizeTone(4),
  tone5: () => synthesizeTone(5),
  tone6: () => synthesizeTone(6),
  between2And5: () => synthesizeUtterance([-1.45, -2.35, -1.85, -0.1, 1.7]),
  unlikeAnyTone: () => synthesizeUtterance([6, 5, -5, -6, 6]),
  sentence: synthesizeSentence,
  silence: () => synthesizeSilence(800),
  mainsHum: () => synthesizeHum(100, 800),
  tooShort: () => synthesizeSilence(200),
};

function createSimulatedMicrophone(input: SimulatedInput): Microphone {
  return {
    ...simulatedPermission,
    async captureAudio({ signal, onSamples }) {
      showSimulationLabel("Synthesised microphone input: it does not hear you");
      if (readScenario().permission !== "granted") return "permissionDenied";
      if (input === "failing") return "failed";

      // An early release delivers the remainder at once, so the result never depends on timing.
      const samples = SYNTHESIZERS[input]();
      for (let offset = 0; offset < samples.length; offset += BUFFER_LENGTH) {
        await waitForDelay(BUFFER_MS, signal);
        onSamples(samples.slice(offset, offset + BUFFER_LENGTH), SAMPLE_RATE);
      }
      while (!signal.aborted) await waitForDelay(BUFFER_MS, signal);
      await waitWhileStalled("microphone");
      return "stopped";
    },
  };
}

/** `realMicrophone` keeps the browser's own permission; synthesised input follows the scenario's. */
export function applyMicrophoneScenario(realMicrophone: Microphone): Microphone {
  async function selectMicrophone(): Promise<Microphone> {
    const input = await waitWhileStalled("microphone");
    return input === "real" ? realMicrophone : createSimulatedMicrophone(input);
  }

  return {
    getPermission: async () => (await selectMicrophone()).getPermission(),
    requestPermission: async () => (await selectMicrophone()).requestPermission(),
    captureAudio: async (request) => (await selectMicrophone()).captureAudio(request),
  };
}
