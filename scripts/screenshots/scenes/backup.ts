import { mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import type { Scene, SceneDriver } from "@/scripts/screenshots/Scene";
import {
  chooseFile,
  downloadBackup,
  openBackupScreen,
  openFileChooser,
} from "@/scripts/screenshots/steps/backupSteps";
import { captureFailedWrite } from "@/scripts/screenshots/steps/storageSteps";
import { PROJECT_DIRECTORY } from "@/scripts/shared/paths";
import { MAX_BACKUP_BYTES } from "@/src/domain/backup/backupFile";

const FIXTURE_PATH = path.join(PROJECT_DIRECTORY, "test/fixtures/backup-version-1.json");

async function captureFailure(driver: SceneDriver, name: string): Promise<void> {
  await driver.waitForText("Got it");
  await driver.captureScreen(name);
  await driver.pressControl("Got it");
}

/** Uses a sparse file, because Playwright is slow to send a buffer of this size. */
async function captureOversizedFile(driver: SceneDriver): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), "hoi-hau-"));
  const filePath = path.join(directory, "oversized.json");
  try {
    writeFileSync(filePath, "");
    truncateSync(filePath, MAX_BACKUP_BYTES + 1);
    const chooser = await openFileChooser(driver);
    await driver.scrollToEnd();
    await driver.captureScreen("backup-opening");
    await chooser.setFiles(filePath);
    await captureFailure(driver, "backup-refused-too-large");
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Makes the page encode every backup to more than MAX_BACKUP_BYTES. */
function simulateOversizedExport({ page }: SceneDriver): Promise<void> {
  return page.evaluate((byteCount) => {
    const encodeText = TextEncoder.prototype.encode.bind(new TextEncoder());
    TextEncoder.prototype.encode = (text) =>
      text?.includes("hoi-hau-backup") ? new Uint8Array(byteCount) : encodeText(text);
  }, MAX_BACKUP_BYTES + 1);
}

export const BACKUP_SCENES: Scene[] = [
  {
    name: "backup-restore",
    async run(driver) {
      const { pressControl, waitForText, captureScreen, changeScenario } = driver;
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
      await captureFailedWrite(driver, "Restore", "backup-restore-error");
      await waitForText("Backup restored");
      await captureScreen("backup-restored");
      await pressControl("Done");
      await chooseFile(driver, await downloadBackup(driver));
      await changeScenario({ userDatabase: "stalled" });
      await pressControl("Restore");
      await captureScreen("backup-restoring");
      await changeScenario({ userDatabase: "available" });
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
        await captureFailure(driver, `backup-refused-${failure}`);
      }
      await captureOversizedFile(driver);

      await driver.changeScenario({ fileTransfer: "failing", userDatabase: "stalled" });
      await chooseFile(driver, fixture);
      await captureFailure(driver, "backup-refused-unreadable");
      await driver.pressControl("Save a backup");
      await driver.captureScreen("backup-preparing");
      await driver.changeScenario({ userDatabase: "available" });
      await captureFailure(driver, "backup-save-error");
      await simulateOversizedExport(driver);
      await driver.pressControl("Save a backup");
      await captureFailure(driver, "backup-save-too-large");
    },
  },
];
