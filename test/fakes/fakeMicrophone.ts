import type { Tone } from "@/src/domain/jyutping/tones";
import type { Microphone } from "@/src/platform/audio/Microphone";
import type { PermissionStatus } from "@/src/platform/audio/MicrophonePermission";
import { SAMPLE_RATE, synthesizeSilence, synthesizeTone } from "@/test/audio/synthesize";

/** A test scripts the microphone by assigning these fields. */
type FakeMicrophone = Microphone & {
  permission: PermissionStatus;
  /** The learner's answer to the permission prompt. */
  promptAnswer: PermissionStatus;
  /** One signal at `SAMPLE_RATE` per capture. A capture without one records silence. */
  queuedSignals: (Float32Array | "failed")[];
  /** Queues one native-like utterance of each of `tones`. */
  queueTones(...tones: Tone[]): void;
  isCapturing: boolean;
};

const BUFFER_LENGTH = SAMPLE_RATE / 10;

/** Delivers a whole signal at once, in 100 ms buffers, and resolves when the capture is aborted. */
export function createFakeMicrophone(): FakeMicrophone {
  const microphone: FakeMicrophone = {
    permission: "granted",
    promptAnswer: "granted",
    queuedSignals: [],
    isCapturing: false,

    queueTones(...tones) {
      microphone.queuedSignals.push(...tones.map((tone) => synthesizeTone(tone)));
    },

    getPermission: async () => microphone.permission,
    async requestPermission() {
      if (microphone.permission === "undetermined") microphone.permission = microphone.promptAnswer;
      return microphone.permission;
    },

    async captureAudio({ signal, onSamples }) {
      if ((await microphone.getPermission()) !== "granted") return "permissionDenied";
      const samples = microphone.queuedSignals.shift() ?? synthesizeSilence(500);
      if (samples === "failed") return "failed";

      microphone.isCapturing = true;
      for (let offset = 0; offset < samples.length && !signal.aborted; offset += BUFFER_LENGTH) {
        onSamples(samples.slice(offset, offset + BUFFER_LENGTH), SAMPLE_RATE);
      }
      if (!signal.aborted)
        await new Promise((resolve) => signal.addEventListener("abort", resolve));
      microphone.isCapturing = false;
      return "stopped";
    },
  };
  return microphone;
}
