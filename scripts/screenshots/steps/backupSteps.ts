import { readFileSync } from "node:fs";
import type { FileChooser } from "playwright-core";

import type { SceneDriver } from "@/scripts/screenshots/Scene";

export async function openFileChooser({ page, pressControl }: SceneDriver): Promise<FileChooser> {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressControl("Choose a file"),
  ]);
  return chooser;
}

export async function chooseFile(driver: SceneDriver, text: string): Promise<void> {
  const chooser = await openFileChooser(driver);
  await chooser.setFiles({
    name: "backup.json",
    mimeType: "application/json",
    buffer: Buffer.from(text),
  });
}

export async function downloadBackup({ page, pressControl }: SceneDriver): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressControl("Save a backup"),
  ]);
  return readFileSync(await download.path(), "utf8");
}

export async function openBackupScreen({ pressControl }: SceneDriver): Promise<void> {
  await pressControl("Menu");
  await pressControl("Settings");
  await pressControl("Back up and restore");
}
