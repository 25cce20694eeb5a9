import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import type { ContentItem } from "@/src/domain/content/types";
import {
  launchApp,
  openItem,
  pressControl,
  restartApp,
  sendEvent,
  typeText,
} from "@/test/support/appDriver";
import { loadBuiltItem } from "@/test/support/builtContent";
import { setWritesFailing } from "@/test/support/createTestPlatform";
import { countRows, insertFavorite, insertNote } from "@/test/support/insertRecords";

let story: ContentItem;
let dialogue: ContentItem;

const readItemTitles = () =>
  screen.queryAllByTestId("item-row").map(({ props }) => props.accessibilityLabel.split(", ")[0]);
const countVisibleRows = () => ({
  favorites: readItemTitles().length,
  notes: screen.queryAllByTestId("note-row").length,
});

beforeAll(async () => {
  story = await loadBuiltItem({ category: "story" });
  dialogue = await loadBuiltItem({ category: "dialogue" });
});

async function launchFavorites() {
  const platform = await launchApp(async ({ userDatabase }) => {
    await insertFavorite(userDatabase, story.id, "2026-01-01T00:00:00.000Z");
    await insertFavorite(userDatabase, dialogue.id, "2026-02-01T00:00:00.000Z");
    await insertNote(userDatabase, story.id, "搭𨋢 again");
  });
  await pressControl("Favourites");
  return platform;
}

test("the empty state leads to the dialogues", async () => {
  await launchApp();
  await pressControl("Favourites");

  await pressControl("Browse dialogues");

  expect(readItemTitles()[0]).toBe(dialogue.title);
});

test("a star and a note that are added after the tab was opened are listed", async () => {
  await launchApp();
  await pressControl("Favourites");
  await pressControl("Home");
  await openItem("Stories");
  await pressControl(`Favourite: ${story.english}`);
  await pressControl("Add note");
  await typeText("Note", "New note");
  await pressControl("Save note");
  await pressControl("Back");
  await pressControl("Back");

  await pressControl("Favourites");

  expect(readItemTitles()).toEqual([story.title]);
  expect(screen.getByLabelText(`Note on ${story.english}: New note`)).toBeOnTheScreen();
});

test.each(["item-row", "note-row"])("pressing a %s opens its lesson", async (testId) => {
  await launchFavorites();

  await sendEvent(screen.getAllByTestId(testId).at(-1), "press");

  expect(screen.getByRole("heading", { name: story.english })).toBeOnTheScreen();
  expect(screen.getByLabelText("Edit note")).toBeOnTheScreen();
});

test("Undo returns an unstarred item to its position, newest first", async () => {
  await launchFavorites();
  await pressControl(`Favourite: ${story.english}`);
  expect(readItemTitles()).toEqual([dialogue.title]);

  await pressControl("Undo");

  expect(readItemTitles()).toEqual([dialogue.title, story.title]);
});

test("Undo restores a deleted note permanently", async () => {
  const platform = await launchFavorites();
  await pressControl(`Delete note on ${story.english}`);
  expect(countVisibleRows()).toEqual({ favorites: 2, notes: 0 });

  await pressControl("Undo");
  await restartApp(platform);
  await pressControl("Favourites");

  expect(screen.getByText("搭𨋢 again")).toBeOnTheScreen();
});

test.each([
  ["All", { favorites: 2, notes: 1 }],
  ["Starred", { favorites: 2, notes: 0 }],
  ["Notes", { favorites: 0, notes: 1 }],
])(
  "under the %s filter, Clear all deletes only the listed kinds",
  async (filterLabel, listedCounts) => {
    const { userDatabase } = await launchFavorites();
    await pressControl(filterLabel);
    expect(countVisibleRows()).toEqual(listedCounts);

    await pressControl("Clear all");
    await pressControl("Clear");

    expect(screen.getByRole("heading", { name: / yet$/ })).toBeOnTheScreen();
    expect(screen.queryByLabelText("Clear all")).toBeNull();
    expect(await countRows(userDatabase, "favorite")).toBe(2 - listedCounts.favorites);
    expect(await countRows(userDatabase, "note")).toBe(1 - listedCounts.notes);
  },
);

test("cancelling Clear all deletes nothing", async () => {
  await launchFavorites();
  await pressControl("Clear all");

  await pressControl("Cancel");

  expect(countVisibleRows()).toEqual({ favorites: 2, notes: 1 });
});

test.each([
  ["unstarring", () => [`Favourite: ${story.english}`], /^Couldn’t remove this favourite/],
  ["deleting a note", () => [/^Delete note/], /^Couldn’t delete your note/],
  ["Clear all", () => ["Clear all", "Clear"], /^Couldn’t clear this list/],
])(
  "a failed write while %s shows a message and keeps every row",
  async (_description, listLabels, expectedMessage) => {
    const platform = await launchFavorites();
    await setWritesFailing(platform, true);

    for (const label of listLabels()) await pressControl(label);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(countVisibleRows()).toEqual({ favorites: 2, notes: 1 });
  },
);

test("a failed read offers Retry instead of the empty state", async () => {
  const { userDatabase } = await launchApp();
  await userDatabase.runScript("ALTER TABLE note RENAME TO unreadable_note");
  await pressControl("Favourites");
  expect(screen.getByText("This didn’t load")).toBeOnTheScreen();

  await userDatabase.runScript("ALTER TABLE unreadable_note RENAME TO note");
  await pressControl("Retry");

  expect(screen.getByText("Nothing saved yet")).toBeOnTheScreen();
});

describe("on a tablet", () => {
  const phoneWindow = Dimensions.get("window");
  beforeEach(() => Dimensions.set({ window: { ...phoneWindow, width: 1180, height: 820 } }));
  afterEach(() => act(() => Dimensions.set({ window: phoneWindow })));

  test("a lesson opens beside the list, and stays open when the list is cleared", async () => {
    await launchFavorites();

    await sendEvent(screen.getByTestId("note-row"), "press");
    expect(countVisibleRows()).toEqual({ favorites: 2, notes: 1 });

    await pressControl("Clear all");
    await pressControl("Clear");
    expect(screen.getByText("Nothing saved yet")).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: story.english })).toBeOnTheScreen();
  });

  test("an empty filter hides the invitation to choose a lesson", async () => {
    await launchFavorites();
    await pressControl("Notes");
    expect(screen.getByText("Your saved lessons")).toBeOnTheScreen();

    await pressControl(/^Delete note on /);

    expect(screen.queryByText("Your saved lessons")).toBeNull();
  });
});
