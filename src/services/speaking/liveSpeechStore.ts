const LEVEL_COUNT = 21;

/** What the recogniser reports while it listens. Only its subscribers re-render on a change. */
export type LiveSpeechStore = {
  getTranscript(): string;
  /** The latest input levels, oldest first. */
  getLevels(): readonly number[];
  setTranscript(transcript: string): void;
  appendLevel(level: number): void;
  subscribe(listener: () => void): () => void;
};

export function createLiveSpeechStore(): LiveSpeechStore {
  const listeners = new Set<() => void>();
  let transcript = "";
  let levels: readonly number[] = new Array(LEVEL_COUNT).fill(0);

  const notifyListeners = (): void => listeners.forEach((listener) => listener());

  return {
    getTranscript: () => transcript,
    getLevels: () => levels,
    setTranscript(newTranscript) {
      transcript = newTranscript;
      notifyListeners();
    },
    appendLevel(level) {
      levels = [...levels.slice(1), level];
      notifyListeners();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
