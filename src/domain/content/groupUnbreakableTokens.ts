import type { Token } from "./types";

// A straight quote can be either, so it stays with both of its neighbours.
const STARTS_WITH_CLOSING_PUNCTUATION = /^[，。？！、：；」』）》〉】”’…—～,.?!:;)\]%"]/;
const ENDS_WITH_OPENING_PUNCTUATION = /[「『（《〈【“‘(["#@]$/;

function canBreakBetween(previousToken: Token, token: Token): boolean {
  return (
    !ENDS_WITH_OPENING_PUNCTUATION.test(previousToken.text) &&
    !STARTS_WITH_CLOSING_PUNCTUATION.test(token.text)
  );
}

/** Groups each word with the punctuation that must stay on its line. */
export function groupUnbreakableTokens(tokens: Token[]): Token[][] {
  const groups: Token[][] = [];
  tokens.forEach((token, index) => {
    if (index === 0 || canBreakBetween(tokens[index - 1], token)) groups.push([token]);
    else groups[groups.length - 1].push(token);
  });
  return groups;
}
