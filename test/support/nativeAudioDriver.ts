import "@/test/native/support/mockAudioModules";

import { act } from "@testing-library/react-native";

import { createExpoAudioPlayer } from "@/src/platform/audio/expoAudioPlayer";
import { createExpoFileStore } from "@/src/platform/files/expoFileStore";
import type { FileStore } from "@/src/platform/files/FileStore";
import { createExpoNetwork } from "@/src/platform/network/expoNetwork";
import { createExpoRecognizer } from "@/src/platform/speech/expoRecognizer";
import { createExpoSpeaker } from "@/src/platform/speech/expoSpeaker";
import { RECORDINGS_DIRECTORY } from "@/src/services/files/recordingFiles";
import { emitInterimResult } from "@/test/native/support/recognitionService";

import { launchApp } from "./appDriver";
import { holdRecordButton, releaseRecordButton } from "./speakingDriver";

/** The adapters reach recordings through expo-file-system. The databases stay in memory. */
function routeRecordingsToExpo(memoryFiles: FileStore): FileStore {
  const expoFiles = createExpoFileStore();
  const selectStore = (path: string) =>
    path.startsWith(RECORDINGS_DIRECTORY) ? expoFiles : memoryFiles;
  return {
    ...memoryFiles,
    getFileSize: (path) => selectStore(path).getFileSize(path),
    listFileNames: (path) => selectStore(path).listFileNames(path),
    deleteFile: (path) => selectStore(path).deleteFile(path),
  };
}

/** Launches the app with the real speaker, recogniser and player over scripted native modules. */
export function launchWithNativeAudio() {
  return launchApp((platform) => {
    const network = createExpoNetwork();
    Object.assign(platform, {
      network,
      speaker: createExpoSpeaker(),
      recognizer: createExpoRecognizer(network),
      audioPlayer: createExpoAudioPlayer(),
      files: routeRecordingsToExpo(platform.files),
    });
  });
}

export async function recordNativeTranscript(transcript: string) {
  await holdRecordButton();
  act(() => emitInterimResult(transcript));
  await releaseRecordButton();
}
