import { deepStrictEqual } from "node:assert";
import type { Route } from "playwright-core";

import type { Scene, SceneDriver } from "@/scripts/screenshots/Scene";
import { captureFailedWrite } from "@/scripts/screenshots/steps/storageSteps";
import { suspendDownload, suspendHashing } from "@/scripts/screenshots/steps/updateSteps";
import { MAX_PACK_BYTES } from "@/src/domain/updates/manifest";

const MANIFEST_URL_PATTERN = /manifest\.json/;

async function openSettings({ pressControl }: SceneDriver): Promise<void> {
  await pressControl("Menu");
  await pressControl("Settings");
}

async function captureUpdateState(
  { page, waitForText, captureScreen }: SceneDriver,
  text: string | RegExp,
  stateName: string,
): Promise<void> {
  await waitForText(text);
  await page.getByText("Lessons", { exact: true }).evaluate((title) => title.scrollIntoView());
  await captureScreen(`settings-update-${stateName}`);
}

export const SETTINGS_SCENES: Scene[] = [
  {
    name: "settings",
    async run(driver) {
      const { captureScreen, pressControl, scrollToEnd, waitForText } = driver;
      await openSettings(driver);
      await captureScreen("settings");
      await captureFailedWrite(driver, "On tap", "settings-save-error");
      await scrollToEnd();
      await captureScreen("settings-end");
      await pressControl("Reset progress");
      await captureScreen("settings-reset-confirmation");
      await pressControl("Also delete favourites and notes");
      await captureScreen("settings-reset-everything");
      await captureFailedWrite(driver, "Reset", "settings-reset-error");
      await waitForText("Your progress has been reset.");
      await captureScreen("settings-reset-done");
    },
  },
  {
    name: "settings-text-size",
    scenario: { startup: "normal" },
    async run(driver) {
      const { page, captureScreen, waitForText } = driver;
      await openSettings(driver);
      const slider = page.getByTestId("text-size-slider");
      await slider.hover();
      const initialBounds = await slider.boundingBox();
      if (!initialBounds) throw new Error("The text size slider is not visible.");

      const { x, y, width, height } = initialBounds;
      await page.mouse.down();
      await page.mouse.move(x + width, y + height / 2, { steps: 5 });
      await waitForText("150%");
      await captureScreen("settings-text-size-drag");
      deepStrictEqual(await slider.boundingBox(), initialBounds, "The slider moved during a drag.");
      await page.mouse.up();
      await captureScreen("settings-text-size-largest");
    },
  },
  {
    name: "settings-update",
    scenario: { update: "corrupted" },
    async run(driver) {
      const { page, pressControl, changeScenario } = driver;
      await openSettings(driver);
      const resumeOversizedDownload = await suspendDownload(page, {
        "Content-Length": String(MAX_PACK_BYTES + 1),
      });
      await pressControl("Check for updates");
      await resumeOversizedDownload();
      await captureUpdateState(driver, "The update is too large", "too-large");

      const resumeUnsizedDownload = await suspendDownload(page, {});
      await pressControl("Check for updates");
      await captureUpdateState(driver, /MB so far/, "downloading-unknown-size");
      await resumeUnsizedDownload();
      await captureUpdateState(driver, "The download was damaged", "corrupted");

      await changeScenario({ update: "valid" });
      await page.reload();
      await openSettings(driver);
      const resumeDownload = await suspendDownload(page);
      const resumeHashing = await suspendHashing(page);
      await pressControl("Retry");
      await captureUpdateState(driver, /MB of /, "downloading");
      await resumeDownload();
      await captureUpdateState(driver, "Checking the download", "verifying");
      await resumeHashing();
      await captureUpdateState(driver, "Update installed", "installed");
    },
  },
  {
    name: "settings-update-check",
    scenario: { update: "current" },
    async run(driver) {
      const { page, pressControl } = driver;
      await openSettings(driver);
      await page.context().setOffline(true);
      await pressControl("Check for updates");
      await captureUpdateState(driver, "You’re offline", "offline");
      await page.context().setOffline(false);

      const manifestRoute = new Promise<Route>(
        (resolve) => void page.route(MANIFEST_URL_PATTERN, resolve),
      );
      await pressControl("Retry");
      await captureUpdateState(driver, "Looking for new lessons", "checking");
      await (await manifestRoute).continue();
      await captureUpdateState(driver, "You’re up to date", "current");

      const manifest = { version: 999, url: "file:///pack-999.db", sha256: "0".repeat(64) };
      await page.route(MANIFEST_URL_PATTERN, (route) => route.fulfill({ json: manifest }));
      await pressControl("Check for updates");
      await captureUpdateState(driver, "secure address", "refused");
    },
  },
  {
    name: "settings-unavailable",
    scenario: { update: "noSource", voice: "unknown", microphone: "stalled" },
    async run(driver) {
      // The microphone is the browser's own. Chromium denies every permission that is not listed.
      await driver.page.context().grantPermissions([]);
      await openSettings(driver);
      await captureUpdateState(driver, "no update source", "no-source");
      await driver.scrollToEnd();
      await driver.waitForText("Tap to check that it works.");
      await driver.waitForText("Checking…");
      await driver.captureScreen("settings-unknown-voice-and-microphone");
      await driver.changeScenario({ voice: "missing", microphone: "real" });
      await driver.waitForText("Turned off.");
      await driver.scrollToEnd();
      await driver.captureScreen("settings-no-voice-or-microphone");

      await driver.page.context().grantPermissions(["microphone"]);
      await driver.changeScenario({ voice: "installed", permission: "denied" });
      await driver.waitForText("Speech recognition is turned off");
      await driver.captureScreen("settings-recognition-denied");
      await driver.changeScenario({ permission: "granted" });
      await driver.waitForText("Only on while you record");
      await driver.captureScreen("settings-microphone-allowed");
    },
  },
];
