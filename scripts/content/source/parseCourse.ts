import { z } from "zod";

import type { Course } from "./Course";
import { assertNoDiagnostics, type Diagnostic } from "./diagnostics";
import { parseLessons } from "./lessons";
import { listLexiconWords, parseLexicon } from "./lexicon";
import { parseYaml } from "./parseFormats";
import { parseGuideUnits, parseToneSets } from "./pronunciation";
import type { CourseSources } from "./sourceFiles";

const packSchema = z.object({ version: z.coerce.number().int().positive() }).strict();

/** Returns as much of the course as parses, and appends every error to `diagnostics`. */
export function parsePartialCourse(sources: CourseSources, diagnostics: Diagnostic[]): Course {
  const lexicon = parseLexicon(sources.lexicon, diagnostics);
  return {
    version: parseYaml(sources.pack, packSchema, diagnostics)?.version ?? 0,
    words: listLexiconWords(lexicon),
    units: [
      ...parseGuideUnits(sources.initials, "initial", diagnostics),
      ...parseGuideUnits(sources.finals, "final", diagnostics),
      ...parseGuideUnits(sources.tones, "tone", diagnostics),
    ],
    toneSets: parseToneSets(sources.toneSets, diagnostics),
    items: parseLessons(sources.lessons, lexicon, diagnostics),
  };
}

/** Throws one error whose message lists every defect in `sources`. */
export function parseCourse(sources: CourseSources): Course {
  const diagnostics: Diagnostic[] = [];
  const course = parsePartialCourse(sources, diagnostics);
  assertNoDiagnostics(diagnostics);
  return course;
}
