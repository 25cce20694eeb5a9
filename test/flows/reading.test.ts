import { screen, within } from "@testing-library/react-native";

import { migrateUserDatabase } from "@/src/storage/migrations/migrateUserDatabase";
import { createSettingsRepository } from "@/src/storage/settingsRepository";
import { CATEGORY_PALETTES } from "@/src/theme/categoryPalettes";
import {
  launchApp,
  openCategory,
  openItem,
  pressControl,
  searchFor,
  sendEvent,
} from "@/test/support/appDriver";
import { loadBuiltItem } from "@/test/support/builtContent";

const hasJyutping = (lineIndex: number) =>
  within(screen.getByTestId(`line-${lineIndex}`)).queryAllByText(/^[a-z]+[1-6]$/).length > 0;

async function openDialogueInOnTapMode() {
  await launchApp(async ({ userDatabase }) => {
    await migrateUserDatabase(userDatabase);
    await createSettingsRepository(userDatabase).saveSettings({ romanizationMode: "onTap" });
  });
  await openItem("Dialogues");
}

test("a screen reader takes a dialogue line as one Cantonese element with its speaker", async () => {
  const [, { speaker, hanzi, english }] = (await loadBuiltItem({ category: "dialogue" })).segments;
  await launchApp();

  await openItem("Dialogues");

  expect(screen.getByLabelText(`${speaker}: ${hanzi}: ${english}`)).toHaveProp(
    "accessibilityLanguage",
    "zh-HK",
  );
});

test("a control without hanzi keeps the screen reader's own language", async () => {
  await launchApp();

  expect(screen.getByLabelText("Menu").props.accessibilityLanguage).toBeUndefined();
});

test("a VoiceOver double tap plays the line", async () => {
  const { speaker } = await launchApp();
  await openItem("Dialogues");

  await sendEvent(screen.getByTestId("line-1"), "accessibilityTap");

  expect(speaker.utterances).toHaveLength(1);
  expect(screen.getByTestId("line-1")).toBeSelected();
});

test("the Jyutping toggle hides the readings", async () => {
  await launchApp();
  await openItem("Dialogues");
  expect(hasJyutping(0)).toBe(true);

  await pressControl("Jyutping");

  expect(hasJyutping(0)).toBe(false);
});

test("in on-tap mode, tapping a line reveals only its Jyutping", async () => {
  await openDialogueInOnTapMode();

  await sendEvent(screen.getByTestId("line-1"), "press");

  expect([0, 1, 2].map(hasJyutping)).toEqual([false, true, false]);
});

test("toggling Jyutping off and on returns to on-tap mode", async () => {
  await openDialogueInOnTapMode();

  await pressControl("Jyutping on tap");
  await pressControl("Jyutping");

  expect(screen.getByLabelText("Jyutping on tap")).toBeChecked();
});

test("a lesson says that its words can be tapped", async () => {
  await launchApp();

  await openItem("Dialogues");

  expect(screen.getByText("Tap a word to look it up.")).toBeOnTheScreen();
});

test("in on-tap mode, a lesson says what the first tap does", async () => {
  await openDialogueInOnTapMode();

  expect(screen.getByText(/^Tap a line for its Jyutping/)).toBeOnTheScreen();
});

test("a slang headword shows its register, literal meaning and note", async () => {
  const { literalMeaning, note } = await loadBuiltItem({ category: "hkSlang" });
  await launchApp();

  await openItem("Hong Kong slang");

  expect(screen.getByText("Slang")).toBeOnTheScreen();
  expect(screen.getByText(`Literally: ${literalMeaning}`)).toBeOnTheScreen();
  expect(screen.getByText(note!)).toBeOnTheScreen();
});

test("Next steps through the filtered list", async () => {
  const { title } = await loadBuiltItem({ category: "reduplication", pattern: "AABB" }, 1);
  await launchApp();
  await openCategory("Reduplication");
  await pressControl("AABB");
  await sendEvent(screen.getAllByTestId("item-row")[0], "press");

  await pressControl("Next word");

  expect(screen.getByTestId("line-0")).toHaveAccessibleName(new RegExp(`^${title}: `));
});

test("Previous is disabled on the first item", async () => {
  await launchApp();

  await openItem("Most-used words");

  expect(screen.getByLabelText("Previous word")).toBeDisabled();
});

test("a search result opens at the matching line", async () => {
  const { segments } = await loadBuiltItem({ category: "story" });
  await launchApp();
  await openCategory("Stories");
  await searchFor(segments[3].hanzi);

  await sendEvent(screen.getAllByTestId("item-row")[0], "press");

  expect(screen.getByTestId("line-3")).toBeSelected();
});

test("Show large fills the screen with the line", async () => {
  const { title } = await loadBuiltItem({ category: "mostUsed" });
  await launchApp();
  await openItem("Most-used words");

  await pressControl("Show large");
  await sendEvent(screen.getByTestId("large-text-area"), "layout", {
    nativeEvent: { layout: { width: 358, height: 600 } },
  });

  expect(screen.getByText(title)).toHaveStyle({ fontSize: 357 });
});

test("Show large has the colour of the lesson's category", async () => {
  await launchApp();
  await openItem("Most-used words");

  await pressControl("Show large");

  expect(screen.getByLabelText("Play aloud")).toHaveStyle({
    backgroundColor: CATEGORY_PALETTES.mostUsed.light.accent,
  });
});
