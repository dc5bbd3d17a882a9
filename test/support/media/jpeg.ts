import { concatBytes, encodeInteger } from './bytes';
import { buildTiff, type TiffFields } from './tiff';

/** The tables and scan of a 16 × 12 gradient, in hexadecimal. */
const GRADIENT_HEX = [
  'ffdb004300140e0f120f0d14121012171514181e32211e1c1c1e3d2c2e243249404c4b47',
  '404645505a736250556d5645466488656d777b8182814e608d978c7d96737e817cffdb00',
  '43011517171e1a1e3b21213b7c5346537c7c7c7c7c7c7c7c7c7c7c7c7c7c7c7c7c7c7c7c',
  '7c7c7c7c7c7c7c7c7c7c7c7c7c7c7c7c7c7c7c7c7c7c7c7c7c7c7c7c7c7cffc000110800',
  '0c001003012200021101031101ffc4001600010101000000000000000000000000000004',
  '05ffc400191000010500000000000000000000000000000213145161ffc4001501010100',
  '000000000000000000000000000001ffc400171100030100000000000000000000000000',
  '00011314ffda000c03010002110311003f00a65e897a63b8ab0e2ac6745bb3ffd9',
].join('');
const GRADIENT_IMAGE = Uint8Array.from(
  GRADIENT_HEX.match(/../g) ?? [],
  (pair) => parseInt(pair, 16),
);

export function buildSegment(marker: number, payload: Uint8Array) {
  return concatBytes(
    [0xff, marker],
    encodeInteger(payload.length + 2, 2),
    payload,
  );
}

interface JpegLayout {
  /** Bytes between Start of Image and the EXIF segment. */
  leadingBytes?: Uint8Array;
  /** A JPEG stream without its Start of Image marker. */
  image?: Uint8Array;
}

/** Builds a decodable JPEG; with `fields` null it has no EXIF segment. */
export function buildJpeg(fields: TiffFields | null, layout: JpegLayout = {}) {
  return concatBytes(
    [0xff, 0xd8],
    layout.leadingBytes ?? [],
    fields
      ? buildSegment(0xe1, concatBytes('Exif\0\0', buildTiff(fields)))
      : [],
    layout.image ?? GRADIENT_IMAGE,
  );
}
