import type { Expression } from "@/src/domain/content/types";

/** The lexicon's spelling, the reading that it must have, and what people type instead. */
const SUBSTITUTIONS: [standard: string, jyutping: string, ...informal: string[]][] = [
  ["咁", "gam2", "噉"],
  ["呀", "aa", "啊"],
  ["畀", "bei2", "俾"],
  ["晒", "saai3", "嗮"],
  ["下", "haa5", "吓"],
  ["呢", "ni1", "哩"],
  ["撳", "gam6", "㩒"],
  ["攰", "gui6", "癐"],
  ["添", "tim1", "𠻹"],
  ["囉", "lo1", "囖"],
  ["舖", "pou", "鋪"],
  ["櫈", "dang3", "凳"],
  ["枱", "toi2", "檯"],
  ["我哋", "dei6", "我地"],
  ["你哋", "dei6", "你地"],
  ["佢哋", "dei6", "佢地"],
  ["鍾意", "zung1", "中意", "鐘意"],
  ["唔使", "sai2", "唔駛"],
  ["傾偈", "gai2", "傾計"],
  ["老豆", "dau6", "老竇"],
  ["黐線", "ci1", "痴線"],
];

/** Returns the other spellings under which search and annotation find a lexicon word. */
export function listInformalSpellings(word: Pick<Expression, "hanzi" | "jyutping">): string[] {
  return SUBSTITUTIONS.filter(
    ([standard, jyutping]) => word.hanzi.includes(standard) && word.jyutping.includes(jyutping),
  ).flatMap(([standard, , ...informal]) =>
    informal.map((text) => word.hanzi.replaceAll(standard, text)),
  );
}
