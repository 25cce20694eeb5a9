import uniqBy from "lodash/uniqBy";

import type { LexiconRow } from "@/src/data/dictionary/lexiconRepository";
import { listTokenWords } from "@/src/domain/content/wordReading";
import type { IndexedWord, WordSummary } from "@/src/domain/dictionary/types";
import { SEARCH_RESULT_LIMIT, type SearchQuery } from "@/src/domain/search/searchQuery";

import { matchLatinQuery, parseLatinQuery, PARTIAL_MATCH_LIMIT } from "./matchLatinQuery";
import { tokenizeText } from "./tokenizeText";
import type { WordSources } from "./WordSources";
import {
  findLexiconWord,
  loadDefinitions,
  summarizeDictionaryWord,
  summarizeLexiconWord,
  summarizeReadings,
} from "./wordSummaries";

type Matches = [lexiconRows: LexiconRow[], dictionaryRows: IndexedWord[]];

/** Puts 髮 before 發, which has the same key, when 髮 was typed. */
function preferTypedSpelling<Row extends IndexedWord>(rows: Row[], query: SearchQuery): Row[] {
  return [...rows.filter((row) => row.hanzi === query.typedText), ...rows];
}

async function findMatches(
  { lexicon, dictionary }: WordSources,
  query: SearchQuery,
): Promise<Matches> {
  if (!query.hasHanzi) {
    const latinQuery = await parseLatinQuery(dictionary, query);
    return Promise.all([
      matchLatinQuery(lexicon, latinQuery),
      matchLatinQuery(dictionary, latinQuery),
    ]);
  }

  const [lexiconRows, dictionaryRows] = await Promise.all([
    lexicon.findContaining(query.unspacedTerms, PARTIAL_MATCH_LIMIT),
    dictionary.findByPrefix("spelling", query.unspacedTerms, SEARCH_RESULT_LIMIT),
  ]);
  return [preferTypedSpelling(lexiconRows, query), preferTypedSpelling(dictionaryRows, query)];
}

/** A dictionary word that the lexicon also has takes the lexicon's reading. */
async function summarizeDictionaryRows(
  { lexicon }: WordSources,
  rows: IndexedWord[],
): Promise<WordSummary[]> {
  const lexiconWords = await lexicon.findWords(rows.map((row) => row.hanzi));
  return rows.map((row) => {
    const reading =
      findLexiconWord(lexiconWords, row) ?? lexiconWords.find(({ hanzi }) => hanzi === row.hanzi);
    return summarizeDictionaryWord(reading ?? row, row.english.split("\n"));
  });
}

async function listWordsInText(sources: WordSources, text: string): Promise<WordSummary[]> {
  const readings = listTokenWords(await tokenizeText(sources, text));
  const headwords = readings.map((reading) => reading.hanzi);
  return summarizeReadings(await loadDefinitions(sources, headwords), readings);
}

async function listResults(sources: WordSources, query: SearchQuery): Promise<WordSummary[]> {
  const [lexiconRows, dictionaryRows] = await findMatches(sources, query);
  if (query.hasHanzi && lexiconRows.length + dictionaryRows.length === 0) {
    return listWordsInText(sources, query.typedText);
  }

  const lexiconSpellings = new Set(lexiconRows.map((row) => row.hanzi));
  const additionalRows = dictionaryRows.filter((row) => !lexiconSpellings.has(row.hanzi));
  return [
    ...uniqBy(lexiconRows, "rank").map(summarizeLexiconWord),
    ...(await summarizeDictionaryRows(sources, uniqBy(additionalRows, "rank"))),
  ];
}

export async function searchWords(
  sources: WordSources,
  query: SearchQuery,
): Promise<WordSummary[]> {
  return (await listResults(sources, query)).slice(0, SEARCH_RESULT_LIMIT);
}
