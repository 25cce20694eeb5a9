import noop from "lodash/noop";

import { encodeWav } from "@/src/domain/audio/encodeWav";
import { normalizePeak } from "@/src/domain/audio/normalizePeak";
import type { AppPlatform } from "@/src/platform/AppPlatform";
import type { PlaybackOutcome } from "@/src/platform/audio/AudioPlayer";
import { createRecordingPath } from "@/src/services/files/recordingFiles";

import type { CapturedAudio } from "./captureVoice";

/**
 * Plays `audio` from a file that exists only during playback. If the process is terminated first,
 * the next launch deletes the file as an orphaned recording. Never rejects.
 */
export async function playCapturedAudio(
  { files, audioPlayer }: Pick<AppPlatform, "files" | "audioPlayer">,
  audio: CapturedAudio,
  signal: AbortSignal,
): Promise<PlaybackOutcome> {
  const path = createRecordingPath();
  try {
    await files.writeBytes(path, encodeWav(normalizePeak(audio.chunks), audio.sampleRate));
    return await audioPlayer.playFile(path, signal);
  } catch {
    return "failed";
  } finally {
    await files.deleteFile(path).catch(noop);
  }
}
