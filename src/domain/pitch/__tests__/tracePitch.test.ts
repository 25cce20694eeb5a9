import meanBy from "lodash/meanBy";

import { TONE_CONTOURS, TONES } from "@/src/domain/jyutping/tones";
import { traceLine, traceSyllable } from "@/src/domain/pitch/tracePitch";
import {
  joinSignals,
  NATIVE_CONTOURS,
  synthesizeHum,
  synthesizeTone,
  trackPitch,
} from "@/test/audio/synthesize";
import {
  ALL_NATIVE_CONTOURS,
  calibrateContours,
  trackContour,
} from "@/test/audio/syntheticSpeaker";

const profile = calibrateContours();
const humFrames = trackPitch(synthesizeHum(60, 1000));
const trackTones = (tones) => trackPitch(joinSignals(...tones.map((tone) => synthesizeTone(tone))));
const getRoundedLevel = (points) => Math.round(meanBy(points, "level"));

describe.each([
  { centerHz: 110, scale: 1.4 },
  { centerHz: 240, scale: 0.7 },
])("for a voice at $centerHz Hz with a range of $scale", (voice) => {
  const voiceProfile = calibrateContours(ALL_NATIVE_CONTOURS, voice);

  test.each(TONES)("draws a native tone %d within half a level of its target", (tone) => {
    const points = traceSyllable(trackContour(NATIVE_CONTOURS[tone], voice), voiceProfile);
    const [startLevel, endLevel] = TONE_CONTOURS[tone];

    expect([points[0].position, points.at(-1).position]).toEqual([0, 1]);
    for (const { position, level } of points) {
      expect(level).toBeCloseTo(startLevel + (endLevel - startLevel) * position, 0);
    }
  });
});

test("draws the part of a syllable that has been recorded so far", () => {
  const points = traceSyllable(trackContour(NATIVE_CONTOURS[1]).slice(0, 33), profile);

  expect(getRoundedLevel(points)).toBe(5);
});

test("keeps a voice far above the range on the chart", () => {
  expect(traceSyllable(trackContour([12]), profile)[0]).toMatchObject({ timeMs: 0, level: 5.5 });
});

test("draws no syllable for hum", () => {
  expect(traceSyllable(humFrames, profile)).toEqual([]);
});

test("draws no line for hum", () => {
  expect(traceLine(humFrames, profile)).toEqual([]);
});

test("draws each syllable of a 15-second line at its own level", () => {
  const polylines = traceLine(trackTones(Array(6).fill([1, 6, 3]).flat()), profile);

  expect(polylines.map(getRoundedLevel)).toEqual(Array(6).fill([5, 2, 3]).flat());
});

test("centres a line on its own pitch when there is no profile", () => {
  const polylines = traceLine(trackTones([1, 3, 6, 6, 3, 4]), null);

  expect(polylines.slice(0, 3).map(getRoundedLevel)).toEqual([5, 3, 2]);
});
