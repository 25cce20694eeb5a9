const NUMBER_FORMAT = new Intl.NumberFormat("en-GB");

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** formatCount(1000, "word") returns "1,000 words". */
export function formatCount(count: number, singularNoun: string): string {
  const pluralNoun = `${singularNoun.replace(/([^aeiou])y$/, "$1ie")}s`;
  return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}
