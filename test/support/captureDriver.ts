import { screen } from "@testing-library/react-native";

import type { Tone } from "@/src/domain/jyutping/tones";
import { RELEASE_DELAY_MS } from "@/src/services/audio/captureVoice";
import { migrateUserDatabase } from "@/src/storage/migrations/migrateUserDatabase";
import { createSettingsRepository } from "@/src/storage/settingsRepository";
import { synthesizeTone } from "@/test/audio/synthesize";
import { calibrateContours } from "@/test/audio/syntheticSpeaker";

import { advanceTime, launchApp, pressControl, sendEvent } from "./appDriver";
import type { TestPlatform } from "./createTestPlatform";
import { holdRecordButton } from "./speakingDriver";

export async function startCapture(platform: TestPlatform, signal: Float32Array | "failed") {
  platform.microphone.queuedSignals.push(signal);
  await holdRecordButton(0);
}

export async function finishCapture() {
  await sendEvent(screen.getByLabelText(/^Release to /), "pressOut");
  await advanceTime(RELEASE_DELAY_MS);
}

export async function recordSignal(platform: TestPlatform, signal: Float32Array) {
  await startCapture(platform, signal);
  await finishCapture();
}

export async function recordTones(platform: TestPlatform, ...tones: Tone[]) {
  for (const tone of tones) await recordSignal(platform, synthesizeTone(tone));
}

export async function openToneCoach() {
  await pressControl("Practice");
  await pressControl("Tone Coach");
}

/** Stores the profile of the synthesised voice. Call it before the launch. */
export async function seedVoiceProfile({ userDatabase }: TestPlatform) {
  await migrateUserDatabase(userDatabase);
  await createSettingsRepository(userDatabase).saveSettings({ voiceProfile: calibrateContours() });
}

export async function loadVoiceProfile({ userDatabase }: TestPlatform) {
  return (await createSettingsRepository(userDatabase).loadSettings()).voiceProfile;
}

export function listCoachAttempts({ userDatabase }: TestPlatform) {
  return userDatabase.queryRows("SELECT * FROM tone_coach_attempt ORDER BY rowid");
}

export async function openDrill(
  title = "Tone 2",
  configurePlatform?: (platform: TestPlatform) => void,
) {
  const platform = await launchApp((newPlatform) => {
    configurePlatform?.(newPlatform);
    return seedVoiceProfile(newPlatform);
  });
  await openToneCoach();
  await pressControl(new RegExp(`^${title}, `));
  return platform;
}
