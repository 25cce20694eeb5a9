export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
