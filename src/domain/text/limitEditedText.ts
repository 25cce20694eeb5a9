function countCommonPrefix(first: string[], second: string[]): number {
  const mismatchIndex = first.findIndex((codePoint, index) => codePoint !== second[index]);
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}

/**
 * Limits `editedText` to `maxLength` code points by cutting the end of what the edit inserted, so
 * that typing or replacing in the middle of `previousText` never removes its ending.
 */
export function limitEditedText(
  previousText: string,
  editedText: string,
  maxLength: number,
): string {
  const codePoints = Array.from(editedText);
  if (codePoints.length <= maxLength) return editedText;

  const previousCodePoints = Array.from(previousText);
  const editIndex = countCommonPrefix(previousCodePoints, codePoints);
  const suffixLength = countCommonPrefix(
    previousCodePoints.slice(editIndex).reverse(),
    codePoints.slice(editIndex).reverse(),
  );
  codePoints.splice(maxLength - suffixLength, codePoints.length - maxLength);
  return codePoints.join("");
}
