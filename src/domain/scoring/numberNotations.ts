import groupBy from "lodash/groupBy";
import uniq from "lodash/uniq";

import { spellCounting } from "./spellCounting";
import {
  parseDecimal,
  spellDecimal,
  spellDigits,
  spellInteger,
  TENS_CONTRACTIONS,
} from "./spellNumber";

type WrittenNumber = {
  /** The UTF-16 offset of each occurrence of `text` in the searched string. */
  offsets: number[];
  text: string;
  /** The ways to say it, written out, the most usual first. */
  spellings: string[];
};

type Notation = {
  pattern: RegExp;
  /** Receives the pattern's capture groups. */
  listSpellings(...groups: string[]): string[];
};

const MINUTES_PER_CLOCK_FIGURE = 5;

/** Lists every concatenation of one alternative from each part. */
function combineParts(...parts: string[][]): string[] {
  return parts.reduce((prefixes, alternatives) =>
    prefixes.flatMap((prefix) => alternatives.map((alternative) => prefix + alternative)),
  );
}

function spellMinutes(minutes: number): string[] {
  if (minutes === 0) return ["", "鐘", "正"];

  const prefixes = minutes < 10 ? ["零", ""] : [""];
  const spellings = combineParts(prefixes, spellInteger(minutes), ["分", ""]);
  if (minutes % MINUTES_PER_CLOCK_FIGURE !== 0) return spellings;

  // Cantonese also names the figure that the minute hand points at: 3:15 is 三點三.
  const figures = spellInteger(minutes / MINUTES_PER_CLOCK_FIGURE);
  return [
    ...(minutes === 30 ? ["半"] : []),
    ...spellings,
    ...combineParts(figures, ["", "個字"]),
    ...combineParts(["踏", "搭"], figures),
  ];
}

function spellTime(hourDigits: string, minuteDigits: string): string[] {
  const hour = Number(hourDigits);
  const hours = uniq([hour % 12 || 12, hour]).flatMap(spellInteger);
  return combineParts(hours, ["點"], spellMinutes(Number(minuteDigits)));
}

/** Spells a number with one decimal place as money or a duration: 3.5 is 三個半, 0.5 is 五毫. */
function spellTenths(amount: string): string[] {
  const { integer, fractionDigits } = parseDecimal(amount);
  if (fractionDigits.length !== 1) return [];

  const tenths = spellDigits(fractionDigits);
  const fractions = [...(tenths === "五" ? ["半"] : []), `${tenths}毫`, `${tenths}毫子`];
  if (integer === 0) return fractions;

  const wholes = combineParts(spellInteger(integer), ["個", "蚊"]);
  return combineParts(integer === 1 ? [...wholes, "個"] : wholes, [...fractions, tenths]);
}

function spellPrice(amount: string): string[] {
  return [...spellTenths(amount), ...combineParts(spellDecimal(amount), ["蚊", "元"])];
}

function spellHongKongPrice(amount: string): string[] {
  const prices = [...spellPrice(amount), ...spellDecimal(amount)];
  return [...combineParts(["", "港幣"], prices), ...combineParts(prices, ["港幣", "港紙", "港元"])];
}

function spellPercentage(amount: string): string[] {
  const tenthCount = Number(amount) / 10;
  return [
    ...combineParts(["百分之"], spellDecimal(amount)),
    ...combineParts(spellDecimal(amount), ["", "個"], ["percent", "巴仙"]),
    ...(Number.isInteger(tenthCount) ? combineParts(spellInteger(tenthCount), ["成"]) : []),
  ];
}

/** A symbol precedes any symbol that is its prefix. NFKC turns m² into m2. */
const UNIT_SPELLINGS: Record<string, string[]> = {
  "km/h": ["公里", "公里每小時"],
  km2: ["平方公里"],
  km: ["公里", "千米"],
  cm: ["厘米", "公分"],
  mm: ["毫米"],
  m2: ["平方米"],
  m: ["米", "公尺"],
  "sq ft": ["平方呎", "呎"],
  ft2: ["平方呎", "呎"],
  ft: ["呎", "英尺"],
  in: ["吋", "英寸"],
  ha: ["公頃"],
  kg: ["公斤", "千克"],
  mg: ["毫克"],
  g: ["克"],
  lbs: ["磅"],
  lb: ["磅"],
  oz: ["安士"],
  ml: ["毫升"],
  l: ["公升", "升"],
  hr: ["小時", "個鐘"],
  h: ["小時", "個鐘"],
  min: ["分鐘"],
  s: ["秒"],
};

const DECIMAL = String.raw`((?:\d{1,3}(?:,\d{3})+(?!\d)|\d+)(?:\.\d+)?)`;
const NUMERAL = String.raw`[\d一二兩两三四五六七八九十廿卅百千萬万半幾几]`;
const UNIT_SYMBOL = Object.keys(UNIT_SPELLINGS).join("|");

/** Matches may overlap: "3:30" is a time, and also the numbers 3 and 30, and also three digits. */
const NOTATIONS: Notation[] = [
  { pattern: /(\d{1,2}):([0-5]\d)/g, listSpellings: spellTime },
  { pattern: new RegExp(`HK[$D] ?${DECIMAL}`, "gi"), listSpellings: spellHongKongPrice },
  { pattern: new RegExp(`[$¥] ?${DECIMAL}`, "g"), listSpellings: spellPrice },
  { pattern: new RegExp(`${DECIMAL} ?%`, "g"), listSpellings: spellPercentage },
  {
    pattern: new RegExp(`${DECIMAL} ?°C?`, "gi"),
    listSpellings: (degrees) => combineParts(["", "攝氏"], spellDecimal(degrees), ["度"]),
  },
  {
    pattern: new RegExp(`(?<=${NUMERAL} ?)(${UNIT_SYMBOL})(?![a-z])`, "gi"),
    listSpellings: (symbol) => UNIT_SPELLINGS[symbol.toLowerCase()],
  },
  {
    pattern: /(\d+)[/⁄](\d+)/g,
    listSpellings: (numerator, denominator) =>
      combineParts(spellDecimal(denominator), ["分之", "分"], spellDecimal(numerator)),
  },
  {
    pattern: new RegExp(DECIMAL, "g"),
    listSpellings: (amount) =>
      /[,.]/.test(amount) ? [...spellDecimal(amount), ...spellTenths(amount)] : [],
  },
  {
    pattern: /(?<!\d)([1-9]\d*)/g,
    listSpellings: (digits) => [...spellInteger(Number(digits)), ...spellCounting(digits)],
  },
  { pattern: /(\d)/g, listSpellings: (digit) => [spellDigits(digit)] },
  { pattern: /([廿卅卌])/g, listSpellings: (contraction) => [TENS_CONTRACTIONS[contraction]] },
];

/** Finds every part of `text`, which must be in NFKC, that abbreviates a number or its unit. */
export function findWrittenNumbers(text: string): WrittenNumber[] {
  return NOTATIONS.flatMap(({ pattern, listSpellings }) =>
    Object.values(groupBy([...text.matchAll(pattern)], ([matchText]) => matchText)).map(
      (matches) => ({
        offsets: matches.map((match) => match.index),
        text: matches[0][0],
        spellings: listSpellings(...matches[0].slice(1)),
      }),
    ),
  );
}
