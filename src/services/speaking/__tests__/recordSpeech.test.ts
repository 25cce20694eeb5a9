import { MAX_RECORDING_MS, recordSpeech } from "@/src/services/speaking/recordSpeech";
import { createFakeRecognizer } from "@/test/fakes/fakeRecognizer";
import { createMemoryFileStore } from "@/test/fakes/memoryFileStore";

let files;
let recognizer;
let cancelController;
let stopController;

beforeEach(() => {
  jest.useFakeTimers();
  files = createMemoryFileStore();
  recognizer = createFakeRecognizer(files);
  cancelController = new AbortController();
  stopController = new AbortController();
});

afterEach(() => jest.useRealTimers());

function startRecording(overrides = {}) {
  return recordSpeech(
    { recognizer, files },
    {
      targetText: "你好",
      signal: cancelController.signal,
      stopSignal: stopController.signal,
      onTranscript: jest.fn(),
      onLevel: jest.fn(),
      onStop: jest.fn(),
      ...overrides,
    },
  );
}

async function recordAndRelease(overrides = {}) {
  const outcome = startRecording(overrides);
  await jest.advanceTimersByTimeAsync(1000);
  stopController.abort();
  return outcome;
}

test("reports the stop once when the time limit precedes the release", async () => {
  const onStop = jest.fn();
  const outcome = startRecording({ onStop });

  await jest.advanceTimersByTimeAsync(MAX_RECORDING_MS);
  stopController.abort();
  await outcome;

  expect(onStop).toHaveBeenCalledTimes(1);
});

test("keeps a recognised attempt's recording as recordings/<uuid>.wav", async () => {
  recognizer.queueTranscript("你好");

  const outcome = await recordAndRelease();

  expect(outcome).toEqual({
    status: "recognized",
    transcript: "你好",
    recordingPath: expect.stringMatching(/^recordings\/[0-9a-f-]{36}\.wav$/),
  });
  expect(await files.getFileSize(outcome.recordingPath)).toBeGreaterThan(0);
});

test("gives each attempt its own file", async () => {
  recognizer.queueTranscript("你好");
  recognizer.queueTranscript("你好");

  await recordAndRelease();
  await recordAndRelease();

  expect(await files.listFileNames("recordings")).toHaveLength(2);
});

test("keeps listening until just before 15 seconds", async () => {
  void startRecording();

  await jest.advanceTimersByTimeAsync(14_999);

  expect(recognizer.isListening).toBe(true);
});

test("delivers the result at the time limit while the button is still held", async () => {
  recognizer.queueTranscript("你好");
  const outcome = startRecording();

  await jest.advanceTimersByTimeAsync(MAX_RECORDING_MS);

  expect(await outcome).toMatchObject({ status: "recognized", transcript: "你好" });
});

test("clears the time limit's timer after an earlier release", async () => {
  await recordAndRelease();

  expect(jest.getTimerCount()).toBe(0);
});

test("honours a release that precedes the call", async () => {
  stopController.abort();

  expect(await startRecording()).toEqual({ status: "noSpeech" });
});

test.each(["noSpeech", "permissionDenied", "unavailable", "offline", "failed"])(
  "deletes the recording when the outcome is %s",
  async (status) => {
    recognizer.queuedOutcomes.push({ status });

    expect(await recordAndRelease()).toEqual({ status });
    expect(await files.listFileNames("recordings")).toEqual([]);
  },
);

test("deletes the recording of a cancelled attempt", async () => {
  recognizer.queueTranscript("你好");
  const outcome = startRecording();

  cancelController.abort();

  expect(await outcome).toEqual({ status: "cancelled" });
  expect(await files.listFileNames("recordings")).toEqual([]);
});

test("returns no path and leaves no file when the phone wrote no usable audio", async () => {
  recognizer.queuedOutcomes.push({ status: "recognized", transcript: "你好", hasRecording: false });

  expect(await recordAndRelease()).toMatchObject({ status: "recognized", recordingPath: null });
  expect(await files.listFileNames("recordings")).toEqual([]);
});

test("returns the outcome when the discarded file cannot be deleted", async () => {
  jest.spyOn(files, "deleteFile").mockRejectedValue(new Error("I/O error"));

  expect(await recordAndRelease()).toEqual({ status: "noSpeech" });
});

test("forwards the live transcript and level", async () => {
  const callbacks = { onTranscript: jest.fn(), onLevel: jest.fn() };
  recognizer.queueTranscript("你好");

  await recordAndRelease(callbacks);

  expect(callbacks.onTranscript).toHaveBeenCalledWith("你好");
  expect(callbacks.onLevel).toHaveBeenCalledWith(0.5);
});
