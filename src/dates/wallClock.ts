/**
 * A calendar date and time of day with no time zone, encoded as the whole
 * seconds from 1970-01-01 00:00:00. Offsets are plain addition.
 */
export type WallClock = number;

export interface DateFields {
  year: number;
  /** 1–12. */
  month: number;
  day: number;
  hour: number;
  minute: number;
  second: number;
}

export type TimeUnit = 'day' | 'hour' | 'minute' | 'second';

export const UNIT_SECONDS: Record<TimeUnit, number> = {
  day: 86_400,
  hour: 3_600,
  minute: 60,
  second: 1,
};

export const MIN_YEAR = 1990;
export const MAX_YEAR = 2099;

const RANGE_START = Date.UTC(MIN_YEAR, 0, 1) / 1000;
const RANGE_END = Date.UTC(MAX_YEAR + 1, 0, 1) / 1000;

export function isInSupportedRange(wallClock: WallClock): boolean {
  return wallClock >= RANGE_START && wallClock < RANGE_END;
}

/**
 * Encodes non-negative integer `fields`. Returns null unless they form a real
 * calendar time from `MIN_YEAR` to `MAX_YEAR`.
 */
export function createWallClock(fields: DateFields): WallClock | null {
  const { year, month, day, hour, minute, second } = fields;
  if (year < MIN_YEAR || year > MAX_YEAR) return null;
  if (month < 1 || month > 12 || day < 1) return null;
  if (hour > 23 || minute > 59 || second > 59) return null;

  const milliseconds = Date.UTC(year, month - 1, day, hour, minute, second);
  const nextMonthStart = Date.UTC(year, month, 1);
  return milliseconds < nextMonthStart ? milliseconds / 1000 : null;
}

/** Maps two-digit years 90–99 to the 1990s and 00–89 to the 2000s. */
export function parseYear(digits: string): number {
  const year = Number(digits);
  if (digits.length > 2) return year;
  return year >= MIN_YEAR % 100 ? 1900 + year : 2000 + year;
}

export function getDateFields(wallClock: WallClock): DateFields {
  const date = new Date(wallClock * 1000);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
    second: date.getUTCSeconds(),
  };
}

/** The device's offset from UTC at the instant `unixSeconds`. */
export function getDeviceUtcOffset(unixSeconds: number): number {
  const minutesBehindUtc = new Date(unixSeconds * 1000).getTimezoneOffset();
  return 0 - minutesBehindUtc * UNIT_SECONDS.minute;
}

/** Formats as `2017-01-13 14:58:33`. */
export function formatWallClock(wallClock: WallClock): string {
  return new Date(wallClock * 1000)
    .toISOString()
    .slice(0, 19)
    .replace('T', ' ');
}
