import { screen } from "@testing-library/react-native";

import { LineCard } from "@/src/components/reader/LineCard";
import { UTTERANCE_DURATION_MS } from "@/test/fakes/fakeSpeaker";
import {
  advanceTime,
  changeAppState,
  launchApp,
  pressControl,
  sendEvent,
} from "@/test/support/appDriver";
import { listSpokenTexts } from "@/test/support/createTestPlatform";
import {
  DICTIONARY_ERROR_TITLE,
  failDictionaryCopy,
  readTextAloud,
} from "@/test/support/dictionaryDriver";

const LONG_URL = `https://example.com/${"menu/".repeat(40)}?language=zh-HK&table=12`;

const getLine = (index: number) => screen.getByTestId(`line-${index}`);
const finishPlayback = () => advanceTime(10 * UTTERANCE_DURATION_MS);

test("Read aloud speaks each sentence and says that readings are automatic", async () => {
  const platform = await launchApp();

  await readTextAloud("早晨！搭𨋢啦。\nSee you at 3:30");
  await finishPlayback();

  expect(listSpokenTexts(platform)).toEqual(["早晨！", "搭𨋢啦。", "See you at 3:30"]);
  expect(screen.getByText(/^Readings are automatic/)).toBeOnTheScreen();
});

test.each([
  ["simplified text", "医护人员", "ji1医wu6护jan4人jyun4员"],
  ["mixed scripts", "银行門口", "ngan4银hong4行mun4門hau2口"],
  ["a supplementary character", "𨋢", "lip1𨋢"],
  ["an emoji sequence", "好👨‍👩‍👧", "hou2好👨‍👩‍👧"],
  ["a long URL", LONG_URL, LONG_URL],
])("%s is shown as typed, with its readings", async (_description, text, expectedContent) => {
  await launchApp();

  await readTextAloud(text);

  expect(getLine(0)).toHaveTextContent(expectedContent);
});

test("Play all skips lines with nothing to speak", async () => {
  const platform = await launchApp();

  await readTextAloud(`🎉🎉\n早晨😀\n……\n${LONG_URL}\n拜拜\n👋`);
  await finishPlayback();

  expect(listSpokenTexts(platform)).toEqual(["早晨", "拜拜"]);
  expect(screen.getByLabelText("Play all")).toBeOnTheScreen();
});

test("a line with nothing to speak offers neither practice nor repeat", async () => {
  await launchApp();

  await readTextAloud("🎉");

  expect(getLine(0)).toBeSelected();
  expect(screen.queryByLabelText(/^(Practise speaking|Repeat)$/)).toBeNull();
});

test("Stop ends playback", async () => {
  const platform = await launchApp();
  await readTextAloud("早晨。拜拜。");

  await pressControl("Stop playback");
  await finishPlayback();

  expect(listSpokenTexts(platform)).toEqual(["早晨。"]);
});

test("a sentence plays at the chosen speed", async () => {
  const { speaker } = await launchApp();
  await readTextAloud("早晨。拜拜。");
  await pressControl(/^Playback options/);
  await pressControl("0.75×");
  await pressControl("Done");

  await sendEvent(getLine(1), "press");

  expect(speaker.utterances.at(-1)).toMatchObject({ text: "拜拜。", rate: 0.75 });
});

test("advancing playback re-renders only the previous and the next sentence", async () => {
  const renderLineCard = jest.spyOn(LineCard, "type");
  await launchApp();
  await readTextAloud("一。二。三。四。");
  renderLineCard.mockClear();

  await advanceTime(1.5 * UTTERANCE_DURATION_MS);

  expect(renderLineCard.mock.calls.map(([props]) => props.index)).toEqual([0, 1]);
});

test("Practise speaking steps through the Cantonese lines only", async () => {
  await launchApp();
  await readTextAloud("🎉\n早晨\nSee you\n拜拜");
  await sendEvent(getLine(3), "press");

  await pressControl("Practise speaking");

  expect(screen.getByLabelText("Line 2 of 2")).toBeOnTheScreen();
});

test("Edit text stops playback and returns to the text", async () => {
  const { speaker } = await launchApp();
  await readTextAloud("早晨。拜拜。");

  await pressControl("Edit text");

  expect(speaker.isSpeaking).toBe(false);
  expect(screen.getByLabelText("Text to read")).toHaveDisplayValue("早晨。拜拜。");
});

test("without a voice, the text opens for reading", async () => {
  const platform = await launchApp(({ speaker }) => (speaker.availability = "missing"));
  await pressControl("Listen");
  await pressControl("Example");

  await pressControl("Read with Jyutping");

  expect(getLine(0)).toHaveTextContent(/[a-z]+[1-6]/);
  expect(listSpokenTexts(platform)).toEqual([]);
});

test("after a dictionary failure, the text is spoken and has the lexicon's readings", async () => {
  const platform = await launchApp(failDictionaryCopy);

  await readTextAloud("銀行");

  expect(screen.getByText(DICTIONARY_ERROR_TITLE)).toBeOnTheScreen();
  expect(getLine(0)).toHaveTextContent("ngan4銀hong4行");
  expect(listSpokenTexts(platform)).toEqual(["銀行"]);
});

test("Retry after a dictionary failure adds the missing readings", async () => {
  const copySpy = failDictionaryCopy(await launchApp());
  await readTextAloud("鈾");
  expect(getLine(0)).toHaveTextContent("鈾");

  copySpy.mockRestore();
  await pressControl("Retry");

  expect(getLine(0)).toHaveTextContent(/^jau\d鈾$/);
});

test("text that finishes loading in the background is not spoken", async () => {
  const copyDurationMs = 5000;
  const platform = await launchApp(({ dictionaryAsset }) => {
    const { copyTo } = dictionaryAsset;
    dictionaryAsset.copyTo = (path) =>
      new Promise((resolve) => setTimeout(resolve, copyDurationMs)).then(() => copyTo(path));
  });
  await readTextAloud("早晨");

  await changeAppState("background");
  await advanceTime(copyDurationMs);

  expect(getLine(0)).toBeOnTheScreen();
  expect(listSpokenTexts(platform)).toEqual([]);
});
