import { screen } from "@testing-library/react-native";

import { UTTERANCE_DURATION_MS } from "@/test/fakes/fakeSpeaker";
import {
  advanceTime,
  launchApp,
  openDrawerScreen,
  openItem,
  pressControl,
  sendEvent,
} from "@/test/support/appDriver";
import { loadBuiltItem, openBuiltContent } from "@/test/support/builtContent";
import { seedVoiceProfile } from "@/test/support/captureDriver";
import { listSpokenTexts } from "@/test/support/createTestPlatform";
import {
  DICTIONARY_ERROR_TITLE,
  failDictionaryCopy,
  pressWord,
  readTextAloud,
  stallDictionaryCopy,
} from "@/test/support/dictionaryDriver";

const getWordHeading = ({ hanzi, jyutping }) =>
  screen.getByRole("heading", { name: `${hanzi}, ${jyutping}` });

async function loadLexiconWord(hanzi: string, jyutping: string) {
  const words = await (await openBuiltContent()).words.findWords([hanzi]);
  return words.find((word) => word.jyutping === jyutping)!;
}

/** Opens the first dialogue, and returns it with the first word of its first line. */
async function openDialogue() {
  const item = await loadBuiltItem({ category: "dialogue" });
  const token = item.segments[0].tokens.find(({ headword }) => headword)!;
  await openItem("Dialogues");
  return { item, word: await loadLexiconWord(token.headword!, token.jyutping) };
}

async function openWordSheet(text: string) {
  await readTextAloud(text);
  await pressWord(text);
}

test("tapping a word underlines it and shows its reading and gloss", async () => {
  await launchApp();
  const { word } = await openDialogue();

  await pressWord(word.hanzi);

  const [wordInLine] = screen.getAllByTestId(`word-${word.hanzi}`, { hidden: true });
  expect(wordInLine).not.toHaveStyle({ borderBottomColor: "transparent" });
  expect(getWordHeading(word)).toBeOnTheScreen();
  expect(screen.getAllByText(word.english)[0]).toBeOnTheScreen();
});

test("tapping a word stops Play all", async () => {
  const platform = await launchApp();
  const { word } = await openDialogue();
  await pressControl("Play all");

  await pressWord(word.hanzi);
  await advanceTime(3 * UTTERANCE_DURATION_MS);

  expect(listSpokenTexts(platform)).toHaveLength(1);
});

test("in on-tap mode, only the second tap on a word opens the sheet", async () => {
  await launchApp();
  await openDrawerScreen("Settings");
  await pressControl("On tap");
  await pressControl("Back");
  const { word } = await openDialogue();
  const pressFirstCharacter = () => sendEvent(screen.getAllByText([...word.hanzi][0])[0], "press");

  await pressFirstCharacter();
  expect(screen.getAllByText(word.jyutping.split(" ")[0])[0]).toBeOnTheScreen();
  expect(screen.queryByLabelText("Say it")).toBeNull();

  await pressFirstCharacter();
  expect(getWordHeading(word)).toBeOnTheScreen();
});

test("a screen reader reaches a word through the line's custom action", async () => {
  await launchApp();
  const { word } = await openDialogue();
  const line = screen.getByTestId("line-0");
  const action = line.props.accessibilityActions.find(({ label }) => label === "Look up words");

  await sendEvent(line, "accessibilityAction", { nativeEvent: { actionName: action.name } });
  await pressControl(new RegExp(`^${word.hanzi}, ${word.jyutping}`));

  expect(getWordHeading(word)).toBeOnTheScreen();
  expect(screen.getByLabelText("Back to all words")).toBeOnTheScreen();
});

test("a long press on a line lists its words with their meanings", async () => {
  await launchApp();
  const { word } = await openDialogue();

  await sendEvent(screen.getByTestId("line-0"), "longPress");

  expect(
    screen.getByLabelText(`${word.hanzi}, ${word.jyutping}, ${word.english}`),
  ).toBeOnTheScreen();
});

test("an example opens its lesson at that line, and Back returns to the first lesson", async () => {
  await launchApp();
  const { item, word } = await openDialogue();
  const [example] = await (await openBuiltContent()).words.listExampleSegments(word.id, 1);
  await pressWord(word.hanzi);

  await sendEvent(screen.getAllByTestId("example-row")[0], "press");
  expect(screen.getByRole("button", { selected: true }).props.accessibilityLabel).toContain(
    example.hanzi,
  );

  await pressControl("Back");
  expect(screen.getByRole("heading", { name: item.english })).toBeOnTheScreen();
});

test("the lexicon entry shows while the dictionary is still being copied", async () => {
  await launchApp(stallDictionaryCopy);
  const { word } = await openDialogue();

  await pressWord(word.hanzi);

  expect(screen.getByText(word.english)).toBeOnTheScreen();
  expect(screen.getByLabelText("Say it")).toBeEnabled();
});

test("a dictionary failure keeps the lexicon entry, and Retry recovers", async () => {
  const copySpy = failDictionaryCopy(await launchApp());
  const word = await loadLexiconWord("菠蘿包", "bo1 lo4 baau1");
  await openWordSheet(word.hanzi);
  expect(screen.getByText(word.english)).toBeOnTheScreen();
  expect(screen.getByText(DICTIONARY_ERROR_TITLE)).toBeOnTheScreen();

  copySpy.mockRestore();
  await pressControl("Retry");

  expect(screen.queryByText(DICTIONARY_ERROR_TITLE)).toBeNull();
  expect(screen.getByText("Made of")).toBeOnTheScreen();
});

test("a component word opens in the sheet, with a way back", async () => {
  const word = await loadLexiconWord("菠蘿包", "bo1 lo4 baau1");
  await launchApp();
  await openWordSheet(word.hanzi);

  await pressControl(/^菠蘿, /);
  await pressControl(/^蘿, /);
  expect(getWordHeading({ hanzi: "蘿", jyutping: "lo4" })).toBeOnTheScreen();

  await pressControl("Back to 菠蘿");
  await pressControl("Back to 菠蘿包");
  expect(screen.getByText(word.note!)).toBeOnTheScreen();
});

test("a character that is also a component word is listed once", async () => {
  await launchApp();

  await openWordSheet("菠蘿包");

  expect(screen.getAllByLabelText(/^包, /)).toHaveLength(1);
});

test("a rude word shows its register", async () => {
  await launchApp();

  await openWordSheet("收皮");

  expect(screen.getByText("Rude")).toBeOnTheScreen();
});

test("a word outside the lexicon is labelled as standard written Chinese", async () => {
  await launchApp();

  await openWordSheet("木琴");

  expect(screen.getByText("xylophone")).toBeOnTheScreen();
  expect(screen.getByText(/^Standard written Chinese/)).toBeOnTheScreen();
});

test("Listen speaks an alternative reading through its homophone", async () => {
  const { speechText } = await loadLexiconWord("行", "hong4");
  const platform = await launchApp();
  await openWordSheet("行");

  await pressControl(/^行, hong4/);
  await pressControl("Listen to 行");

  expect(listSpokenTexts(platform).at(-1)).toBe(speechText);
});

test("Say it opens Speaking Practice on the word", async () => {
  await launchApp();
  await openWordSheet("食");

  await pressControl("Say it");

  expect(screen.getByRole("heading", { name: "Speaking Practice" })).toBeOnTheScreen();
  expect(screen.getByText("食")).toBeOnTheScreen();
});

test("a one-syllable word opens in Tone Coach", async () => {
  await launchApp(seedVoiceProfile);
  await openWordSheet("食");

  await pressControl("Tone Coach");

  expect(screen.getByRole("heading", { name: "Tone Coach" })).toBeOnTheScreen();
  expect(screen.getByText("食")).toBeOnTheScreen();
});

test("a longer word does not offer Tone Coach", async () => {
  await launchApp();

  await openWordSheet("菠蘿");

  expect(screen.getByLabelText("Say it")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Tone Coach")).toBeNull();
});
