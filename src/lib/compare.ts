/** Orders by UTF-16 code units, independent of the locale. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/**
 * A key whose text order puts `IMG_2` before `IMG_10`. `Intl.Collator` would do
 * the same, but Hermes makes a platform call for every comparison.
 */
export function getNaturalSortKey(text: string): string {
  return text
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(20, '0'));
}
