import { classifyTone } from "@/src/domain/pitch/classifyTone";
import { NATIVE_CONTOURS, synthesizeHum, trackPitch } from "@/test/audio/synthesize";
import {
  ALL_NATIVE_CONTOURS,
  calibrateContours,
  classifyContour,
  classifyNativeTones,
  trackContour,
} from "@/test/audio/syntheticSpeaker";

const profile = calibrateContours();

test.each([
  { centerHz: 95, scale: 1 },
  { centerHz: 160, scale: 1.5 },
  { centerHz: 220, scale: 0.6 },
  { centerHz: 300, scale: 1.3 },
  { centerHz: 400, scale: 1 },
])("identifies six tones at $centerHz Hz with a range of $scale", (voice) => {
  const voiceProfile = calibrateContours(ALL_NATIVE_CONTOURS, voice);

  expect(classifyNativeTones(voiceProfile, voice)).toEqual([[1], [2], [3], [4], [5], [6]]);
});

test.each([
  { durationMs: 150 },
  { durationMs: 1500 },
  { sampleRate: 44_100 },
  { sampleRate: 48_000 },
])("identifies six tones with %j", (options) => {
  expect(classifyNativeTones(profile, options)).toEqual([[1], [2], [3], [4], [5], [6]]);
});

test.each([
  [2, [-2, 3.6]],
  [4, [-2, -5.4]],
  [5, [-2, 0]],
])("accepts tone %d said as the straight line of its target", (tone, contour) => {
  expect(classifyContour(contour, profile).tones).toEqual([tone]);
});

test.each([
  [
    [2, 5],
    [-1.5, -2.3, -1.9, -0.2, 1.6],
  ],
  [
    [3, 6],
    [-0.1, -0.7, -1, -1.2, -1.4],
  ],
  [
    [4, 6],
    [-1.1, -2, -3, -3.6, -4],
  ],
])("reports a contour halfway between tones %j as both", (expectedTones, contour) => {
  expect(classifyContour(contour, profile).tones.sort()).toEqual(expectedTones);
});

test("names no tone for a fall from the top of the voice to the bottom", () => {
  expect(classifyContour([5, 4.5, 1, -3, -6], profile).tones).toEqual([]);
});

test.each([
  [1, [8, 8]],
  [2, [-2, -2.5, 2, 10]],
  [4, [-2, -6, -12]],
])("accepts tone %d exaggerated beyond the range", (tone, contour) => {
  expect(classifyContour(contour, profile).tones).toEqual([tone]);
});

describe.each(["irregular", "doubled"])("with %s creak", (kind) => {
  test.each([
    [4, 0.55, 1],
    [2, 0.2, 0.45],
    [5, 0.2, 0.45],
    [6, 0.8, 1],
  ])("identifies tone %d that creaks from %d to %d of its length", (tone, start, end) => {
    expect(
      classifyContour(NATIVE_CONTOURS[tone], profile, { creak: { start, end, kind } }).tones,
    ).toEqual([tone]);
  });
});

test("hears a short low fall as tone 6 only in a checked syllable", () => {
  const frames = trackContour([-2, -4.8], { durationMs: 130 });

  expect(["sik", "si"].map((syllable) => classifyTone(frames, syllable, profile).tones[0])).toEqual(
    [6, 4],
  );
});

test("hears a clear rise in a checked syllable as tone 2", () => {
  const frames = trackContour(NATIVE_CONTOURS[2], { durationMs: 180 });

  expect(classifyTone(frames, "aap", profile).tones).toEqual([2]);
});

test("ignores the tone digit of the syllable", () => {
  const frames = trackContour([-2, -4.8], { durationMs: 130 });

  expect(classifyTone(frames, "sik4", profile)).toEqual(classifyTone(frames, "sik", profile));
});

test("gives no verdict for hum", () => {
  expect(classifyTone(trackPitch(synthesizeHum(60, 1000)), "si", profile)).toBeNull();
});
