import fc from "fast-check";

import { createPitchTracker } from "@/src/domain/pitch/createPitchTracker";
import {
  SAMPLE_RATE,
  synthesizeSilence,
  synthesizeVoice,
  trackPitch,
} from "@/test/audio/synthesize";

function measureMaxErrorSemitones(frames, getExpectedHz) {
  const errors = frames
    .slice(4, -4)
    .map((frame) => 12 * Math.log2(frame.frequencyHz / getExpectedHz(frame.timeMs)));
  expect(errors.length).toBeGreaterThan(20);
  return Math.max(...errors.map(Math.abs));
}

test.each([65, 110, 160, 250, 400, 550])("tracks a voice at %d Hz", (centerHz) => {
  const frames = trackPitch(synthesizeVoice([0], { centerHz }));

  expect(measureMaxErrorSemitones(frames, () => centerHz)).toBeLessThan(0.15);
});

test.each([8000, 16_000, 22_050, 44_100, 48_000])(
  "tracks a rise sampled at %d Hz",
  (sampleRate) => {
    const samples = synthesizeVoice([0, 12], { centerHz: 150, durationMs: 500, sampleRate });
    const frames = trackPitch(samples, sampleRate);

    expect(measureMaxErrorSemitones(frames, (timeMs) => 150 * 2 ** (timeMs / 500))).toBeLessThan(
      0.15,
    );
  },
);

test("finds a fundamental that a phone microphone has filtered out", () => {
  const frames = trackPitch(synthesizeVoice([0], { centerHz: 90, harmonics: [0, 1, 0.8, 0.6] }));

  expect(measureMaxErrorSemitones(frames, () => 90)).toBeLessThan(0.15);
});

test("ignores clipping and a DC offset", () => {
  const samples = synthesizeVoice([0], { centerHz: 180, amplitude: 2 });
  const frames = trackPitch(samples.map((sample) => Math.max(-1, Math.min(1, sample + 0.3))));

  expect(measureMaxErrorSemitones(frames, () => 180)).toBeLessThan(0.15);
});

test("gives silence no pitch and a finite power", () => {
  expect(trackPitch(synthesizeSilence(100))[0]).toEqual({
    timeMs: 16,
    frequencyHz: 0,
    clarity: 0,
    powerDb: -80,
  });
});

test("keeps frame times aligned with the audio over 15 seconds at 44.1 kHz", () => {
  const frames = trackPitch(synthesizeSilence(15_000, 44_100), 44_100);

  expect(frames.at(-1).timeMs).toBe(14_976);
});

test("returns no frame for an empty chunk", () => {
  expect(createPitchTracker().addSamples(new Float32Array(), SAMPLE_RATE)).toEqual([]);
});

test.each([16_000, 44_100])("gives identical frames for any chunking at %d Hz", (sampleRate) => {
  const samples = synthesizeVoice([0, 5], { durationMs: 200, sampleRate });

  fc.assert(
    fc.property(fc.array(fc.nat(samples.length), { size: "medium" }), (cutIndices) => {
      const offsets = [0, ...cutIndices.sort((first, second) => first - second)];
      const tracker = createPitchTracker();
      const frames = offsets.flatMap((offset, index) =>
        tracker.addSamples(samples.subarray(offset, offsets[index + 1]), sampleRate),
      );

      expect(frames).toEqual(trackPitch(samples, sampleRate));
    }),
    { seed: 1, numRuns: 25 },
  );
});

test("does not mistake a dominant second harmonic for the fundamental", () => {
  const frames = trackPitch(synthesizeVoice([0], { centerHz: 130, harmonics: [0.2, 1] }));

  expect(measureMaxErrorSemitones(frames, () => 130)).toBeLessThan(0.15);
});
