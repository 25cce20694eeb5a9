import memoize from "lodash/memoize";

import type { Token } from "@/src/domain/content/types";

import { CONTEXT_RULES } from "./contextRules";

const CONTEXT_TOKEN_COUNT = 8;

const RULES_BY_HEADWORD = new Map(Object.entries(CONTEXT_RULES));

const compilePattern = memoize((pattern: string): RegExp => new RegExp(pattern, "u"));

function joinHeadwords(tokens: Token[], startIndex: number, endIndex: number): string {
  return tokens
    .slice(Math.max(0, startIndex), endIndex)
    .map((token) => token.headword ?? token.text)
    .join("");
}

/** Gives each polyphonic character that stands alone the reading that its neighbours call for. */
export function applyContextRules(tokens: Token[]): Token[] {
  return tokens.map((token, index) => {
    const rules = RULES_BY_HEADWORD.get(token.headword ?? "");
    if (!rules) return token;

    const precedingText = joinHeadwords(tokens, index - CONTEXT_TOKEN_COUNT, index);
    const followingText = joinHeadwords(tokens, index + 1, index + 1 + CONTEXT_TOKEN_COUNT);
    const rule = rules.find(
      ({ after = "", before = "" }) =>
        compilePattern(`(?:${after})$`).test(precedingText) &&
        compilePattern(`^(?:${before})`).test(followingText),
    );
    if (!rule) return token;
    return { text: token.text, jyutping: rule.jyutping, headword: rule.headword ?? token.headword };
  });
}
