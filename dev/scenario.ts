import mapValues from "lodash/mapValues";

import { UPDATE_SCENARIOS } from "./update-server/scenarios";

/** The phone states that the stand-ins can simulate. The first option of each is the default. */
export const SCENARIO_OPTIONS = {
  voice: ["installed", "missing", "unknown", "stalled", "failing"],
  permission: ["granted", "undetermined", "dismissed", "denied"],
  recognizer: [
    "exactMatch",
    "toneMistake",
    "halfHeard",
    "misheard",
    "nothingHeard",
    "noRecording",
    "stalled",
    "interrupted",
    "offline",
    "unavailable",
    "failing",
  ],
  modelDownload: ["pending", "installed", "failed", "stalled"],
  microphone: [
    "real",
    "tone1",
    "tone2",
    "tone3",
    "tone4",
    "tone5",
    "tone6",
    "between2And5",
    "unlikeAnyTone",
    "sentence",
    "silence",
    "mainsHum",
    "tooShort",
    "stalled",
    "failing",
  ],
  update: [...UPDATE_SCENARIOS, "noSource"],
  dictionary: ["available", "stalled", "failing"],
  screenReader: ["off", "on"],
  startup: ["normal", "failing", "largestText"],
  records: ["ownOnly", "sample"],
  userDatabase: ["available", "stalled", "failing", "full"],
  contentDatabase: ["available", "stalled", "failing", "empty"],
  fileTransfer: ["available", "failing"],
  questionOrder: ["random", "seeded"],
} as const;

export const QUESTION_SEED = 1;

export type Scenario = {
  [Name in keyof typeof SCENARIO_OPTIONS]: (typeof SCENARIO_OPTIONS)[Name][number];
};

/** Local storage is shared by the control panel, the app's frame and the screenshot script. */
export const SCENARIO_STORAGE_KEY = "scenario";

export function readScenario(): Scenario {
  const defaults = mapValues(SCENARIO_OPTIONS, (options) => options[0]);
  return { ...defaults, ...JSON.parse(localStorage.getItem(SCENARIO_STORAGE_KEY) ?? "{}") };
}

export function writeScenario(scenario: Scenario): void {
  localStorage.setItem(SCENARIO_STORAGE_KEY, JSON.stringify(scenario));
}

/** Resolves with the value of `optionName` once it is not "stalled". */
export async function waitWhileStalled<Name extends keyof Scenario>(
  optionName: Name,
): Promise<Exclude<Scenario[Name], "stalled">> {
  while (readScenario()[optionName] === "stalled") {
    await new Promise((resolve) => window.addEventListener("storage", resolve, { once: true }));
  }
  return readScenario()[optionName] as Exclude<Scenario[Name], "stalled">;
}
