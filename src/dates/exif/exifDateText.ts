import { createWallClock, type WallClock } from '../wallClock';

const DATE_TEXT =
  /^\s*(\d{4})[-:/.] ?(\d\d?)[-:/.] ?(\d\d?)[ T:]+(\d\d?)[-:.] ?(\d\d?)(?:[-:.] ?(\d\d?))?/;

/** Parses `YYYY:MM:DD HH:MM:SS` and the variants that cameras write. */
export function parseExifDateText(text: string): WallClock | null {
  const match = DATE_TEXT.exec(text);
  if (!match) return null;

  const hour = Number(match[4]);
  return createWallClock({
    year: Number(match[1]),
    month: Number(match[2]),
    day: Number(match[3]),
    // Some phones number the hours 1–24, where 24 is the first hour of the day.
    hour: hour === 24 ? 0 : hour,
    minute: Number(match[5]),
    second: Number(match[6] ?? 0),
  });
}
