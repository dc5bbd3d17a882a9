import { createView } from './bytes';
import { readTiffDate } from './tiff';
import type { ExifDate, ReadBytes } from './types';

const MARKER_PREFIX = 0xff;
const APP1 = 0xe1;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const PADDING_SCAN_BYTES = 256;
const MAX_STEP_COUNT = 4096;

/** False for fill bytes, stuffed zeros, restart markers and Start of Image. */
function hasLengthField(marker: number): boolean {
  return marker >= 0xc0 && marker < 0xff && (marker < 0xd0 || marker > 0xd8);
}

/** Walks the segments that precede the image data. */
export async function readJpegDate(
  readBytes: ReadBytes,
): Promise<ExifDate | null> {
  let offset = 2;
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount += 1) {
    const header = createView(await readBytes(offset, 4));
    if (header.byteLength < 4) return null;

    if (header.getUint8(0) !== MARKER_PREFIX) {
      const padding = await readBytes(offset, PADDING_SCAN_BYTES);
      const markerIndex = padding.indexOf(MARKER_PREFIX);
      offset += markerIndex < 0 ? PADDING_SCAN_BYTES : markerIndex;
      continue;
    }

    const marker = header.getUint8(1);
    if (marker === START_OF_SCAN || marker === END_OF_IMAGE) return null;
    if (marker === APP1) {
      const exifDate = await readTiffDate(readBytes, offset + 4);
      if (exifDate) return exifDate;
    }
    offset += hasLengthField(marker) ? 2 + header.getUint16(2) : 1;
  }
  return null;
}
