import { Unzlib } from 'fflate';
import { decodeLatin1 } from './bytes';
import type { ReadBytes } from './types';

export const MAX_INFLATED_BYTES = 256 * 1024;
/** Deflate expands at most 1032-fold, which bounds the output of one step. */
const INFLATE_STEP_BYTES = 256;

const KEYWORD = /^Raw profile type (?:exif|APP1)\0/i;
const KEYWORD_BYTES = 22;
/** The profile's name and decimal length, which precede its hexadecimal data. */
const PROFILE_HEADER = /^\n[^\n]*\n\s*\d+\n/;

/** Returns the start of the inflated text; corrupt data yields ''. */
function inflateText(compressed: Uint8Array): string {
  let text = '';
  const stream = new Unzlib((bytes) => {
    text += decodeLatin1(bytes);
  });
  try {
    for (
      let offset = 0;
      offset < compressed.length && text.length < MAX_INFLATED_BYTES;
      offset += INFLATE_STEP_BYTES
    ) {
      stream.push(compressed.subarray(offset, offset + INFLATE_STEP_BYTES));
    }
  } catch {
    return '';
  }
  return text;
}

/** `body` is the chunk data that follows the keyword. */
function decodeChunkText(chunkType: string, body: Uint8Array): string {
  if (chunkType === 'tEXt') return decodeLatin1(body);
  if (chunkType === 'zTXt') return inflateText(body.subarray(1));

  // iTXt: compression flag, method, language\0, translated keyword\0, text.
  const languageEnd = body.indexOf(0, 2);
  const text = body.subarray(body.indexOf(0, languageEnd + 1) + 1);
  return body[0] === 1 ? inflateText(text) : decodeLatin1(text);
}

/**
 * Opens the EXIF block that ImageMagick and Exiv2 store as hexadecimal text.
 * Returns null when the text chunk at `dataOffset` holds something else.
 */
export async function openRawProfile(
  readBytes: ReadBytes,
  chunkType: string,
  dataOffset: number,
  dataLength: number,
): Promise<ReadBytes | null> {
  const keyword = decodeLatin1(await readBytes(dataOffset, KEYWORD_BYTES));
  if (!KEYWORD.test(keyword)) return null;

  const body = await readBytes(
    dataOffset + KEYWORD_BYTES,
    dataLength - KEYWORD_BYTES,
  );
  const hexText = decodeChunkText(chunkType, body)
    .replace(PROFILE_HEADER, '')
    .replace(/\s/g, '');

  return async (offset, length) => {
    const pairs = hexText.slice(offset * 2, (offset + length) * 2).match(/../g);
    return Uint8Array.from(pairs ?? [], (pair) => parseInt(pair, 16));
  };
}
