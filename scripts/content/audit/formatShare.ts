/** Formats a share as "98.76% (80 of 81)". It rounds down, so a missed target never looks met. */
export function formatShare(count: number, totalCount: number): string {
  if (totalCount === 0) return "none";
  const percentage = Math.floor((count * 10_000) / totalCount) / 100;
  return `${percentage.toFixed(2)}% (${count} of ${totalCount})`;
}
