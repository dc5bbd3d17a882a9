import type { ExifDate } from '@/dates/exif/types';
import type { NameDate } from '@/dates/name/types';
import { isInSupportedRange } from '@/dates/wallClock';
import type { SourceDate, ZoneConversion } from '@/rename/types';
import { getDeviceConversion } from './timeZones';

/** An instant is converted with `knownZone`, or else with the device's zone. */
export function createFilenameDate(
  nameDate: NameDate | null,
  knownZone?: ZoneConversion,
): SourceDate | null {
  if (!nameDate) return null;

  const zoneConversion =
    nameDate.timeBase === 'local'
      ? null
      : (knownZone ?? getDeviceConversion(nameDate.wallClock));
  const wallClock =
    nameDate.wallClock + (zoneConversion?.utcOffsetSeconds ?? 0);
  if (!isInSupportedRange(wallClock)) return null;

  const { fraction, precision } = nameDate;
  return { source: 'filename', wallClock, fraction, precision, zoneConversion };
}

export function createExifDate(exifDate: ExifDate | null): SourceDate | null {
  if (!exifDate) return null;
  return {
    source: 'exif',
    wallClock: exifDate.wallClock,
    fraction: exifDate.fraction,
    precision: 'second',
    zoneConversion: null,
  };
}

export function createModifiedDate(modifiedAt: number): SourceDate | null {
  const utcTime = Math.floor(modifiedAt / 1000);
  const zoneConversion = getDeviceConversion(utcTime);
  const wallClock = utcTime + zoneConversion.utcOffsetSeconds;
  if (!isInSupportedRange(wallClock)) return null;

  const fraction = (modifiedAt % 1000) / 1000;
  return {
    source: 'modified',
    wallClock,
    fraction,
    precision: 'second',
    zoneConversion,
  };
}
