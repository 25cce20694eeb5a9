import { skipToken, useQuery } from "@tanstack/react-query";

import { useToast } from "@/src/hooks/ui/useToast";
import { useServices } from "@/src/hooks/useServices";

import { useAudioActivity } from "./useAudioActivity";

type RecordingPlayback = {
  /** False until the file is known to exist. */
  canPlay: boolean;
  /** True once it is known that there is no file. */
  isMissing: boolean;
  isPlaying: boolean;
  startPlayback(): Promise<void>;
  stopPlayback(): void;
};

/** Plays the FileStore recording at `path`. Safe in a recycled list row, whose `path` changes. */
export function useRecordingPlayback(path: string | null): RecordingPlayback {
  const { audioPlayer, files } = useServices().platform;
  const { activeKey, startActivity, cancelActivity } = useAudioActivity<string>();
  const showToast = useToast();

  const { data: hasFile, refetch } = useQuery({
    queryKey: ["history", "hasRecording", path],
    queryFn: path === null ? skipToken : async () => Boolean(await files.getFileSize(path)),
    gcTime: 0,
  });

  async function startPlayback(): Promise<void> {
    if (path === null) return;
    const outcome = await startActivity(path, (signal) => audioPlayer.playFile(path, signal));
    if (outcome !== "failed") return;
    showToast({ message: "This recording couldn’t be played." });
    await refetch();
  }

  return {
    canPlay: hasFile === true,
    isMissing: path === null || hasFile === false,
    isPlaying: path !== null && activeKey === path,
    startPlayback,
    stopPlayback: cancelActivity,
  };
}
