import "@/test/native/support/mockAudioModules";

import { Platform } from "react-native";

import {
  beginListening,
  emitInterimResult,
  failSession,
  nativeRecognition,
  NETWORK_SERVICE,
  ON_DEVICE_SERVICE,
} from "@/test/native/support/recognitionService";
import { nativeNetwork } from "@/test/native/support/scriptedNetwork";

import {
  completeAttempt,
  createRecognizer,
  RECOGNIZED_OUTCOME,
  startAttempt,
} from "./recognitionAttempt";

const LOCALE = Platform.select({ ios: "zh-HK", default: "yue-Hant-HK" });

function installOfflineModel() {
  Object.assign(nativeRecognition, { locales: [LOCALE], installedLocales: [LOCALE] });
}

function listOnDeviceFlags() {
  return nativeRecognition.startCalls.map((options) => options.requiresOnDeviceRecognition);
}

test("is available without an offline model", async () => {
  expect(await createRecognizer().isAvailable()).toBe(true);
});

test("uses the platform's Cantonese locale without an offline model", async () => {
  expect(await completeAttempt()).toEqual(RECOGNIZED_OUTCOME);
  expect(nativeRecognition.startCalls).toMatchObject([{ lang: LOCALE }]);
});

test("recognises on the device without a connection when the model is installed", async () => {
  installOfflineModel();
  nativeNetwork.isOnline = false;

  expect(await completeAttempt()).toEqual(RECOGNIZED_OUTCOME);
  expect(listOnDeviceFlags()).toEqual([true]);
});

test.each(["hangs", "rejects"] as const)(
  "stays available and starts without delay when the locale query %s",
  async (localeQuery) => {
    nativeRecognition.localeQuery = localeQuery;
    const recognizer = createRecognizer();
    const isAvailable = recognizer.isAvailable();
    await jest.runAllTimersAsync();

    expect(await isAvailable).toBe(true);
    expect(await completeAttempt({ recognizer })).toEqual(RECOGNIZED_OUTCOME);
  },
);

test.each([
  ["release", "noSpeech"],
  ["cancel", "cancelled"],
])("starts no session after %s during the locale query", async (action, status) => {
  nativeRecognition.localeQuery = "hangs";
  const attempt = await startAttempt();

  expect(await attempt[action]()).toEqual({ status });
  expect(nativeRecognition.startCalls).toEqual([]);
});

test.each(["language-not-supported", "service-not-allowed", "audio-capture"])(
  "falls back within the attempt when on-device recognition fails with %s",
  async (error) => {
    installOfflineModel();
    nativeRecognition.answerStart = (options) =>
      options.requiresOnDeviceRecognition ? failSession(error) : beginListening();

    expect(await completeAttempt()).toEqual(RECOGNIZED_OUTCOME);
    expect(listOnDeviceFlags()).toEqual([true, false]);
  },
);

test("starts the next attempt with another recogniser after a failure on release", async () => {
  installOfflineModel();
  nativeRecognition.answerStop = jest
    .fn(nativeRecognition.answerStop)
    .mockImplementationOnce(() => failSession("service-not-allowed"));
  const recognizer = createRecognizer();

  expect(await completeAttempt({ recognizer })).toEqual({ status: "failed" });
  expect(await completeAttempt({ recognizer })).toEqual(RECOGNIZED_OUTCOME);
  expect(listOnDeviceFlags()).toEqual([true, false]);
});

test("resolves with unavailable when every recogniser refuses online", async () => {
  nativeRecognition.answerStart = () => failSession("language-not-supported");

  expect(await completeAttempt()).toEqual({ status: "unavailable" });
});

test("tries the recognisers again after an unavailable outcome", async () => {
  const recognizer = createRecognizer();
  nativeRecognition.answerStart = () => failSession("language-not-supported");
  expect(await completeAttempt({ recognizer })).toEqual({ status: "unavailable" });

  nativeRecognition.answerStart = beginListening;

  expect(await completeAttempt({ recognizer })).toEqual(RECOGNIZED_OUTCOME);
});

test("is unavailable, even offline, on a phone with no Cantonese locale or service", async () => {
  Object.assign(nativeRecognition, { locales: ["en-US", "zh-CN"], services: [] });
  nativeNetwork.isOnline = false;

  expect(await createRecognizer().isAvailable()).toBe(false);
  expect(await completeAttempt()).toEqual({ status: "unavailable" });
});

test("resolves with offline when there is neither a model nor a connection", async () => {
  nativeNetwork.isOnline = false;

  expect(await completeAttempt()).toEqual({ status: "offline" });
});

test("resolves with offline, not unavailable, for language-not-supported offline", async () => {
  nativeRecognition.answerStart = () => failSession("language-not-supported");
  nativeNetwork.isOnline = false;

  expect(await completeAttempt()).toEqual({ status: "offline" });
});

test("recognises over a network that the system reports as unreachable", async () => {
  nativeRecognition.answerStart = beginListening;
  nativeNetwork.isOnline = false;

  expect(await completeAttempt()).toEqual(RECOGNIZED_OUTCOME);
});

test("discards a sentence that a lost connection truncates, without restarting", async () => {
  const attempt = await startAttempt();
  emitInterimResult("你");

  nativeNetwork.isOnline = false;
  failSession("network");

  expect(await attempt.waitForOutcome()).toEqual({ status: "offline" });
  expect(nativeRecognition.startCalls).toHaveLength(1);
});

test.each([
  ["reports too-many-requests", () => failSession("too-many-requests")],
  ["reports a network error while online", () => failSession("network")],
  ["reports a client error before the release", () => failSession("client")],
  ["never answers start", () => undefined],
])("resolves with failed when every recogniser %s", async (_description, answerStart) => {
  nativeRecognition.answerStart = answerStart;
  const attempt = await startAttempt();

  expect(await attempt.waitForOutcome()).toEqual({ status: "failed" });
});

test("offers no download when the phone lists no downloadable Cantonese model", async () => {
  expect(await createRecognizer().canDownloadOfflineModel()).toBe(false);
});

if (Platform.OS === "ios") {
  test("uses yue-CN when zh-HK is not listed", async () => {
    nativeRecognition.locales = ["en-US", "yue-CN"];

    await completeAttempt();

    expect(nativeRecognition.startCalls).toMatchObject([{ lang: "yue-CN" }]);
  });
}

if (Platform.OS === "android") {
  test("falls back to Google's network service when the default one is on-device", async () => {
    nativeRecognition.services = [ON_DEVICE_SERVICE, NETWORK_SERVICE];

    expect(await completeAttempt()).toEqual(RECOGNIZED_OUTCOME);
    expect(nativeRecognition.startCalls[1].androidRecognitionServicePackage).toBe(NETWORK_SERVICE);
  });

  describe("offline model", () => {
    beforeEach(() => {
      nativeRecognition.locales = ["en-US", "yue-HK"];
    });

    test("is offered until it is installed", async () => {
      const recognizer = createRecognizer();

      expect(await recognizer.canDownloadOfflineModel()).toBe(true);
      expect(await recognizer.downloadOfflineModel()).toBe("installed");
      expect(await recognizer.canDownloadOfflineModel()).toBe(false);
    });

    test("is used, under its listed tag, by the attempt after the download", async () => {
      const recognizer = createRecognizer();
      await recognizer.isAvailable();
      await recognizer.downloadOfflineModel();

      await completeAttempt({ recognizer });

      expect(nativeRecognition.startCalls).toMatchObject([
        { lang: "yue-HK", requiresOnDeviceRecognition: true },
      ]);
    });

    test.each([
      ["opened_dialog", "pending"],
      ["download_scheduled", "pending"],
      ["hangs", "pending"],
      ["error_12", "failed"],
    ])("reports %s as %s and leaves network recognition working", async (answer, expected) => {
      nativeRecognition.modelDownload = answer;
      const recognizer = createRecognizer();

      const outcome = recognizer.downloadOfflineModel();
      await jest.runAllTimersAsync();

      expect(await outcome).toBe(expected);
      expect(await completeAttempt({ recognizer })).toEqual(RECOGNIZED_OUTCOME);
    });
  });
}
