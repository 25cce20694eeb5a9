import type { AudioPlayer, PlaybackOutcome } from "@/src/platform/audio/AudioPlayer";
import type { FileStore } from "@/src/platform/files/FileStore";

function playUrl(url: string, signal: AbortSignal): Promise<PlaybackOutcome> {
  return new Promise((resolve) => {
    const audio = new Audio(url);
    audio.onended = () => resolve("completed");
    signal.addEventListener("abort", () => {
      resolve("cancelled");
      audio.pause();
    });
    audio.play().catch(() => resolve("failed"));
  });
}

export function createBrowserAudioPlayer(files: FileStore): AudioPlayer {
  return {
    async playFile(path, signal) {
      const bytes = await files.readBytes(path).catch(() => null);
      if (signal.aborted) return "cancelled";
      if (!bytes) return "failed";

      const url = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: "audio/wav" }));
      return playUrl(url, signal).finally(() => URL.revokeObjectURL(url));
    },
  };
}
