import {
  createLessonFile,
  extendFixtureLexicon,
  parseFixtureCourse,
} from "@/test/fixtures/fixtureCourse";

const SENTENCE = { id: "sentence-test", title: "我 食 飯 。", english: "I eat.", level: 1 };
const SEGMENTS = [{ words: "你好 。", english: "Hello." }];

function parseItems(category, ...overrides) {
  const items = overrides.map((fields) => ({ ...SENTENCE, ...fields }));
  return parseFixtureCourse({ lessons: [createLessonFile(category, items)] }).items;
}

describe("words", () => {
  test.each(["銀行", "銀行[ngan4 hong4]", "銀行[ngan4hong4]"])("resolves %s", (title) => {
    expect(parseItems("sentence", { title })).toMatchObject([
      { title: "銀行", jyutping: "ngan4 hong4" },
    ]);
  });

  test("uses the default reading unless brackets name another", () => {
    expect(parseItems("sentence", { title: "行　行[hong4]" })[0].jyutping).toBe("haang4 hong4");
  });

  test("keeps a space between Latin words only", () => {
    expect(parseItems("sentence", { title: "好 OK OK 。" })[0].title).toBe("好OK OK。");
  });

  test("ends the report with one suggested row per missing word", () => {
    expect(() => parseItems("sentence", { title: "蘋果 蘋果 你好[lei5hou2]" })).toThrow(
      /content:add-words\.\n蘋果\tping4 gwo2\t\n你好\tlei5 hou2\t$/,
    );
  });
});

describe("item errors", () => {
  test.each([
    ["unknown word 貓", "sentence", { title: "貓" }],
    ["呀 has no default reading; write 呀[aa3] or 呀[aa4]", "sentence", { title: "好 呀" }],
    ["unknown reading 好[hou3]", "sentence", { title: "好[hou3]" }],
    ['invalid token "好。"', "sentence", { title: "好。" }],
    ['invalid token "呀[aa3"', "sentence", { title: "呀[aa3 。" }],
    ["english is required for 我食飯。", "sentence", { english: undefined }],
    ["level: must be one of 1, 2, 3", "sentence", { level: 4 }],
    ["Unrecognized key(s) in object: 'notes'", "sentence", { notes: "Misspelt." }],
    ["the bundled font lacks 们 (U+4EEC)", "sentence", { note: "们" }],
    ['id must start with "sentence-"', "sentence", { id: "word-test" }],
    ["segments is not allowed in sentence", "sentence", { segments: SEGMENTS }],
    ["segments is required in story", "story", { id: "story-test" }],
    ["speaker is required for 你好。", "dialogue", { id: "dialogue-test", segments: SEGMENTS }],
    ["literal is required in hkSlang", "hkSlang", { id: "slang-test" }],
    ["keyChar is required in phrase", "phrase", { id: "phrase-test" }],
    ["title 我食飯。 lacks keyChar 水", "phrase", { id: "phrase-test", keyChar: "水" }],
    ["title 我食飯。 must be one lexicon word", "mostUsed", { id: "word-test" }],
    ["title 銀行 must be one character", "character", { id: "character-test", title: "銀行" }],
    [
      "title 熱辣辣 does not fit pattern AAB",
      "reduplication",
      { id: "reduplication-test", title: "熱辣辣", pattern: "AAB" },
    ],
  ])("reports '%s' with the file and item", (message, category, fields) => {
    const { id } = { ...SENTENCE, ...fields };

    expect(() => parseItems(category, fields)).toThrow(`${category}/test.yaml: ${id}: ${message}`);
  });

  test("rejects a duplicate id", () => {
    expect(() => parseItems("sentence", {}, { title: "你好" })).toThrow(
      "duplicate id sentence-test",
    );
  });

  test("rejects a duplicate title within a category", () => {
    expect(() => parseItems("sentence", {}, { id: "sentence-other" })).toThrow(
      "duplicate sentence title 我食飯。",
    );
  });

  test("accepts one title with two readings", () => {
    expect(
      parseItems(
        "mostUsed",
        { id: "word-haang4", title: "行" },
        { id: "word-hong4", title: "行[hong4]" },
      ),
    ).toHaveLength(2);
  });

  test("rejects a key character whose phrases are not consecutive", () => {
    const phrases = ["食 飯", "好 熱", "食 麵"].map((title, index) => ({
      id: `phrase-${index}`,
      title,
      keyChar: title[0],
    }));

    expect(() => parseItems("phrase", ...phrases)).toThrow("phrase-2: phrases with keyChar 食");
  });

  test("rejects a directory that is no category", () => {
    expect(() => parseItems("sentences", {})).toThrow('directory "sentences" must be one of');
  });
});

describe("lexicon errors", () => {
  test.each([
    ['地下: "haa62" is not a Jyutping syllable', "id\t地下\tdei6 haa62\tground"],
    ["地下: syllable count 1", "id\t地下\tdei6\tground"],
    ["地: syllable count 2", "id\t地\tdei6 haa2\tground"],
    ["T恤: syllable count 1", "id\tT恤\tseot1\tT-shirt"],
    ["duplicate row for 好 hou2", "id\t好\thou2\tgood"],
    ["好 has two default readings", "id\t好\thou3\tto be fond of"],
    ["duplicate word id 好-hou2", "好-hou2\t貓\tmaau1\tcat"],
    ["english: Required", "id\t貓\tmaau1"],
    ["register: Invalid enum value", "id\t貓\tmaau1\tcat\tcasual"],
    ['貓: "explicit" is in the note column', "id\t貓\tmaau1\tcat\t\texplicit"],
    ["the bundled font lacks 这", "id\t这\tze5\tthis"],
  ])("reports '%s' with the file and line", (message, row) => {
    expect(() => parseFixtureCourse({ lexicon: extendFixtureLexicon(row) })).toThrow(
      `test.tsv:2: ${message}`,
    );
  });

  test.each([
    ["卅", "saa1 aa6"],
    ["卡拉OK", "kaa1 laa1 ou1 kei1"],
    ["𠝹啩揈戥瀡", "gaai3 gwaa3 fing6 dang6 soe4"],
  ])("accepts %s read %s", (hanzi, jyutping) => {
    const { words } = parseFixtureCourse({
      lexicon: extendFixtureLexicon(`id\t${hanzi}\t${jyutping}\tgloss\r`),
    });

    expect(words.at(-1)).toMatchObject({ hanzi, jyutping, english: "gloss" });
  });
});

test("rejects a guide example that lacks its unit's sound", () => {
  const text =
    "- { symbol: n, hint: As in no., examples: [{ hanzi: 我, jyutping: ngo5, english: I }] }";

  expect(() => parseFixtureCourse({ initials: { path: "initials.yaml", text } })).toThrow(
    "initials.yaml: n: example 我 ngo5 lacks the initial n",
  );
});

test.each([
  ["duplicate tone 1", { hanzi: "師", jyutping: "si1", english: "teacher" }],
  ["二 ji6 is not the syllable si", { hanzi: "二", jyutping: "ji6", english: "two" }],
])("reports '%s' in a tone set", (message, word) => {
  const words = [{ hanzi: "詩", jyutping: "si1", english: "poem" }, word];
  const toneSets = { path: "tone-sets.yaml", text: JSON.stringify([{ syllable: "si", words }]) };

  expect(() => parseFixtureCourse({ toneSets })).toThrow(message);
});

test("reports the errors of every file in one run", () => {
  const lessons = [
    { path: "story/broken.yaml", text: "- english: a: b" },
    createLessonFile("sentence", [{ ...SENTENCE, title: "貓 呀" }]),
  ];

  expect(() =>
    parseFixtureCourse({ lessons, lexicon: extendFixtureLexicon("id\t狗\tgau7\tdog") }),
  ).toThrow("Errors: 4");
});
