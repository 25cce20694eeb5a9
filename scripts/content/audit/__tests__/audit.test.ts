import { createCourseScope, createFileScope } from "@/scripts/content/audit/auditScope";
import {
  EXCEPTION_COLUMNS,
  parseReadingExceptions,
} from "@/scripts/content/audit/readingExceptions";
import { createReadingReport } from "@/scripts/content/audit/readingReport";
import { createReferenceLookup } from "@/scripts/content/audit/referenceLists";
import {
  formatItemCounts,
  formatLevelOneCoverage,
  formatUnusedWords,
} from "@/scripts/content/audit/statisticsReport";
import { createLessonFile, fixtureSources } from "@/test/fixtures/fixtureCourse";

const courseScope = createCourseScope(fixtureSources);
const emptyLookup = createReferenceLookup([]);

function createSentenceScope(title, sources = fixtureSources) {
  const item = { id: "sentence-test", title, english: "Test.", level: 1 };
  return createFileScope(sources, [createLessonFile("sentence", [item])]);
}

function parseException(row, diagnostics = []) {
  const file = { path: "test.tsv", text: `${EXCEPTION_COLUMNS.join("\t")}\n${row}` };
  return parseReadingExceptions([file], diagnostics);
}

describe("to-jyutping", () => {
  const scope = createSentenceScope("OK ， 行[hong4] ， 行[hong4] 。");

  test("fails on a disagreement, and prints its row, count and context", () => {
    expect(createReadingReport(scope, emptyLookup, [])).toMatchObject({
      hasPassed: false,
      lines: expect.arrayContaining(["行\thong4\thaang4", "    ×2  sentence-test: OK，行，行。"]),
    });
  });

  test("passes when an exception lists the disagreement", () => {
    const exceptions = parseException("行\thong4\thaang4\tIt means a row.");

    expect(createReadingReport(scope, emptyLookup, exceptions)).toMatchObject({
      hasPassed: true,
      unusedExceptions: [],
    });
  });

  test("an exception for another reading accepts nothing and is unused", () => {
    const exceptions = parseException("行\thong2\thaang4\tIt means a shop.");

    expect(createReadingReport(scope, emptyLookup, exceptions)).toMatchObject({
      hasPassed: false,
      unusedExceptions: [{ context: "test.tsv:2" }],
    });
  });
});

describe("word lists", () => {
  test("the agreement counts only words that a list has", () => {
    const lookup = createReferenceLookup([
      { hanzi: "我", readings: ["o5"] },
      { hanzi: "我", readings: ["ngo5"] },
      { hanzi: "天氣", readings: ["tin1 hei2"] },
    ]);

    expect(createReadingReport(courseScope, lookup, []).lines).toContain(
      "Of those, in agreement with a list: 50.00% (1 of 2)",
    );
  });

  test("compares the guide's examples", () => {
    const lookup = createReferenceLookup([{ hanzi: "三", readings: ["saam3"] }]);

    expect(createReadingReport(courseScope, lookup, []).lines).toContain("三\tsaam1\tsaam3");
  });

  test("finds a word under a variant spelling", () => {
    expect(createReferenceLookup([{ hanzi: "因爲", readings: ["jan1 wai6"] }])("因為")).toEqual([
      "jan1 wai6",
    ]);
  });

  test("ignores variants when a list has the exact spelling", () => {
    const lookup = createReferenceLookup([
      { hanzi: "乾", readings: ["gon1"] },
      { hanzi: "幹", readings: ["gon3"] },
    ]);

    expect(lookup("乾")).toEqual(["gon1"]);
  });
});

test("an exception without a reason is an error", () => {
  const diagnostics = [];

  parseException("行\thong4\thaang4", diagnostics);

  expect(diagnostics).toMatchObject([{ location: "test.tsv:2", message: "reason: Required" }]);
});

test("a check of one file fails on that file's errors", () => {
  expect(() => createSentenceScope("貓")).toThrow("unknown word 貓");
});

test("a check of one file ignores errors in other files", () => {
  const sources = { ...fixtureSources, lessons: [createLessonFile("story", [{}])] };

  expect(createSentenceScope("我", sources).items).toHaveLength(1);
});

test("counts items by category and level", () => {
  expect(formatItemCounts(courseScope)).toContain("  mostUsed: 3 items (2 / 1 / 0), 5 segments");
});

test("names the level 1 words that are outside mostUsed", () => {
  expect(formatLevelOneCoverage(createSentenceScope("我 食 麵 。"))).toContain(
    "    sentence-test: 66.66% (2 of 3), outside: 麵",
  );
});

test("lists the readings that no lesson uses", () => {
  expect(formatUnusedWords(courseScope)[1]).toMatch(/: 行-haang4 呀-aa4 音樂-jam1ngok6$/);
});
