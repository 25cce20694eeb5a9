import type { File } from "expo-file-system";

import { WAV_HEADER_BYTES } from "@/src/domain/audio/encodeWav";

/** False for a missing file and for a WAV file that has only its header. */
export function hasAudioSamples(file: File): boolean {
  return file.exists && file.size > WAV_HEADER_BYTES;
}
