import uniq from "lodash/uniq";

const DIGIT_NUMERALS = "零一二三四五六七八九";
const UNITS = [
  { value: 100_000_000, numeral: "億" },
  { value: 10_000, numeral: "萬" },
  { value: 1000, numeral: "千" },
  { value: 100, numeral: "百" },
  { value: 10, numeral: "十" },
];
/** A longer run of digits is only ever read digit by digit. */
const MAX_INTEGER_DIGIT_COUNT = 12;

/** Tens that have a character of their own. */
export const TENS_CONTRACTIONS: Record<string, string> = { 廿: "二十", 卅: "三十", 卌: "四十" };

/** Speech may apply any combination of these. */
const ABBREVIATIONS: ((spelling: string) => string)[] = [
  // 一百五十 → 一百五, 一百五十萬 → 一百五萬
  (spelling) => spelling.replace(/([百千萬億][一二三四五六七八九])[十百千](?=[萬億]?$)/, "$1"),
  // 一百五 → 百五
  (spelling) => spelling.replace(/^一(?=[百千萬億])/, ""),
  // 二十五 → 廿五
  ...Object.entries(TENS_CONTRACTIONS).map(
    ([contraction, tens]) =>
      (spelling: string) =>
        spelling.replaceAll(tens, contraction),
  ),
];

function spellWithUnits(value: number): string {
  const unit = UNITS.find((candidate) => value >= candidate.value);
  if (!unit) return DIGIT_NUMERALS[value];

  const head = spellWithUnits(Math.floor(value / unit.value)) + unit.numeral;
  const remainder = value % unit.value;
  if (remainder === 0) return head;
  return head + (remainder < unit.value / 10 ? "零" : "") + spellWithUnits(remainder);
}

/** Reads `digits` one at a time, as in a year or a phone number. */
export function spellDigits(digits: string): string {
  return digits.replace(/\d/g, (digit) => DIGIT_NUMERALS[Number(digit)]);
}

/** Lists the ways to write `value`: the full form first, digits last. 二 also stands for 兩. */
export function spellInteger(value: number): string[] {
  if (value >= 10 ** MAX_INTEGER_DIGIT_COUNT) return [];

  const fullSpelling = spellWithUnits(value).replace(/^一十/, "十");
  const numeralSpellings = ABBREVIATIONS.reduce(
    (spellings, abbreviate) => uniq([...spellings, ...spellings.map(abbreviate)]),
    [fullSpelling],
  );
  return [...numeralSpellings, String(value)];
}

/** Splits a number such as "1,250.50" into 1250 and "5". */
export function parseDecimal(text: string): { integer: number; fractionDigits: string } {
  const [integerDigits, fractionDigits = ""] = text.replaceAll(",", "").split(".");
  return { integer: Number(integerDigits), fractionDigits: fractionDigits.replace(/0+$/, "") };
}

/** Like `spellInteger`, for digits that may have thousands separators and a decimal point. */
export function spellDecimal(text: string): string[] {
  const { integer, fractionDigits } = parseDecimal(text);
  const fraction = fractionDigits === "" ? "" : `點${spellDigits(fractionDigits)}`;
  return spellInteger(integer).map((spelling) => spelling + fraction);
}
