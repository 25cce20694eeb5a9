import partition from "lodash/partition";
import unionBy from "lodash/unionBy";
import path from "node:path";

import type { Course, CourseItem, LexiconWord } from "@/scripts/content/source/Course";
import { assertNoDiagnostics, type Diagnostic } from "@/scripts/content/source/diagnostics";
import { getWordLocation } from "@/scripts/content/source/lexicon";
import { parseCourse, parsePartialCourse } from "@/scripts/content/source/parseCourse";
import type { CourseSources, SourceFile } from "@/scripts/content/source/sourceFiles";
import type { Expression } from "@/src/domain/content/types";

import type { ReadingUse } from "./compareReadings";

/** The part of `course` that an audit covers. */
export type AuditScope = {
  course: Course;
  items: CourseItem[];
  words: LexiconWord[];
  /** The readings to look up in the reference lists. */
  readings: ReadingUse[];
};

function createReadingUse({ hanzi, jyutping }: Expression, context: string): ReadingUse {
  return { hanzi, jyutping, context };
}

function listWordReadings(words: LexiconWord[]): ReadingUse[] {
  return words.map((word) => createReadingUse(word, getWordLocation(word)));
}

export function createCourseScope(sources: CourseSources): AuditScope {
  const course = parseCourse(sources);
  const { items, words, units, toneSets } = course;
  const readings = [
    ...listWordReadings(words),
    ...units.flatMap(({ id, examples }) =>
      examples.map((example) => createReadingUse(example, id)),
    ),
    ...toneSets.flatMap((set) =>
      set.words.map((word) => createReadingUse(word, `tone set ${set.syllable}`)),
    ),
  ];
  return { course, items, words, readings };
}

/** Covers the lesson and lexicon `files`, which may be drafts. Errors in other files are ignored. */
export function createFileScope(sources: CourseSources, files: SourceFile[]): AuditScope {
  const [lexiconFiles, lessonFiles] = partition(
    files,
    (file) => path.extname(file.path) === ".tsv",
  );
  const lexicon = unionBy(sources.lexicon, lexiconFiles, "path");
  const lessons = unionBy(sources.lessons, lessonFiles, "path");
  const isInScope = (location: string): boolean =>
    files.some((file) => location.startsWith(file.path));

  const diagnostics: Diagnostic[] = [];
  const course = parsePartialCourse({ ...sources, lexicon, lessons }, diagnostics);
  assertNoDiagnostics(diagnostics.filter(({ location }) => isInScope(location)));

  const items = course.items.filter((item) => isInScope(item.filePath));
  const words = course.words.filter((word) => isInScope(word.filePath));
  return { course, items, words, readings: listWordReadings(words) };
}
