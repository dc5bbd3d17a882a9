import { concatBytes, encodeInteger } from './bytes';

export interface TiffFields {
  original?: string;
  digitized?: string;
  subSecond?: string;
  /** IFD0's DateTime, the time of the last edit. */
  dateTime?: string;
  isLittleEndian?: boolean;
  omitsNul?: boolean;
  reversesTags?: boolean;
  /** Unused bytes between IFD0 and the Exif IFD. */
  gapLength?: number;
  /** The number of further tags in the Exif IFD. */
  extraTagCount?: number;
}

type TagValue = [tag: number, value: string | number | undefined];

const ASCII_TYPE = 2;
const LONG_TYPE = 4;
const IFD0_OFFSET = 8;

function buildIfd(
  tagValues: TagValue[],
  ifdOffset: number,
  fields: TiffFields,
) {
  const encode = (value: number, byteCount: number) =>
    encodeInteger(value, byteCount, fields.isLittleEndian);
  const presentTags = tagValues.filter(([, value]) => value !== undefined);
  if (fields.reversesTags) presentTags.reverse();

  const valuesOffset = ifdOffset + 2 + presentTags.length * 12 + 4;
  let values = '';
  const entries = presentTags.map(([tag, value]) => {
    if (typeof value === 'number') {
      return concatBytes(
        encode(tag, 2),
        encode(LONG_TYPE, 2),
        encode(1, 4),
        encode(value, 4),
      );
    }
    const text = fields.omitsNul ? `${value}` : `${value}\0`;
    const isInline = text.length <= 4;
    const field = isInline
      ? text.padEnd(4, '\0')
      : encode(valuesOffset + values.length, 4);
    if (!isInline) values += text;
    return concatBytes(
      encode(tag, 2),
      encode(ASCII_TYPE, 2),
      encode(text.length, 4),
      field,
    );
  });
  return concatBytes(
    encode(entries.length, 2),
    ...entries,
    encode(0, 4),
    values,
  );
}

export function buildTiff(fields: TiffFields) {
  const buildIfd0 = (exifIfdOffset: number) =>
    buildIfd(
      [
        [0x0132, fields.dateTime],
        [0x8769, exifIfdOffset],
      ],
      IFD0_OFFSET,
      fields,
    );
  const gap = new Uint8Array(fields.gapLength ?? 0);
  const exifIfdOffset = IFD0_OFFSET + buildIfd0(0).length + gap.length;
  const exifTags: TagValue[] = [
    [0x9003, fields.original],
    [0x9004, fields.digitized],
    [0x9291, fields.subSecond],
    ...Array.from(
      { length: fields.extraTagCount ?? 0 },
      (_, index): TagValue => [0xa400 + index, index],
    ),
  ];

  return concatBytes(
    fields.isLittleEndian ? 'II*\0' : 'MM\0*',
    encodeInteger(IFD0_OFFSET, 4, fields.isLittleEndian),
    buildIfd0(exifIfdOffset),
    gap,
    buildIfd(exifTags, exifIfdOffset, fields),
  );
}
