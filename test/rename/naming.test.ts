import { planFile } from '../support/planning';

const exif = '2019:05:02 10:11:12';
const EXIF_FIRST = { sourceOrder: ['exif', 'filename', 'modified'] };
const withPattern = (customPattern) => ({ format: 'custom', customPattern });

async function getNewName(file, options = {}) {
  return (await planFile(file, options)).newName;
}

describe('a date from the name', () => {
  it.each([
    ['IMG_20170113_145833.jpg', '20170113_145833.jpg'],
    ['img_20170113_145833.JPEG', '20170113_145833.jpeg'],
    ['wedding_20170113_145833.jpg', '20170113_145833_wedding.jpg'],
    ['big win 2017-01-13.jpg', '20170113_000000_big win.jpg'],
    ['Beach (2017-01-13).jpg', '20170113_000000_Beach.jpg'],
    [
      'Screenshot_20190305-081122_Maps.png',
      '20190305_081122_Screenshot_Maps.png',
    ],
    [
      'Screenshot 2023-01-09 at 4.07.31 PM.png',
      '20230109_160731_Screenshot.png',
    ],
    ['IMG-20180923-WA0004.jpg', '20180923_000000_WA0004.jpg'],
    ['IMG_20220202_101010222.PANO.jpg', '20220202_101010_222.PANO.jpg'],
    ['IMG_20220313_021744.jpg', '20220313_021744.jpg'],
    ['SVID_20250122_122104_1.mp4', '20250122_122104_SVID_1.mp4'],
    ['2017-01-13 14h58m00.mp4', '20170113_145800.mp4'],
    ['what? 2017-01-13.jpg', '20170113_000000_what-.jpg'],
  ])('renames %s to %s', async (name, expected) => {
    expect(await getNewName(name)).toBe(expected);
  });

  it.each([
    [{ format: 'long' }, '2020-06-10 08h15m00.jpg'],
    [{ yearDigits: 2 }, '200610_081500.jpg'],
    [{ format: 'long', yearDigits: 2 }, '20-06-10 08h15m00.jpg'],
    [withPattern('yyyy.MM.dd'), '2020.06.10.jpg'],
    [withPattern(' yy+MM+dd '), '20+06+10.jpg'],
    [withPattern('yyyyMMdd ‘summer’'), '20200610 summer.jpg'],
    [{ prefix: '$& ', suffix: ' (.*)' }, '$& 20200610_081500 (.*).jpg'],
    [{ offsetSeconds: -9 * 3600 }, '20200609_231500.jpg'],
  ])('applies %j', async (options, expected) => {
    expect(await getNewName('IMG_20200610_081500.jpg', options)).toBe(expected);
  });

  it('reads an ambiguous order as the current pattern states it', async () => {
    const row = await planFile(
      'Trip 03-04-2021.jpg',
      withPattern('dd-MM-yyyy'),
    );
    expect(row.dateUsed).toBe(Date.UTC(2021, 3, 3) / 1000);
  });

  it('does not let the current pattern reinterpret a camera name', async () => {
    expect(
      await getNewName('IMG-20180903-WA0004.jpg', withPattern('yyyyddMM')),
    ).toBe('20180309_WA0004.jpg');
  });
});

describe('a date from EXIF', () => {
  it.each([
    ['DSC-1234.jpg', '20190502_101112_DSC-1234.jpg'],
    ['_DSC2020.JPG', '20190502_101112__DSC2020.jpg'],
    ['IMG_20170113_145833.jpg', '20190502_101112_IMG_20170113_145833.jpg'],
  ])('keeps %s whole', async (name, expected) => {
    expect(await getNewName({ name, exif }, EXIF_FIRST)).toBe(expected);
  });

  it.each([
    ['2019-05-02 10.11.12.jpg', '20190502_101112.jpg'],
    ['IMG_20190502_101109.jpg', '20190502_101112.jpg'],
    ['IMG-20190502-WA0004.jpg', '20190502_101112_WA0004.jpg'],
    ['PXL_20190502_011112345.jpg', '20190502_101112_345.jpg'],
  ])('does not repeat the time that %s states', async (name, expected) => {
    expect(await getNewName({ name, exif }, EXIF_FIRST)).toBe(expected);
  });

  it.each(['20190502_101112_a.jpg', '20190502_111112_a.jpg'])(
    'recognizes the time in %s before or after the offset',
    async (name) => {
      expect(
        await getNewName(
          { name, exif },
          { ...EXIF_FIRST, offsetSeconds: 3600 },
        ),
      ).toBe('20190502_111112_a.jpg');
    },
  );

  it('names hour 24 as hour 0', async () => {
    expect(
      await getNewName({ name: 'a.jpg', exif: '2017:06:03 24:12:40' }),
    ).toBe('20170603_001240_a.jpg');
  });

  it('encloses an old name that would read as a time', async () => {
    expect(
      await getNewName({ name: '081500.jpg', exif }, withPattern('yyyyMMdd')),
    ).toBe('20190502_(081500).jpg');
  });

  it('does not repeat a prefix or suffix that the old name has', async () => {
    const options = { prefix: 'Trip_', suffix: '_Rome' };
    expect(
      await getNewName({ name: 'Trip_beach_Rome.jpg', exif }, options),
    ).toBe('Trip_20190502_101112_beach_Rome.jpg');
  });

  it('does not repeat a suffix that a conflict number follows', async () => {
    const file = { name: 'beach_Rome_1.jpg', exif };
    expect(await getNewName(file, { suffix: '_Rome' })).toBe(
      '20190502_101112_beach_1_Rome.jpg',
    );
  });

  it('drops the old name when keepOriginalName is off', async () => {
    const options = { prefix: 'A', suffix: 'B', keepOriginalName: false };
    expect(await getNewName({ name: 'DSC-1234.jpg', exif }, options)).toBe(
      'A20190502_101112B.jpg',
    );
  });
});

describe('row status', () => {
  it.each([
    ['20170113_145833.jpg', {}],
    ['2020.06.10.jpg', withPattern('yyyy.MM.dd')],
    ['20170113_145833_Rome.jpg', { suffix: '_Rome' }],
    ['20170113_145833_Rome_2.jpg', { suffix: '_Rome' }],
    ['20170113_145833_02.jpg', { keepOriginalName: false }],
    ['PXL_20170113_145833Z.jpg', { prefix: 'PXL_', suffix: 'Z' }],
    ['20170113_145833 party.JPG', { skipAlreadyDated: true, suffix: '_x' }],
  ])('is unchanged for %s with %j', async (name, options) => {
    expect((await planFile(name, options)).status).toBe('unchanged');
  });

  it('is ready when skipAlreadyDated meets another format', async () => {
    expect(
      (await planFile('2017-01-13 14h58m33.jpg', { skipAlreadyDated: true }))
        .status,
    ).toBe('ready');
  });

  it.each(['copy', 'move'])(
    'is ready in %s mode although the name stays',
    async (mode) => {
      expect((await planFile('20170113_145833.jpg', { mode })).status).toBe(
        'ready',
      );
    },
  );

  it.each([
    [`${'照'.repeat(80)}.jpg`, {}, { kind: 'too_many_bytes', byteCount: 260 }],
    [
      `${'x'.repeat(181)}.jpg`,
      {},
      { kind: 'too_many_characters', characterCount: 201 },
    ],
    [
      'a.jpg',
      { offsetSeconds: -11_000 * 86_400 },
      { kind: 'date_out_of_range' },
    ],
  ])('is invalid, case %#', async (name, options, invalidReason) => {
    expect(await planFile({ name, exif }, options)).toMatchObject({
      status: 'invalid',
      newName: null,
      invalidReason,
    });
  });
});
