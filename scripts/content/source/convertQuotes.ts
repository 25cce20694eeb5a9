/** A quote at the start of a word, except the apostrophe of a cited "'s". */
const OPENING_QUOTE = /(?<=^|[\s([—/])(?!'s\b)["']+(?=\S)/g;

/** Replaces straight quotes and apostrophes with the typographic ones that the app's own text has. */
export function convertQuotes(text: string): string {
  return text
    .replace(OPENING_QUOTE, (quotes) => quotes.replaceAll('"', "“").replaceAll("'", "‘"))
    .replaceAll('"', "”")
    .replaceAll("'", "’");
}
