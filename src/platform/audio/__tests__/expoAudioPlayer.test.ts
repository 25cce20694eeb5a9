import "@/test/native/support/mockAudioModules";

import { createExpoAudioPlayer } from "@/src/platform/audio/expoAudioPlayer";
import { getDocumentFile } from "@/src/platform/files/documentFiles";
import { createExpoFileStore } from "@/src/platform/files/expoFileStore";
import { audioSession } from "@/test/native/support/audioSession";
import { nativeAudio } from "@/test/native/support/scriptedAudio";

const PATH = "recordings/attempt.wav";
const files = createExpoFileStore();
let controller;

beforeEach(async () => {
  jest.useFakeTimers();
  controller = new AbortController();
  await files.writeBytes(PATH, new Uint8Array(1000));
});

afterEach(() => jest.useRealTimers());

function startPlayback(path = PATH) {
  return createExpoAudioPlayer().playFile(path, controller.signal);
}

async function playToEnd(path = PATH) {
  const outcome = startPlayback(path);
  await jest.runAllTimersAsync();
  return outcome;
}

test("plays a document file audibly under the silent switch", async () => {
  expect(await playToEnd()).toBe("completed");
  expect(nativeAudio.players).toMatchObject([{ uri: getDocumentFile(PATH).uri, isAudible: true }]);
});

test("completes a 15-second recording without timing out", async () => {
  nativeAudio.fileDurationMs = 15_000;

  expect(await playToEnd()).toBe("completed");
});

test("leaves the audio session active for the next activity", async () => {
  await playToEnd();

  expect(audioSession.isActive).toBe(true);
});

test("fails without creating a player when the file is missing", async () => {
  expect(await playToEnd("recordings/missing.wav")).toBe("failed");
  expect(nativeAudio.players).toEqual([]);
});

test("fails when the file has only a WAV header", async () => {
  await files.writeBytes(PATH, new Uint8Array(44));

  expect(await playToEnd()).toBe("failed");
});

test.each(["emitsError", "neverStarts", "throws"] as const)(
  "fails and releases the player when native playback is scripted as %s",
  async (playback) => {
    nativeAudio.playback = playback;

    expect(await playToEnd()).toBe("failed");
    expect(nativeAudio.players).toMatchObject([{ isReleased: true }]);
  },
);

test("stops and releases the player on abort, so that foregrounding cannot resume it", async () => {
  const outcome = startPlayback();
  await jest.advanceTimersByTimeAsync(500);

  controller.abort();

  expect(await outcome).toBe("cancelled");
  expect(nativeAudio.players).toMatchObject([
    { playing: false, isRegistered: false, isReleased: true },
  ]);
});

test("creates no player when the signal has already aborted", async () => {
  controller.abort();

  expect(await playToEnd()).toBe("cancelled");
  expect(nativeAudio.players).toEqual([]);
});

test("resolves with cancelled after the system pauses the player", async () => {
  const outcome = startPlayback();
  await jest.advanceTimersByTimeAsync(500);

  nativeAudio.players[0].pause();
  await jest.runAllTimersAsync();

  expect(await outcome).toBe("cancelled");
});
