export type PickedFile = {
  sizeBytes: number;
  /** Can reject when the file is not UTF-8 text. */
  readText(): Promise<string>;
  /** Deletes the app's temporary copy. The learner's own file is untouched. */
  deleteCopy(): void;
};

/** Moves JSON files between the app and the rest of the phone. One call may be pending at a time. */
export type FileTransfer = {
  /** Resolves when the share sheet closes. Neither platform reports whether the file was sent. */
  shareJsonFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when the learner cancels. */
  pickJsonFile(): Promise<PickedFile | null>;
};
