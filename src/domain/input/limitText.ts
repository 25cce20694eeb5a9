export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function countCommonSuffix(first: string[], second: string[]): number {
  let count = 0;
  while (count < first.length && first.at(-1 - count) === second.at(-1 - count)) count++;
  return count;
}

/**
 * Limits `editedText` to `maxLength` code points by cutting the end of what the edit inserted, so
 * that typing in the middle of `previousText` never removes its ending.
 */
export function limitEditedText(
  previousText: string,
  editedText: string,
  maxLength: number,
): string {
  const codePoints = Array.from(editedText);
  const excessCount = codePoints.length - maxLength;
  if (excessCount <= 0) return editedText;

  const suffixLength = countCommonSuffix(Array.from(previousText), codePoints);
  codePoints.splice(Math.max(0, maxLength - suffixLength), excessCount);
  return codePoints.join("");
}
