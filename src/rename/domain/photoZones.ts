import { UNIT_SECONDS } from '@/dates/wallClock';
import type { TaskControl } from '@/lib/task';
import type { MediaFile, ZoneConversion } from '@/rename/types';
import type { ExifCache } from './exifCache';
import { canContainExif } from './mediaFiles';
import {
  findNearestSample,
  inferUtcOffset,
  type ZoneSample,
} from './timeZones';

export interface UtcNamedFile {
  file: MediaFile;
  utcTime: number;
}

type ReadZones = (
  files: UtcNamedFile[],
  control?: TaskControl,
) => Promise<Map<MediaFile, ZoneConversion>>;

function getDayNumber(utcTime: number): number {
  return Math.floor(utcTime / UNIT_SECONDS.day);
}

function listUtcNamedPhotos(files: readonly MediaFile[]): UtcNamedFile[] {
  return files
    .filter(canContainExif)
    .flatMap((file) => {
      const nameDate = file.nameAnalysis.grammarDate;
      return nameDate?.timeBase === 'utc'
        ? [{ file, utcTime: nameDate.wallClock }]
        : [];
    })
    .sort((left, right) => left.utcTime - right.utcTime);
}

/**
 * Returns a function that finds the zone in which files with UTC names were
 * taken: from their own EXIF time, or else from the nearest such photo among
 * `directoryFiles`. Unselected photos count, so a selection changes no date.
 */
export function createZoneReader(
  exifCache: ExifCache,
  directoryFiles: readonly MediaFile[],
): ReadZones {
  let utcNamedPhotos: UtcNamedFile[] | undefined;

  function getOwnOffset({ file, utcTime }: UtcNamedFile) {
    const exifDate = exifCache.getDate(file);
    return exifDate && inferUtcOffset(utcTime, exifDate.wallClock);
  }

  async function readSamplesNear(files: UtcNamedFile[], control?: TaskControl) {
    utcNamedPhotos ??= listUtcNamedPhotos(directoryFiles);
    const days = new Set(files.map(({ utcTime }) => getDayNumber(utcTime)));
    const photos = utcNamedPhotos.filter(({ utcTime }) => {
      const day = getDayNumber(utcTime);
      return days.has(day - 1) || days.has(day) || days.has(day + 1);
    });
    await exifCache.loadDates(
      photos.map(({ file }) => file),
      control,
    );

    return photos.flatMap((photo): ZoneSample[] => {
      const utcOffsetSeconds = getOwnOffset(photo);
      return utcOffsetSeconds === null
        ? []
        : [{ utcTime: photo.utcTime, utcOffsetSeconds }];
    });
  }

  return async (files, control) => {
    await exifCache.loadDates(
      files.map(({ file }) => file),
      control,
    );
    const zones = new Map<MediaFile, ZoneConversion>();
    for (const utcNamedFile of files) {
      const utcOffsetSeconds = getOwnOffset(utcNamedFile);
      if (utcOffsetSeconds === null) continue;
      zones.set(utcNamedFile.file, { origin: 'own_exif', utcOffsetSeconds });
    }

    const remainingFiles = files.filter(({ file }) => !zones.has(file));
    if (remainingFiles.length === 0) return zones;

    const samples = await readSamplesNear(remainingFiles, control);
    for (const { file, utcTime } of remainingFiles) {
      const sample = findNearestSample(samples, utcTime);
      if (!sample) continue;
      zones.set(file, {
        origin: 'nearby_photo',
        utcOffsetSeconds: sample.utcOffsetSeconds,
      });
    }
    return zones;
  };
}
