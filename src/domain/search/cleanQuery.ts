/** Words that people type without their apostrophe, hyphen or space. */
const FULL_SPELLINGS = new Map(
  `aren't can't couldn't didn't doesn't don't haven't isn't wasn't won't wouldn't i'm i've you're
   they're how's that's there's what's where's who's dim-sum t-shirt wi-fi`
    .split(/\s+/)
    .map((spelling) => [spelling.replace(/['-]/, ""), spelling]),
);
/** Skips a last word that may be unfinished, such as "cant" for "Cantonese". */
const COMPLETE_WORD = /\b(?!(?:cant|im|whats|wont)$)[a-z]+\b/g;

const SYLLABLES_WITH_TONES = /^(?:[a-z]+\s*[1-6]\s*)+$/;
const EMOJI_OR_TILDE = /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}~]/gu;

/** Undoes the habits of typing and pasting on a phone: "dont", "nei 5 hou 2" and "你好😀". */
export function cleanQuery(typedText: string): string {
  const text = typedText.normalize("NFKC").toLowerCase().replace(EMOJI_OR_TILDE, " ").trim();
  if (SYLLABLES_WITH_TONES.test(text)) return text.replace(/\s+(?=\d)/g, "");
  return text.replace(COMPLETE_WORD, (word) => FULL_SPELLINGS.get(word) ?? word);
}
