import { screen } from "@testing-library/react-native";

import type { SpeakingAttempt } from "@/src/domain/records/types";

import { advanceTime, openItem, pressControl, sendEvent } from "./appDriver";
import type { TestPlatform } from "./createTestPlatform";
import { readTextAloud } from "./dictionaryDriver";

export const RECORD_BUTTON = /^Hold to /;
export const UNAVAILABLE_MESSAGE =
  "Speech recognition for Cantonese isn't available on this device";

const HOLD_MS = 1000;
/** Long enough for the scripted native recogniser to answer `stop`. */
const RESULT_DELAY_MS = 100;

/** Opens Speaking Practice on the first line of the first dialogue. */
export async function practiseDialogue() {
  await openItem("Dialogues");
  await pressControl("Practise speaking");
}

/** Opens Speaking Practice on `text`, so that a test does not depend on a lesson's wording. */
export async function practiseText(text: string) {
  await readTextAloud(text);
  await pressControl("Practise speaking");
}

export async function holdRecordButton(holdMs = HOLD_MS) {
  await sendEvent(screen.getByLabelText(RECORD_BUTTON), "pressIn");
  await advanceTime(holdMs);
}

export async function releaseRecordButton() {
  await sendEvent(screen.getByLabelText("Release to check"), "pressOut");
  await advanceTime(RESULT_DELAY_MS);
}

export async function recordTranscript({ recognizer }: TestPlatform, transcript: string) {
  recognizer.queueTranscript(transcript);
  await holdRecordButton();
  await releaseRecordButton();
}

export function listSavedAttempts({ userDatabase }: TestPlatform) {
  return userDatabase.queryRows<Omit<SpeakingAttempt, "id" | "createdAt">>(
    `SELECT segment_id AS segmentId, target_text AS targetText, recognized_text AS recognizedText,
       score, audio_uri AS audioUri
     FROM speaking_attempt ORDER BY created_at`,
  );
}
