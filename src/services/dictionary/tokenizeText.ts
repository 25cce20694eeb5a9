import { applyContextRules } from "@/src/domain/annotation/applyContextRules";
import { segmentText } from "@/src/domain/annotation/segmentText";
import {
  listPhraseKeys,
  listUnitKeys,
  splitTextUnits,
  type TextUnit,
} from "@/src/domain/annotation/textUnits";
import type { Token } from "@/src/domain/content/types";
import type { SpellingMatch } from "@/src/domain/dictionary/types";

import type { WordSources } from "./WordSources";

/** Finds every word in `text` with three queries, whatever its length. */
async function matchText(
  { lexicon, dictionary }: WordSources,
  text: string,
): Promise<{ units: TextUnit[]; matches: SpellingMatch[] }> {
  const units = splitTextUnits(text, await dictionary.getFoldedCharacters(text.normalize("NFKC")));
  const phraseKeys = listPhraseKeys(units);
  const lexiconMatches = await lexicon.matchSpellings([...listUnitKeys(units), ...phraseKeys]);

  // The dictionary cannot improve on a character that the lexicon has, and it has most of them.
  const lexiconSpellings = new Set(lexiconMatches.map((match) => match.hanzi));
  const missingKeys = listUnitKeys(units.filter((unit) => !lexiconSpellings.has(unit.text)));
  const dictionaryMatches = await dictionary.matchSpellings([...missingKeys, ...phraseKeys]);
  return { units, matches: [...lexiconMatches, ...dictionaryMatches] };
}

/** The texts of the result concatenate to `text`. */
export async function tokenizeText(sources: WordSources, text: string): Promise<Token[]> {
  const { units, matches } = await matchText(sources, text);
  return applyContextRules(segmentText(units, matches));
}

/** Splits `headword` into shorter words, each with its default reading. */
export async function splitHeadword(sources: WordSources, headword: string): Promise<Token[]> {
  const { units, matches } = await matchText(sources, headword);
  const wholeKey = units.map((unit) => unit.key).join("");
  return segmentText(
    units,
    matches.filter((match) => match.key !== wholeKey),
  );
}
