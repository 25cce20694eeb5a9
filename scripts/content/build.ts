import { parseArgs } from "node:util";

import { CONTENT_DATABASE_PATH, CONTENT_SOURCE_DIRECTORY } from "@/scripts/shared/paths";
import { runCommand } from "@/scripts/shared/runCommand";
import { writeFileAtomically } from "@/scripts/shared/writeFileAtomically";

import { buildPack } from "./pack/buildPack";
import { assertNoDiagnostics, type Diagnostic } from "./source/diagnostics";
import { parseLessons } from "./source/lessons";
import { parseLexicon } from "./source/lexicon";
import { parseCourse } from "./source/parseCourse";
import {
  getDisplayPath,
  readCourseSources,
  readLexiconFiles,
  readSourceFile,
} from "./source/sourceFiles";

const USAGE = "Usage: npm run content:build [-- --validate <lesson.yaml>...]";

function validateLessonFiles(filePaths: string[]): void {
  const diagnostics: Diagnostic[] = [];
  const lexicon = parseLexicon(readLexiconFiles(CONTENT_SOURCE_DIRECTORY), diagnostics);
  const items = parseLessons(filePaths.map(readSourceFile), lexicon, diagnostics);
  assertNoDiagnostics(diagnostics);
  console.log(`Valid items: ${items.length}`);
}

async function writeContentDatabase(): Promise<void> {
  const course = parseCourse(readCourseSources(CONTENT_SOURCE_DIRECTORY));
  await writeFileAtomically(CONTENT_DATABASE_PATH, await buildPack(course));
  console.log(
    `${getDisplayPath(CONTENT_DATABASE_PATH)}: version ${course.version}, ${course.items.length} items, ${course.words.length} words`,
  );
}

void runCommand(() => {
  const { values, positionals: filePaths } = parseArgs({
    options: { validate: { type: "boolean", default: false } },
    allowPositionals: true,
  });
  const hasFilePaths = filePaths.length > 0;
  if (values.validate !== hasFilePaths) throw new Error(USAGE);
  return values.validate ? validateLessonFiles(filePaths) : writeContentDatabase();
});
