import {
  AudioModule,
  type AudioStream,
  type AudioStreamBuffer,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from "expo-audio";
import PQueue from "p-queue";

import { restorePlaybackMode } from "./audioMode";
import type { CaptureOutcome, CaptureRequest, Microphone } from "./Microphone";
import { toPermissionStatus } from "./toPermissionStatus";

/** iOS sends float32 on its fallback path whatever the encoding, so no other encoding is safe. */
const STREAM_OPTIONS = { sampleRate: 16_000, channels: 1, encoding: "float32" };
const START_TIMEOUT_MS = 5000;
/** A phone call or a route change ends the buffers, with no event of its own. */
const BUFFER_TIMEOUT_MS = 2000;

function copyFirstChannel({ data, channels }: AudioStreamBuffer): Float32Array {
  const samples = new Float32Array(data);
  return channels === 1 ? samples.slice() : samples.filter((_, index) => index % channels === 0);
}

function forwardBuffers(
  stream: AudioStream,
  { signal, onSamples }: CaptureRequest,
): Promise<CaptureOutcome> {
  return new Promise((resolve) => {
    function settleCapture(outcome: CaptureOutcome): void {
      clearTimeout(timer);
      subscription.remove();
      signal.removeEventListener("abort", handleAbort);
      resolve(outcome);
    }
    const handleAbort = (): void => settleCapture("stopped");
    let timer = setTimeout(() => settleCapture("failed"), START_TIMEOUT_MS);

    const subscription = stream.addListener("audioStreamBuffer", (buffer) => {
      clearTimeout(timer);
      timer = setTimeout(() => settleCapture("failed"), BUFFER_TIMEOUT_MS);
      onSamples(copyFirstChannel(buffer), buffer.sampleRate);
    });

    // `stop` does nothing until `start` has finished, so an earlier abort has to wait for it.
    stream.start().then(
      () => (signal.aborted ? handleAbort() : signal.addEventListener("abort", handleAbort)),
      () => settleCapture("failed"),
    );
  });
}

async function captureAudio(request: CaptureRequest): Promise<CaptureOutcome> {
  const { granted } = await getRecordingPermissionsAsync();
  if (!granted) return "permissionDenied";
  if (request.signal.aborted) return "stopped";

  const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
  try {
    const outcome = await forwardBuffers(stream, request);
    stream.stop();
    return outcome;
  } finally {
    stream.release();
    await restorePlaybackMode();
  }
}

export function createExpoMicrophone(): Microphone {
  // Restoring playback after one capture would cut off a capture that had already started.
  const queue = new PQueue({ concurrency: 1 });
  return {
    getPermission: () => getRecordingPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => requestRecordingPermissionsAsync().then(toPermissionStatus),
    captureAudio: (request) => queue.add(() => captureAudio(request)).catch(() => "failed"),
  };
}
