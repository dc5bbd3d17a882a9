import { createAlternation, matchFrom } from '@/lib/regExp';
import type { NameDate } from './types';
import {
  AM_WORDS,
  CONNECTING_WORDS,
  MONTH_NAMES,
  PM_WORDS,
} from './vocabulary';

/** Lower-case tags count only at the start, because "win" is also a word. */
const CAMERA_TAG =
  /(?:^(?:win|wp)(?! )|(?<![A-Za-z])(?:IMG|VID|PXL|MVIMG|WP|WIN|[Ii]mg|[Vv]id|pxl|mvimg))[-_ ]?$/;

const PIXEL_TAG = /(?<=(?:^|[^a-z])PXL[-_ ])/iy;

/** A UTC marker after the time. Group 1 holds the fraction that precedes it. */
const UTC_MARKER =
  /^([-_.,]?\d{1,9})?(?:Z|(?<=^\d{3})[_ ]iOS|(?<=^\d{3})_UTC| UTC)(?![a-z\d])/i;

const FRACTION = /(\d{1,6})(?!\d)|[-_.,](\d{3})(?!\d)/y;

const EDGE_SEPARATORS = /^[-_.,\s]+|[-_.,@\s]+$/g;

const DATE_WORD = createAlternation([
  ...CONNECTING_WORDS,
  ...AM_WORDS,
  ...PM_WORDS,
  ...MONTH_NAMES.flat(),
]);
const DATE_CONTINUATION = new RegExp(
  `^(?:[^a-z]|[\\da-f]{10}|(?:${DATE_WORD})(?![a-z]))`,
  'i',
);

/** False when `text` starts with a word that cannot change how a date before it reads. */
export function canContinueDate(text: string): boolean {
  return DATE_CONTINUATION.test(text);
}

export function parseFraction(text: string, endIndex: number): number {
  const match = matchFrom(FRACTION, text, endIndex);
  return match ? Number(`0.${match[1] ?? match[2]}`) : 0;
}

export function hasUtcMarker(
  text: string,
  startIndex: number,
  endIndex: number,
): boolean {
  return (
    matchFrom(PIXEL_TAG, text, startIndex) !== null ||
    UTC_MARKER.test(text.slice(endIndex))
  );
}

/** Returns `baseName` without `nameDate`, its camera tag and its UTC marker. */
export function removeNameDate(baseName: string, nameDate: NameDate): string {
  let before = baseName.slice(0, nameDate.startIndex).replace(CAMERA_TAG, '');
  let after = baseName.slice(nameDate.endIndex);
  if (nameDate.timeBase === 'utc') after = after.replace(UTC_MARKER, '$1');
  if (/[([]$/.test(before) && /^[)\]]/.test(after)) {
    before = before.slice(0, -1);
    after = after.slice(1);
  }

  const separator = after.startsWith(' ') ? ' ' : '_';
  before = before.replace(EDGE_SEPARATORS, '');
  after = after.replace(EDGE_SEPARATORS, '');
  return before && after ? before + separator + after : before + after;
}
