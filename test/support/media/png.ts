import { crc32 } from 'node:zlib';
import { concatBytes, encodeInteger } from './bytes';

export function buildChunk(type: string, data: Uint8Array | string) {
  const body = concatBytes(type, data);
  return concatBytes(
    encodeInteger(data.length, 4),
    body,
    encodeInteger(crc32(body), 4),
  );
}

/** The text of an ImageMagick "Raw profile" chunk that holds `tiff`. */
export function buildRawProfile(tiff: Uint8Array) {
  const profile = Buffer.from(concatBytes('Exif\0\0', tiff));
  const hexLines = profile.toString('hex').replace(/.{72}/g, '$&\n');
  return `\nexif\n${String(profile.length).padStart(8)}\n${hexLines}\n`;
}

/** Builds a PNG container with `imageChunkCount` IDAT chunks of 8 KiB. */
export function buildPng({ before = [], after = [], imageChunkCount = 4 }) {
  const imageData = Uint8Array.from({ length: 8192 }, (_, index) => index * 7);
  return concatBytes(
    '\x89PNG\r\n\x1a\n',
    buildChunk('IHDR', new Uint8Array(13)),
    ...before,
    ...Array(imageChunkCount).fill(buildChunk('IDAT', imageData)),
    ...after,
    buildChunk('IEND', ''),
  );
}
