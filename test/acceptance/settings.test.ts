import { screen } from "@testing-library/react-native";

import { advanceTime, launchApp, openDrawerScreen, pressControl } from "@/test/support/appDriver";
import { loadBuiltItem } from "@/test/support/builtContent";
import {
  insertRow,
  insertSpeakingAttempt,
  insertStudiedItem,
  insertToneCoachAttempt,
  insertToneSession,
} from "@/test/support/insertRecords";
import {
  DOWNLOAD_DURATION_MS,
  enableUpdates,
  NEW_VERSION,
  publishPack,
} from "@/test/support/updateHost";
import { buildTestPack } from "@/test/updater/support/testPacks";

const countStepsAtZero = () => screen.queryAllByLabelText(/^Step \d, .*, 0%$/).length;
const readCategoryLabels = () =>
  screen.getAllByLabelText(/^[\w -]+, [\d,]+ \w+s\b/).map(({ props }) => props.accessibilityLabel);

test("10. a corrupted download keeps the old version, is recorded as failed and offers Retry", async () => {
  const platform = await launchApp(enableUpdates);
  const readPackRows = () =>
    platform.userDatabase.queryRows<{ version: number }>(
      "SELECT version, status FROM content_pack ORDER BY version",
    );
  const [{ version: bundledVersion }] = await readPackRows();
  await publishPack(platform, NEW_VERSION, await buildTestPack(NEW_VERSION), { isCorrupted: true });
  await openDrawerScreen("Settings");

  await pressControl("Check for updates");
  await advanceTime(DOWNLOAD_DURATION_MS);

  expect(screen.getByText(`Content version ${bundledVersion}`)).toBeOnTheScreen();
  expect(screen.getByText("Update failed")).toBeOnTheScreen();
  expect(screen.getByText(/^The download was damaged/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
  expect(await readPackRows()).toEqual([
    { version: bundledVersion, status: "bundled" },
    { version: NEW_VERSION, status: "failed" },
  ]);
});

test("11. Reset progress returns every percentage to 0, empties History and keeps the content", async () => {
  await launchApp(async ({ userDatabase }) => {
    for (const category of ["mostUsed", "story", "dialogue", "hkSlang"] as const) {
      await insertStudiedItem(userDatabase, (await loadBuiltItem({ category })).id);
    }
    await insertRow(userDatabase, "heard_unit", { unit_id: "initial-b" });
    await insertRow(userDatabase, "identified_number", { char: "三" });
    await insertSpeakingAttempt(userDatabase);
    await insertToneSession(userDatabase);
    await insertToneCoachAttempt(userDatabase);
  });
  const categoryLabels = readCategoryLabels();
  expect(countStepsAtZero()).toBe(0);
  await openDrawerScreen("Settings");

  await pressControl("Reset progress");
  await pressControl("Reset");
  await pressControl("Back");

  expect(countStepsAtZero()).toBe(6);
  expect(screen.getByText("Start with the Jyutping Guide")).toBeOnTheScreen();
  expect(readCategoryLabels()).toEqual(categoryLabels);
  await openDrawerScreen("History");
  expect(screen.getByText("No history yet")).toBeOnTheScreen();
});
