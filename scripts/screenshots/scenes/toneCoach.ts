import type { Scene, SceneDriver } from "@/scripts/screenshots/Scene";
import { captureStalledRead } from "@/scripts/screenshots/steps/captureStalledRead";
import {
  capturePlaybackFailure,
  captureRecordingStates,
  captureResult,
  finishRecording,
  RECORD_BUTTON,
  recordInput,
  simulateAppSwitch,
  startRecording,
} from "@/scripts/screenshots/steps/recordingSteps";
import { type Tone, TONES } from "@/src/domain/jyutping/tones";

import { openDialogue } from "./speaking";

async function recordTones(driver: SceneDriver, tones: readonly Tone[]): Promise<void> {
  for (const tone of tones) await recordInput(driver, `tone${tone}`);
}

async function openToneCoach({ pressControl }: SceneDriver): Promise<void> {
  await pressControl("Practice");
  await pressControl("Tone Coach");
}

async function completeSetup(driver: SceneDriver): Promise<void> {
  await driver.pressControl("Start");
  await recordTones(driver, TONES);
  await driver.pressControl("Start practising");
}

async function capturePlaybackFailures(driver: SceneDriver): Promise<void> {
  await capturePlaybackFailure(driver, "coach-playback-failed");
  await driver.changeScenario({ voice: "failing" });
  await driver.pressControl("Listen");
  await driver.waitForText("The Cantonese voice didn’t play.");
  await driver.captureScreen("coach-voice-failed");
}

export const TONE_COACH_SCENES: Scene[] = [
  {
    name: "coach-setup",
    scenario: { microphone: "silence", permission: "undetermined" },
    async run(driver) {
      await openToneCoach(driver);
      await driver.captureScreen("coach-setup-introduction");
      await driver.pressControl("Start");
      await driver.captureScreen("coach-setup-permission");
      await driver.pressControl("Continue");
      await recordInput(driver, "tone1");
      await startRecording(driver, "tone2");
      await captureRecordingStates(driver, "coach-setup", "Finishing…");
      await driver.captureScreen("coach-setup-word");
      await captureResult(driver, "mainsHum", "We didn’t hear a voice", "coach-setup-no-voice");
      await driver.pressControl("Skip this one");
      for (let wordIndex = 3; wordIndex < TONES.length; wordIndex++) {
        await recordInput(driver, "silence");
        await driver.pressControl("Skip this one");
      }
      await driver.waitForText("We couldn’t learn your voice");
      await driver.captureScreen("coach-setup-failed");
    },
  },
  {
    name: "coach-drill",
    scenario: { microphone: "silence", questionOrder: "seeded" },
    async run(driver) {
      await openToneCoach(driver);
      await driver.pressControl("Start");
      await recordTones(driver, TONES);
      await driver.captureScreen("coach-setup-completed");
      await driver.pressControl("Start practising");
      await driver.captureScreen("coach-menu");
      await driver.scrollToEnd();
      await driver.captureScreen("coach-menu-end");
      await driver.changeScenario({ contentDatabase: "stalled" });
      await driver.pressControl(/^Tone 2, /);
      await captureStalledRead(driver, "contentDatabase", "coach");
      await driver.waitForText("Hold to record");
      await driver.captureScreen("coach-ready");
      await driver.changeScenario({ microphone: "stalled" });
      await driver.holdControl(RECORD_BUTTON);
      await driver.waitForText("Get ready…");
      await driver.captureScreen("coach-starting");
      await driver.page.mouse.up();
      await startRecording(driver, "tone5");
      await driver.waitForText(/^You$/);
      await captureRecordingStates(driver, "coach", "Checking…");
      await driver.waitForText("Finish higher");
      await driver.captureScreen("coach-advice");
      await captureResult(driver, "between2And5", "between 2 and 5", "coach-between");
      await captureResult(driver, "unlikeAnyTone", "match any tone", "coach-no-tone");
      await captureResult(driver, "tone1", "Start lower", "coach-start-lower");
      await captureResult(driver, "silence", "We didn’t hear a voice", "coach-no-voice");
      await captureResult(driver, "tooShort", "Keep holding", "coach-quick-tap");
      await captureResult(driver, "failing", "That didn’t record", "coach-failed");
      await startRecording(driver, "tone2");
      await simulateAppSwitch(driver);
      await finishRecording(driver);
      await driver.waitForText("interrupted");
      await driver.captureScreen("coach-interrupted");
      await captureResult(driver, "tone2", "That’s tone 2", "coach-match");
      for (let wordIndex = 1; wordIndex < 6; wordIndex++) {
        await driver.pressControl("Next word");
        if (wordIndex % 2 === 1) await recordInput(driver, "tone2");
      }
      await driver.pressControl("Done");
      await driver.captureScreen("coach-summary");
    },
  },
  {
    name: "coach-no-model-voice",
    scenario: { microphone: "silence", voice: "missing", questionOrder: "seeded" },
    async run(driver) {
      await openToneCoach(driver);
      await completeSetup(driver);
      await driver.captureScreen("coach-menu-no-model-voice");
      await driver.pressControl(/^4 and 6, /);
      await captureResult(driver, "tone6", "Finish lower", "coach-no-model-voice");
      await capturePlaybackFailures(driver);
    },
  },
  {
    name: "coach-word",
    scenario: { microphone: "silence" },
    async run(driver) {
      await openDialogue(driver);
      await driver.page.getByTestId("word-呀").first().click();
      await driver.pressControl("Tone Coach");
      await completeSetup(driver);
      await driver.captureScreen("coach-word");
      await captureResult(driver, "tone2", "Keep it level", "coach-word-advice");
      await driver.changeScenario({ userDatabase: "full" });
      await captureResult(driver, "tone3", "Couldn’t save", "coach-save-failed");
      await driver.changeScenario({ userDatabase: "available", screenReader: "on" });
      await driver.pressControl("Retry");
      await driver.captureScreen("coach-screen-reader");
      await driver.returnToTabs();
      await openToneCoach(driver);
      await driver.changeScenario({ contentDatabase: "empty" });
      await driver.pressControl(/^Tone 1, /);
      await driver.waitForText("No words for this yet");
      await driver.captureScreen("coach-empty");
    },
  },
  {
    name: "coach-denied",
    scenario: { microphone: "silence", permission: "denied" },
    async run(driver) {
      await openToneCoach(driver);
      await driver.pressControl("Start");
      await driver.waitForText("Open Settings");
      await driver.captureScreen("coach-denied");
    },
  },
];
