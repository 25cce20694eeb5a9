import { adaptProfile } from "@/src/domain/pitch/adaptProfile";
import { NATIVE_CONTOURS } from "@/test/audio/synthesize";
import {
  ALL_NATIVE_CONTOURS,
  calibrateContours,
  classifyContour,
} from "@/test/audio/syntheticSpeaker";

const UTTERANCE_COUNT = 60;
const FAST_VOICE = { durationMs: 250, sampleRate: 8000, harmonics: [1] };
const initialProfile = calibrateContours();

/** Cycles through `contours`, shifted by `getShift` of the session's progress from 0 to 1. */
function runSession(contours, getShift = () => 0) {
  let profile = initialProfile;
  return Array.from({ length: UTTERANCE_COUNT }, (_, index) => {
    const shift = getShift(index / UTTERANCE_COUNT);
    const contour = contours[index % contours.length].map((pitch) => pitch + shift);
    const verdict = classifyContour(contour, profile, FAST_VOICE);
    profile = adaptProfile(profile, verdict);
    return verdict.tones;
  });
}

test.each([2, -2])("follows a gradual drift of %d semitones", (drift) => {
  const heardTones = runSession(ALL_NATIVE_CONTOURS, (progress) => drift * progress);

  expect(heardTones.slice(-6)).toEqual([[1], [2], [3], [4], [5], [6]]);
});

test.each([2, -2])("recovers from a sudden shift of %d semitones", (shift) => {
  expect(runSession(ALL_NATIVE_CONTOURS, () => shift).slice(-6)).toEqual([
    [1],
    [2],
    [3],
    [4],
    [5],
    [6],
  ]);
});

test("does not follow a drilled tone 6 that rises gradually into tone 3", () => {
  expect(runSession([NATIVE_CONTOURS[6]], (progress) => 2 * progress).at(-1)).toEqual([3]);
});

test("does not follow a drilled pair whose tone 6 rises gradually into tone 3", () => {
  const heardTones = runSession(
    [NATIVE_CONTOURS[3], NATIVE_CONTOURS[6]],
    (progress) => 2 * progress,
  );

  expect(heardTones.at(-1)).toEqual([3]);
});

test("never accepts a drilled tone 1 that is always too low", () => {
  expect(runSession([[1.2, 1]]).flat()).not.toContain(1);
});

test.each([
  [2, [-1.5, -2.4, -2.1, -0.9, 0.7]],
  [4, [-1, -1.8, -2.3, -2.7, -3]],
  [1, [1, 0.8]],
])("never accepts a mistake in tone %d that recurs among correct tones", (tone, contour) => {
  expect(runSession(Object.values({ ...NATIVE_CONTOURS, [tone]: contour })).flat()).not.toContain(
    tone,
  );
});

test("learns nothing from an utterance between two tones", () => {
  const verdict = classifyContour([-0.1, -0.7, -1, -1.2, -1.4], initialProfile);

  expect(adaptProfile(initialProfile, verdict)).toBe(initialProfile);
});
