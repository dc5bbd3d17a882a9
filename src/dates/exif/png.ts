import { createView, decodeLatin1, MAX_READ_BYTES } from './bytes';
import { openRawProfile } from './pngRawProfile';
import { readTiffDate } from './tiff';
import type { ExifDate, ReadBytes } from './types';

const SIGNATURE_BYTES = 8;
const HEADER_BYTES = 8;
const CRC_BYTES = 4;
const MAX_CHUNK_COUNT = 256;
const METADATA_TYPE = /eXIf|tEXt|zTXt|iTXt/;
/** The letter that all four metadata chunk types contain. */
const LETTER_X = 0x58;

interface Chunk {
  type: string;
  dataOffset: number;
  dataLength: number;
}

async function readChunk(
  readBytes: ReadBytes,
  offset: number,
): Promise<Chunk | null> {
  const header = await readBytes(offset, HEADER_BYTES);
  if (header.length < HEADER_BYTES) return null;
  return {
    type: decodeLatin1(header.subarray(4)),
    dataOffset: offset + HEADER_BYTES,
    dataLength: createView(header).getUint32(0),
  };
}

/**
 * Finds the offsets of metadata chunks in the end of the file with one read.
 * Following the lengths of the image chunks would cost a read for each.
 */
async function findTrailingChunkOffsets(
  readBytes: ReadBytes,
  minOffset: number,
  fileSize: number,
): Promise<number[]> {
  const tailOffset = Math.max(minOffset, fileSize - MAX_READ_BYTES);
  const tail = await readBytes(tailOffset, fileSize - tailOffset);
  const offsets: number[] = [];

  let index = tail.indexOf(LETTER_X, 5);
  while (index >= 0 && offsets.length < MAX_CHUNK_COUNT) {
    const context = decodeLatin1(tail.subarray(index - 2, index + 3));
    const typeIndex = context.search(METADATA_TYPE);
    // The four-byte length precedes the type.
    if (typeIndex >= 0) offsets.push(tailOffset + index - 2 + typeIndex - 4);
    index = tail.indexOf(LETTER_X, index + 1);
  }
  return offsets;
}

export async function readPngDate(
  readBytes: ReadBytes,
  fileSize: number,
): Promise<ExifDate | null> {
  // Only the first raw profile is decoded, so the inflate limit holds per file.
  let rawProfile: ReadBytes | null = null;

  async function readChunkDate({ type, dataOffset, dataLength }: Chunk) {
    if (type === 'eXIf') return readTiffDate(readBytes, dataOffset);
    if (rawProfile || !METADATA_TYPE.test(type)) return null;
    rawProfile = await openRawProfile(readBytes, type, dataOffset, dataLength);
    return rawProfile && readTiffDate(rawProfile, 0);
  }

  let offset = SIGNATURE_BYTES;
  for (let chunkCount = 0; chunkCount < MAX_CHUNK_COUNT; chunkCount += 1) {
    const chunk = await readChunk(readBytes, offset);
    if (!chunk) return null;
    offset = chunk.dataOffset + chunk.dataLength + CRC_BYTES;
    if (chunk.type === 'IDAT') break;
    const exifDate = await readChunkDate(chunk);
    if (exifDate) return exifDate;
  }

  const trailingOffsets = await findTrailingChunkOffsets(
    readBytes,
    offset,
    fileSize,
  );
  for (const trailingOffset of trailingOffsets) {
    const chunk = await readChunk(readBytes, trailingOffset);
    const exifDate = chunk && (await readChunkDate(chunk));
    if (exifDate) return exifDate;
  }
  return null;
}
