export function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Regex source that matches any of `words`, composed (NFC) or decomposed (NFD). */
export function createAlternation(words: readonly string[]): string {
  const forms = words.flatMap((word) => [word, word.normalize('NFD')]);
  return [...new Set(forms)]
    .sort((left, right) => right.length - left.length)
    .map(escapeRegExp)
    .join('|');
}

/** Executes a sticky or global `pattern` on `text` from `index`. */
export function matchFrom(
  pattern: RegExp,
  text: string,
  index: number,
): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}
