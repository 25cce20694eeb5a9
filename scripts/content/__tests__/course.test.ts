import countBy from "lodash/countBy";
import differenceBy from "lodash/differenceBy";
import groupBy from "lodash/groupBy";
import meanBy from "lodash/meanBy";

import {
  getDisagreementKey,
  parseReadingExceptions,
} from "@/scripts/content/audit/readingExceptions";
import { listMostUsedWords, listWordUses } from "@/scripts/content/source/Course";
import { parseCourse } from "@/scripts/content/source/parseCourse";
import { readCourseSources, readExceptionFiles } from "@/scripts/content/source/sourceFiles";
import { CONTENT_SOURCE_DIRECTORY } from "@/scripts/shared/paths";
import { CATEGORIES, LEVELS, REDUPLICATION_PATTERNS } from "@/src/domain/content/types";

const MIN_LEVEL_ONE_COVERAGE = 0.9;

const { items, words } = parseCourse(readCourseSources(CONTENT_SOURCE_DIRECTORY));
const mostUsedIds = new Set(listMostUsedWords(items).map((word) => word.id));

function listItems(category) {
  return items.filter((item) => item.category === category);
}

function listLevelOneItems(category) {
  return listItems(category).filter((item) => item.level === 1);
}

/** Returns the ids of the `candidates` that fail `predicate`, so that a failure names them. */
function listFailingIds(candidates, predicate) {
  return candidates.filter((item) => !predicate(item)).map((item) => item.id);
}

function listExamples(item) {
  return item.segments.slice(1);
}

function listDuplicateKeys(values, getKey) {
  return Object.entries(groupBy(values, getKey))
    .filter(([, group]) => group.length > 1)
    .map(([key]) => key);
}

/** Returns the share of word uses in `candidates` that are mostUsed titles. */
function computeCoverage(candidates) {
  return meanBy(listWordUses(candidates), (word) => Number(mostUsedIds.has(word.id)));
}

describe("counts", () => {
  test.each([
    ["mostUsed", 1000],
    ["character", 500],
    ["phrase", 480],
    ["sentence", 450],
    ["dialogue", 60],
    ["miniStory", 45],
    ["story", 24],
    ["article", 30],
    ["hkSlang", 150],
    ["genZSlang", 60],
    ["reduplication", 120],
    ["tongueTwister", 24],
    ["threeCharClassic", 24],
  ])("%s has at least %i items", (category, minItemCount) => {
    expect(listItems(category).length).toBeGreaterThanOrEqual(minItemCount);
  });

  test("at least 60 key characters have 8 phrases each", () => {
    const phraseCounts = Object.values(countBy(listItems("phrase"), "keyChar"));

    expect(phraseCounts.filter((count) => count >= 8).length).toBeGreaterThanOrEqual(60);
  });

  test("sentences cover every required topic", () => {
    const expectedTopics =
      "greetings restaurants allergies transport directions prices time hotel " +
      "health emergencies family work phone feelings festivals";
    const topics = new Set(listItems("sentence").map((item) => item.topic));

    expect([...topics]).toEqual(expect.arrayContaining(expectedTopics.split(" ")));
  });

  test("at least 60 grammar sentences have a note", () => {
    const sentences = listItems("sentence").filter((item) => item.topic === "grammar" && item.note);

    expect(sentences.length).toBeGreaterThanOrEqual(60);
  });

  test.each([...REDUPLICATION_PATTERNS])("at least 10 reduplications are %s", (pattern) => {
    expect(countBy(listItems("reduplication"), "pattern")[pattern]).toBeGreaterThanOrEqual(10);
  });

  test("at least 10 level 3 articles are exam passages", () => {
    const passages = listItems("article").filter(
      (item) => item.level === 3 && item.topic === "exam practice",
    );

    expect(passages.length).toBeGreaterThanOrEqual(10);
  });
});

describe("items", () => {
  test.each([
    ["dialogue", 8, 14],
    ["miniStory", 5, 8],
    ["story", 16, 30],
    ["article", 10, 20],
  ])("every %s has %i to %i segments", (category, minSegmentCount, maxSegmentCount) => {
    const hasValidLength = ({ segments }) =>
      segments.length >= minSegmentCount && segments.length <= maxSegmentCount;

    expect(listFailingIds(listItems(category), hasValidLength)).toEqual([]);
  });

  test("each of the first 500 most-used words occurs in its example", () => {
    const occursInExample = (item) =>
      listExamples(item).some((example) => example.words.includes(item.resolvedTitle.words[0]));

    expect(listFailingIds(listItems("mostUsed").slice(0, 500), occursInExample)).toEqual([]);
  });

  test("every character occurs in two examples", () => {
    const occursInTwoExamples = (item) =>
      listExamples(item).filter((example) => example.hanzi.includes(item.title)).length >= 2;

    expect(listFailingIds(listItems("character"), occursInTwoExamples)).toEqual([]);
  });

  test.each(["hkSlang", "genZSlang", "reduplication"])("every %s has an example", (category) => {
    const hasExample = (item) => listExamples(item).length > 0;

    expect(listFailingIds(listItems(category), hasExample)).toEqual([]);
  });

  test.each(["dialogue", "hkSlang", "genZSlang", "tongueTwister"])(
    "every %s has a note",
    (category) => {
      expect(listFailingIds(listItems(category), (item) => item.note)).toEqual([]);
    },
  );

  test("the Classic has all 1,140 characters, from 人之初 to 宜勉力", () => {
    const text = listItems("threeCharClassic")
      .flatMap((item) => item.segments)
      .flatMap((segment) => segment.words.map((word) => word.hanzi))
      .join("");

    expect(text).toMatch(/^人之初.{1134}宜勉力$/u);
  });
});

describe("levels", () => {
  test.each(CATEGORIES.filter((category) => category !== "threeCharClassic"))(
    "%s has all three levels",
    (category) => {
      expect(new Set(listItems(category).map((item) => item.level))).toEqual(new Set(LEVELS));
    },
  );

  test.each(["你好", "唔該", "多謝", "再見", "請問"])("the basic word %s is level 1", (title) => {
    expect(listItems("mostUsed").find((item) => item.title === title)?.level).toBe(1);
  });

  test("level 1 sentences together take 90% of their words from mostUsed", () => {
    const coverage = computeCoverage(listLevelOneItems("sentence"));

    expect(coverage).toBeGreaterThanOrEqual(MIN_LEVEL_ONE_COVERAGE);
  });

  test.each(["dialogue", "miniStory", "story", "article"])(
    "every level 1 %s takes 90%% of its words from mostUsed",
    (category) => {
      const hasMinCoverage = (item) => computeCoverage([item]) >= MIN_LEVEL_ONE_COVERAGE;

      expect(listFailingIds(listLevelOneItems(category), hasMinCoverage)).toEqual([]);
    },
  );
});

describe("lexicon", () => {
  test("has at least 4,000 spellings", () => {
    expect(new Set(words.map((word) => word.hanzi)).size).toBeGreaterThanOrEqual(4000);
  });

  test("every word is used in a lesson", () => {
    expect(differenceBy(words, listWordUses(items), "id").map((word) => word.id)).toEqual([]);
  });

  test("no two spellings share a reading and a first sense", () => {
    const getWordKey = (word) => `${word.jyutping}: ${word.english.split(";")[0]}`;

    expect(listDuplicateKeys(words, getWordKey)).toEqual([]);
  });
});

test("no reading exception is listed twice", () => {
  const files = readExceptionFiles(CONTENT_SOURCE_DIRECTORY);

  expect(listDuplicateKeys(parseReadingExceptions(files, []), getDisagreementKey)).toEqual([]);
});
