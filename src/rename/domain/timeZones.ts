import {
  getDeviceUtcOffset,
  UNIT_SECONDS,
  type WallClock,
} from '@/dates/wallClock';
import type { ZoneConversion } from '@/rename/types';

const ZONE_STEP_SECONDS = 15 * UNIT_SECONDS.minute;
const MIN_UTC_OFFSET = -12 * UNIT_SECONDS.hour;
export const MAX_UTC_OFFSET = 14 * UNIT_SECONDS.hour;
/** A night exposure can end minutes after the time in the name. */
const MAX_CAPTURE_DELAY = 5 * UNIT_SECONDS.minute;

/** The UTC offset that one photo shows for the instant `utcTime`. */
export interface ZoneSample {
  utcTime: number;
  utcOffsetSeconds: number;
}

export function getDeviceConversion(utcTime: number): ZoneConversion {
  return { origin: 'device', utcOffsetSeconds: getDeviceUtcOffset(utcTime) };
}

/** Returns null when no time zone explains the difference of the two times. */
export function inferUtcOffset(
  utcTime: number,
  exifTime: WallClock,
): number | null {
  const difference = exifTime - utcTime;
  const utcOffset =
    Math.round(difference / ZONE_STEP_SECONDS) * ZONE_STEP_SECONDS;
  const isPlausible =
    utcOffset >= MIN_UTC_OFFSET &&
    utcOffset <= MAX_UTC_OFFSET &&
    Math.abs(difference - utcOffset) <= MAX_CAPTURE_DELAY;
  return isPlausible ? utcOffset : null;
}

/** Finds the sample nearest to `utcTime`, at most one day away. */
export function findNearestSample(
  sortedSamples: readonly ZoneSample[],
  utcTime: number,
): ZoneSample | undefined {
  let low = 0;
  let high = sortedSamples.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((sortedSamples[middle]?.utcTime ?? 0) < utcTime) low = middle + 1;
    else high = middle;
  }

  const getDistance = (sample?: ZoneSample) =>
    sample ? Math.abs(sample.utcTime - utcTime) : Infinity;
  const previous = sortedSamples[low - 1];
  const next = sortedSamples[low];
  const nearest = getDistance(previous) <= getDistance(next) ? previous : next;
  return getDistance(nearest) <= UNIT_SECONDS.day ? nearest : undefined;
}
