import { CONTENT_SOURCE_DIRECTORY } from "@/scripts/shared/paths";
import { runCommand } from "@/scripts/shared/runCommand";

import { createCourseScope, createFileScope } from "./audit/auditScope";
import { EXCEPTION_COLUMNS, parseReadingExceptions } from "./audit/readingExceptions";
import { createReadingReport, formatUnusedExceptions } from "./audit/readingReport";
import { createReferenceLookup, readReferenceEntries } from "./audit/referenceLists";
import {
  formatItemCounts,
  formatLevelOneCoverage,
  formatUnusedWords,
} from "./audit/statisticsReport";
import { assertNoDiagnostics, type Diagnostic } from "./source/diagnostics";
import { readCourseSources, readExceptionFiles, readSourceFile } from "./source/sourceFiles";

const USAGE = "Usage: npm run content:check -- <reference directory> [<lesson or lexicon file>...]";
const FAILURE_MESSAGE = `Correct each disagreement, or add its row and a reason to content/reading-exceptions/<name>.tsv (tab-separated, with the header: ${EXCEPTION_COLUMNS.join(" ")}).`;

void runCommand(() => {
  const [referenceDirectory, ...filePaths] = process.argv.slice(2);
  if (!referenceDirectory) throw new Error(USAGE);

  const isWholeCourse = filePaths.length === 0;
  const sources = readCourseSources(CONTENT_SOURCE_DIRECTORY);
  const scope = isWholeCourse
    ? createCourseScope(sources)
    : createFileScope(sources, filePaths.map(readSourceFile));

  const diagnostics: Diagnostic[] = [];
  const exceptions = parseReadingExceptions(
    readExceptionFiles(CONTENT_SOURCE_DIRECTORY),
    diagnostics,
  );
  const getReferenceReadings = createReferenceLookup(readReferenceEntries(referenceDirectory));
  const report = createReadingReport(scope, getReferenceReadings, exceptions);

  const sections = [
    formatItemCounts(scope),
    formatLevelOneCoverage(scope),
    formatUnusedWords(scope),
    report.lines,
  ];
  if (isWholeCourse) sections.push(formatUnusedExceptions(report.unusedExceptions));
  console.log(sections.map((lines) => lines.join("\n")).join("\n\n"));

  assertNoDiagnostics(diagnostics);
  if (!report.hasPassed) throw new Error(FAILURE_MESSAGE);
});
