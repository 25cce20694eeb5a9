import { scoreAttempt } from "@/src/domain/scoring/scoreAttempt";
import { spellInteger } from "@/src/domain/scoring/spellNumber";

function scoreTranscript(hanzi, transcript) {
  return scoreAttempt({ hanzi, jyutping: "" }, transcript, new Map());
}

/** Parses whitespace-separated "target=transcript" pairs. */
function parsePairs(text) {
  return text.match(/\S+/g).map((pair) => pair.split("="));
}

const EQUIVALENT_PAIRS = {
  quantities: `三十蚊=30蚊 三十蚊=３０蚊 十=10 十五=15 兩個=2個 第二=第2 一百零五=105 一百一十=110
    一千=1,000 一千=1000 兩千二百=2200 十萬=10萬 七百五十萬=7,500,000 一億=100000000`,
  abbreviations: `百五=150 一百五=150 一百五十=150 千二=1,200 兩萬五=25000 百五萬=1500000
    百五萬=150萬 百廿=120 十而百=10而100`,
  contractions: "廿=20 廿五=25 卅蚊=30蚊 廿五=二十五 二十五=廿五 卅蚊=三十蚊 三十=卅 廿幾=20幾",
  "digit sequences": `一二三=123 二零二四年=2024年 二〇二四年=2024年 一九九七年七月一號=1997年7月1號
    九八七六五四三二=9876-5432 九九九=999 零零七=007 八九十=8910 兩三個=2-3個
    一二三四五六七八九十=12345678910 十、十一、十二=101112 一百，兩百=100，200`,
  times: `三點半=3:30 三點三十分=3:30 三點三=3:15 三點三個字=3:15 三點踏九=3:45 兩點=2:00
    兩點鐘=02:00 八點零五分=8:05 七點兩個字=7:10 下晝三點半=下晝15:30 十二點正=12:00`,
  prices: `二十五蚊=$25 廿五蚊=$25 二十五=$25 廿五蚊=HK$25 港幣一百蚊=HK$100 一百蚊港紙=HK$100
    百五蚊=$150 一千蚊=$1,000 三個半=$3.50 個半=$1.5 五毫子=$0.5 十二個八=$12.8`,
  "other notations": `三點一四=3.14 零點五=0.5 個半鐘=1.5鐘 百分之五十=50% 五成=50%
    百分之百=100% 十個percent=10% 百分之二點五=2.5% 三分之一=1/3 三十二度=32°C 三十二度=32℃`,
  units: `五公里=5km 五公里=5KM 五公里=五km 五公里=5㎞ 一點四公里=1.4km 時速二十公里=時速20km/h
    兩公斤=2kg 五百克=500g 一百米=100m 三十厘米=30cm 十毫米=10mm 八平方米=8m² 四百呎=400ft
    兩磅=2lbs 十分鐘=10min 兩個鐘=2h 5km=五公里`,
  "targets with digits": `30蚊=三十蚊 30蚊=30蚊 25蚊=$25 $25=廿五蚊 2個=兩個 3點半=3:30
    3:30=三點半 1997年=一九九七年 A1出口=a一出口`,
};

describe.each(Object.entries(EQUIVALENT_PAIRS))("%s", (_name, pairs) => {
  test.each(parsePairs(pairs))("gives target %s transcribed as %s 100", (hanzi, transcript) => {
    expect(scoreTranscript(hanzi, transcript).score).toBe(100);
  });
});

test.each(
  parsePairs(`十四=40 四十=14 三十=310 九十=910 一百五=105 一百零五=150 七=007 三點半=3:15
    五成=5% 兩個=二個 第二=第兩 30蚊=十三蚊 五公里=5kg 五公里=6km 五米=5min 公里=km`),
)("deducts points for target %s transcribed as %s", (hanzi, transcript) => {
  expect(scoreTranscript(hanzi, transcript).score).toBeLessThan(100);
});

test("reads a unit symbol after a space", () => {
  expect(scoreTranscript("四百平方呎", "400 sq ft").score).toBe(100);
});

test("gives partial credit for a number with one wrong digit", () => {
  expect(scoreTranscript("三十五蚊", "$36").score).toBe(75);
});

test("shows a wrong number without a contraction that the target lacks", () => {
  const { comparison } = scoreTranscript("五蚊", "40蚊");

  expect(comparison.map(({ character }) => character).join("")).toBe("四十蚊");
});

test("reads each of many numbers in its own way", () => {
  const hanzi = "一二三號，一百二十三蚊，三點半，百五個，".repeat(13);

  expect(scoreTranscript(hanzi, "123號 $123 3:30 150個".repeat(13)).score).toBe(100);
});

test("reads a run too long for a quantity digit by digit", () => {
  expect(scoreTranscript("七".repeat(400), "7".repeat(400)).score).toBe(100);
});

test.each([
  [0, "零"],
  [1001, "一千零一"],
  [1010, "一千零一十"],
  [10_500, "一萬零五百"],
  [110_000, "十一萬"],
  [100_010_000, "一億零一萬"],
  [123_456_789, "一億二千三百四十五萬六千七百八十九"],
])("spells %i in full as %s", (value, expected) => {
  expect(spellInteger(value)[0]).toBe(expected);
});
