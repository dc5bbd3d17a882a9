import type { FileStore } from '@/files/types';
import type { TaskControl } from '@/lib/task';
import type {
  DatedFile,
  DateSource,
  MediaFile,
  RenameOptions,
  SourceDate,
} from '@/rename/types';
import { createExifCache } from './exifCache';
import { createNameParser } from './nameParser';
import { createZoneReader, type UtcNamedFile } from './photoZones';
import { listEnabledSources } from './planRules';
import {
  createExifDate,
  createFilenameDate,
  createModifiedDate,
} from './sourceDates';

/** Resolves dates for one directory. No file's content is read twice. */
export interface DateReader {
  /** Opens a file only when the walk over the enabled sources requires it. */
  readDates(
    files: readonly MediaFile[],
    options: RenameOptions,
    control?: TaskControl,
  ): Promise<DatedFile[]>;
  /** The date that `source` gives, even when `options` disables it. */
  readSourceDate(
    file: MediaFile,
    source: DateSource,
    options: RenameOptions,
  ): Promise<SourceDate | null>;
}

export function createDateReader(
  fileStore: FileStore,
  directoryFiles: readonly MediaFile[],
): DateReader {
  const exifCache = createExifCache(fileStore);
  const readZones = createZoneReader(exifCache, directoryFiles);

  function getSourceDate({ file, parsedName }: DatedFile, source: DateSource) {
    if (source === 'filename') return createFilenameDate(parsedName.nameDate);
    if (source === 'exif') return createExifDate(exifCache.getDate(file));
    return createModifiedDate(file.modifiedAt);
  }

  /** Replaces the device's zone in UTC names where a photo shows the real one. */
  async function applyPhotoZones(
    datedFiles: DatedFile[],
    control?: TaskControl,
  ) {
    const utcNamedFiles: (UtcNamedFile & { datedFile: DatedFile })[] = [];
    for (const datedFile of datedFiles) {
      const { nameDate } = datedFile.parsedName;
      if (
        nameDate?.timeBase !== 'utc' ||
        datedFile.sourceDate?.source !== 'filename'
      )
        continue;
      utcNamedFiles.push({
        datedFile,
        file: datedFile.file,
        utcTime: nameDate.wallClock,
      });
    }

    const zones = await readZones(utcNamedFiles, control);
    for (const { datedFile, file } of utcNamedFiles) {
      datedFile.sourceDate = createFilenameDate(
        datedFile.parsedName.nameDate,
        zones.get(file),
      );
    }
  }

  const readDates: DateReader['readDates'] = async (
    files,
    options,
    control,
  ) => {
    const parseName = createNameParser(options);
    const datedFiles = files.map((file): DatedFile => ({
      file,
      parsedName: parseName(file.nameAnalysis),
      sourceDate: null,
    }));

    let undatedFiles = datedFiles;
    for (const source of listEnabledSources(options)) {
      if (source === 'exif') {
        await exifCache.loadDates(
          undatedFiles.map(({ file }) => file),
          control,
        );
      }
      for (const datedFile of undatedFiles) {
        datedFile.sourceDate = getSourceDate(datedFile, source);
      }
      undatedFiles = undatedFiles.filter(({ sourceDate }) => !sourceDate);
    }

    if (options.sourcesEnabled.exif) await applyPhotoZones(datedFiles, control);
    return datedFiles;
  };

  return {
    readDates,
    async readSourceDate(file, source, options) {
      const [datedFile] = await readDates([file], {
        ...options,
        sourceOrder: [source],
        sourcesEnabled: { ...options.sourcesEnabled, [source]: true },
      });
      return datedFile?.sourceDate ?? null;
    },
  };
}
