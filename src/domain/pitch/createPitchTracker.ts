import { PitchDetector } from "pitchy";

import { createBiquadFilter } from "./createBiquadFilter";
import { createResampler } from "./createResampler";
import { type PeriodEstimate, refinePeriod } from "./refinePeriod";

export type PitchFrame = {
  /** The centre of the frame, from the start of the recording. */
  timeMs: number;
  /** 0 when the frame has no period. */
  frequencyHz: number;
  /** 1 for a perfectly periodic frame; near 0 for noise. */
  clarity: number;
  /** Power in the pitch band, relative to full scale. */
  powerDb: number;
};

type PitchTracker = {
  /** Returns the frames that `samples` completes. Chunk size does not affect the frames. */
  addSamples(samples: Float32Array, sampleRate: number): PitchFrame[];
};

export const FRAME_MS = 32;
export const HOP_MS = 10;
export const SILENCE_DB = -80;

const ANALYSIS_RATE = 4000;
const FRAME_LENGTH = (FRAME_MS * ANALYSIS_RATE) / 1000;
const HOP_LENGTH = (HOP_MS * ANALYSIS_RATE) / 1000;
const FRAMES_PER_BLOCK = 3;
const BLOCK_LENGTH = FRAME_LENGTH + (FRAMES_PER_BLOCK - 1) * HOP_LENGTH;

const MIN_FREQUENCY_HZ = 55;
const MAX_FREQUENCY_HZ = 650;
const LOW_PASS_HZ = 500;
const TAPER_LENGTH = 16;
const SAME_PEAK_TOLERANCE = 0.06;
/** A multiple of the true period is about as clear, so the shorter period wins at this ratio. */
const SHORTER_PERIOD_CLARITY_RATIO = 0.95;

function measurePowerDb(frame: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < frame.length; index++) energy += frame[index] * frame[index];
  return Math.max(SILENCE_DB, 10 * Math.log10(energy / frame.length));
}

/** Without a taper, the few samples that overlap at the longest lags correlate by chance. */
function taperEdges(frame: Float32Array): void {
  for (let index = 0; index < TAPER_LENGTH; index++) {
    frame[index] *= index / TAPER_LENGTH;
    frame[frame.length - 1 - index] *= index / TAPER_LENGTH;
  }
}

function isVoiceFrequency(frequencyHz: number): boolean {
  return frequencyHz >= MIN_FREQUENCY_HZ && frequencyHz <= MAX_FREQUENCY_HZ;
}

function refineFrequency(frame: Float32Array, frequencyHz: number): PeriodEstimate | null {
  return isVoiceFrequency(frequencyHz) ? refinePeriod(frame, ANALYSIS_RATE / frequencyHz) : null;
}

function estimatePeriod(
  frame: Float32Array,
  blockHz: number,
  previousHz: number,
): PeriodEstimate | null {
  const first = refineFrequency(frame, blockHz);
  if (first && Math.abs(previousHz / blockHz - 1) < SAME_PEAK_TOLERANCE) return first;

  const second = refineFrequency(frame, previousHz);
  if (!first || !second) return first ?? second;
  const shorter = first.period < second.period ? first : second;
  const longer = shorter === first ? second : first;
  return shorter.clarity >= longer.clarity * SHORTER_PERIOD_CLARITY_RATIO ? shorter : longer;
}

/**
 * Creates the tracker for one recording. pitchy searches every lag in the middle frame of each
 * block of three; each frame is then measured only near that pitch and the previous frame's.
 */
export function createPitchTracker(): PitchTracker {
  const resampleChunk = createResampler(ANALYSIS_RATE);
  const applyHighPass = createBiquadFilter("highPass", MIN_FREQUENCY_HZ, ANALYSIS_RATE);
  const applyLowPass = createBiquadFilter("lowPass", LOW_PASS_HZ, ANALYSIS_RATE);
  const detector = PitchDetector.forFloat32Array(FRAME_LENGTH);
  detector.clarityThreshold = SHORTER_PERIOD_CLARITY_RATIO;
  const searchFrame = new Float32Array(FRAME_LENGTH);
  const block = new Float32Array(BLOCK_LENGTH);
  const blockFrames = Array.from({ length: FRAMES_PER_BLOCK }, (_, index) =>
    block.subarray(index * HOP_LENGTH, index * HOP_LENGTH + FRAME_LENGTH),
  );
  let bufferedLength = 0;
  let frameCount = 0;
  let previousHz = 0;

  function measureFrame(frame: Float32Array, blockHz: number): PitchFrame {
    const estimate = estimatePeriod(frame, blockHz, previousHz);
    previousHz = estimate ? ANALYSIS_RATE / estimate.period : 0;
    return {
      timeMs: FRAME_MS / 2 + HOP_MS * frameCount++,
      frequencyHz: previousHz,
      clarity: estimate?.clarity ?? 0,
      powerDb: measurePowerDb(frame),
    };
  }

  function measureBlock(): PitchFrame[] {
    searchFrame.set(blockFrames[1]);
    taperEdges(searchFrame);
    const [blockHz] = detector.findPitch(searchFrame, ANALYSIS_RATE);
    return blockFrames.map((frame) => measureFrame(frame, blockHz));
  }

  return {
    addSamples(samples, sampleRate) {
      const analysisSamples = resampleChunk(samples, sampleRate);
      applyHighPass(analysisSamples);
      applyLowPass(analysisSamples);

      const frames: PitchFrame[] = [];
      for (let index = 0; index < analysisSamples.length; index++) {
        block[bufferedLength++] = analysisSamples[index];
        if (bufferedLength < BLOCK_LENGTH) continue;
        frames.push(...measureBlock());
        block.copyWithin(0, FRAMES_PER_BLOCK * HOP_LENGTH);
        bufferedLength -= FRAMES_PER_BLOCK * HOP_LENGTH;
      }
      return frames;
    },
  };
}
