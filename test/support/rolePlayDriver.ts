import { UTTERANCE_DURATION_MS } from "@/test/fakes/fakeSpeaker";

import { advanceTime, launchApp, openItem, pressControl } from "./appDriver";
import { loadBuiltItem } from "./builtContent";
import type { TestPlatform } from "./createTestPlatform";

type RolePlayOptions = {
  /** The labels of the set-up choices to press. */
  choices?: string[];
  configurePlatform?(platform: TestPlatform): unknown;
};

/** Starts the first dialogue, whose lines alternate from A. By default the learner is B. */
export async function startRolePlay({ choices = [], configurePlatform }: RolePlayOptions = {}) {
  const { segments: lines } = await loadBuiltItem({ category: "dialogue" });
  const platform = await launchApp(configurePlatform);
  await openItem("Dialogues");
  for (const label of ["Role-play", ...choices, "Start"]) await pressControl(label);
  return { platform, lines };
}

export function waitForPartnerTurn() {
  return advanceTime(2 * UTTERANCE_DURATION_MS);
}
