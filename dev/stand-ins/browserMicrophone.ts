import type { CaptureOutcome, CaptureRequest, Microphone } from "@/src/platform/audio/Microphone";
import type { PermissionStatus } from "@/src/platform/audio/MicrophonePermission";

/** Voice processing treats a held level tone as noise and fades it out. */
const CONSTRAINTS = {
  audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
};
const SAMPLE_RATE = 16_000;
const PERMISSION_STATUSES: Record<PermissionState, PermissionStatus> = {
  granted: "granted",
  prompt: "undetermined",
  denied: "denied",
};

const PROCESSOR_NAME = "microphone-capture";
/** Collects twelve 128-sample blocks, about 100 ms, into each message. */
const PROCESSOR_SOURCE = `
  registerProcessor("${PROCESSOR_NAME}", class extends AudioWorkletProcessor {
    samples = [];
    process([[block = []]]) {
      this.samples.push(...block);
      if (this.samples.length >= 12 * 128) {
        this.port.postMessage(Float32Array.from(this.samples.splice(0)));
      }
      return true;
    }
  });`;

async function getPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: "microphone" });
  return PERMISSION_STATUSES[state];
}

function stopTracks(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

function waitForEnd(stream: MediaStream, signal: AbortSignal): Promise<CaptureOutcome> {
  return new Promise((resolve) => {
    if (signal.aborted) resolve("stopped");
    signal.addEventListener("abort", () => resolve("stopped"));
    stream.getTracks()[0].addEventListener("ended", () => resolve("failed"));
  });
}

async function captureAudio({ signal, onSamples }: CaptureRequest): Promise<CaptureOutcome> {
  if ((await getPermission()) !== "granted") return "permissionDenied";

  const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  try {
    await context.audioWorklet.addModule(
      `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`,
    );
    const processor = new AudioWorkletNode(context, PROCESSOR_NAME, { numberOfOutputs: 0 });
    processor.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
      if (!signal.aborted) onSamples(data, context.sampleRate);
    };
    context.createMediaStreamSource(stream).connect(processor);
    return await waitForEnd(stream, signal);
  } finally {
    stopTracks(stream);
    await context.close();
  }
}

export function createBrowserMicrophone(): Microphone {
  return {
    getPermission,
    async requestPermission() {
      // A refusal rejects, and the permission state then reports it.
      await navigator.mediaDevices.getUserMedia(CONSTRAINTS).then(stopTracks, () => undefined);
      return getPermission();
    },
    captureAudio: (request) => captureAudio(request).catch(() => "failed"),
  };
}
