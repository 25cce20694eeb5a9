import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";

import { createExpoMicrophone } from "@/src/platform/audio/expoMicrophone";

jest.mock("expo-audio", () => ({
  AudioModule: { AudioStream: jest.fn() },
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const START_DELAY_MS = 50;
let nativeCalls;
let listeners;
let startError;

/** Like the Swift and Kotlin classes, ignores `stop` until `start` has finished. */
function createNativeStream() {
  let isStreaming = false;
  return {
    addListener(eventName, listener) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
    async start() {
      await new Promise((resolve) => setTimeout(resolve, START_DELAY_MS));
      if (startError) throw startError;
      isStreaming = true;
      nativeCalls.push("start");
    },
    stop: () => isStreaming && nativeCalls.push("stop"),
    release: () => nativeCalls.push("release"),
  };
}

function emitBuffer(samples, sampleRate = 16_000, channels = 1) {
  listeners.get("audioStreamBuffer")?.({
    data: Float32Array.from(samples).buffer,
    sampleRate,
    channels,
  });
}

async function startCapture(microphone = createExpoMicrophone(), elapsedMs = START_DELAY_MS) {
  const controller = new AbortController();
  const onSamples = jest.fn();
  const outcome = microphone.captureAudio({ signal: controller.signal, onSamples });
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return { controller, onSamples, outcome };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  nativeCalls = [];
  listeners = new Map();
  startError = null;
  AudioModule.AudioStream.mockImplementation(createNativeStream);
  getRecordingPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  setAudioModeAsync.mockImplementation(async () => nativeCalls.push("restore"));
});

afterEach(() => jest.useRealTimers());

test("requests mono float32", async () => {
  await startCapture();

  expect(AudioModule.AudioStream).toHaveBeenCalledWith(
    expect.objectContaining({ channels: 1, encoding: "float32" }),
  );
});

test("reports the sample rate that the device chose", async () => {
  const { onSamples } = await startCapture();
  emitBuffer([0.5, -0.25], 44_100);

  expect(onSamples).toHaveBeenCalledWith(Float32Array.of(0.5, -0.25), 44_100);
});

test("delivers the first channel of a stereo buffer", async () => {
  const { onSamples } = await startCapture();
  emitBuffer([0.5, 1, -0.25, 1], 48_000, 2);

  expect(onSamples).toHaveBeenCalledWith(Float32Array.of(0.5, -0.25), 48_000);
});

test("frees the stream and then restores playback when the signal aborts", async () => {
  const { controller, outcome } = await startCapture();
  controller.abort();

  expect(await outcome).toBe("stopped");
  expect(nativeCalls).toEqual(["start", "stop", "release", "restore"]);
});

test("delivers no samples after the signal aborts", async () => {
  const { controller, onSamples } = await startCapture();
  controller.abort();
  emitBuffer([0.5]);

  expect(onSamples).not.toHaveBeenCalled();
});

test("stops a stream that was still starting when the signal aborted", async () => {
  const { controller, outcome } = await startCapture(createExpoMicrophone(), 10);
  controller.abort();
  await jest.advanceTimersByTimeAsync(START_DELAY_MS);

  expect(await outcome).toBe("stopped");
  expect(nativeCalls).toEqual(["start", "stop", "release", "restore"]);
});

test("opens no stream for a signal that has already aborted", async () => {
  const controller = new AbortController();
  controller.abort();
  const outcome = await createExpoMicrophone().captureAudio({
    signal: controller.signal,
    onSamples: jest.fn(),
  });

  expect(outcome).toBe("stopped");
  expect(AudioModule.AudioStream).not.toHaveBeenCalled();
});

test("reports a missing permission without prompting", async () => {
  getRecordingPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  const { outcome } = await startCapture();

  expect(await outcome).toBe("permissionDenied");
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

test("reports a permanent refusal of the prompt as denied", async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await createExpoMicrophone().requestPermission()).toBe("denied");
});

test("fails and restores playback when another app holds the microphone", async () => {
  startError = new Error("Failed to start the audio stream");
  const { outcome } = await startCapture();

  expect(await outcome).toBe("failed");
  expect(nativeCalls).toEqual(["release", "restore"]);
});

test("fails without rejecting when the stream cannot be created", async () => {
  AudioModule.AudioStream.mockImplementation(() => {
    throw new Error("No supported audio configuration");
  });
  const { outcome } = await startCapture();

  expect(await outcome).toBe("failed");
});

test("fails when no buffer ever arrives", async () => {
  const { outcome } = await startCapture(createExpoMicrophone(), 5000);

  expect(await outcome).toBe("failed");
});

test("fails when an interruption ends the buffers", async () => {
  const { outcome } = await startCapture();
  emitBuffer([0.5]);
  await jest.advanceTimersByTimeAsync(2000);

  expect(await outcome).toBe("failed");
});

test("keeps capturing for 15 seconds while buffers arrive", async () => {
  const { onSamples } = await startCapture();
  for (let index = 0; index < 150; index++) {
    await jest.advanceTimersByTimeAsync(100);
    emitBuffer([0.5]);
  }

  expect(onSamples).toHaveBeenCalledTimes(150);
});

test("starts a second capture only after the first has restored playback", async () => {
  const microphone = createExpoMicrophone();
  const first = await startCapture(microphone);
  await startCapture(microphone);
  first.controller.abort();
  await first.outcome;
  jest.runAllTicks();
  await jest.advanceTimersByTimeAsync(START_DELAY_MS);

  expect(nativeCalls).toEqual(["start", "stop", "release", "restore", "start"]);
});
