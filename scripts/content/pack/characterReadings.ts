import partition from "lodash/partition";
import uniqBy from "lodash/uniqBy";
import { getJyutpingCandidates } from "to-jyutping";

import type { LexiconWord } from "@/scripts/content/source/Course";
import { getFontCharacters } from "@/scripts/content/source/font";
import { alignReading } from "@/src/domain/jyutping/alignReading";
import { removeTones } from "@/src/domain/jyutping/syllable";
import { countCodePoints } from "@/src/domain/text/countCodePoints";
import { foldText } from "@/src/domain/text/foldText";
import { containsHanzi } from "@/src/domain/text/hanzi";

type CharacterReading = { character: string; jyutping: string };

/** Recognisers copy informal writing, which borrows these characters for 啲, 冇, 嘅, 嗰 and 晒. */
const INFORMAL_READINGS: CharacterReading[] = [
  { character: "D", jyutping: "di1" },
  { character: "無", jyutping: "mou5" },
  { character: "既", jyutping: "ge3" },
  { character: "果", jyutping: "go2" },
  { character: "哂", jyutping: "saai3" },
];

/** Only the first candidate is usual: the rest include changed tones and slips (事 si2, 係 hai2). */
function listFirstCandidates(): CharacterReading[] {
  return [...getFontCharacters()].filter(containsHanzi).flatMap((character) => {
    const [[, candidates]] = getJyutpingCandidates(character);
    return candidates.slice(0, 1).map((jyutping) => ({ character, jyutping }));
  });
}

function splitWordReading(word: LexiconWord): CharacterReading[] {
  return alignReading(word.hanzi, word.jyutping)
    .filter((cell) => containsHanzi(cell.text))
    .map((cell) => ({ character: cell.text, jyutping: cell.syllables.join(" ") }));
}

function getTonelessKey({ character, jyutping }: CharacterReading): string {
  return character + removeTones(jyutping);
}

/**
 * Returns the usual readings of every character in the bundled font and of its simplified form.
 * A compound adds another syllable (樂 ngok6) but never another tone, which is mostly a changed tone.
 */
export function listCharacterReadings(words: LexiconWord[]): CharacterReading[] {
  const spokenWords = words.filter((word) => word.register !== "literary");
  const [characterWords, compounds] = partition(
    spokenWords,
    (word) => countCodePoints(word.hanzi) === 1,
  );

  const standaloneReadings = [
    ...listFirstCandidates(),
    ...characterWords.flatMap(splitWordReading),
  ];
  const standaloneKeys = new Set(standaloneReadings.map(getTonelessKey));
  const compoundReadings = compounds
    .flatMap(splitWordReading)
    .filter((reading) => !standaloneKeys.has(getTonelessKey(reading)));

  const traditionalReadings = [...standaloneReadings, ...compoundReadings, ...INFORMAL_READINGS];
  const readings = traditionalReadings.flatMap((reading) => [
    reading,
    { ...reading, character: foldText(reading.character) },
  ]);
  return uniqBy(readings, ({ character, jyutping }) => character + jyutping);
}
