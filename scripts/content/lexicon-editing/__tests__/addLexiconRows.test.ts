import { appendFileSync, cpSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import os from "node:os";
import path from "node:path";

import { addLexiconRows } from "@/scripts/content/lexicon-editing/addLexiconRows";
import { FIXTURE_CONTENT_DIRECTORY } from "@/test/fixtures/fixtureCourse";

let contentDirectory: string;

beforeEach(() => {
  contentDirectory = mkdtempSync(path.join(os.tmpdir(), "lexicon-"));
  cpSync(FIXTURE_CONTENT_DIRECTORY, contentDirectory, { recursive: true });
});

afterEach(() => rmSync(contentDirectory, { recursive: true }));

function addRows(...rows) {
  return addLexiconRows(contentDirectory, "animals", rows.join("\n"));
}

function readRows() {
  const text = readFileSync(path.join(contentDirectory, "lexicon/animals.tsv"), "utf8");
  return text.trimEnd().split("\n").slice(1);
}

test("derives the id from the hanzi and the reading", async () => {
  await addRows("熊貓\thung4  maau1\tpanda");

  expect(readRows()).toEqual(["熊貓-hung4maau1\t熊貓\thung4 maau1\tpanda"]);
});

test("skips a row that another file has and returns that file's gloss", async () => {
  expect(await addRows("好\thou2\tfine")).toMatchObject({
    addedRows: [],
    existingWords: [{ english: "good; very" }],
  });
});

test("marks a new reading of a known spelling explicit", async () => {
  await addRows("好\thou3\tto be fond of");

  expect(readRows()).toEqual(["好-hou3\t好\thou3\tto be fond of\t\t\texplicit"]);
});

test("rejects an invalid row by its line and adds the rest", async () => {
  expect(await addRows("貓\tmaau1\tcat", "狗\tgau7\tdog")).toMatchObject({
    addedRows: [{ hanzi: "貓" }],
    diagnostics: [{ location: "stdin:2" }],
  });
});

test("rejects a reading whose id belongs to a corrected row", async () => {
  appendFileSync(path.join(contentDirectory, "lexicon/words.tsv"), "魚-jyu4\t魚\tjyu2\tfish\n");

  expect(await addRows("魚\tjyu4\tfish")).toMatchObject({
    addedRows: [],
    diagnostics: [{ message: expect.stringContaining("corrected to 魚 jyu2") }],
  });
});

test("a second call appends to the file", async () => {
  await addRows("狗\tgau2\tdog");

  await addRows("貓\tmaau1\tcat");

  expect(readRows()).toEqual(["狗-gau2\t狗\tgau2\tdog", "貓-maau1\t貓\tmaau1\tcat"]);
});
