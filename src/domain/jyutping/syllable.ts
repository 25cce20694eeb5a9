import type { Tone } from "./tones";

type Syllable = {
  /** Empty when the syllable starts with its final, as in aa3 and m4. */
  initial: string;
  final: string;
  tone: Tone;
};

/** Wider than the Guide's 53 finals: colloquial words and loanwords need eu, em, ep, oet and others. */
const VOWEL_FINALS = new Set(
  `aa aai aau aam aan aang aap aat aak a ai au am an ang ap at ak e ei eu em en eng ep et ek
   i iu im in ing ip it ik o oi ou om on ong op ot ok u ui um un ung up ut uk
   oe oeng oet oek eoi eon eot yu yun yut`.split(/\s+/),
);

const VOWEL_SYLLABLE = /^(ng|gw|kw|[bpmfdtnlgkhwzcsj]|)([aeiouy][a-z]*)$/;
const NASAL_SYLLABLE = /^(h?)(m|ng)$/;
const TONED_SYLLABLE = /^[a-z]+([1-6])$/;

/** Returns the tone of any letters followed by one tone digit. Only `parseSyllable` checks the letters. */
export function getSyllableTone(text: string): Tone | null {
  const match = TONED_SYLLABLE.exec(text);
  return match ? (Number(match[1]) as Tone) : null;
}

/** Returns null unless `text` is one syllable of the Jyutping inventory with its tone digit. */
export function parseSyllable(text: string): Syllable | null {
  const tone = getSyllableTone(text);
  if (tone === null) return null;

  const letters = text.slice(0, -1);
  const nasalMatch = NASAL_SYLLABLE.exec(letters);
  if (nasalMatch) return { initial: nasalMatch[1], final: nasalMatch[2], tone };

  const vowelMatch = VOWEL_SYLLABLE.exec(letters);
  if (!vowelMatch || !VOWEL_FINALS.has(vowelMatch[2])) return null;
  return { initial: vowelMatch[1], final: vowelMatch[2], tone };
}

/** Splits space-separated `jyutping`. An empty reading has no syllables. */
export function splitSyllables(jyutping: string): string[] {
  return jyutping.match(/\S+/g) ?? [];
}

/** Removes the tone digit that follows each syllable, and keeps spaces and numbers. */
export function removeTones(jyutping: string): string {
  return jyutping.replace(/([a-z])[1-6](?!\d)/g, "$1");
}
