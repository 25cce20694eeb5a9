import { calibrateVoice } from "@/src/domain/pitch/calibrateVoice";
import { voiceProfileSchema } from "@/src/domain/pitch/voiceProfile";
import { NATIVE_CONTOURS } from "@/test/audio/synthesize";
import {
  ALL_NATIVE_CONTOURS,
  calibrateContours,
  classifyContour,
  classifyNativeTones,
  trackContour,
} from "@/test/audio/syntheticSpeaker";

const trackContours = (contours) => contours.map((contour) => trackContour(contour));
const [tone1, tone2, tone3, tone4, tone5, tone6] = trackContours(ALL_NATIVE_CONTOURS);

test.each([
  ["in the wrong order", [tone4, tone6, tone1, tone5, tone3, tone2]],
  ["all flat", trackContours([[-1], [-0.8], [-1.1], [-0.9], [-1], [-0.7]])],
  ["all falling", trackContours(Array(6).fill([2.5, -3]))],
  ["with no voice in tone 1", [[], tone2, tone3, tone4, tone5, tone6]],
  ["with no voice in tones 1 and 2", [[], [], tone3, tone4, tone5, tone6]],
  ["with no voice in tones 1 and 4", [[], tone2, tone3, [], tone5, tone6]],
  ["with no voice in tones 4 and 6", [tone1, tone2, tone3, [], tone5, []]],
  ["with tone 4 an octave too low", [tone1, tone2, tone3, trackContour([-14, -17]), tone5, tone6]],
])("recognises correct tones after a set-up said %s", (_, recordings) => {
  const heardTones = classifyNativeTones(calibrateVoice(recordings));

  expect(heardTones.map(([likeliestTone]) => likeliestTone)).toEqual([1, 2, 3, 4, 5, 6]);
});

test.each([
  [2, 5],
  [4, 6],
  [1, 3],
  [5, 6],
])("does not learn tone %d from a set-up that said it as tone %d", (tone, spokenTone) => {
  const contours = Object.values({ ...NATIVE_CONTOURS, [tone]: NATIVE_CONTOURS[spokenTone] });

  expect(
    classifyContour(NATIVE_CONTOURS[spokenTone], calibrateContours(contours)).tones,
  ).not.toContain(tone);
});

test("gives no profile when only two recordings have a voice", () => {
  expect(calibrateVoice([tone1, [], [], tone4, [], []])).toBeNull();
});

test("gives no profile without recordings", () => {
  expect(calibrateVoice([])).toBeNull();
});

test("refuses more recordings than tones", () => {
  expect(() => calibrateVoice(Array(7).fill(tone1))).toThrow("at most 6, but is 7");
});

test("gives a profile that its schema restores from JSON", () => {
  const profile = { ...calibrateContours(), recentTones: [1, 6] };

  expect(voiceProfileSchema.parse(JSON.parse(JSON.stringify(profile)))).toEqual(profile);
});
