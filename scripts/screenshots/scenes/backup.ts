import { readFileSync } from "node:fs";
import path from "node:path";

import type { Scene, SceneDriver } from "@/scripts/screenshots/Scene";
import { PROJECT_DIRECTORY } from "@/scripts/shared/paths";

const FIXTURE_PATH = path.join(PROJECT_DIRECTORY, "test/fixtures/backup-version-1.json");

async function chooseFile({ page, pressControl }: SceneDriver, text: string): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressControl("Choose a file"),
  ]);
  await chooser.setFiles({
    name: "backup.json",
    mimeType: "application/json",
    buffer: Buffer.from(text),
  });
}

async function downloadBackup({ page, pressControl }: SceneDriver): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressControl("Save a backup"),
  ]);
  return readFileSync(await download.path(), "utf8");
}

async function openBackupScreen({ pressControl }: SceneDriver): Promise<void> {
  await pressControl("Menu");
  await pressControl("Settings");
  await pressControl("Back up and restore");
}

export const BACKUP_SCENES: Scene[] = [
  {
    name: "backup-restore",
    async run(driver) {
      const { pressControl, waitForText, captureScreen } = driver;
      await openBackupScreen(driver);
      await captureScreen("backup");
      // The fixture's theme and text size would override those of the screenshot.
      const settings = { reviewPrompt: "english" };
      await chooseFile(
        driver,
        JSON.stringify({ ...JSON.parse(readFileSync(FIXTURE_PATH, "utf8")), settings }),
      );
      await waitForText("2 favourites");
      await captureScreen("backup-preview");
      await pressControl("Restore");
      await waitForText("Backup restored");
      await captureScreen("backup-restored");
      await pressControl("Done");
      await chooseFile(driver, await downloadBackup(driver));
      await pressControl("Restore");
      await waitForText("Nothing new");
      await captureScreen("backup-nothing-new");
    },
  },
  {
    name: "backup-refused",
    async run(driver) {
      await openBackupScreen(driver);
      const fixture = readFileSync(FIXTURE_PATH, "utf8");
      const textsByFailure = {
        truncated: fixture.slice(0, 500),
        foreign: "hanzi,english",
        newer: fixture.replace('"version": 1', '"version": 2'),
        damaged: fixture.replace('"score": 83', '"score": 830'),
        empty: "\n",
      };
      for (const [failure, text] of Object.entries(textsByFailure)) {
        await chooseFile(driver, text);
        await driver.waitForText("Got it");
        await driver.captureScreen(`backup-refused-${failure}`);
        await driver.pressControl("Got it");
      }
    },
  },
];
