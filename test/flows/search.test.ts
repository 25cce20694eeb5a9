import { screen } from "@testing-library/react-native";

import { launchApp, pressControl, searchFor, sendEvent } from "@/test/support/appDriver";
import { loadBuiltItem } from "@/test/support/builtContent";
import {
  DICTIONARY_ERROR_TITLE,
  failDictionaryCopy,
  stallDictionaryCopy,
} from "@/test/support/dictionaryDriver";

const getWordRows = () => screen.getAllByTestId("dictionary-row");

async function openSearch() {
  const platform = await launchApp();
  await pressControl("Search");
  return platform;
}

test.each([
  ["eat", "食"],
  ["mgoi", "唔該"],
  [" M4 GOI1 ", "唔該"],
  ["广东话", "廣東話"],
])('searching for "%s" lists %s first', async (query, expectedHanzi) => {
  await openSearch();

  await searchFor(query);

  expect(getWordRows()[0]).toHaveAccessibleName(new RegExp(`^${expectedHanzi}, `));
});

test.each([
  ["I'm allergic to peanuts", "花生敏感"],
  ["I am allergic to peanuts", "花生敏感"],
  ["peanut allergy", "花生敏感"],
  ["I am vegetarian", "我食"],
  ["too expensive", "太貴"],
  ["I need a doctor", "醫生"],
  ["where is the toilet?", "喺邊"],
  ["Where’s the bathroom", "喺邊"],
  ["I do not understand you", "唔明"],
])('searching for the sentence "%s" lists a lesson with %s', async (query, expectedHanzi) => {
  await openSearch();

  await searchFor(query);

  expect(screen.getAllByTestId("item-row")[0]).toHaveTextContent(expectedHanzi, { exact: false });
});

test("every example fills the field and finds words and lessons", async () => {
  await openSearch();
  const labels = screen
    .getAllByLabelText(/^Search for /)
    .map((chip) => chip.props.accessibilityLabel);

  for (const label of labels) {
    await pressControl(label);
    expect(screen.getByRole("searchbox")).toHaveDisplayValue(label.replace("Search for ", ""));
    expect(screen.getAllByLabelText(/^(Words|Lessons) · [1-9]/)).toHaveLength(2);
    await pressControl("Clear search");
  }
});

test("lexicon words are listed before dictionary words, each under its caption", async () => {
  await openSearch();

  await searchFor("pineapple");

  const [, firstCaption, secondCaption] = screen.getAllByRole("heading");
  expect(firstCaption).toHaveTextContent("Cantonese");
  expect(secondCaption).toHaveTextContent(/standard written Chinese/);
});

test("a word result opens the word sheet", async () => {
  await openSearch();
  await searchFor("xylophone");

  await sendEvent(getWordRows()[0], "press");

  expect(screen.getByRole("heading", { name: "木琴, muk6 kam4" })).toBeOnTheScreen();
});

test("a query that matches only lessons shows them, and a row opens at the matching line", async () => {
  const { segments } = await loadBuiltItem({ category: "story" });
  await openSearch();
  await searchFor(segments[3].english);

  await sendEvent(screen.getAllByTestId("item-row")[0], "press");

  expect(screen.getByTestId("line-3")).toBeSelected();
});

test("the Lessons filter stays selected when the query changes", async () => {
  await openSearch();
  await searchFor("eat");
  await pressControl(/^Lessons/);

  await searchFor("nei hou");

  expect(screen.getAllByTestId("item-row")[0]).toHaveTextContent(/你好/);
});

test("a common query stops at 200 results", async () => {
  await openSearch();

  await searchFor("一");

  expect(screen.getByLabelText("Words · 200+")).toBeOnTheScreen();
  expect(screen.getByLabelText("Lessons · 200+")).toBeOnTheScreen();
});

test.each(["qzxv", "%", "😀"])('searching for "%s" shows No matches', async (query) => {
  await openSearch();

  await searchFor(query);

  expect(screen.getByText("No matches")).toBeOnTheScreen();
});

test("a query that matches only words says so under Lessons", async () => {
  await openSearch();
  await searchFor("xylophone");

  await pressControl("Lessons · 0");

  expect(screen.getByText("Only words match this search.")).toBeOnTheScreen();
});

test("lexicon words are found while the dictionary is still being copied", async () => {
  stallDictionaryCopy(await openSearch());

  await searchFor("mgoi");

  expect(getWordRows()[0]).toHaveAccessibleName(/^唔該, /);
});

test("a sentence is found while the dictionary is still being copied", async () => {
  stallDictionaryCopy(await openSearch());

  await searchFor("allergic to peanuts");

  expect(screen.getAllByTestId("item-row")[0]).toHaveTextContent(/花生敏感/);
});

test("a word outside the lexicon shows a spinner while the dictionary is being copied", async () => {
  stallDictionaryCopy(await openSearch());

  await searchFor("xylophone");

  expect(await screen.findByLabelText("Loading")).toBeOnTheScreen();
  expect(screen.queryByText("No matches")).toBeNull();
});

test("the Words filter has no count while the dictionary is being copied", async () => {
  stallDictionaryCopy(await openSearch());

  await searchFor("xylophone");

  expect(screen.getByLabelText("Words")).toBeOnTheScreen();
});

test("the lexicon and lessons stay searchable after a dictionary failure", async () => {
  failDictionaryCopy(await openSearch());

  await searchFor("唔該");
  expect(screen.getByText(DICTIONARY_ERROR_TITLE)).toBeOnTheScreen();
  expect(getWordRows()[0]).toHaveAccessibleName(/^唔該, /);

  await pressControl(/^Lessons/);
  expect(screen.getAllByTestId("item-row")[0]).toHaveTextContent(/唔該/);
});

test("Retry after a dictionary failure finds dictionary words", async () => {
  const copySpy = failDictionaryCopy(await openSearch());
  await searchFor("xylophone");

  copySpy.mockRestore();
  await pressControl("Retry");

  expect(getWordRows()[0]).toHaveAccessibleName(/^木琴, /);
});
