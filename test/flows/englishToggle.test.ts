import { screen } from "@testing-library/react-native";

import { launchApp, openItem, pressControl, searchFor } from "@/test/support/appDriver";
import { loadBuiltItem } from "@/test/support/builtContent";

async function openItemWithoutEnglish(categoryTitle: string) {
  await launchApp();
  await openItem(categoryTitle);
  await pressControl("English");
}

test("with English off, a lesson's title is in hanzi", async () => {
  const { title } = await loadBuiltItem({ category: "dialogue" });

  await openItemWithoutEnglish("Dialogues");

  expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
});

test("with English off, a headword's note is hidden", async () => {
  const { note } = await loadBuiltItem({ category: "hkSlang" });

  await openItemWithoutEnglish("Hong Kong slang");

  expect(screen.queryByText(note!)).toBeNull();
});

test("with English off, no accessibility label has the translation", async () => {
  const { english } = await loadBuiltItem({ category: "sentence" });

  await openItemWithoutEnglish("Sentences");

  expect(screen.queryByLabelText(english, { exact: false })).toBeNull();
});

test.each([
  ["Show large", "Show large"],
  ["the category list", "Back"],
])("with English off, %s omits the translation", async (_screenName, controlLabel) => {
  const { english } = await loadBuiltItem({ category: "sentence" });
  await openItemWithoutEnglish("Sentences");

  await pressControl(controlLabel);

  expect(screen.queryByText(english)).toBeNull();
});

test("with English off, a search result keeps its translation", async () => {
  const { title, english } = await loadBuiltItem({ category: "sentence" });
  await openItemWithoutEnglish("Sentences");
  await pressControl("Back");

  await searchFor(title);

  expect(screen.getByText(english)).toBeOnTheScreen();
});
