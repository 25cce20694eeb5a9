export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the old text that follows an insertion, or nothing if the edit was not an insertion. */
function findTextAfterInsertion(previousText: string, editedText: string): string {
  const previousCodePoints = Array.from(previousText);
  const insertionIndex = Array.from(editedText).findIndex(
    (codePoint, index) => codePoint !== previousCodePoints[index],
  );
  const suffix = previousCodePoints.slice(insertionIndex).join("");
  return editedText.endsWith(suffix) ? suffix : "";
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
  if (codePoints.length <= maxLength) return editedText;

  const suffix = findTextAfterInsertion(previousText, editedText);
  return codePoints.slice(0, maxLength - countCodePoints(suffix)).join("") + suffix;
}
