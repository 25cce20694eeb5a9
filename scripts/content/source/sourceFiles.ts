import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

export type SourceFile = { path: string; text: string };

export type CourseSources = {
  pack: SourceFile;
  initials: SourceFile;
  finals: SourceFile;
  tones: SourceFile;
  toneSets: SourceFile;
  lexicon: SourceFile[];
  lessons: SourceFile[];
};

/** Returns the path under which a file appears in messages: relative to the working directory. */
export function getDisplayPath(filePath: string): string {
  const relativePath = path.relative(process.cwd(), filePath);
  return relativePath.startsWith("..") ? path.resolve(filePath) : relativePath;
}

export function readSourceFile(filePath: string): SourceFile {
  return { path: getDisplayPath(filePath), text: readFileSync(filePath, "utf8") };
}

/** Reads the files at any depth under `directory`, sorted by path. */
function readSourceFiles(directory: string, extension: string): SourceFile[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((name) => name.endsWith(extension))
    .sort()
    .map((name) => readSourceFile(path.join(directory, name)));
}

export function readLexiconFiles(contentDirectory: string): SourceFile[] {
  return readSourceFiles(path.join(contentDirectory, "lexicon"), ".tsv");
}

export function readExceptionFiles(contentDirectory: string): SourceFile[] {
  return readSourceFiles(path.join(contentDirectory, "reading-exceptions"), ".tsv");
}

export function readCourseSources(contentDirectory: string): CourseSources {
  const readFile = (name: string): SourceFile => readSourceFile(path.join(contentDirectory, name));
  return {
    pack: readFile("pack.yaml"),
    initials: readFile("guide/initials.yaml"),
    finals: readFile("guide/finals.yaml"),
    tones: readFile("guide/tones.yaml"),
    toneSets: readFile("tone-sets.yaml"),
    lexicon: readLexiconFiles(contentDirectory),
    lessons: readSourceFiles(path.join(contentDirectory, "lessons"), ".yaml"),
  };
}
