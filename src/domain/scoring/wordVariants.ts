import {
  filterSpellingRows,
  INFORMAL_SPELLINGS,
  type SpellingRow,
} from "@/src/domain/text/informalSpellings";

import type { TargetCharacter } from "./characters";

/** A part of the target, and the other ways in which a recogniser may write it. */
export type SpellingVariants = { text: string; spellings: string[] };

/** The course's loanwords that still sound like the English. */
const LOANWORDS: SpellingRow[] = [
  ["𨋢", "lip1", "lift"],
  ["卡", "kaat1", "card"],
  ["波", "bo1", "ball"],
  ["呔", "taai1", "tie"],
  ["撻", "taat1", "tart"],
  ["泊", "paak3", "park"],
  ["剔", "tik1", "tick"],
  ["恤", "seot1", "shirt"],
  ["巴士", "baa1 si2", "bus"],
  ["的士", "dik1 si2", "taxi"],
  ["貼士", "tip1 si2", "tips"],
  ["多士", "do1 si2", "toast"],
  ["芝士", "zi1 si2", "cheese"],
  ["士多", "si6 do1", "store"],
  ["沙律", "saa1 leot2", "salad"],
  ["菲林", "fei1 lam2", "film"],
  ["咖啡", "gaa3 fe1", "coffee"],
  ["咖喱", "gaa3 lei1", "curry"],
  ["曲奇", "kuk1 kei4", "cookie"],
  ["梳化", "so1 faa2", "sofa"],
  ["結他", "git3 taa1", "guitar"],
  ["粉絲", "fan2 si1", "fans"],
  ["芭蕾", "baa1 leoi4", "ballet"],
  ["巴打", "baa1 daa2", "brother"],
  ["肥佬", "fei4 lou2", "fail"],
  ["符碌", "fu4 luk1", "fluke"],
  ["拜拜", "baai1 baai3", "bye bye"],
  ["媽咪", "maa1 mi4", "mummy", "mommy"],
  ["三文治", "saam1 man4 zi6", "sandwich"],
  ["朱古力", "zyu1 gu1 lik1", "chocolate"],
  ["馬拉松", "maa5 laai1 cung4", "marathon"],
  ["士多啤梨", "si6 do1 be1 lei2", "strawberry"],
  ["盤尼西林", "pun4 nei4 sai1 lam4", "penicillin"],
];

/** Finds the words of the target that have an informal or an English spelling. */
export function findWordVariants(targets: TargetCharacter[]): SpellingVariants[] {
  // Without context, a recogniser chooses the character by its tone: 吓 haa2 is a miss for 下 haa5.
  const rows = targets.length > 1 ? [...INFORMAL_SPELLINGS, ...LOANWORDS] : LOANWORDS;
  return filterSpellingRows(rows, {
    hanzi: targets.map(({ character }) => character).join(""),
    jyutping: targets.map(({ syllable }) => syllable).join(" "),
  }).map(([text, , ...spellings]) => ({ text, spellings }));
}
