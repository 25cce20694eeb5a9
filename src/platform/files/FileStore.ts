export type DownloadProgress = {
  receivedBytes: number;
  /** Null when the server sends no Content-Length. */
  totalBytes: number | null;
};

export type DownloadOptions = {
  signal: AbortSignal;
  onProgress(progress: DownloadProgress): void;
};

/**
 * The app's private files. A path is relative to the document directory, as in
 * "content/pack-3.db", because the absolute location changes between iOS installations.
 * Operations that write create the parent directory.
 */
export type FileStore = {
  /** Returns the size in bytes, or null if the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns the free space of the volume that holds the files. */
  getFreeBytes(): Promise<number>;
  /** Returns an empty list if `directory` does not exist. */
  listFileNames(directory: string): Promise<string[]>;
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Rejects if `destinationPath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Rejects on abort and on a non-2xx status, and may then leave a partial file. Has no timeout. */
  downloadFile(url: string, path: string, options: DownloadOptions): Promise<void>;
};

/** A file that ships inside the app. */
export type BundledAsset = {
  /** Changes whenever the bytes change. Safe to use in a file name. */
  fingerprint: string;
  /** Copies the asset to the FileStore path `path`. An interrupted copy leaves a partial file. */
  copyTo(path: string): Promise<void>;
};
