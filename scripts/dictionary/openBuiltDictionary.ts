import { CONTENT_DATABASE_PATH, DICTIONARY_DATABASE_PATH } from "@/scripts/shared/paths";
import { openDatabaseFile } from "@/scripts/shared/sqlJsDatabase";
import { createContentRepositories } from "@/src/data/content/createContentRepositories";
import { createDictionary, type Dictionary } from "@/src/services/dictionary/dictionary";

/** Creates the app's Dictionary over the files that `npm run assets:build` writes. */
export async function openBuiltDictionary(): Promise<Dictionary> {
  const database = await openDatabaseFile(CONTENT_DATABASE_PATH);
  return createDictionary({
    content: { ...createContentRepositories(database), database },
    openDatabase: () => openDatabaseFile(DICTIONARY_DATABASE_PATH),
  });
}
