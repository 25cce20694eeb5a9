import "@/test/native/support/mockAudioModules";

import { audioSession } from "@/test/native/support/audioSession";
import {
  emitError,
  emitEvent,
  emitFinalResult,
  emitInterimResult,
  endSession,
  failSession,
  nativeRecognition,
  recognitionEvents,
} from "@/test/native/support/recognitionService";
import { ExpoSpeechRecognitionModule } from "@/test/native/support/scriptedSpeechRecognition";

import { completeAttempt, RECOGNIZED_OUTCOME, startAttempt } from "./recognitionAttempt";

describe("transcript", () => {
  test("reports each interim result in place of the previous one", async () => {
    const attempt = await startAttempt();

    emitInterimResult("尼");
    emitInterimResult("你好");

    expect(attempt.onTranscript.mock.calls).toEqual([["尼"], ["你好"]]);
  });

  test("waits for the final result that follows the release", async () => {
    nativeRecognition.answerStop = () => {
      emitFinalResult("你好嗎");
      endSession();
    };

    expect(await completeAttempt()).toMatchObject({ transcript: "你好嗎" });
  });

  test.each([
    ["你好", " 早晨", "你好早晨"],
    ["30", " 5", "30 5"],
  ])("joins the segment %p and, after a pause, %p", async (first, second, transcript) => {
    const attempt = await startAttempt();

    emitFinalResult(first);
    emitInterimResult(second);
    emitFinalResult(second);

    expect(await attempt.release()).toMatchObject({ transcript });
  });

  test.each([
    ["an empty final result", () => emitFinalResult("")],
    ["a final event without results", () => emitEvent("result", { isFinal: true, results: [] })],
    ["nomatch", () => emitEvent("nomatch")],
    ["a client error", () => emitError("client")],
    ["a no-speech error", () => emitError("no-speech")],
  ])("keeps the interim text when stop is answered by %s", async (_description, emitAnswer) => {
    nativeRecognition.answerStop = () => {
      emitAnswer();
      endSession();
    };

    expect(await completeAttempt()).toEqual(RECOGNIZED_OUTCOME);
  });

  test("keeps an unconfirmed word when the learner continues after a pause", async () => {
    const attempt = await startAttempt();

    emitInterimResult("你");
    emitEvent("nomatch");
    emitInterimResult("好");

    expect(await attempt.release()).toEqual(RECOGNIZED_OUTCOME);
  });

  test("ignores an error that follows the last result", async () => {
    nativeRecognition.answerStop = () => {
      emitFinalResult("你好");
      failSession("network");
    };

    expect(await completeAttempt()).toEqual(RECOGNIZED_OUTCOME);
  });

  test("resolves with noSpeech after silence", async () => {
    const attempt = await startAttempt();

    expect(await attempt.release()).toEqual({ status: "noSpeech" });
  });

  test("resolves with noSpeech when the result has only punctuation", async () => {
    const attempt = await startAttempt();

    emitFinalResult(" 。");

    expect(await attempt.release()).toEqual({ status: "noSpeech" });
  });
});

describe("lifecycle", () => {
  test("keeps listening through ten seconds of silence", async () => {
    await startAttempt({ holdMs: 10_000 });

    expect(nativeRecognition.isListening).toBe(true);
  });

  test("delivers the result when the recogniser ends before the release", async () => {
    const attempt = await startAttempt();

    emitFinalResult("你好");
    endSession();

    expect(await attempt.waitForOutcome()).toEqual(RECOGNIZED_OUTCOME);
  });

  test.each([
    ["release", "noSpeech"],
    ["cancel", "cancelled"],
  ])("closes the microphone when %s precedes the start event", async (action, status) => {
    const attempt = await startAttempt({ holdMs: 0 });

    expect(await attempt[action]()).toEqual({ status });
    expect(nativeRecognition).toMatchObject({ startCalls: [{}], isListening: false });
  });

  test("aborts and keeps the interim text when stop is never answered", async () => {
    nativeRecognition.answerStop = () => undefined;

    expect(await completeAttempt()).toEqual(RECOGNIZED_OUTCOME);
    expect(nativeRecognition.isListening).toBe(false);
  });

  test("discards the transcript and closes the microphone on cancellation", async () => {
    const attempt = await startAttempt();
    emitInterimResult("你好");

    expect(await attempt.cancel()).toEqual({ status: "cancelled" });
    expect(nativeRecognition.isListening).toBe(false);
  });

  test("resolves with cancelled when a call interrupts the session", async () => {
    const attempt = await startAttempt();
    emitInterimResult("你");

    failSession("interrupted");

    expect(await attempt.waitForOutcome()).toEqual({ status: "cancelled" });
  });

  test("resolves with permissionDenied when not-allowed arrives without an end event", async () => {
    nativeRecognition.answerStart = () => emitError("not-allowed");
    const attempt = await startAttempt();

    expect(await attempt.waitForOutcome()).toEqual({ status: "permissionDenied" });
  });

  test("ignores the previous session's second teardown", async () => {
    const attempt = await startAttempt({ holdMs: 0 });

    failSession("aborted");
    await jest.advanceTimersByTimeAsync(500);
    emitInterimResult("你好");

    expect(await attempt.release()).toEqual(RECOGNIZED_OUTCOME);
  });

  test("resolves with failed when the native start throws", async () => {
    jest.spyOn(ExpoSpeechRecognitionModule, "start").mockImplementationOnce(() => {
      throw new Error("Call to function 'ExpoSpeechRecognition.start' has been rejected.");
    });

    expect(await completeAttempt()).toEqual({ status: "failed" });
  });

  test("removes every native listener when it settles", async () => {
    await completeAttempt();

    expect(recognitionEvents.eventNames()).toEqual([]);
  });

  test.each(["release", "cancel"])("restores the playback session after %s", async (action) => {
    const attempt = await startAttempt();
    expect(audioSession).toMatchObject({ category: "playAndRecord", mode: "default" });

    await attempt[action]();

    expect(audioSession).toMatchObject({ category: "playback", mode: "default" });
  });
});

test("clamps the volume to a level from 0 to 1", async () => {
  const attempt = await startAttempt();

  for (const value of [-2.12, 5, 14]) emitEvent("volumechange", { value });

  expect(attempt.onLevel.mock.calls).toEqual([[0], [0.5], [1]]);
});
