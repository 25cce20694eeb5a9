import { type PitchFrame, SILENCE_DB } from "./createPitchTracker";
import { CLEAR_FRAME_CLARITY } from "./findVoicedRuns";
import { getQuantile } from "./pitchMath";

/** Reverberation and breath lie further than this below the voice. */
const DYNAMIC_RANGE_DB = 25;
const MAX_CLICK_FRAME_COUNT = 5;
const BACKGROUND_QUANTILE = 0.05;
const BACKGROUND_MARGIN_DB = 4;
const MIN_BACKGROUND_FRAME_COUNT = 30;
const MIN_BACKGROUND_FRAME_COUNT_PER_SIDE = 8;
const MIN_FOREGROUND_GAIN_DB = 7;

/** Drops digital silence, which a microphone delivers while it starts and no room produces. */
export function selectAudibleFrames(frames: readonly PitchFrame[]): PitchFrame[] {
  return frames.filter((frame) => frame.powerDb > SILENCE_DB);
}

/** Returns the highest power that periodic sound holds for longer than a click. */
function measureVoiceDb(frames: readonly PitchFrame[]): number {
  const descendingPowersDb = frames
    .filter((frame) => frame.clarity >= CLEAR_FRAME_CLARITY)
    .map((frame) => frame.powerDb)
    .sort((first, second) => second - first);
  return descendingPowersDb[MAX_CLICK_FRAME_COUNT] ?? SILENCE_DB;
}

/** A background is long or surrounds the voice, unlike a quiet nasal at one end of a syllable. */
function isPersistent(powersDb: readonly number[], limitDb: number, voiceDb: number): boolean {
  const voiceIndex = powersDb.indexOf(voiceDb);
  const [leadingCount, trailingCount] = [
    powersDb.slice(0, voiceIndex),
    powersDb.slice(voiceIndex),
  ].map((sidePowersDb) => sidePowersDb.filter((powerDb) => powerDb <= limitDb).length);
  return (
    leadingCount + trailingCount >= MIN_BACKGROUND_FRAME_COUNT ||
    Math.min(leadingCount, trailingCount) >= MIN_BACKGROUND_FRAME_COUNT_PER_SIDE
  );
}

/** Returns `SILENCE_DB` when the quietest frames are too few or too loud to be a background. */
function measureBackgroundLimitDb(frames: readonly PitchFrame[], voiceDb: number): number {
  const powersDb = frames.map((frame) => frame.powerDb);
  const backgroundDb = getQuantile(powersDb, BACKGROUND_QUANTILE);
  const limitDb = backgroundDb + BACKGROUND_MARGIN_DB;
  const hasBackground =
    voiceDb - backgroundDb >= MIN_FOREGROUND_GAIN_DB && isPersistent(powersDb, limitDb, voiceDb);
  return hasBackground ? limitDb : SILENCE_DB;
}

/** Drops frames that are far quieter than the voice, or no louder than a steady background. */
export function selectForegroundFrames(frames: readonly PitchFrame[]): PitchFrame[] {
  const audibleFrames = selectAudibleFrames(frames);
  if (audibleFrames.length === 0) return [];

  const voiceDb = measureVoiceDb(audibleFrames);
  const thresholdDb = Math.max(
    voiceDb - DYNAMIC_RANGE_DB,
    measureBackgroundLimitDb(audibleFrames, voiceDb),
  );
  return audibleFrames.filter((frame) => frame.powerDb > thresholdDb);
}
