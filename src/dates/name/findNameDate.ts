import { matchFrom } from '@/lib/regExp';
import { createWallClock, parseYear, type WallClock } from '../wallClock';
import { hasUtcMarker, parseFraction } from './dateContext';
import {
  DATE_LAYOUTS,
  MONTH_NAME,
  UNIX_TIME,
  type DateLayout,
} from './layouts';
import { matchTime, type TimeMatch } from './timeGrammar';
import type { NameDate } from './types';
import { MONTH_NAMES } from './vocabulary';

/** The shortest date, such as "1 May 2020", has five digits. */
const MINIMUM_DIGITS = /^(?:\D*\d){5}/;
const CANDIDATE_START = new RegExp(`\\d+|(?<![a-z])(?:${MONTH_NAME})`, 'gi');

function parseMonth(text: string): number {
  if (text.length <= 2) return Number(text);
  const name = text.normalize('NFC').toLowerCase();
  return MONTH_NAMES.findIndex((names) => names.includes(name)) + 1;
}

function createMidnight(year: number, month: string, day: string) {
  return createWallClock({
    year,
    month: parseMonth(month),
    day: Number(day),
    hour: 0,
    minute: 0,
    second: 0,
  });
}

function parseMidnight(
  { order, century }: DateLayout,
  first = '',
  second = '',
  third = '',
): WallClock | null {
  if (order === 'ymd') return createMidnight(parseYear(first), second, third);

  const year = century ? century + Number(third) : parseYear(third);
  if (order === 'dmy') return createMidnight(year, second, first);
  if (order === 'mdy') return createMidnight(year, first, second);

  const dayFirst = createMidnight(year, second, first);
  const monthFirst = createMidnight(year, first, second);
  if (dayFirst === null || monthFirst === null) return dayFirst ?? monthFirst;
  return dayFirst === monthFirst ? dayFirst : null;
}

function isValidTime({ hour, minute, second }: TimeMatch): boolean {
  return hour < 24 && minute < 60 && (second ?? 0) < 60;
}

function matchLayout(
  layout: DateLayout,
  text: string,
  startIndex: number,
): NameDate | null {
  const match = matchFrom(layout.pattern, text, startIndex);
  if (!match) return null;
  const midnight = parseMidnight(layout, match[1], match[2], match[3]);
  if (midnight === null) return null;

  const endIndex = startIndex + match[0].length;
  const hasTimeGroups = match[4] !== undefined;
  const time = hasTimeGroups
    ? {
        hour: Number(match[4]),
        minute: Number(match[5]),
        second: match[6] ? Number(match[6]) : null,
        endIndex,
      }
    : matchTime(text, endIndex);

  if (time && isValidTime(time)) {
    const hasSeconds = time.second !== null;
    return {
      wallClock:
        midnight + time.hour * 3600 + time.minute * 60 + (time.second ?? 0),
      timeBase: hasUtcMarker(text, startIndex, time.endIndex) ? 'utc' : 'local',
      precision: hasSeconds ? 'second' : 'minute',
      fraction: hasSeconds ? parseFraction(text, time.endIndex) : 0,
      startIndex,
      endIndex: time.endIndex,
    };
  }
  if (hasTimeGroups) return null;
  return {
    wallClock: midnight,
    timeBase: 'local',
    precision: 'day',
    fraction: 0,
    startIndex,
    endIndex,
  };
}

function matchUnixTime(text: string, startIndex: number): NameDate | null {
  const match = matchFrom(UNIX_TIME, text, startIndex);
  if (!match) return null;

  const endIndex = startIndex + match[0].length;
  return {
    wallClock: Number(match[1]),
    timeBase: 'unix',
    precision: 'second',
    fraction: parseFraction(text, endIndex),
    startIndex,
    endIndex,
  };
}

/** Finds the leftmost date in `searchText` (see `createSearchText`). */
export function findNameDate(searchText: string): NameDate | null {
  if (!MINIMUM_DIGITS.test(searchText)) return null;

  let candidate = matchFrom(CANDIDATE_START, searchText, 0);
  while (candidate) {
    for (const layout of DATE_LAYOUTS) {
      const nameDate = matchLayout(layout, searchText, candidate.index);
      if (nameDate) return nameDate;
    }
    const unixDate = matchUnixTime(searchText, candidate.index);
    if (unixDate) return unixDate;
    candidate = CANDIDATE_START.exec(searchText);
  }
  return null;
}
