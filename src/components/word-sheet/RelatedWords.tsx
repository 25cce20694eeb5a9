import differenceBy from "lodash/differenceBy";
import type { ReactNode } from "react";

import type { WordReading } from "@/src/domain/content/types";
import type { WordDetails } from "@/src/domain/dictionary/types";

import { WordRows } from "./WordRows";

type Props = { details: WordDetails; onOpenWord(word: WordReading): void };

export function RelatedWords({ details, onOpenWord }: Props): ReactNode {
  const characters = differenceBy(details.characters, details.componentWords, "hanzi");
  // Dictionary senses belong to a spelling, so they do not distinguish its readings.
  const readings = details.alternativeReadings.map((reading) =>
    reading.source === "lexicon" ? reading : { ...reading, english: "" },
  );

  return (
    <>
      <WordRows title="Other readings" words={readings} onOpenWord={onOpenWord} />
      <WordRows title="Made of" words={details.componentWords} onOpenWord={onOpenWord} />
      <WordRows title="Characters" words={characters} onOpenWord={onOpenWord} />
    </>
  );
}
