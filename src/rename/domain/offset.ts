import { findNameDate } from '@/dates/name/findNameDate';
import { createSearchText } from '@/dates/name/searchText';
import {
  formatWallClock,
  MAX_YEAR,
  MIN_YEAR,
  UNIT_SECONDS,
  type TimeUnit,
  type WallClock,
} from '@/dates/wallClock';
import { formatCount } from '@/lib/format';

export const OFFSET_UNITS: TimeUnit[] = ['day', 'hour', 'minute', 'second'];
const MAX_FIELD_VALUE = 9999;

/** The four offset fields as typed. */
export type OffsetText = Record<TimeUnit, string>;

/** Returns null unless `text` is empty or an integer within the limit. */
export function parseOffsetField(text: string): number | null {
  const asciiText = createSearchText(text).replace(/ /g, '');
  if (!/^[-+]?\d*$/.test(asciiText)) return null;
  const value = Number(asciiText) || 0;
  return Math.abs(value) <= MAX_FIELD_VALUE ? value : null;
}

export function validateOffsetField(text: string): string | null {
  return parseOffsetField(text) === null
    ? `Enter a whole number from −${MAX_FIELD_VALUE} to ${MAX_FIELD_VALUE}.`
    : null;
}

function clampFieldValue(value: number): number {
  return Math.max(-MAX_FIELD_VALUE, Math.min(value, MAX_FIELD_VALUE));
}

export function stepOffsetField(text: string, step: number): string {
  return String(clampFieldValue((parseOffsetField(text) ?? 0) + step));
}

/** An invalid field counts as 0. */
export function sumOffset(offsetText: OffsetText): number {
  return OFFSET_UNITS.reduce(
    (sum, unit) =>
      sum + (parseOffsetField(offsetText[unit]) ?? 0) * UNIT_SECONDS[unit],
    0,
  );
}

export function splitOffset(offsetSeconds: number): OffsetText {
  const offsetText = { day: '', hour: '', minute: '', second: '' };
  let remainder = offsetSeconds;
  for (const unit of OFFSET_UNITS) {
    const value = clampFieldValue(Math.trunc(remainder / UNIT_SECONDS[unit]));
    offsetText[unit] = String(value);
    remainder -= value * UNIT_SECONDS[unit];
  }
  return offsetText;
}

/** `describeOffset(-5400)` is "1 hour 30 minutes earlier". */
export function describeOffset(offsetSeconds: number): string {
  const offsetText = splitOffset(Math.abs(offsetSeconds));
  const amounts = OFFSET_UNITS.filter((unit) => offsetText[unit] !== '0').map(
    (unit) => formatCount(Number(offsetText[unit]), unit),
  );
  return `${amounts.join(' ')} ${offsetSeconds < 0 ? 'earlier' : 'later'}`;
}

export type ClockCorrection =
  | { offsetSeconds: number; error: null }
  | { offsetSeconds: null; error: string };

function describeUnreadableDate(text: string): string {
  return /^(?:(?:0?[1-9]|1[0-2])\D){2}\d{4}/.test(text)
    ? 'Day and month could be either way round. Write the year first, like 2024-03-31 14:05.'
    : `Enter a real date and time from ${MIN_YEAR} to ${MAX_YEAR}, like 2024-03-31 14:05.`;
}

/**
 * Computes the offset from `recordedTime` to the time in `typedText`. Whatever the
 * text omits (the day, the time or the seconds) keeps its recorded value.
 */
export function calculateCorrection(
  recordedTime: WallClock,
  typedText: string,
): ClockCorrection {
  const text = createSearchText(typedText)
    .trim()
    .replace(/\//g, '-')
    .replace(/ +/g, ' ');
  const isTimeOnly = /^\d\d?:/.test(text);
  const fullText = isTimeOnly
    ? `${formatWallClock(recordedTime).slice(0, 10)} ${text}`
    : text;
  const date = findNameDate(fullText);
  if (
    date?.endIndex !== fullText.length ||
    /\d/.test(fullText.slice(0, date.startIndex))
  ) {
    return { offsetSeconds: null, error: describeUnreadableDate(text) };
  }

  const offsetSeconds =
    date.wallClock +
    (recordedTime % UNIT_SECONDS[date.precision]) -
    recordedTime;
  return sumOffset(splitOffset(offsetSeconds)) === offsetSeconds
    ? { offsetSeconds, error: null }
    : {
        offsetSeconds: null,
        error: 'An offset can be at most about 28 years.',
      };
}
