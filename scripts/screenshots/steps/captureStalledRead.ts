import type { SceneDriver } from "@/scripts/screenshots/Scene";

/** Captures the spinner of a read that `database` has stalled, then its failure, then retries it. */
export async function captureStalledRead(
  { page, changeScenario, pressControl, waitForText, captureScreen }: SceneDriver,
  database: "userDatabase" | "contentDatabase",
  namePrefix: string,
): Promise<void> {
  await page.getByLabel("Loading").filter({ visible: true }).last().waitFor();
  await captureScreen(`${namePrefix}-loading`);
  await changeScenario({ [database]: "failing" });
  await waitForText("This didn’t load");
  await captureScreen(`${namePrefix}-load-error`);
  await changeScenario({ [database]: "available" });
  await pressControl("Retry");
}
