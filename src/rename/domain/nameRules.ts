import type { InvalidReason } from '@/rename/types';

export const MAX_NAME_CHARACTERS = 200;
export const MAX_NAME_BYTES = 255;

/** Characters that at least one common file system rejects. */
export const FORBIDDEN_CHARACTERS = /[/\\:*?"<>|\x00-\x1f\x7f]/g;

/** Six digits after a date are a time of day, so a conflict number has fewer. */
export const MAX_CONFLICT_DIGITS = 5;
const OPTIONAL_CONFLICT_NUMBER = new RegExp(
  `^(?:_\\d{1,${MAX_CONFLICT_DIGITS}})?$`,
);

/** True when `text` is `expectedText`, with or without a conflict number. */
export function matchesIgnoringNumber(
  text: string,
  expectedText: string,
): boolean {
  return (
    text.startsWith(expectedText) &&
    OPTIONAL_CONFLICT_NUMBER.test(text.slice(expectedText.length))
  );
}

export function findLengthViolation(name: string): InvalidReason | null {
  // One UTF-16 code unit takes at most three UTF-8 bytes.
  if (name.length * 3 <= MAX_NAME_BYTES) return null;

  const characterCount = Array.from(name).length;
  if (characterCount > MAX_NAME_CHARACTERS) {
    return { kind: 'too_many_characters', characterCount };
  }
  const byteCount = new TextEncoder().encode(name).length;
  return byteCount > MAX_NAME_BYTES
    ? { kind: 'too_many_bytes', byteCount }
    : null;
}
