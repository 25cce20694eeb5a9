import "@/test/native/support/mockAudioModules";

import { Platform } from "react-native";

import { getDocumentFile } from "@/src/platform/files/documentFiles";
import { nativeRecognition } from "@/test/native/support/recognitionService";

import { completeAttempt, createRecognizer, RECORDING_PATH } from "./recognitionAttempt";

afterEach(() => jest.restoreAllMocks());

describe("permission", () => {
  test("is undetermined until the learner grants it", async () => {
    nativeRecognition.permission = "undetermined";
    const recognizer = createRecognizer();

    expect(await recognizer.getPermission()).toBe("undetermined");
    expect(await recognizer.requestPermission()).toBe("granted");
  });

  test("is denied only once the system stops prompting", async () => {
    Object.assign(nativeRecognition, { permission: "undetermined", promptAnswer: "denied" });
    const recognizer = createRecognizer();

    expect(await recognizer.requestPermission()).toBe(
      Platform.select({ ios: "denied", android: "undetermined" }),
    );
    expect(await recognizer.requestPermission()).toBe("denied");
  });

  test.each(["undetermined", "denied"] as const)(
    "starts no session while it is %s",
    async (permission) => {
      nativeRecognition.permission = permission;

      expect(await completeAttempt()).toEqual({ status: "permissionDenied" });
      expect(nativeRecognition.startCalls).toEqual([]);
    },
  );
});

describe("recording", () => {
  test.each([RECORDING_PATH, "my recordings/attempt.wav"])(
    "is written to the new document path %p",
    async (recordingPath) => {
      expect(await completeAttempt({ recordingPath })).toMatchObject({ hasRecording: true });
      expect(getDocumentFile(recordingPath).size).toBe(nativeRecognition.recordingBytes);
    },
  );

  test("is requested as 16 kHz 16-bit audio", async () => {
    await completeAttempt();

    expect(nativeRecognition.startCalls[0].recordingOptions).toMatchObject({
      outputSampleRate: 16_000,
      outputEncoding: "pcmFormatInt16",
    });
  });

  test.each([
    ["the phone cannot record", { supportsRecording: false }],
    ["the file has only a WAV header", { recordingBytes: 44 }],
  ])("is absent from a recognised attempt when %s", async (_description, state) => {
    Object.assign(nativeRecognition, state);

    expect(await completeAttempt()).toEqual({
      status: "recognized",
      transcript: "你好",
      hasRecording: false,
    });
  });
});

describe("start options", () => {
  test("request interim results and volume events", async () => {
    await completeAttempt();

    expect(nativeRecognition.startCalls).toMatchObject([
      { interimResults: true, volumeChangeEventOptions: { enabled: true } },
    ]);
  });

  test.each([
    ["好！", "confirmation", "web_search"],
    ["搭𨋢。", "confirmation", "web_search"],
    ["唔該晒", "dictation", "free_form"],
  ])("map target %s to %s and %s", async (targetText, iosTaskHint, languageModel) => {
    await completeAttempt({ targetText });

    expect(nativeRecognition.startCalls).toMatchObject([
      { iosTaskHint, androidIntentOptions: { EXTRA_LANGUAGE_MODEL: languageModel } },
    ]);
  });

  test.each([
    [32, undefined],
    [33, Platform.select({ android: false })],
  ])("on OS version %i set EXTRA_MASK_OFFENSIVE_WORDS to %s", async (version, expected) => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(version);

    await completeAttempt();

    const [{ androidIntentOptions }] = nativeRecognition.startCalls;
    expect(androidIntentOptions?.EXTRA_MASK_OFFENSIVE_WORDS).toBe(expected);
  });
});
