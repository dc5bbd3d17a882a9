import { createBufferedReader, decodeLatin1 } from './bytes';
import { readJpegDate } from './jpeg';
import { readPngDate } from './png';
import type { ExifDate, ReadBytes } from './types';

const JPEG_SIGNATURE = '\xff\xd8';
const PNG_SIGNATURE = '\x89PNG';

/**
 * Reads DateTimeOriginal, or else DateTimeDigitized, from a JPEG or PNG file.
 * Malformed content yields null; only errors of `readRange` propagate.
 */
export async function readExifDate(
  readRange: ReadBytes,
  fileSize: number,
): Promise<ExifDate | null> {
  const readBytes = createBufferedReader(readRange, fileSize);
  const signature = decodeLatin1(await readBytes(0, 4));
  if (signature.startsWith(JPEG_SIGNATURE)) return readJpegDate(readBytes);
  if (signature === PNG_SIGNATURE) return readPngDate(readBytes, fileSize);
  return null;
}
