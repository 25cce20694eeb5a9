import { scoreAttempt } from "@/src/domain/scoring/scoreAttempt";

const characterReadings = new Map([
  ["依", ["ji1"]],
  ["吓", ["haa2"]],
  ["啊", ["aa3"]],
]);

function scoreTranscript(hanzi, jyutping, transcript) {
  return scoreAttempt({ hanzi, jyutping }, transcript, characterReadings);
}

describe("informal spellings", () => {
  test.each([
    ["而家", "ji4 gaa1", "依家"],
    ["我而家走。", "ngo5 ji4 gaa1 zau2", "我宜家走"],
    ["伙記", "fo2 gei3", "伙计"],
    ["師傅", "si1 fu2", "師父"],
    ["睇下", "tai2 haa5", "睇吓"],
    ["呢個", "ni1 go3", "哩個"],
  ])("gives %s (%s) transcribed as %s 100", (hanzi, jyutping, transcript) => {
    expect(scoreTranscript(hanzi, jyutping, transcript).score).toBe(100);
  });

  test.each([
    ["而", "ji4", "依"],
    ["下", "haa5", "吓"],
    ["呀", "aa4", "啊"],
  ])("gives the lone character %s (%s) heard as %s 0", (hanzi, jyutping, transcript) => {
    expect(scoreTranscript(hanzi, jyutping, transcript).score).toBe(0);
  });

  test.each([
    ["another word", "而且", "ji4 ce2", "依且"],
    ["another reading", "下面", "haa6 min6", "吓面"],
  ])("reports a tone miss for the spelling of %s", (_description, hanzi, jyutping, transcript) => {
    expect(scoreTranscript(hanzi, jyutping, transcript).toneHints).toHaveLength(1);
  });
});

describe("loanwords", () => {
  test.each([
    ["𨋢", "lip1", "lift"],
    ["搭𨋢上去", "daap3 lip1 soeng5 heoi3", "搭 Lift 上去"],
    ["碌卡", "luk1 kaat1", "碌card"],
    ["拜拜", "baai1 baai3", "Bye-bye"],
    ["芝士多士", "zi1 si2 do1 si2", "cheese toast"],
  ])("gives %s (%s) transcribed as %s 100", (hanzi, jyutping, transcript) => {
    expect(scoreTranscript(hanzi, jyutping, transcript).score).toBe(100);
  });

  test("does not accept an English translation", () => {
    expect(scoreTranscript("電梯", "din6 tai1", "lift").score).toBe(0);
  });
});
