import { readFileSync } from 'node:fs';
import { splitFileName } from '@/files/fileName';
import { analyzeName } from '@/rename/domain/nameParser';

/** Returns the first two columns of every row below the header. */
export function readLabelledRows(path: string) {
  const lines = readFileSync(path, 'utf8').split(/\r?\n/).slice(1);
  return lines.filter(Boolean).map((line) => {
    const [name, expected] = line.split('\t');
    return { name, expected };
  });
}

export function formatIsoTime(wallClock?: number | null) {
  if (wallClock === undefined || wallClock === null) return 'none';
  return new Date(wallClock * 1000).toISOString().slice(0, 19);
}

/** The date in `name` as the corpus labels it: a time, a day, an instant or "none". */
export function getNameDateLabel(name: string) {
  const nameDate = analyzeName(splitFileName(name).baseName).grammarDate;
  if (!nameDate) return 'none';
  const time = formatIsoTime(nameDate.wallClock);
  if (nameDate.precision === 'day') return time.slice(0, 10);
  return nameDate.timeBase === 'local' ? time : `${time}Z`;
}
