import * as fc from 'fast-check';
import { strToU8, zlibSync } from 'fflate';
import { MAX_READ_BYTES, MAX_READ_COUNT } from '@/dates/exif/bytes';
import { MAX_INFLATED_BYTES } from '@/dates/exif/pngRawProfile';
import { readExifDate } from '@/dates/exif/readExifDate';
import { formatIsoTime } from '../support/corpus';
import { concatBytes } from '../support/media/bytes';
import { buildJpeg, buildSegment } from '../support/media/jpeg';
import { buildChunk, buildPng, buildRawProfile } from '../support/media/png';
import { buildTiff } from '../support/media/tiff';
import { getPropertyParameters } from '../support/propertyTests';

const original = '2019:05:02 10:11:12';
const EXPECTED_TIME = '2019-05-02T10:11:12';
const OTHER_DATE = '2020:01:01 00:00:00';
const tiff = buildTiff({ original });
const profile = buildRawProfile(tiff);
const compressText = (text) => zlibSync(strToU8(text));
const buildZtxtChunk = (text) =>
  buildChunk(
    'zTXt',
    concatBytes('Raw profile type exif\0\0', compressText(text)),
  );
const buildLargeSegments = (count) =>
  concatBytes(...Array(count).fill(buildSegment(0xe2, new Uint8Array(60_000))));

const PNG_CHUNKS = {
  eXIf: buildChunk('eXIf', tiff),
  tEXt: buildChunk('tEXt', `Raw profile type APP1\0${profile}`),
  zTXt: buildZtxtChunk(profile),
  iTXt: buildChunk(
    'iTXt',
    concatBytes('Raw profile type exif\0\x01\0en\0\0', compressText(profile)),
  ),
};

async function parseFile(bytes) {
  const readLengths = [];
  const exifDate = await readExifDate(async (offset, length) => {
    readLengths.push(length);
    return bytes.subarray(offset, offset + length);
  }, bytes.length);
  return {
    time: formatIsoTime(exifDate?.wallClock),
    fraction: exifDate?.fraction,
    readLengths,
  };
}

describe('JPEG', () => {
  it.each([
    ['big-endian data', { original }],
    ['little-endian data', { original, isLittleEndian: true }],
    ['unsorted tags', { original, digitized: OTHER_DATE, reversesTags: true }],
    ['a value without NUL', { original, omitsNul: true }],
    ['dashes', { original: '2019-05-02 10:11:12' }],
    ['slashes', { original: '2019/05/02 10:11:12' }],
    ['text after the seconds', { original: `${original}.978+02:00` }],
    ['Digitized when Original is absent', { digitized: original }],
    [
      'Digitized when Original is out of range',
      { original: '1601:06:06 16:39:33', digitized: original },
    ],
    ['an Exif IFD beyond the first read', { original, gapLength: 40_000 }],
  ])('reads %s', async (_, fields) => {
    expect((await parseFile(buildJpeg(fields))).time).toBe(EXPECTED_TIME);
  });

  it.each([
    ['no EXIF segment', null],
    ['only the edit time', { dateTime: original }],
    ['a zero date', { original: '0000:00:00 00:00:00' }],
    ['a blank date', { original: '    :  :     :  :  ' }],
    ['the constant Digitized date', { digitized: '2002:12:08 12:00:00' }],
  ])('finds no date with %s', async (_, fields) => {
    expect((await parseFile(buildJpeg(fields))).time).toBe('none');
  });

  it('reads hour 24 as hour 0 of the same day', async () => {
    const { time } = await parseFile(
      buildJpeg({ original: '2017:06:03 24:12:40' }),
    );
    expect(time).toBe('2017-06-03T00:12:40');
  });

  it.each([
    ['08', 0.08],
    ['495109', 0.495109],
  ])('reads the sub-second value %s', async (subSecond, expected) => {
    expect((await parseFile(buildJpeg({ original, subSecond }))).fraction).toBe(
      expected,
    );
  });

  it.each([
    ['large segments', buildLargeSegments(3)],
    ['fill bytes', concatBytes([0xff, 0xff, 0xff])],
    ['bytes that belong to no segment', new Uint8Array(700)],
  ])('skips %s', async (_, leadingBytes) => {
    expect(
      (await parseFile(buildJpeg({ original }, { leadingBytes }))).time,
    ).toBe(EXPECTED_TIME);
  });

  it('reads a typical file once', async () => {
    const { readLengths } = await parseFile(
      buildJpeg({ original }, { image: new Uint8Array(3e6) }),
    );
    expect(readLengths).toEqual([16_384]);
  });

  it('stops at the read limit', async () => {
    const leadingBytes = buildLargeSegments(MAX_READ_COUNT + 5);
    const { readLengths } = await parseFile(
      buildJpeg({ original }, { leadingBytes }),
    );
    expect(readLengths).toHaveLength(MAX_READ_COUNT);
  });
});

describe('PNG', () => {
  describe.each(['before', 'after'])('%s the image data', (position) => {
    it.each(Object.keys(PNG_CHUNKS))('reads %s', async (type) => {
      const png = buildPng({
        [position]: [PNG_CHUNKS[type]],
        imageChunkCount: 60,
      });
      expect((await parseFile(png)).time).toBe(EXPECTED_TIME);
    });
  });

  it('reads a 5 MB file without EXIF twice', async () => {
    expect(
      (await parseFile(buildPng({ imageChunkCount: 640 }))).readLengths,
    ).toHaveLength(2);
  });

  it('does not inflate past the limit', async () => {
    const paddedProfile = profile.replace(
      /\d\n/,
      `$&${' '.repeat(MAX_INFLATED_BYTES * 4)}`,
    );
    const png = buildPng({ before: [buildZtxtChunk(paddedProfile)] });
    expect((await parseFile(png)).time).toBe('none');
  });
});

it('stays within the limits on random, mutated and truncated files', async () => {
  const validFiles = [
    buildJpeg({ original, digitized: original, subSecond: '5' }),
    ...Object.values(PNG_CHUNKS).map((chunk) =>
      buildPng({ before: [chunk], imageChunkCount: 0 }),
    ),
    buildPng({ after: [PNG_CHUNKS.eXIf], imageChunkCount: 30 }),
  ];
  const randomFile = fc
    .tuple(
      fc.constantFrom('', '\xff\xd8', '\x89PNG\r\n\x1a\n'),
      fc.uint8Array({ maxLength: 300 }),
    )
    .map((parts) => concatBytes(...parts));
  const damagedFile = fc
    .tuple(
      fc.constantFrom(...validFiles),
      fc.array(fc.tuple(fc.nat(200), fc.nat(255))),
      fc.option(fc.nat(300), { freq: 2 }),
    )
    .map(([file, mutations, length]) => {
      const bytes = file.slice(0, length ?? file.length);
      for (const [index, value] of mutations) bytes[index] = value;
      return bytes;
    });

  await fc.assert(
    fc.asyncProperty(fc.oneof(randomFile, damagedFile), async (bytes) => {
      const { readLengths } = await parseFile(bytes);
      expect(readLengths.length).toBeLessThanOrEqual(MAX_READ_COUNT);
      expect(Math.max(0, ...readLengths)).toBeLessThanOrEqual(MAX_READ_BYTES);
    }),
    getPropertyParameters(2000),
  );
});
