import { TONES } from "@/src/domain/jyutping/tones";
import { chooseAdvice } from "@/src/domain/pitch/chooseAdvice";
import { NATIVE_CONTOURS } from "@/test/audio/synthesize";
import { calibrateContours, classifyContour } from "@/test/audio/syntheticSpeaker";

const profile = calibrateContours();
const getAdvice = (contour, targetTone) =>
  chooseAdvice(classifyContour(contour, profile), targetTone, profile);

test.each(TONES)("gives no advice for a correct tone %d", (tone) => {
  expect(getAdvice(NATIVE_CONTOURS[tone], tone)).toBeNull();
});

test.each([
  ["finishHigher", 2, 5],
  ["finishLower", 5, 2],
  ["finishHigher", 5, 6],
  ["finishLower", 4, 6],
  ["startLower", 2, 1],
  ["startLower", 5, 3],
  ["speakHigher", 1, 3],
  ["speakHigher", 3, 6],
  ["speakLower", 6, 3],
  ["keepLevel", 6, 4],
  ["keepLevel", 3, 5],
  ["keepLevel", 1, 2],
])("advises %s when tone %d is said as tone %d", (expectedAdvice, targetTone, spokenTone) => {
  expect(getAdvice(NATIVE_CONTOURS[spokenTone], targetTone)).toBe(expectedAdvice);
});

test("advises startHigher for a tone 4 that starts at the bottom and so has to rise", () => {
  expect(getAdvice([-7, -7, -6, -2.6], 4)).toBe("startHigher");
});

test("advises an utterance that lies between the target and another tone", () => {
  expect(getAdvice([-1.5, -2.3, -1.9, -0.2, 1.6], 2)).toBe("finishHigher");
});
