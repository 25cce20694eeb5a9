import { File, Paths } from "expo-file-system";

/** Resolves a FileStore path against the current document directory. */
export function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

/** Resolves a FileStore path and creates its parent directory. */
export function prepareDestinationFile(path: string): File {
  const file = getDocumentFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}
