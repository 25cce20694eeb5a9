import type { SceneDriver } from "@/scripts/screenshots/Scene";

import { captureStalledRead } from "./captureStalledRead";

/** Captures the loading and error states of the screen that `label` opens, then loads it. */
export async function captureFailedRead(
  driver: SceneDriver,
  label: string | RegExp,
  namePrefix: string,
): Promise<void> {
  // Stalling the database before the control exists would stall start-up.
  await driver.page.getByLabel(label, { exact: true }).last().waitFor();
  await driver.changeScenario({ userDatabase: "stalled" });
  await driver.pressControl(label);
  await captureStalledRead(driver, "userDatabase", namePrefix);
}

/** Captures the failure of the write that `label` starts, then completes the write with Retry. */
export async function captureFailedWrite(
  { changeScenario, pressControl, waitForText, captureScreen }: SceneDriver,
  label: string | RegExp,
  name: string,
): Promise<void> {
  await changeScenario({ userDatabase: "full" });
  await pressControl(label);
  await waitForText(/^Couldn’t /);
  await captureScreen(name);
  await changeScenario({ userDatabase: "available" });
  await pressControl("Retry");
}
