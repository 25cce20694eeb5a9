import { createNoise } from "@/scripts/eval/tones/signals";
import { createRandom } from "@/scripts/shared/createRandom";
import type { Tone } from "@/src/domain/jyutping/tones";
import { createPitchTracker } from "@/src/domain/pitch/createPitchTracker";
import { interpolateValues } from "@/src/domain/pitch/pitchMath";

export const SAMPLE_RATE = 16_000;

/** Native-like citation tones, in semitones from the middle of tone 3. */
export const NATIVE_CONTOURS: Record<Tone, number[]> = {
  1: [3.5, 3.7, 3.7, 3.6, 3.3],
  2: [-1.4, -2.3, -1.5, 1, 3.6],
  3: [0.7, 0.2, 0, -0.2, -0.5],
  4: [-1.3, -2.5, -4, -5, -5.6],
  5: [-1.5, -2.4, -2.2, -1.2, 0.1],
  6: [-0.9, -1.6, -1.9, -2.2, -2.4],
};

export type VoiceOptions = {
  /** The frequency of 0 semitones. */
  centerHz?: number;
  /** Multiplies the contour, for a narrow or wide range. */
  scale?: number;
  durationMs?: number;
  sampleRate?: number;
  amplitude?: number;
  /** Amplitudes from the fundamental upwards. */
  harmonics?: number[];
  /** Between two fractions of the duration: irregular pulses, or every second pulse weakened. */
  creak?: { start: number; end: number; kind: "irregular" | "doubled" };
};

const FADE_MS = 25;

function countSamples(durationMs: number, sampleRate = SAMPLE_RATE) {
  return Math.round((durationMs * sampleRate) / 1000);
}

function sumHarmonics(harmonics: number[], cycles: number) {
  let sum = 0;
  for (let index = 0; index < harmonics.length; index++) {
    sum += harmonics[index] * Math.sin(2 * Math.PI * (index + 1) * cycles);
  }
  return sum;
}

function addPulse(samples: Float32Array, startIndex: number, amplitude: number, rate: number) {
  const endIndex = Math.min(samples.length, startIndex + countSamples(30, rate));
  for (let index = startIndex; index < endIndex; index++) {
    const seconds = (index - startIndex) / rate;
    samples[index] +=
      amplitude * Math.exp(-seconds / 0.002) * Math.sin(2 * Math.PI * 450 * seconds);
  }
}

function fillWithIrregularPulses(samples: Float32Array, amplitude: number, sampleRate: number) {
  const getRandom = createRandom(1);
  samples.fill(0);
  for (
    let index = 0;
    index < samples.length;
    index += countSamples(8 + 20 * getRandom(), sampleRate)
  ) {
    addPulse(samples, index, amplitude * (0.5 + getRandom()), sampleRate);
  }
}

/** Synthesises a vowel whose pitch passes through the evenly spaced `semitones`. */
export function synthesizeVoice(semitones: number[], options: VoiceOptions = {}) {
  const { centerHz = 210, scale = 1, durationMs = 450, sampleRate = SAMPLE_RATE } = options;
  const { amplitude = 0.2, harmonics = [1, 0.6, 0.4, 0.2], creak } = options;
  const samples = new Float32Array(countSamples(durationMs, sampleRate));
  const fadeLength = countSamples(FADE_MS, sampleRate);
  let cycles = 0;
  for (let index = 0; index < samples.length; index++) {
    const position = index / samples.length;
    cycles +=
      (centerHz * 2 ** ((scale * interpolateValues(semitones, position)) / 12)) / sampleRate;
    const fade = Math.min(1, index / fadeLength, (samples.length - index) / fadeLength);
    const isDoubled = creak?.kind === "doubled" && position >= creak.start && position < creak.end;
    const pulseGain = isDoubled && cycles % 2 >= 1 ? 0.2 : 1;
    const envelope = amplitude * fade * (1 - 0.4 * position);
    samples[index] = envelope * pulseGain * sumHarmonics(harmonics, cycles);
  }
  if (creak?.kind === "irregular") {
    const creakSamples = samples.subarray(creak.start * samples.length, creak.end * samples.length);
    fillWithIrregularPulses(creakSamples, amplitude, sampleRate);
  }
  return samples;
}

export function synthesizeSilence(durationMs: number, sampleRate = SAMPLE_RATE) {
  return new Float32Array(countSamples(durationMs, sampleRate));
}

/** A voice with the silence that holding a button leaves around it. */
export function synthesizeUtterance(semitones: number[], options: VoiceOptions = {}) {
  const silence = synthesizeSilence(200, options.sampleRate);
  return joinSignals(silence, synthesizeVoice(semitones, options), silence);
}

export function synthesizeTone(tone: Tone, options: VoiceOptions = {}) {
  return synthesizeUtterance(NATIVE_CONTOURS[tone], options);
}

export function synthesizeHum(frequencyHz: number, durationMs: number, harmonics = [1, 0.8, 0.5]) {
  return synthesizeSilence(durationMs).map(
    (_, index) => 0.02 * sumHarmonics(harmonics, (frequencyHz * index) / SAMPLE_RATE),
  );
}

export function synthesizeNoise(durationMs: number, rms = 0.05, seed = 1) {
  return createNoise(countSamples(durationMs), rms, seed);
}

/** Low-frequency noise, as from wind, traffic or handling. */
export function synthesizeRumble(durationMs: number, seed = 1) {
  let value = 0;
  return synthesizeNoise(durationMs, 0.01, seed).map((sample) => (value = 0.995 * value + sample));
}

export function synthesizeClick() {
  const samples = synthesizeSilence(30);
  addPulse(samples, 0, 0.9, SAMPLE_RATE);
  return samples;
}

export function joinSignals(...signals: Float32Array[]) {
  const joined = new Float32Array(signals.reduce((length, signal) => length + signal.length, 0));
  let offset = 0;
  for (const signal of signals) {
    joined.set(signal, offset);
    offset += signal.length;
  }
  return joined;
}

/** Adds `background` to `signal`, keeping the length of `signal`. */
export function mixSignals(signal: Float32Array, background: Float32Array) {
  return signal.map((sample, index) => sample + (background[index] ?? 0));
}

export function trackPitch(samples: Float32Array, sampleRate = SAMPLE_RATE) {
  return createPitchTracker().addSamples(samples, sampleRate);
}
