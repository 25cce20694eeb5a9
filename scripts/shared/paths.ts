import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
export const CONTENT_SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, "content");
const GENERATED_DIRECTORY = path.join(PROJECT_DIRECTORY, "assets/generated");
export const CONTENT_DATABASE_PATH = path.join(GENERATED_DIRECTORY, "content.db");
export const DICTIONARY_DATABASE_PATH = path.join(GENERATED_DIRECTORY, "dictionary.db");
export const ARTIFACTS_DIRECTORY = path.join(PROJECT_DIRECTORY, "artifacts");
