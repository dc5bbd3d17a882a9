import { strFromU8 } from 'fflate';
import type { ReadBytes } from './types';

/** The first read. It contains the date of about 99% of camera JPEGs. */
const HEAD_BYTES = 16 * 1024;
/** Large enough for a 64 KiB EXIF block encoded as hexadecimal text. */
export const MAX_READ_BYTES = 144 * 1024;
export const MAX_READ_COUNT = 32;

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function decodeLatin1(bytes: Uint8Array): string {
  return strFromU8(bytes, true);
}

/**
 * Wraps `readRange` with read-ahead and the per-file limits. After
 * `MAX_READ_COUNT` reads, uncached ranges are empty, which ends every parser.
 */
export function createBufferedReader(
  readRange: ReadBytes,
  fileSize: number,
): ReadBytes {
  const blocks: { start: number; bytes: Uint8Array }[] = [];

  return async (offset, length) => {
    const end = Math.min(offset + Math.min(length, MAX_READ_BYTES), fileSize);
    if (end <= offset) return new Uint8Array(0);

    let block = blocks.find(
      ({ start, bytes }) => start <= offset && end <= start + bytes.length,
    );
    if (!block) {
      if (blocks.length === MAX_READ_COUNT) return new Uint8Array(0);
      const blockEnd = Math.min(Math.max(end, offset + HEAD_BYTES), fileSize);
      block = {
        start: offset,
        bytes: await readRange(offset, blockEnd - offset),
      };
      blocks.push(block);
    }
    return block.bytes.subarray(offset - block.start, end - block.start);
  };
}
