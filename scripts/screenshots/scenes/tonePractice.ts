import { QUESTION_SEED } from "@/dev/scenario";
import type { Scene, SceneDriver } from "@/scripts/screenshots/Scene";
import { captureStalledRead } from "@/scripts/screenshots/steps/captureStalledRead";
import { createRandom } from "@/scripts/shared/createRandom";
import { CONTENT_DATABASE_PATH } from "@/scripts/shared/paths";
import { openDatabaseFile } from "@/scripts/shared/sqlJsDatabase";
import { createPronunciationRepository } from "@/src/data/content/pronunciationRepository";
import { type Tone, TONES } from "@/src/domain/jyutping/tones";
import { createNumberQuestions } from "@/src/domain/tone-practice/numberQuestions";
import { QUESTION_COUNT, type ToneQuestion } from "@/src/domain/tone-practice/session";
import { createWordQuestions } from "@/src/domain/tone-practice/wordQuestions";

/** The wrong answer that the scenes give for a tone, when it is among the choices. */
const CONFUSED_TONES: Partial<Record<Tone, Tone>> = { 2: 5, 4: 5 };
const MAX_RESTART_COUNT = 100;

async function loadWordQuestions(): Promise<ToneQuestion[]> {
  const database = await openDatabaseFile(CONTENT_DATABASE_PATH);
  const toneSets = await createPronunciationRepository(database).listToneSets();
  return createWordQuestions(toneSets, [], createRandom(QUESTION_SEED));
}

function selectAnswer({ target, choices }: ToneQuestion): Tone {
  return (choices.find(({ tone }) => tone === CONFUSED_TONES[target.tone]) ?? target).tone;
}

/** Captures the first question of each choice count, the first of each result, and the summary. */
async function captureSession(
  { page, pressControl, captureScreen, waitForText, scrollToEnd }: SceneDriver,
  namePrefix: string,
  questions: ToneQuestion[],
): Promise<void> {
  const capturedStates = new Set<string>();
  async function captureStateOnce(state: string): Promise<void> {
    if (!capturedStates.has(state)) await captureScreen(`${namePrefix}-${state}`);
    capturedStates.add(state);
  }

  for (const [index, question] of questions.entries()) {
    const chosenTone = selectAnswer(question);
    await waitForText(`Question ${index + 1} of`);
    await captureStateOnce(`question-${question.choices.length}-choices`);
    await page.getByTestId(`choice-${chosenTone}`).click();
    await waitForText("to compare");
    await captureStateOnce(chosenTone === question.target.tone ? "correct" : "incorrect");
    await pressControl(/^(Next|See results)$/);
  }
  await waitForText("Your answers");
  await captureStateOnce("summary");
  await scrollToEnd();
  await captureStateOnce("summary-end");
}

/** The seeded session has no six-word set, so this restarts until the first question has one. */
async function openSixWordQuestion({
  page,
  pressControl,
  waitForText,
}: SceneDriver): Promise<void> {
  for (let restartCount = 0; restartCount < MAX_RESTART_COUNT; restartCount++) {
    await pressControl("Ear training");
    await waitForText("Question 1 of");
    if ((await page.getByTestId(/^choice-/).count()) === TONES.length) return;
    await pressControl("Close");
  }
  throw new Error(`None of ${MAX_RESTART_COUNT} sessions started with ${TONES.length} choices.`);
}

async function captureSixWordChoices(driver: SceneDriver): Promise<void> {
  const { page, waitForText, changeScenario, captureScreen } = driver;
  await openSixWordQuestion(driver);
  await captureScreen("ear-training-question-6-choices");
  await page.getByTestId("choice-1").click();
  await waitForText("to compare");
  await changeScenario({ voice: "stalled" });
  await page.getByTestId("choice-2").click();
  await captureScreen("ear-training-comparing");
}

async function captureChart(driver: SceneDriver, name: string, caption: string): Promise<void> {
  await driver.waitForText(caption);
  await driver.scrollToEnd();
  await driver.captureScreen(name);
}

export const TONE_PRACTICE_SCENES: Scene[] = [
  {
    name: "tone-practice-numbers",
    scenario: { questionOrder: "seeded" },
    async run(driver) {
      const questions = createNumberQuestions(createRandom(QUESTION_SEED));
      await driver.pressControl("Practice");
      await captureChart(driver, "tone-chart-empty", "to see your score");
      await driver.pressControl("Tone Practice");
      await captureSession(driver, "tone-practice", questions);
      await driver.pressControl("Done");
      await captureChart(driver, "tone-chart", "From your recent sessions");
    },
  },
  {
    name: "tone-practice-words",
    scenario: { questionOrder: "seeded" },
    async run(driver) {
      await driver.pressControl("Practice");
      await driver.pressControl("Ear training");
      await captureSession(driver, "ear-training", await loadWordQuestions());
      await driver.pressControl("Done");
      await captureChart(driver, "tone-chart-partial", "From your recent sessions");
      await captureSixWordChoices(driver);
    },
  },
  {
    name: "tone-practice-interrupted",
    scenario: { questionOrder: "seeded" },
    async run({ pressControl, captureScreen, changeScenario, waitForText }) {
      await pressControl(/^Step 2/);
      await pressControl(/^Tone 1/);
      await changeScenario({ voice: "stalled" });
      await pressControl(/^Tone 1/);
      await captureScreen("tone-practice-comparing");
      await pressControl("Close");
      await waitForText("Leave this session?");
      await captureScreen("tone-practice-discard");
      await pressControl("Stay");
      await changeScenario({ voice: "failing" });
      await pressControl("Next");
      await waitForText("The question didn’t play");
      await captureScreen("tone-practice-voice-failed");
    },
  },
  {
    name: "tone-practice-failing-database",
    scenario: { questionOrder: "seeded" },
    async run(driver) {
      const { pressControl, captureScreen, changeScenario, waitForText } = driver;
      await waitForText("Library");
      await changeScenario({ userDatabase: "stalled" });
      await pressControl("Practice");
      await driver.page.getByLabel("Loading").filter({ visible: true }).last().waitFor();
      await driver.scrollToEnd();
      await captureScreen("tone-chart-loading");
      await changeScenario({ userDatabase: "failing" });
      await captureChart(driver, "tone-chart-load-failed", "Your tone chart didn’t load");
      await changeScenario({ userDatabase: "stalled" });
      await pressControl("Ear training");
      await captureStalledRead(driver, "userDatabase", "ear-training");
      await changeScenario({ userDatabase: "full" });
      await pressControl("Close");
      await pressControl("Tone Practice");
      for (let index = 0; index < QUESTION_COUNT; index++) {
        await pressControl(/^Tone 1/);
        await pressControl(/^(Next|See results)$/);
      }
      await waitForText("Not saved yet");
      await captureScreen("tone-practice-save-failed");
    },
  },
];
