import { createView, decodeLatin1 } from './bytes';
import { parseExifDateText } from './exifDateText';
import type { ExifDate, ReadBytes } from './types';

const EXIF_HEADER_BYTES = 6;
const ENTRY_BYTES = 12;
const MAX_ENTRY_COUNT = 512;
const MAX_TEXT_BYTES = 32;

const EXIF_IFD_TAG = 0x8769;
const ORIGINAL_TAGS = { date: 0x9003, subSecond: 0x9291 };
const DIGITIZED_TAGS = { date: 0x9004, subSecond: 0x9292 };
const REQUIRED_TAGS = new Set([
  EXIF_IFD_TAG,
  ...Object.values(ORIGINAL_TAGS),
  ...Object.values(DIGITIZED_TAGS),
]);

/** Some phones write this constant as DateTimeDigitized in every photo. */
const PLACEHOLDER_DATE = parseExifDateText('2002:12:08 12:00:00');

interface Tiff {
  /** Offsets are relative to the TIFF header. */
  readBytes: ReadBytes;
  isLittleEndian: boolean;
}

interface IfdEntry {
  valueCount: number;
  /** Offset of the entry's four-byte value field. */
  fieldOffset: number;
  fieldValue: number;
}

type IfdEntries = Map<number, IfdEntry>;

/** Adds the IFD's required tags to `entries` and returns the next IFD's offset. */
async function readIfd(
  { readBytes, isLittleEndian }: Tiff,
  ifdOffset: number,
  entries: IfdEntries,
): Promise<number> {
  const countBytes = await readBytes(ifdOffset, 2);
  if (countBytes.length < 2) return 0;
  const entryCount = createView(countBytes).getUint16(0, isLittleEndian);
  const tableLength = Math.min(entryCount, MAX_ENTRY_COUNT) * ENTRY_BYTES;
  const table = createView(await readBytes(ifdOffset + 2, tableLength + 4));

  const lastEntryOffset = Math.min(tableLength, table.byteLength) - ENTRY_BYTES;
  for (let offset = 0; offset <= lastEntryOffset; offset += ENTRY_BYTES) {
    const tag = table.getUint16(offset, isLittleEndian);
    if (!REQUIRED_TAGS.has(tag)) continue;
    entries.set(tag, {
      valueCount: table.getUint32(offset + 4, isLittleEndian),
      fieldOffset: ifdOffset + 2 + offset + 8,
      fieldValue: table.getUint32(offset + 8, isLittleEndian),
    });
  }
  return table.byteLength === tableLength + 4
    ? table.getUint32(tableLength, isLittleEndian)
    : 0;
}

async function readText(tiff: Tiff, entry: IfdEntry | undefined) {
  if (!entry) return '';
  const offset = entry.valueCount <= 4 ? entry.fieldOffset : entry.fieldValue;
  const length = Math.min(entry.valueCount, MAX_TEXT_BYTES);
  return decodeLatin1(await tiff.readBytes(offset, length));
}

async function readDate(
  tiff: Tiff,
  entries: IfdEntries,
  tags: typeof ORIGINAL_TAGS,
): Promise<ExifDate | null> {
  const wallClock = parseExifDateText(
    await readText(tiff, entries.get(tags.date)),
  );
  if (wallClock === null) return null;

  const subSecond = await readText(tiff, entries.get(tags.subSecond));
  return { wallClock, fraction: Number(`0.${/^\d{0,9}/.exec(subSecond)}`) };
}

/** Reads the capture date of TIFF data at `start`, with or without `Exif\0\0`. */
export async function readTiffDate(
  readBytes: ReadBytes,
  start: number,
): Promise<ExifDate | null> {
  const hasExifHeader = decodeLatin1(await readBytes(start, 4)) === 'Exif';
  const tiffStart = hasExifHeader ? start + EXIF_HEADER_BYTES : start;
  const header = await readBytes(tiffStart, 8);
  const byteOrder = decodeLatin1(header.subarray(0, 2));
  if (header.length < 8 || (byteOrder !== 'II' && byteOrder !== 'MM')) {
    return null;
  }

  const tiff: Tiff = {
    readBytes: (offset, length) => readBytes(tiffStart + offset, length),
    isLittleEndian: byteOrder === 'II',
  };
  const entries: IfdEntries = new Map();
  let ifdOffset = createView(header).getUint32(4, tiff.isLittleEndian);

  // The date tags belong in the Exif IFD of IFD0, but some cameras put them in
  // IFD0 itself or link the Exif IFD from IFD1.
  for (let ifdIndex = 0; ifdIndex < 2 && ifdOffset !== 0; ifdIndex += 1) {
    ifdOffset = await readIfd(tiff, ifdOffset, entries);
    const exifIfd = entries.get(EXIF_IFD_TAG);
    if (exifIfd) await readIfd(tiff, exifIfd.fieldValue, entries);
    const original = await readDate(tiff, entries, ORIGINAL_TAGS);
    if (original) return original;
  }

  const digitized = await readDate(tiff, entries, DIGITIZED_TAGS);
  return digitized?.wallClock === PLACEHOLDER_DATE ? null : digitized;
}
