import { screen } from "@testing-library/react-native";

import { getSpeechText } from "@/src/domain/content/speechText";
import { TONES } from "@/src/domain/jyutping/tones";
import { NUMBER_WORDS } from "@/src/domain/tone-practice/numberQuestions";
import { QUESTION_COUNT } from "@/src/domain/tone-practice/session";

import { launchApp, pressControl, sendEvent } from "./appDriver";
import { openBuiltContent } from "./builtContent";
import type { TestPlatform } from "./createTestPlatform";

export async function openExercise(
  title: "Tone Practice" | "Ear training",
  configurePlatform?: (platform: TestPlatform) => unknown,
) {
  const platform = await launchApp(configurePlatform);
  await pressControl("Practice");
  await pressControl(title);
  return platform;
}

export async function findSpokenWord({ speaker }: TestPlatform) {
  const toneSets = await (await openBuiltContent()).pronunciation.listToneSets();
  const words = [...NUMBER_WORDS, ...toneSets.flatMap((toneSet) => toneSet.words)];
  return words.find((word) => getSpeechText(word) === speaker.utterances.at(-1)!.text)!;
}

export function listChoiceTones() {
  return TONES.filter((tone) => screen.queryByTestId(`choice-${tone}`));
}

export function pressChoice(tone: number) {
  return sendEvent(screen.getByTestId(`choice-${tone}`), "press");
}

export async function answerQuestion(platform: TestPlatform, { isCorrect = true } = {}) {
  const target = await findSpokenWord(platform);
  const chosenTone = isCorrect
    ? target.tone
    : listChoiceTones().find((tone) => tone !== target.tone)!;
  await pressChoice(chosenTone);
  return { target, chosenTone };
}

/** Answers all but the last question, the first `mistakeCount` of them incorrectly. */
export async function advanceToLastQuestion(platform: TestPlatform, { mistakeCount = 0 } = {}) {
  for (let index = 0; index < QUESTION_COUNT - 1; index++) {
    await answerQuestion(platform, { isCorrect: index >= mistakeCount });
    await pressControl("Next");
  }
}

export async function completeSession(platform: TestPlatform, { mistakeCount = 0 } = {}) {
  await advanceToLastQuestion(platform, { mistakeCount });
  await answerQuestion(platform);
  await pressControl("See results");
}
