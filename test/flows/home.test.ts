import { screen } from "@testing-library/react-native";

import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";
import { launchApp, openItem, pressControl } from "@/test/support/appDriver";
import { loadBuiltItem, openBuiltContent } from "@/test/support/builtContent";
import { insertRow, insertStudiedItem } from "@/test/support/insertRecords";

async function insertAllHeardUnits(database: SqlDatabase) {
  const { pronunciation } = await openBuiltContent();
  for (const unit of await pronunciation.listUnits()) {
    await insertRow(database, "heard_unit", { unit_id: unit.id });
  }
}

async function returnToHome() {
  await pressControl("Back");
  await pressControl("Back");
}

test("after the whole Guide, the card opens Tone Practice", async () => {
  await launchApp(({ userDatabase }) => insertAllHeardUnits(userDatabase));

  await pressControl(/^Next step: Try Tone Practice/);

  expect(screen.getByText("Which tone did you hear?")).toBeOnTheScreen();
});

test("after the whole Guide and Tone Practice, the card opens Vocabulary", async () => {
  await launchApp(async ({ userDatabase }) => {
    await insertAllHeardUnits(userDatabase);
    await insertRow(userDatabase, "identified_number", { char: "一" });
  });

  await pressControl(/^Next step: Learn your first words/);

  expect(screen.getByLabelText("Search Vocabulary")).toBeOnTheScreen();
});

test("offers the next item once the last opened one is studied", async () => {
  const { english } = await loadBuiltItem({ category: "dialogue" }, 1);
  await launchApp();
  await openItem("Dialogues");
  await pressControl("Mark studied");
  await returnToHome();

  await pressControl(`Next dialogue: ${english}`);

  expect(screen.getByRole("heading", { name: english })).toBeOnTheScreen();
});

test("offers no next item while the last opened one is unstudied", async () => {
  await launchApp();
  await openItem("Dialogues");

  await returnToHome();

  expect(screen.queryByLabelText(/^Next dialogue/)).toBeNull();
});

test("offers no next item after the last of a category", async () => {
  const stories = await (await openBuiltContent()).items.listItems({ category: "story" });

  await launchApp(({ userDatabase }) => insertStudiedItem(userDatabase, stories.at(-1)!.id));

  expect(screen.getByLabelText(/^Continue/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Next /)).toBeNull();
});

test("with English off, the continue card omits the translation", async () => {
  const { title, english } = await loadBuiltItem({ category: "mostUsed" });
  await launchApp();
  await openItem("Most-used words");
  await pressControl("English");

  await returnToHome();

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.queryByText(english)).toBeNull();
});
