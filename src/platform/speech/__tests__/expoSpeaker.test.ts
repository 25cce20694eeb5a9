import "@/test/native/support/mockAudioModules";

import { createExpoSpeaker } from "@/src/platform/speech/expoSpeaker";
import { nativeAudio } from "@/test/native/support/scriptedAudio";
import {
  CANTONESE_VOICE,
  createVoice,
  nativeSpeech,
  OTHER_VOICES,
} from "@/test/native/support/scriptedSpeech";

let speaker;
let controller;

beforeEach(() => {
  jest.useFakeTimers();
  speaker = createExpoSpeaker();
  controller = new AbortController();
});

afterEach(() => jest.useRealTimers());

function startSpeech({ text = "你好", rate = 1, signal = controller.signal } = {}) {
  return speaker.speakText(text, { rate, signal });
}

async function speakToEnd(options = {}) {
  const outcome = startSpeech(options);
  await jest.runAllTimersAsync();
  return outcome;
}

describe("detectVoice", () => {
  test("finds a Cantonese voice listed beside Mandarin voices", async () => {
    expect(await speaker.detectVoice()).toBe("available");
  });

  test("finds a voice that was installed since the last query", async () => {
    nativeSpeech.voices = OTHER_VOICES;
    expect(await speaker.detectVoice()).toBe("missing");

    nativeSpeech.voices = [...OTHER_VOICES, CANTONESE_VOICE];

    expect(await speaker.detectVoice()).toBe("available");
  });

  test.each(["hangs", "rejects"] as const)("reports unknown when the query %s", async (query) => {
    nativeSpeech.voiceQuery = query;

    const availability = speaker.detectVoice();
    await jest.runAllTimersAsync();

    expect(await availability).toBe("unknown");
  });
});

describe("speakText", () => {
  test("passes zh-HK, the Cantonese voice and the rate with every utterance", async () => {
    await speakToEnd({ rate: 0.75 });
    await speakToEnd({ text: "早晨" });

    const voice = CANTONESE_VOICE.identifier;
    expect(nativeSpeech.utterances).toMatchObject([
      { text: "你好", options: { language: "zh-HK", voice, rate: 0.75 } },
      { text: "早晨", options: { language: "zh-HK", voice, rate: 1 } },
    ]);
  });

  test("makes the first utterance audible under the silent switch", async () => {
    expect(await speakToEnd()).toBe("completed");
    expect(nativeSpeech.utterances).toMatchObject([{ isAudible: true }]);
  });

  test("still speaks when the audio mode cannot be set", async () => {
    nativeAudio.rejectsModeChange = true;

    expect(await speakToEnd()).toBe("completed");
  });

  test("completes 1,000 characters at the slowest rate without timing out", async () => {
    nativeSpeech.utteranceDurationMs = 600_000;

    expect(await speakToEnd({ text: "好".repeat(1000), rate: 0.75 })).toBe("completed");
  });

  test.each([
    ["no Cantonese voice is listed", { voices: OTHER_VOICES }],
    ["the voice query hangs", { voiceQuery: "hangs" }],
  ])("fails without speaking when %s", async (_description, state) => {
    Object.assign(nativeSpeech, state);

    expect(await speakToEnd()).toBe("failed");
    expect(nativeSpeech.utterances).toEqual([]);
  });

  test("does not use a voice that the latest query no longer lists", async () => {
    await speaker.detectVoice();
    nativeSpeech.voices = OTHER_VOICES;
    await speaker.detectVoice();

    await speakToEnd();

    expect(nativeSpeech.utterances).toEqual([]);
  });

  test.each(["emitsError", "neverStarts", "neverEnds"] as const)(
    "fails and empties the queue when native playback is scripted as %s",
    async (playback) => {
      nativeSpeech.playback = playback;

      expect(await speakToEnd()).toBe("failed");
      expect(nativeSpeech.queue).toEqual([]);
    },
  );

  test("fails after five seconds when a long utterance does not start", async () => {
    nativeSpeech.playback = "neverStarts";
    const onSettled = jest.fn();

    void startSpeech({ text: "好".repeat(100) }).then(onSettled);
    await jest.advanceTimersByTimeAsync(5000);

    expect(onSettled).toHaveBeenCalledWith("failed");
  });

  test("lists the voices again after a failure", async () => {
    nativeSpeech.playback = "emitsError";
    await speakToEnd();
    nativeSpeech.playback = "completes";
    nativeSpeech.voices = [createVoice("replacement", "yue-HK")];

    await speakToEnd();

    expect(nativeSpeech.utterances[1].options.voice).toBe("replacement");
  });
});

describe("cancellation", () => {
  test("resolves with cancelled even when the engine reports the stop as done", async () => {
    const outcome = startSpeech();
    await jest.advanceTimersByTimeAsync(200);

    controller.abort();

    expect(await outcome).toBe("cancelled");
    expect(nativeSpeech.queue).toEqual([]);
  });

  test("speaks nothing when the signal has already aborted", async () => {
    controller.abort();

    expect(await speakToEnd()).toBe("cancelled");
    expect(nativeSpeech.utterances).toEqual([]);
  });

  test("does not wait for a hanging voice query", async () => {
    nativeSpeech.voiceQuery = "hangs";
    const outcome = startSpeech();

    controller.abort();

    expect(await outcome).toBe("cancelled");
  });

  test("does not stop the next utterance when a cancelled call's voice query times out", async () => {
    nativeSpeech.voiceQuery = "hangs";
    void startSpeech();
    controller.abort();
    await jest.advanceTimersByTimeAsync(4800);
    nativeSpeech.voiceQuery = "resolves";

    void startSpeech({ signal: new AbortController().signal });
    await jest.advanceTimersByTimeAsync(300);

    expect(nativeSpeech.queue).toHaveLength(1);
  });

  test("does not stop the next utterance when a finished one's signal aborts", async () => {
    await speakToEnd();
    void startSpeech({ signal: new AbortController().signal });
    await jest.advanceTimersByTimeAsync(200);

    controller.abort();

    expect(nativeSpeech.queue).toHaveLength(1);
  });
});
