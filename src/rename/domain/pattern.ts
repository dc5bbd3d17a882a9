import {
  getDateFields,
  type DateFields,
  type WallClock,
} from '@/dates/wallClock';
import type { DateFormat, RenameOptions, YearDigits } from '@/rename/types';

export const TOKEN_FIELDS = {
  yyyy: 'year',
  yy: 'year',
  MM: 'month',
  dd: 'day',
  HH: 'hour',
  mm: 'minute',
  ss: 'second',
} as const satisfies Record<string, keyof DateFields>;

export type PatternToken = keyof typeof TOKEN_FIELDS;

export type PatternPart =
  { kind: 'token'; text: PatternToken } | { kind: 'literal'; text: string };

/** 2017-01-13 14:58:33, the time shown in a pattern's sample. */
export const SAMPLE_TIME: WallClock = Date.UTC(2017, 0, 13, 14, 58, 33) / 1000;

const BUILT_IN_PATTERNS = {
  short: 'yyyyMMdd_HHmmss',
  long: "yyyy-MM-dd HH'h'mm'm'ss",
};

const PATTERN_PART = /'((?:[^']|'')*)'|(yyyy|yy|MM|dd|HH|mm|ss)|[^]/g;

export function getBuiltInPattern(
  format: Exclude<DateFormat, 'custom'>,
  yearDigits: YearDigits,
): string {
  const pattern = BUILT_IN_PATTERNS[format];
  return yearDigits === 2 ? pattern.replace('yyyy', 'yy') : pattern;
}

export function getPattern(
  options: Pick<RenameOptions, 'format' | 'customPattern' | 'yearDigits'>,
): string {
  return options.format === 'custom'
    ? options.customPattern.trim()
    : getBuiltInPattern(options.format, options.yearDigits);
}

/** Phone keyboards replace a typed apostrophe with a typographic one. */
export function normalizeQuotes(pattern: string): string {
  return pattern.replace(/[‘’]/g, "'");
}

/** Text in single quotes is literal, and `''` is an apostrophe. */
export function parsePattern(pattern: string): PatternPart[] {
  const matches = normalizeQuotes(pattern).matchAll(PATTERN_PART);
  return Array.from(matches, ([text, quotedText, token]): PatternPart => {
    if (token) return { kind: 'token', text: token as PatternToken };
    return { kind: 'literal', text: (quotedText || text).replace(/''/g, "'") };
  });
}

export function listTokens(parts: readonly PatternPart[]): PatternToken[] {
  return parts.flatMap((part) => (part.kind === 'token' ? [part.text] : []));
}

export function formatDate(
  parts: readonly PatternPart[],
  wallClock: WallClock,
): string {
  const fields = getDateFields(wallClock);
  let text = '';
  for (const part of parts) {
    text +=
      part.kind === 'token'
        ? `0${fields[TOKEN_FIELDS[part.text]]}`.slice(-part.text.length)
        : part.text;
  }
  return text;
}

export function formatWithOptions(
  options: RenameOptions,
  wallClock: WallClock,
): string {
  return formatDate(parsePattern(getPattern(options)), wallClock);
}

/** Splits `newName` around the date that `options` wrote for `dateUsed`. */
export function splitAroundDate(
  newName: string,
  dateUsed: WallClock | null,
  options: RenameOptions,
) {
  const dateText =
    dateUsed === null ? '' : formatWithOptions(options, dateUsed);
  const index = newName.indexOf(dateText);
  if (index < 0) return { before: newName, dateText: '', after: '' };
  return {
    before: newName.slice(0, index),
    dateText,
    after: newName.slice(index + dateText.length),
  };
}
