import { listLineTones } from "@/src/domain/tone-coach/listLineTones";

const createToken = (text: string, jyutping: string) => ({ text, jyutping, headword: null });

test("lists each character with its tone and omits punctuation", () => {
  expect(listLineTones([createToken("你好", "nei5 hou2"), createToken("！", "")])).toEqual([
    { text: "你", tone: 5 },
    { text: "好", tone: 2 },
  ]);
});

test("lists both syllables of 卅 under one character", () => {
  expect(listLineTones([createToken("卅", "saa1 aa6")])).toEqual([
    { text: "卅", tone: 1 },
    { text: "", tone: 6 },
  ]);
});

test("omits characters whose reading is missing or has no tone", () => {
  expect(listLineTones([createToken("𪚥", ""), createToken("好", "hou")])).toEqual([]);
});
