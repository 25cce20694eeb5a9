import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import {
  emitFinalResult,
  emitInterimResult,
  endSession,
  failSession,
  nativeRecognition,
  NETWORK_SERVICE,
  ON_DEVICE_SERVICE,
} from "@/test/native/support/recognitionService";
import { nativeAudio } from "@/test/native/support/scriptedAudio";
import { nativeNetwork } from "@/test/native/support/scriptedNetwork";
import { nativeSpeech } from "@/test/native/support/scriptedSpeech";
import { advanceTime, pressControl, sendEvent } from "@/test/support/appDriver";
import { listRecordingFiles } from "@/test/support/createTestPlatform";
import { launchWithNativeAudio, recordNativeTranscript } from "@/test/support/nativeAudioDriver";
import {
  holdRecordButton,
  listSavedAttempts,
  practiseText,
  RECORD_BUTTON,
  releaseRecordButton,
  UNAVAILABLE_MESSAGE,
} from "@/test/support/speakingDriver";

async function openPractice(targetText = "你好") {
  const platform = await launchWithNativeAudio();
  await practiseText(targetText);
  return platform;
}

test("an empty final result after an interim 好 saves a score of 100", async () => {
  nativeRecognition.answerStop = () => {
    emitFinalResult("");
    endSession();
  };
  const platform = await openPractice("好");

  await recordNativeTranscript("好");

  expect(await listSavedAttempts(platform)).toMatchObject([{ recognizedText: "好", score: 100 }]);
});

test("a client error in place of the final result saves one attempt with the interim text", async () => {
  nativeRecognition.answerStop = () => failSession("client");
  const platform = await openPractice();

  await recordNativeTranscript("你好");

  expect(await listSavedAttempts(platform)).toMatchObject([
    { recognizedText: "你好", audioUri: expect.any(String) },
  ]);
});

test("words after a pause are scored together with the words before it", async () => {
  const platform = await openPractice("你好早晨");
  await holdRecordButton();

  act(() => {
    emitFinalResult("你好");
    emitInterimResult(" 早晨");
    emitFinalResult(" 早晨");
  });
  await releaseRecordButton();

  expect(await listSavedAttempts(platform)).toMatchObject([
    { recognizedText: "你好早晨", score: 100 },
  ]);
});

test.each([
  ["30蚊", "三十蚊"],
  ["123", "一二三"],
  ["10", "十"],
])("the transcript %s scores 100 for the target %s", async (transcript, targetText) => {
  await openPractice(targetText);

  await recordNativeTranscript(transcript);

  expect(screen.getByLabelText(/^Great\. Score 100\./)).toBeOnTheScreen();
});

test("recording stays active through five silent seconds", async () => {
  await openPractice();

  await holdRecordButton(5000);

  expect(nativeRecognition.isListening).toBe(true);
  expect(screen.getByText("0:05 / 0:15")).toBeOnTheScreen();
});

test.each([
  ["Listen", () => nativeSpeech.utterances],
  ["My recording", () => nativeAudio.players],
])("%s plays at full volume after recognition", async (label, listSounds) => {
  await openPractice();
  await recordNativeTranscript("你好");
  nativeSpeech.utterances = [];

  await pressControl(label);

  expect(listSounds()).toMatchObject([{ isAudible: true }]);
});

test("a recogniser that needs the network shows the offline message and saves nothing", async () => {
  nativeNetwork.isOnline = false;
  const platform = await openPractice();
  expect(screen.getByText(/may send what you say/)).toBeOnTheScreen();

  await holdRecordButton();

  expect(screen.getByText("You’re offline")).toBeOnTheScreen();
  expect(await listSavedAttempts(platform)).toEqual([]);
  expect(await listRecordingFiles(platform)).toEqual([]);
});

test("a phone that writes no recording gets a scored attempt with playback disabled", async () => {
  nativeRecognition.supportsRecording = false;
  const platform = await openPractice();

  await recordNativeTranscript("你好");

  expect(await listSavedAttempts(platform)).toMatchObject([{ score: 100, audioUri: null }]);
  expect(screen.getByLabelText("My recording")).toBeDisabled();
  expect(screen.getByText(/no recording to play back/)).toBeOnTheScreen();
});

test("language-not-supported from every recogniser hides the record button for this visit only", async () => {
  nativeRecognition.answerStart = () => failSession("language-not-supported");
  await openPractice();

  await holdRecordButton();

  expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByLabelText(RECORD_BUTTON)).toBeNull();
  await pressControl("Back");
  await pressControl("Practise speaking");
  expect(screen.getByLabelText(RECORD_BUTTON)).toBeOnTheScreen();
});

test("a recogniser that never answers stop shows Checking, then scores the interim text", async () => {
  nativeRecognition.answerStop = () => {};
  await openPractice();

  await recordNativeTranscript("你好");
  expect(screen.getByLabelText("Checking…")).toBeDisabled();
  await advanceTime(5000);

  expect(screen.getByText("Great")).toBeOnTheScreen();
});

test("a tap shows the hint and leaves the microphone off", async () => {
  await openPractice();
  const recordButton = screen.getByLabelText(RECORD_BUTTON);

  await sendEvent(recordButton, "pressIn");
  await releaseRecordButton();

  expect(screen.getByText("Keep holding the button")).toBeOnTheScreen();
  expect(nativeRecognition.isListening).toBe(false);
});

if (Platform.OS === "android") {
  test("a default service that refuses Cantonese falls back to Google's network service", async () => {
    nativeRecognition.services = [ON_DEVICE_SERVICE, NETWORK_SERVICE];
    await openPractice();

    await recordNativeTranscript("你好");

    expect(nativeRecognition.startCalls.at(-1)?.androidRecognitionServicePackage).toBe(
      NETWORK_SERVICE,
    );
    expect(screen.getByText("Great")).toBeOnTheScreen();
    expect(screen.getByLabelText(RECORD_BUTTON)).toBeOnTheScreen();
  });

  test("a model download that fails with error_12 is explained, and recognition still works", async () => {
    nativeRecognition.locales = ["yue-Hant-HK"];
    nativeRecognition.modelDownload = "error_12";
    await openPractice();

    await pressControl("Download");

    expect(screen.getByText("Cantonese didn’t download")).toBeOnTheScreen();
    await recordNativeTranscript("你好");
    expect(screen.getByText("Great")).toBeOnTheScreen();
  });
}
