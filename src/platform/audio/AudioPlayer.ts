export type PlaybackOutcome = "completed" | "cancelled" | "failed";

export type AudioPlayer = {
  /** Plays the FileStore file at `path` until it ends or `signal` aborts. Never rejects. */
  playFile(path: string, signal: AbortSignal): Promise<PlaybackOutcome>;
};
