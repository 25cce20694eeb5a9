import fc from "fast-check";
import chunk from "lodash/chunk";

import { openBuiltDictionary } from "@/scripts/dictionary/openBuiltDictionary";
import { listReadableCharacters } from "@/scripts/dictionary/readings";
import { MAX_SENTENCE_SYLLABLE_COUNT } from "@/src/domain/annotation/splitSentences";
import { alignReading } from "@/src/domain/jyutping/alignReading";
import type { Dictionary } from "@/src/services/dictionary/dictionary";

let dictionary: Dictionary;

beforeAll(async () => {
  dictionary = await openBuiltDictionary();
});

async function listTokens(text: string) {
  return (await dictionary.annotateText(text)).flatMap((sentence) => sentence.tokens);
}

async function listSentences(text: string) {
  return (await dictionary.annotateText(text)).map((sentence) => sentence.hanzi);
}

test.each([
  ["嬲", "nau1"],
  ["佢", "keoi5"],
  ["嘅", "ge3"],
  ["咁", "gam3"],
  ["卅", "saa1 aa6"],
  ["搭𨋢", "daap3 lip1"],
  ["匿名", "nik1 ming4"],
  ["匿埋", "nei1 maai4"],
  ["多謝晒", "do1 ze6 saai3"],
  ["医", "ji1"],
  ["医护人员", "ji1 wu6 jan4 jyun4"],
  ["醫护人員", "ji1 wu6 jan4 jyun4"],
  ["佢係阿松", "keoi5 hai6 aa3 cung4"],
  ["条裤好松", "tiu4 fu3 hou2 sung1"],
  ["听", "teng1"],
  ["银行", "ngan4 hong4"],
  ["三分之一", "saam1 fan6 zi1 jat1"],
  ["五分之二", "ng5 fan6 zi1 ji6"],
  ["十分之三", "sap6 fan6 zi1 saam1"],
  ["十分之好", "sap6 fan1 zi1 hou2"],
  ["听日几点", "ting1 jat6 gei2 dim2"],
  ["銀\u2f8f", "ngan4 hong4"],
  ["銀\u{e0100}行", "ngan4 hong4"],
])("reads %s as %s", async (text, jyutping) => {
  expect(await dictionary.annotateText(text)).toMatchObject([{ hanzi: text, jyutping }]);
});

test.each([
  ["我搵唔到銀包", "到", "dou2"],
  ["佢借到錢", "到", "dou2"],
  ["熱到出汗", "到", "dou3"],
  ["我睇到好攰", "到", "dou3"],
  ["呢架車", "呢", "ni1"],
  ["你呢😀", "呢", "ne1"],
  ["點解咁貴", "咁", "gam3"],
  ["咁我走先", "咁", "gam2"],
  ["咁，我走先", "咁", "gam2"],
  ["慢慢咁郁", "咁", "gam2"],
  ["喺巴士上瞓覺", "上", "soeng6"],
  ["快啲上巴士", "上", "soeng5"],
  ["問下佢", "下", "haa5"],
  ["下個學期", "下", "haa6"],
  ["問吓人", "吓", "haa5"],
  ["點解你唔嚟嘅？", "嘅", "ge2"],
  ["你咪嘈", "咪", "mai5"],
  ["肚餓咪食囉", "咪", "mai6"],
  ["切成三份", "成", "sing4"],
  ["飲咗成杯", "成", "seng4"],
  ["我請你", "請", "ceng2"],
  ["佢著咗件褸", "著", "zoek3"],
  ["点着盏灯", "着", "zoek6"],
  ["三只狗", "只", "zek3"],
  ["我只識英文", "只", "zi2"],
  ["嗰隻係狗", "隻", "zek3"],
  ["放三日假", "假", "gaa3"],
  ["佢種咗棵樹", "種", "zung3"],
])("in %s reads %s as %s", async (text, character, syllable) => {
  const cells = (await listTokens(text)).flatMap((token) =>
    alignReading(token.text, token.jyutping),
  );

  expect(cells).toContainEqual({ text: character, syllables: [syllable] });
});

test("reads every character that to-jyutping knows", async () => {
  const texts = chunk(listReadableCharacters(), 500).map((characters) => characters.join("\n"));
  const tokens = (await Promise.all(texts.map(listTokens))).flat();

  expect(tokens.filter((token) => token.text !== "\n" && token.jyutping === "")).toEqual([]);
});

test("links simplified words to their traditional headwords", async () => {
  expect(await listTokens("头发后面")).toMatchObject([
    { text: "头发", headword: "頭髮" },
    { text: "后面", headword: "後面" },
  ]);
});

test.each(["晒", "咁", "吓", "髮", "幹"])("does not respell %s", async (character) => {
  expect(await listTokens(character)).toMatchObject([{ headword: character }]);
});

test.each(["👨‍👩‍👧", "👍🏽", "🇭🇰", "1️⃣", "Peter", "don't", "3:30", "example.com/a", "constructor"])(
  "keeps %s as one token without a reading",
  async (text) => {
    expect(await listTokens(`我${text}你`)).toContainEqual({ text, jyutping: "", headword: null });
  },
);

test("finds a word that mixes Latin letters and hanzi", async () => {
  expect(await listTokens("買t恤")).toMatchObject([{ text: "買" }, { headword: "T恤" }]);
});

test.each([
  ["早晨！食咗飯未？", ["早晨！", "食咗飯未？"]],
  ["佢話：「好。」「唔該！」😀 再見", ["佢話：「好。」", "「唔該！」😀", "再見"]],
  ["\n蛋撻 $8.5\r\n\r\n😀奶茶\n", ["蛋撻 $8.5", "😀奶茶"]],
  ["睇 https://a.hk/?b=1. 正！", ["睇 https://a.hk/?b=1.", "正！"]],
  ["我搵Dr. Chan睇病", ["我搵Dr. Chan睇病"]],
  ["See you. 拜拜", ["See you.", "拜拜"]],
  ["1. 蛋撻\n  12. 「奶茶」", ["1. 蛋撻", "12. 「奶茶」"]],
  ['佢走咗。 "你好。" 再見', ["佢走咗。", '"你好。"', "再見"]],
  ["好正！ #香港", ["好正！", "#香港"]],
  ['佢走咗。"你好。早晨。"再見', ["佢走咗。", '"你好。', '早晨。"', "再見"]],
  ["好正！#香港", ["好正！", "#香港"]],
  ["1.\n蛋撻", ["1.", "蛋撻"]],
  ["答案係 3. 唔該", ["答案係 3.", "唔該"]],
  [" \n ", []],
])("splits %j into sentences", async (text, expectedSentences) => {
  expect(await listSentences(text)).toEqual(expectedSentences);
});

test("splits a long sentence at its comma", async () => {
  const clauses = [`${"香港".repeat(4)}，`, "朋友".repeat(14)];

  expect(await listSentences(clauses.join(""))).toEqual(clauses);
});

test("splits unpunctuated text between words into speakable sentences", async () => {
  const sentences = await listSentences("廣東話".repeat(333));

  expect(sentences.filter((sentence) => !/^(廣東話)+$/.test(sentence))).toEqual([]);
  expect(Math.max(...sentences.map((sentence) => sentence.length))).toBeLessThanOrEqual(
    MAX_SENTENCE_SYLLABLE_COUNT,
  );
});

test("tokens concatenate to any text that is not blank", async () => {
  const fragment = fc.oneof(
    fc.constantFrom(..."我哋到咁医𨋢。！，「」.$ \n\r\0a1", "👨‍👩‍👧", "\ud800", "香港".repeat(9)),
    fc.string({ unit: "binary", maxLength: 2 }),
  );
  const text = fc.string({ unit: fragment, size: "medium" }).filter((value) => value.trim() !== "");

  await fc.assert(
    fc.asyncProperty(text, async (value) => {
      expect((await listTokens(value)).map((token) => token.text).join("")).toBe(value);
    }),
    { seed: 1, numRuns: 300 },
  );
});
