import { extractSyllable } from "@/src/domain/pitch/extractSyllable";
import { convertToSemitones } from "@/src/domain/pitch/pitchMath";
import {
  joinSignals,
  mixSignals,
  synthesizeClick,
  synthesizeHum,
  synthesizeNoise,
  synthesizeRumble,
  synthesizeSilence,
  synthesizeUtterance,
  synthesizeVoice,
  trackPitch,
} from "@/test/audio/synthesize";

const centerHz = 170;
const synthesizeRise = (options = {}) => synthesizeUtterance([0, 5], { centerHz, ...options });

function expectRise({ semitones }) {
  const errors = semitones.map(
    (pitch, index) => pitch - convertToSemitones(centerHz) - (5 * index) / (semitones.length - 1),
  );
  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(1);
}

describe("recovers a rising contour", () => {
  test.each([
    ["between silences", synthesizeRise()],
    ["that fills the recording", synthesizeVoice([0, 5], { centerHz })],
    ["from a very quiet voice", synthesizeRise({ amplitude: 0.002 })],
    [
      "between loud button clicks",
      joinSignals(synthesizeClick(), synthesizeRise({ amplitude: 0.01 }), synthesizeClick()),
    ],
    ["between breaths", joinSignals(synthesizeNoise(400), synthesizeRise(), synthesizeRumble(300))],
    [
      "after a short hesitation",
      joinSignals(synthesizeUtterance([-4], { durationMs: 120 }), synthesizeRise()),
    ],
    ["in white noise", mixSignals(synthesizeRise(), synthesizeNoise(850))],
    ["over hum near its own pitch", mixSignals(synthesizeRise(), synthesizeHum(150, 850, [1]))],
    [
      "across irregular creak",
      synthesizeRise({ creak: { start: 0.3, end: 0.5, kind: "irregular" } }),
    ],
    [
      "across period doubling",
      synthesizeRise({ creak: { start: 0.3, end: 0.55, kind: "doubled" } }),
    ],
  ])("%s", (_, samples) => {
    expectRise(extractSyllable(trackPitch(samples)));
  });

  test.each([0.5, 2])("whose end was tracked at %d times its frequency", (factor) => {
    const frames = trackPitch(synthesizeRise()).map((frame) =>
      frame.timeMs > 520 ? { ...frame, frequencyHz: frame.frequencyHz * factor } : frame,
    );

    expectRise(extractSyllable(frames));
  });

  test("that ends in a quiet nasal at the end of the recording", () => {
    const samples = synthesizeVoice([0, 5], { centerHz });
    const withNasal = samples.map((sample, index) =>
      index > samples.length * 0.55 ? sample * 0.3 : sample,
    );

    expectRise(extractSyllable(trackPitch(withNasal)));
  });
});

describe("finds no syllable", () => {
  test.each([
    ["in an empty recording", new Float32Array()],
    ["in silence", synthesizeSilence(1000)],
    ["in white noise", synthesizeNoise(2000)],
    ["in rumble", synthesizeRumble(5000)],
    ["in a click", joinSignals(synthesizeSilence(200), synthesizeClick(), synthesizeSilence(200))],
    ["in the steady tone of a fan", synthesizeHum(137, 1000)],
  ])("%s", (_, samples) => {
    expect(extractSyllable(trackPitch(samples))).toBeNull();
  });

  describe.each([50, 60])("in %d Hz hum", (mainsHz) => {
    test.each([[[1]], [[1, 0.8, 0.5]], [[0.1, 1, 0, 0.4]], [[0.2, 0, 1, 0, 0.2]]])(
      "with harmonics %j",
      (harmonics) => {
        expect(extractSyllable(trackPitch(synthesizeHum(mainsHz, 1000, harmonics)))).toBeNull();
      },
    );

    test("with noise, after the digital silence of a starting microphone", () => {
      const hum = mixSignals(synthesizeHum(mainsHz, 1000, [0, 0, 1]), synthesizeNoise(1000, 0.01));

      expect(extractSyllable(trackPitch(joinSignals(synthesizeSilence(300), hum)))).toBeNull();
    });
  });
});

test.each([100, 120])("keeps a level voice at the mains harmonic of %d Hz", (frequencyHz) => {
  expect(
    extractSyllable(trackPitch(synthesizeUtterance([0], { centerHz: frequencyHz }))),
  ).not.toBeNull();
});

test("reports creak at the end of a syllable", () => {
  const samples = synthesizeUtterance([0, -4], {
    creak: { start: 0.5, end: 1, kind: "irregular" },
  });

  expect(extractSyllable(trackPitch(samples)).endsInCreak).toBe(true);
});

test("does not report background noise after a syllable as creak", () => {
  const samples = mixSignals(synthesizeRise(), synthesizeNoise(850));

  expect(extractSyllable(trackPitch(samples)).endsInCreak).toBe(false);
});
