import { splitFileName } from '@/files/fileName';
import type { FileEntry } from '@/files/types';
import type { MediaFile } from '@/rename/types';
import { analyzeName } from './nameParser';

/** A leading dot marks hidden files, which include photos in the trash. */
const MEDIA_NAME = /^[^.][^]*\.(?:jpe?g|png|gif|mp4|mov|avi|3gp)$/i;
const EXIF_EXTENSIONS = new Set(['jpg', 'jpeg', 'png']);

export function isMediaName(name: string): boolean {
  return MEDIA_NAME.test(name);
}

export function canContainExif(file: MediaFile): boolean {
  return EXIF_EXTENSIONS.has(file.extension);
}

export function createMediaFile({
  uri,
  directoryUri,
  name,
  size,
  modifiedAt,
}: FileEntry): MediaFile {
  const nameParts = splitFileName(name);
  const extension = nameParts.extension.toLowerCase();
  const isPhoto = extension === 'gif' || EXIF_EXTENSIONS.has(extension);
  return {
    uri,
    directoryUri,
    name,
    size,
    modifiedAt,
    extension,
    kind: isPhoto ? 'photo' : 'video',
    nameAnalysis: analyzeName(nameParts.baseName),
  };
}
