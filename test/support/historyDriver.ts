import { screen } from "@testing-library/react-native";

import { launchApp, openDrawerScreen } from "./appDriver";
import { type TestPlatform } from "./createTestPlatform";
import {
  insertRow,
  insertSpeakingAttempt,
  insertToneCoachAttempt,
  insertToneSession,
} from "./insertRecords";

export const RECORDING_PATH = "recordings/attempt.wav";
export const RECORDING_BYTES = Uint8Array.of(1, 2, 3);
export const PLAY_LABEL = "Play your recording of 你好";
export const DELETE_LABEL = "Delete attempt at 你好";

export const countEntryRows = () => screen.queryAllByTestId("history-row").length;

export async function launchHistory(configurePlatform?: (platform: TestPlatform) => unknown) {
  const platform = await launchApp(configurePlatform);
  await openDrawerScreen("History");
  return platform;
}

export async function insertRecordedAttempt({ userDatabase, files }: TestPlatform) {
  await insertSpeakingAttempt(userDatabase, { audio_uri: RECORDING_PATH });
  await files.writeBytes(RECORDING_PATH, RECORDING_BYTES);
}

export async function insertEveryKind(platform: TestPlatform) {
  await insertRecordedAttempt(platform);
  await insertToneSession(platform.userDatabase);
  await insertToneCoachAttempt(platform.userDatabase);
  await insertRow(platform.userDatabase, "identified_number", { char: "三" });
}
