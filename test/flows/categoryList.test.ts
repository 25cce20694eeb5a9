import { act, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo, Dimensions, Keyboard } from "react-native";

import { SEARCH_DEBOUNCE_MS } from "@/src/components/ui/SearchField";
import {
  advanceTime,
  launchApp,
  openCategory,
  openItem,
  pressControl,
  searchFor,
  sendEvent,
  typeText,
} from "@/test/support/appDriver";
import { loadBuiltItem } from "@/test/support/builtContent";
import { setWritesFailing } from "@/test/support/createTestPlatform";

const getRows = () => screen.getAllByTestId("item-row");
const getFirstStar = () => screen.getAllByLabelText(/^Favourite: /)[0];

test("a list of 1,000 items mounts about a screenful of rows", async () => {
  await launchApp();

  await openCategory("Most-used words");

  expect(screen.getByText("0 of 1,000 studied")).toBeOnTheScreen();
  expect(getRows().length).toBeLessThan(25);
});

test("a step's chips switch between its categories", async () => {
  const { title } = await loadBuiltItem({ category: "article" });
  await launchApp();
  await pressControl(/^Step 4/);

  await pressControl("Articles");

  expect(getRows()[0]).toHaveTextContent(title, { exact: false });
});

test("the level filter lists only that level", async () => {
  await launchApp();
  await openCategory("Dialogues");

  await pressControl("Level 3");

  getRows().forEach((row) => expect(row).toHaveAccessibleName(/level 3$/));
});

test("the topic filter starts the list at that topic's first item", async () => {
  const { title } = await loadBuiltItem({ category: "sentence", topic: "allergies" });
  await launchApp();
  await openCategory("Sentences");

  await pressControl("Allergies");

  expect(getRows()[0]).toHaveTextContent(title, { exact: false });
});

test("the filter chips scroll with the rows", async () => {
  await launchApp();

  await openCategory("Sentences");

  expect(within(screen.getByTestId("item-list")).getByLabelText("All topics")).toBeOnTheScreen();
});

test("the filter chips stay mounted when the results change", async () => {
  await launchApp();
  await openCategory("Sentences");
  const topicChip = screen.getByLabelText("Allergies");

  await sendEvent(topicChip, "press");
  await searchFor("xylophone");

  expect(topicChip).toBeOnTheScreen();
});

test("phrases are grouped under their key character", async () => {
  const { keyChar } = await loadBuiltItem({ category: "phrase" });
  await launchApp();

  await openCategory("Phrases");

  expect(screen.getByLabelText(`Phrases with ${keyChar}`)).toBeOnTheScreen();
});

test("search waits for a pause in typing", async () => {
  await launchApp();
  await openCategory("Dialogues");

  await typeText("Search Dialogues", "xylophone");
  expect(screen.queryByText("No matches")).toBeNull();
  await advanceTime(SEARCH_DEBOUNCE_MS);

  expect(screen.getByText("No matches")).toBeOnTheScreen();
});

test.each([
  ["exam", "Articles", { category: "article", topic: "exam practice" }],
  ["numbers", "Core characters", { category: "character", topic: "numbers" }],
] as const)('searching for "%s" in %s lists that topic', async (query, categoryTitle, filter) => {
  const { title } = await loadBuiltItem(filter, 1);
  await launchApp();
  await openCategory(categoryTitle);

  await searchFor(query);

  expect(screen.getByLabelText(new RegExp(`^${title}, `))).toBeOnTheScreen();
});

test("search says when its results are capped", async () => {
  await launchApp();
  await openCategory("Most-used words");

  await searchFor("我");

  expect(screen.getByText("First 200 results")).toBeOnTheScreen();
});

test("search announces its result count once", async () => {
  await launchApp();
  await openCategory("Dialogues");

  await searchFor("xylophone");

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ["0 results"],
  ]);
});

test("opening a search result dismisses the keyboard", async () => {
  await launchApp();
  await openCategory("Dialogues");
  await searchFor("nei hou");
  const dismissSpy = jest.spyOn(Keyboard, "dismiss");

  await sendEvent(getRows()[0], "press");

  expect(dismissSpy).toHaveBeenCalled();
});

test("clearing the search lists every item again", async () => {
  await launchApp();
  await openCategory("Most-used words");
  await searchFor("xylophone");

  await pressControl("Clear search");

  expect(screen.getByText("0 of 1,000 studied")).toBeOnTheScreen();
});

test("a studied item is checked in the list", async () => {
  await launchApp();
  await openItem("Dialogues");

  await pressControl("Mark studied");
  await pressControl("Back");

  expect(getRows()[0]).toHaveAccessibleName(/studied$/);
});

test("a star that cannot be saved shows a message and stays unchecked", async () => {
  const platform = await launchApp();
  await openCategory("Dialogues");
  await setWritesFailing(platform, true);

  await sendEvent(getFirstStar(), "press");

  expect(screen.getByText("Couldn’t update your favourites.")).toBeOnTheScreen();
  expect(getFirstStar()).not.toBeChecked();
});

test("Retry saves a star that had failed", async () => {
  const platform = await launchApp();
  await openCategory("Dialogues");
  await setWritesFailing(platform, true);
  await sendEvent(getFirstStar(), "press");
  await setWritesFailing(platform, false);

  await pressControl("Retry");

  expect(getFirstStar()).toBeChecked();
});

describe("on a small phone with large text", () => {
  const defaultWindow = Dimensions.get("window");
  afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

  beforeEach(async () => {
    Dimensions.set({ window: { ...defaultWindow, width: 320, height: 568, fontScale: 1.5 } });
    await launchApp();
    await openCategory("Dialogues");
    await sendEvent(screen.getByRole("searchbox"), "focus");
    await searchFor("nei hou");
  });

  test("typing a query hides the filters", () => {
    expect(screen.queryByLabelText("All levels")).toBeNull();
  });

  test("leaving the search field shows the filters again", async () => {
    await sendEvent(screen.getByRole("searchbox"), "blur");

    expect(screen.getByLabelText("All levels")).toBeOnTheScreen();
  });
});
