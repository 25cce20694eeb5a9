const HANZI = /\p{Script=Han}/u;

export function containsHanzi(text: string): boolean {
  return HANZI.test(text);
}
