import { cleanSense } from "@/scripts/dictionary/cleanSense";

test.each([
  ["variant of 訂閱|订阅[ding4 yue4]", "variant of 訂閱"],
  ["erroneous variant of 旅[lu : 3]", "erroneous variant of 旅"],
  ["picture; painting (CL:幅[fu2],張|张[zhang1])", "picture; painting"],
  ["conduct (Taiwan pr. [xing4])", "conduct"],
  ["grandma (from Taiwanese 阿媽, Tai-lo pr. [a-má])", "grandma (from Taiwanese 阿媽)"],
  ["(bound form) row; line", "row; line"],
  ["square brackets [ ]", "square brackets [ ]"],
  ["CL:尊[zun1], 張|张[zhang1]", ""],
  ["also pr. [zi1 sheng1]", ""],
])("cleans %j to %j", (sense, expectedSense) => {
  expect(cleanSense(sense)).toBe(expectedSense);
});
