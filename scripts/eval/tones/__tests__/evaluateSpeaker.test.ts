import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { evaluateSpeaker, summarizeResults } from "@/scripts/eval/tones/evaluateSpeaker";
import { loadSpeaker } from "@/scripts/eval/tones/loadSpeaker";
import { encodeWav } from "@/src/domain/audio/encodeWav";
import { TONES } from "@/src/domain/jyutping/tones";
import { SAMPLE_RATE, synthesizeTone } from "@/test/audio/synthesize";

const rootDirectory = mkdtempSync(path.join(tmpdir(), "tone-evaluation-"));
const toneFiles = TONES.map((tone) =>
  encodeWav([synthesizeTone(tone, { durationMs: 200 })], SAMPLE_RATE),
);

function writeSpeaker(labels = TONES) {
  const directory = mkdtempSync(path.join(rootDirectory, "speaker-"));
  for (const syllable of ["si", "maa"]) {
    labels.forEach((label, index) =>
      writeFileSync(path.join(directory, `${syllable}${label}.wav`), toneFiles[index]),
    );
  }
  return directory;
}

afterAll(() => rmSync(rootDirectory, { recursive: true }));

test.each([{}, { snrDb: 10 }, { sampleRate: 8000, driftSemitones: 0.3 }])(
  "scores every clip but the six of the set-up under conditions %j",
  (conditions) => {
    const summary = summarizeResults(evaluateSpeaker(loadSpeaker(writeSpeaker()), conditions));

    expect(summary).toEqual({ clipCount: 6, accuracy: 1, trueAcceptRate: 1, trueRejectRate: 1 });
  },
);

test("hears the same tones in the same order when the files are relabelled", () => {
  const getHeardTones = (directory) =>
    evaluateSpeaker(loadSpeaker(directory), {}).map((result) => result.heardTones);

  expect(getHeardTones(writeSpeaker([4, 6, 5, 1, 3, 2]))).toEqual(getHeardTones(writeSpeaker()));
});

test("counts no verdict as wrong, and a verdict between two tones as accepting both", () => {
  const summary = summarizeResults([
    { labelledTone: 1, heardTones: [1] },
    { labelledTone: 2, heardTones: [5, 2] },
    { labelledTone: 3, heardTones: [6] },
    { labelledTone: 4, heardTones: [] },
  ]);

  expect(summary).toEqual({
    clipCount: 4,
    accuracy: 0.25,
    trueAcceptRate: 0.5,
    trueRejectRate: 0.9,
  });
});

test("names a file that is not WAV audio", () => {
  const directory = writeSpeaker();
  writeFileSync(path.join(directory, "maa3.wav"), "not audio");

  expect(() => loadSpeaker(directory)).toThrow(/maa3\.wav: Expected a WAV file/);
});

test("names a missing set-up file", () => {
  const directory = writeSpeaker();
  rmSync(path.join(directory, "si4.wav"));

  expect(() => loadSpeaker(directory)).toThrow(/Cannot load .*si4\.wav/);
});
