import type { Microphone } from "@/src/platform/audio/Microphone";
import { captureVoice, RELEASE_DELAY_MS } from "@/src/services/audio/captureVoice";
import { synthesizeSilence } from "@/test/audio/synthesize";
import { createFakeMicrophone } from "@/test/fakes/fakeMicrophone";

const MAX_DURATION_MS = 15_050;
const SAMPLE_RATE = 48_000;

/** Delivers a buffer every 100 ms of fake time. */
const streamingMicrophone: Microphone = {
  ...createFakeMicrophone(),
  captureAudio: ({ signal, onSamples }) =>
    new Promise((resolve) => {
      const timer = setInterval(
        () => onSamples(synthesizeSilence(100, SAMPLE_RATE), SAMPLE_RATE),
        100,
      );
      signal.addEventListener("abort", () => {
        clearInterval(timer);
        resolve("stopped");
      });
    }),
};

function startCapture(
  microphone = streamingMicrophone,
  abortedSignals: { signal?: AbortSignal; stopSignal?: AbortSignal } = {},
) {
  const cancelController = new AbortController();
  const stopController = new AbortController();
  const onFrames = jest.fn();
  const outcome = captureVoice(microphone, {
    signal: cancelController.signal,
    stopSignal: stopController.signal,
    maxDurationMs: MAX_DURATION_MS,
    onFrames,
    ...abortedSignals,
  });
  return { outcome, onFrames, cancelController, stopController };
}

async function captureForDuration(holdMs: number) {
  const { outcome, stopController } = startCapture();
  await jest.advanceTimersByTimeAsync(holdMs);
  stopController.abort();
  await jest.advanceTimersByTimeAsync(RELEASE_DELAY_MS);
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("keeps the two buffers that follow the release", async () => {
  expect(await captureForDuration(1000)).toHaveProperty("audio.chunks.length", 12);
});

test("reports the sample rate that the device chose", async () => {
  expect(await captureForDuration(1000)).toHaveProperty("audio.sampleRate", SAMPLE_RATE);
});

test("rejects a tap as too short", async () => {
  expect(await captureForDuration(130)).toEqual({ status: "tooShort" });
});

test("ends at maxDurationMs", async () => {
  const { outcome } = startCapture();

  await jest.advanceTimersByTimeAsync(MAX_DURATION_MS);

  expect(await outcome).toHaveProperty("audio.chunks.length", 150);
});

test("a release after maxDurationMs starts no timer", async () => {
  const { outcome, stopController } = startCapture();

  await jest.advanceTimersByTimeAsync(MAX_DURATION_MS);
  stopController.abort();
  await outcome;

  expect(jest.getTimerCount()).toBe(0);
});

test("reports every buffer at first, and fewer as the recording grows", async () => {
  const { onFrames } = startCapture();

  await jest.advanceTimersByTimeAsync(1500);
  expect(onFrames).toHaveBeenCalledTimes(15);

  await jest.advanceTimersByTimeAsync(MAX_DURATION_MS);
  expect(onFrames.mock.calls.length).toBeLessThan(60);
});

test("cancellation during the release delay discards the capture at once", async () => {
  const { outcome, stopController, cancelController } = startCapture();
  await jest.advanceTimersByTimeAsync(1000);

  stopController.abort();
  cancelController.abort();

  expect(await outcome).toEqual({ status: "cancelled" });
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ["signal", "cancelled"],
  ["stopSignal", "tooShort"],
])("does not open the microphone if %s has already aborted", async (signalName, expectedStatus) => {
  const microphone = { ...streamingMicrophone, captureAudio: jest.fn() };

  const { outcome } = startCapture(microphone, { [signalName]: AbortSignal.abort() });

  expect(await outcome).toEqual({ status: expectedStatus });
  expect(microphone.captureAudio).not.toHaveBeenCalled();
});

test("a microphone that delivers nothing until maxDurationMs has failed", async () => {
  const microphone = createFakeMicrophone();
  microphone.queuedSignals.push(new Float32Array());

  const { outcome } = startCapture(microphone);
  await jest.advanceTimersByTimeAsync(MAX_DURATION_MS);

  expect(await outcome).toEqual({ status: "failed" });
});

test("reports a revoked permission", async () => {
  const microphone = createFakeMicrophone();
  microphone.permission = "denied";

  expect(await startCapture(microphone).outcome).toEqual({ status: "permissionDenied" });
});
