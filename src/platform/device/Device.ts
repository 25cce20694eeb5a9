export type HapticKind = "tap" | "success" | "error";

export type Device = {
  playHaptic(kind: HapticKind): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Reports the current state and each change, until the returned function is called. */
  observeScreenReader(listener: (isEnabled: boolean) => void): () => void;
  openAppSettings(): Promise<void>;
  /** Rejects if no app can open `url`. */
  openUrl(url: string): Promise<void>;
  readClipboardText(): Promise<string>;
};
