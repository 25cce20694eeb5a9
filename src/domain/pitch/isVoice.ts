import { HOP_MS, type PitchFrame } from "./createPitchTracker";
import type { VoicedSegment } from "./findVoicedSegments";
import { convertToSemitones, getMedian, getQuantile, sliceByFraction } from "./pitchMath";
import { selectAudibleFrames } from "./selectForegroundFrames";

const MIN_SUSTAINED_FRAME_COUNT = 5;
const SUSTAIN_RANGE_DB = 10;

const MAINS_SEMITONES = [60, 100, 120].map(convertToSemitones);
const HUM_PITCH_TOLERANCE_SEMITONES = 0.3;
const HUM_POWER_TOLERANCE_DB = 1.5;
/** A short vowel can be nearly as steady as hum. */
const SHORT_HUM_MS = 400;
const SHORT_HUM_POWER_TOLERANCE_DB = 0.75;
const MIN_CONTINUOUS_HUM_FRACTION = 0.75;

const MIN_SURROUNDING_FRAME_COUNT = 20;
const NOISELESS_CLARITY = 0.96;
const VOICE_QUANTILE = 0.75;
const NOISE_QUANTILE = 0.15;
const MIN_VOICE_TO_NOISE_DB = 6;
/** Rumble is briefly periodic by chance, most often at its loudest. */
const MAX_CHANCE_FRAME_COUNT = 12;
const MIN_BRIEF_VOICE_TO_NOISE_DB = 10;

function isClick(segment: VoicedSegment): boolean {
  const peakDb = Math.max(...segment.map((frame) => frame.powerDb));
  const sustainedFrames = segment.filter((frame) => frame.powerDb >= peakDb - SUSTAIN_RANGE_DB);
  return sustainedFrames.length < MIN_SUSTAINED_FRAME_COUNT;
}

/** Returns how far the medians of the four quarters differ, which ignores frame-level jitter. */
function measureVariation(values: readonly number[]): number {
  const medians = [0, 0.25, 0.5, 0.75].map((start) =>
    getMedian(sliceByFraction(values, start, start + 0.25)),
  );
  return Math.max(...medians) - Math.min(...medians);
}

function isSteady(segment: VoicedSegment): boolean {
  const isShort = segment.length * HOP_MS < SHORT_HUM_MS;
  const toleranceDb = isShort ? SHORT_HUM_POWER_TOLERANCE_DB : HUM_POWER_TOLERANCE_DB;
  return (
    measureVariation(segment.map((frame) => frame.semitones)) < HUM_PITCH_TOLERANCE_SEMITONES &&
    measureVariation(segment.map((frame) => frame.powerDb)) < toleranceDb
  );
}

/** Hum is steadier than a voice, and either has a mains pitch or fills the recording. */
function isHum(segment: VoicedSegment, frames: readonly PitchFrame[]): boolean {
  const pitch = getMedian(segment.map((frame) => frame.semitones));
  const hasMainsPitch = MAINS_SEMITONES.some(
    (mainsPitch) => Math.abs(pitch - mainsPitch) < HUM_PITCH_TOLERANCE_SEMITONES,
  );
  const recordedMs = frames[frames.length - 1].timeMs - selectAudibleFrames(frames)[0].timeMs;
  const isContinuous = segment.length * HOP_MS >= recordedMs * MIN_CONTINUOUS_HUM_FRACTION;
  return (hasMainsPitch || isContinuous) && isSteady(segment);
}

/** Recognises a voice without a quieter background, as in trimmed or noise-gated audio. */
function isCleanVoice(segment: VoicedSegment, audibleFrameCount: number): boolean {
  const noiselessCount = segment.filter((frame) => frame.clarity >= NOISELESS_CLARITY).length;
  if (audibleFrameCount - segment.length < MIN_SURROUNDING_FRAME_COUNT) return noiselessCount > 0;
  return noiselessCount > MAX_CHANCE_FRAME_COUNT && !isSteady(segment);
}

/** A periodic stretch of noise is barely louder than the rest of the recording. */
function isNoise(segment: VoicedSegment, frames: readonly PitchFrame[]): boolean {
  const powersDb = selectAudibleFrames(frames).map((frame) => frame.powerDb);
  if (isCleanVoice(segment, powersDb.length)) return false;

  const segmentPowersDb = segment.map((frame) => frame.powerDb);
  const gainDb =
    getQuantile(segmentPowersDb, VOICE_QUANTILE) - getQuantile(powersDb, NOISE_QUANTILE);
  const isBrief = segment.length <= MAX_CHANCE_FRAME_COUNT;
  return gainDb < (isBrief ? MIN_BRIEF_VOICE_TO_NOISE_DB : MIN_VOICE_TO_NOISE_DB);
}

/** Tells a voice from the other periodic sounds. `frames` is the recording that has `segment`. */
export function isVoice(segment: VoicedSegment, frames: readonly PitchFrame[]): boolean {
  return !isClick(segment) && !isHum(segment, frames) && !isNoise(segment, frames);
}
