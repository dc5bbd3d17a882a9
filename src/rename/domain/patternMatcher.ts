import { createSearchText } from '@/dates/name/searchText';
import type { NameDate } from '@/dates/name/types';
import {
  createWallClock,
  parseYear,
  type DateFields,
  type TimeUnit,
} from '@/dates/wallClock';
import { escapeRegExp } from '@/lib/regExp';
import {
  listTokens,
  parsePattern,
  TOKEN_FIELDS,
  type PatternToken,
} from './pattern';

/** Regex source for the dates that `pattern` writes. */
export function createPatternSource(
  pattern: string,
  capturesTokens: boolean,
): string {
  return parsePattern(pattern)
    .map(({ kind, text }) => {
      if (kind === 'literal') return escapeRegExp(createSearchText(text));
      const digits = `\\d{${text.length}}`;
      return capturesTokens ? `(${digits})` : digits;
    })
    .join('');
}

function getPrecision(tokens: PatternToken[]): TimeUnit {
  if (!tokens.includes('HH')) return 'day';
  if (!tokens.includes('mm')) return 'hour';
  return tokens.includes('ss') ? 'second' : 'minute';
}

/** Returns a function that finds a date written with `pattern` in search text. */
export function createPatternMatcher(
  pattern: string,
): (searchText: string) => NameDate | null {
  const tokens = listTokens(parsePattern(pattern));
  const precision = getPrecision(tokens);
  const source = createPatternSource(pattern, true);
  // With a two-digit year a camera counter can match, so the date must be first.
  const expression = new RegExp(
    tokens.includes('yyyy')
      ? `(?<![A-Za-z\\d])${source}(?![A-Za-z\\d])`
      : `^${source}(?=[_ ]|$)`,
  );

  return (searchText) => {
    const match = expression.exec(searchText);
    if (!match) return null;

    const fields: Partial<DateFields> = {};
    for (const [index, token] of tokens.entries()) {
      const digits = match[index + 1] ?? '';
      const field = TOKEN_FIELDS[token];
      const value = field === 'year' ? parseYear(digits) : Number(digits);
      // A token that occurs twice must have one value.
      if ((fields[field] ?? value) !== value) return null;
      fields[field] = value;
    }
    const {
      year = 0,
      month = 0,
      day = 0,
      hour = 0,
      minute = 0,
      second = 0,
    } = fields;
    const wallClock = createWallClock({
      year,
      month,
      day,
      hour,
      minute,
      second,
    });
    if (wallClock === null) return null;

    return {
      wallClock,
      timeBase: 'local',
      precision,
      fraction: 0,
      startIndex: match.index,
      endIndex: match.index + match[0].length,
    };
  };
}
