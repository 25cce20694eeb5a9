import countBy from "lodash/countBy";
import { parseArgs } from "node:util";
import { z } from "zod";

import { runCommand } from "@/scripts/shared/runCommand";
import { TONES } from "@/src/domain/jyutping/tones";

import {
  type ClipResult,
  type Conditions,
  evaluateSpeaker,
  summarizeResults,
} from "./tones/evaluateSpeaker";
import { loadSpeaker } from "./tones/loadSpeaker";

const USAGE =
  "Usage: npm run eval:tones -- <speaker directory> [--snr=<dB>] [--drift=<semitones>] [--rate=<Hz>]";
const COLUMN_WIDTH = 6;

const optionsSchema = z.object({
  snr: z.coerce.number().finite().optional(),
  drift: z.coerce.number().min(-12).max(12).optional(),
  rate: z.coerce.number().int().min(8000).max(192_000).optional(),
});

function parseArguments(): { directory: string; conditions: Conditions } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { snr: { type: "string" }, drift: { type: "string" }, rate: { type: "string" } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);

  const options = optionsSchema.safeParse(values);
  if (!options.success) {
    const [issue] = options.error.issues;
    throw new Error(`Invalid --${issue.path[0]}: ${issue.message}.\n${USAGE}`);
  }
  const { snr, drift, rate } = options.data;
  return {
    directory: positionals[0],
    conditions: { snrDb: snr, driftSemitones: drift, sampleRate: rate },
  };
}

function printRow(cells: (string | number)[]): void {
  console.log(cells.map((cell) => String(cell).padStart(COLUMN_WIDTH)).join(""));
}

function printConfusionMatrix(results: ClipResult[]): void {
  const columns = [...TONES, "none"];
  console.log("Confusion matrix. Rows: labelled tone. Columns: likeliest tone heard.");
  printRow(["", ...columns]);
  for (const tone of TONES) {
    const toneResults = results.filter((result) => result.labelledTone === tone);
    const counts = countBy(toneResults, (result) => result.heardTones[0] ?? "none");
    printRow([tone, ...columns.map((column) => counts[column] ?? 0)]);
  }
  const betweenCount = results.filter((result) => result.heardTones.length === 2).length;
  console.log(`Between two tones: ${betweenCount} of ${results.length} clips.`);
}

void runCommand(() => {
  const { directory, conditions } = parseArguments();
  const results = evaluateSpeaker(loadSpeaker(directory), conditions);
  printConfusionMatrix(results);
  console.log(JSON.stringify(summarizeResults(results)));
});
