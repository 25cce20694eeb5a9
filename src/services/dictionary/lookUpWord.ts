import type { Token, WordReading } from "@/src/domain/content/types";
import type { WordDetails } from "@/src/domain/dictionary/types";
import { alignReading, type RubyCell } from "@/src/domain/jyutping/alignReading";
import { containsHanzi } from "@/src/domain/text/hanzi";

import { splitHeadword } from "./tokenizeText";
import type { WordSources } from "./WordSources";
import { findLexiconWord, loadDefinitions, summarizeReadings } from "./wordSummaries";

function listCharacters(cells: RubyCell[]): WordReading[] {
  if (cells.length === 1) return [];
  return cells
    .filter((cell) => containsHanzi(cell.text))
    .map((cell) => ({ hanzi: cell.text, jyutping: cell.syllables.join(" ") }));
}

/** Gives each of `parts` the syllables that it has inside the word of `cells`. */
function listComponentWords(cells: RubyCell[], parts: Token[]): WordReading[] {
  if (parts.length >= cells.length) return [];
  const remainingCells = [...cells];
  return parts.flatMap(({ text, headword }) => {
    const partCells = remainingCells.splice(0, alignReading(text, "").length);
    const jyutping = partCells.flatMap((cell) => cell.syllables).join(" ");
    return headword ? { hanzi: headword, jyutping } : [];
  });
}

export async function lookUpWord(
  sources: WordSources,
  hanzi: string,
  jyutping: string,
): Promise<WordDetails> {
  const cells = alignReading(hanzi, jyutping);
  const characters = listCharacters(cells);
  const componentWords = listComponentWords(cells, await splitHeadword(sources, hanzi));
  const partHeadwords = [...componentWords, ...characters].map((part) => part.hanzi);
  const definitions = await loadDefinitions(sources, [hanzi, ...partHeadwords]);

  const entry = definitions.entries.get(hanzi);
  const lexiconWords = definitions.lexiconWords.filter((word) => word.hanzi === hanzi);
  const alternativeReadings = [
    ...lexiconWords.map((word) => word.jyutping),
    ...(entry?.readings ?? []),
  ]
    .filter((reading) => reading !== jyutping)
    .map((reading) => ({ hanzi, jyutping: reading }));

  return {
    hanzi,
    jyutping,
    lexiconWord: findLexiconWord(lexiconWords, { hanzi, jyutping }) ?? null,
    writtenSenses: entry?.senses ?? [],
    alternativeReadings: summarizeReadings(definitions, alternativeReadings),
    componentWords: summarizeReadings(definitions, componentWords),
    characters: summarizeReadings(definitions, characters),
  };
}
