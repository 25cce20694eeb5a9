import { selectCantoneseVoice } from "@/src/platform/speech/selectCantoneseVoice";
import { createVoice } from "@/test/native/support/scriptedSpeech";

const LOCAL_VOICE = createVoice("yue-hk-x-jar-local", "yue-HK");
const GENERIC_VOICE = createVoice("yue-HK-language", "yue-HK");
const NETWORK_VOICE = createVoice("yue-hk-x-jar-network", "yue-HK", "Enhanced");

test.each(["yue", "yue-HK", "yue-Hant-HK", "YUE_cn", "zh-HK", "zh_hk", "zh-Hant-HK"])(
  "accepts the language %s",
  (language) => {
    expect(selectCantoneseVoice([createVoice("voice", language)])).not.toBeNull();
  },
);

test.each(["zh", "zh-CN", "zh-TW", "zh-Hant", "cmn-HK", "en-HK"])(
  "rejects the language %s",
  (language) => {
    expect(selectCantoneseVoice([createVoice("voice", language)])).toBeNull();
  },
);

test("ranks a local voice first", () => {
  expect(selectCantoneseVoice([NETWORK_VOICE, GENERIC_VOICE, LOCAL_VOICE])).toBe(LOCAL_VOICE);
});

test("ranks a network voice last", () => {
  expect(selectCantoneseVoice([NETWORK_VOICE, GENERIC_VOICE])).toBe(GENERIC_VOICE);
});

test("prefers an enhanced voice to a compact one", () => {
  const compactVoice = createVoice("com.apple.voice.compact.zh-HK.Sinji", "zh-HK");
  const enhancedVoice = createVoice("com.apple.voice.enhanced.zh-HK.Sinji", "zh-HK", "Enhanced");

  expect(selectCantoneseVoice([compactVoice, enhancedVoice])).toBe(enhancedVoice);
});
