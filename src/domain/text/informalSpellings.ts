import type { Expression } from "@/src/domain/content/types";

/** The lexicon's spelling, the reading that it must have, and what people type instead. */
export type SpellingRow = [standard: string, jyutping: string, ...informal: string[]];

export const INFORMAL_SPELLINGS: SpellingRow[] = [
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
  ["而家", "ji4 gaa1", "依家", "宜家"],
  ["師傅", "fu2", "師父"],
  ["師父", "fu2", "師傅"],
  ["記錄", "luk6", "紀錄"],
  ["紀錄", "luk6", "記錄"],
  ["利是", "lai6", "利市"],
  ["伙記", "gei3", "伙計", "夥計"],
  ["身份", "fan2", "身分"],
  ["份量", "fan6", "分量"],
  ["盡快", "zeon6", "儘快"],
  ["盡量", "zeon6", "儘量"],
  ["盡早", "zeon6", "儘早"],
  ["番茄", "faan1", "蕃茄"],
  ["咖喱", "lei1", "咖哩"],
  ["拜拜", "baai1", "掰掰"],
];

/** Returns the rows whose standard spelling and reading both occur in `expression`. */
export function filterSpellingRows(
  rows: SpellingRow[],
  expression: Pick<Expression, "hanzi" | "jyutping">,
): SpellingRow[] {
  return rows.filter(
    ([standard, jyutping]) =>
      expression.hanzi.includes(standard) && expression.jyutping.includes(jyutping),
  );
}

/** Returns the other spellings under which search and annotation find a lexicon word. */
export function listInformalSpellings(word: Pick<Expression, "hanzi" | "jyutping">): string[] {
  return filterSpellingRows(INFORMAL_SPELLINGS, word).flatMap(([standard, , ...informal]) =>
    informal.map((text) => word.hanzi.replaceAll(standard, text)),
  );
}
