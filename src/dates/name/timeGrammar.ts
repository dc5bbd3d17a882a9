import { createAlternation, matchFrom } from '@/lib/regExp';
import { AM_WORDS, CONNECTING_WORDS, PM_WORDS } from './vocabulary';

export interface TimeMatch {
  hour: number;
  minute: number;
  /** Null when the text stops at the minute. */
  second: number | null;
  endIndex: number;
}

const MERIDIEM = createAlternation([...AM_WORDS, ...PM_WORDS]);
const PM_WORD = new RegExp(`^(?:${createAlternation(PM_WORDS)})$`, 'i');

const SEPARATOR = '[-_ .,+@]{1,3}';
const CONNECTOR = `(?:${SEPARATOR}(?:(?:${createAlternation(CONNECTING_WORDS)})[-_ ])?|T)`;

/** The end of a range such as `20190701-20190714`. */
const SECOND_DATE = '(?:19|20)\\d\\d(?:0[1-9]|1[0-2])[0-3]\\d(?!\\d)';

/**
 * `145833`, optionally followed by the digits of a fraction of a second. `_PM`
 * counts only at the end of a name that does not start with the date, since in a
 * Short name it is the rest.
 */
const COMPACT_TIME = new RegExp(
  `${CONNECTOR}(?!${SECOND_DATE})(\\d\\d)(\\d\\d)(\\d\\d)(?=(?:\\d{1,3}|\\d{6})?(?!\\d))` +
    `(?:(?: ?|(?<!^\\d{8}_\\d{6})_(?=[ap]m(?:_\\d+)*$))(${MERIDIEM})(?![a-z]))?`,
  'iy',
);

/** `14.58.33`, `14h58m33s`, `2_58 PM`, `下午2.58.33`, `14時58分33秒`. */
const SEPARATED_TIME = new RegExp(
  `${CONNECTOR}?(?:(${MERIDIEM}) ?)?` +
    '(\\d\\d?)([-_.:;+ h]|[時时시] ?)(\\d\\d)' +
    '(?:(?:\\3|m|[分분] ?)(\\d\\d)(?=(?:\\d{3})?(?!\\d))(?:s(?![a-z])|[秒초])?' +
    '|(?!\\3?\\d)(?:[m分분](?![a-z]))?)',
  'iy',
);

const TRAILING_MERIDIEM = new RegExp(
  `(\\.\\d{1,6})?[-_ ]?(${MERIDIEM})(?![a-z\\u00c0-\\u06ff])`,
  'iy',
);

function convertTo24Hours(hour: number, meridiem: string): number {
  return (hour % 12) + (hour > 12 || PM_WORD.test(meridiem) ? 12 : 0);
}

function matchCompactTime(text: string, index: number): TimeMatch | null {
  const match = matchFrom(COMPACT_TIME, text, index);
  if (!match) return null;

  const hour = Number(match[1]);
  const meridiem = match[4];
  return {
    hour: meridiem ? convertTo24Hours(hour, meridiem) : hour,
    minute: Number(match[2]),
    second: Number(match[3]),
    endIndex: index + match[0].length,
  };
}

function matchSeparatedTime(text: string, index: number): TimeMatch | null {
  const match = matchFrom(SEPARATED_TIME, text, index);
  if (!match) return null;

  const [matchedText, leadingMeridiem, hourDigits, separator, minute, second] =
    match;
  const hour = Number(hourDigits);
  const endIndex = index + matchedText.length;
  // `14h58` is 24-hour notation, so a following "am" is an ordinary word.
  const canBeTwelveHour = hour >= 1 && hour <= 12 && separator !== 'h';
  const trailingMatch = canBeTwelveHour
    ? matchFrom(TRAILING_MERIDIEM, text, endIndex)
    : null;
  const meridiem = leadingMeridiem ?? trailingMatch?.[2];

  // Without seconds, `1-20` and `10 12` are as likely pairs of counters, and so
  // is `10_12` unless the date is written with underscores too.
  const isAmbiguous =
    (hourDigits?.length === 1 && separator !== ':') ||
    separator === ' ' ||
    (separator === '_' && text[index - 3] !== '_');
  if (!second && !meridiem && isAmbiguous) return null;

  return {
    hour: meridiem ? convertTo24Hours(hour, meridiem) : hour,
    minute: Number(minute),
    second: second ? Number(second) : null,
    // A fraction stays in the name, so the date ends before it.
    endIndex:
      trailingMatch && !trailingMatch[1]
        ? endIndex + trailingMatch[0].length
        : endIndex,
  };
}

/** Matches a connector and a time of day at `index`, where a date has ended. */
export function matchTime(text: string, index: number): TimeMatch | null {
  return matchCompactTime(text, index) ?? matchSeparatedTime(text, index);
}
