import { AppError } from '@/lib/appError';
import { DEFAULT_OPTIONS } from '@/rename/domain/defaultOptions';
import { createPreview } from '@/rename/domain/preview';
import { scanDirectory } from '@/rename/domain/scanDirectory';
import {
  createPlanningFixture,
  getNewNames,
  planFile,
  planFiles,
  previewDirectory,
} from '../support/planning';

const exif = '2019:05:02 10:11:12';
const tokyoPhoto = {
  name: 'PXL_20230404_231500123.jpg',
  exif: '2023:04:05 08:15:00',
};
const tokyoVideo = 'PXL_20230404_232000456.mp4';

/** Formats an instant as a Short date in the time zone of this process. */
function formatInDeviceZone(isoInstant) {
  return new Date(isoInstant)
    .toLocaleString('sv')
    .replace(/[-:]/g, '')
    .replace(' ', '_');
}

function disableSource(source) {
  return {
    sourcesEnabled: { ...DEFAULT_OPTIONS.sourcesEnabled, [source]: false },
  };
}

describe('listing', () => {
  it('counts hidden and unsupported files, but not subdirectories', async () => {
    const { fileStore, source } = createPlanningFixture([
      'a.JPG',
      '.trashed-1-b.jpg',
      '._a.jpg',
      'c.heic',
      'jpg',
    ]);
    source.subdirectoryNames.push('album.jpg');

    const scan = await scanDirectory(fileStore, source);

    expect(scan).toMatchObject({
      mediaFiles: [{ name: 'a.JPG' }],
      otherFileCount: 4,
    });
  });
});

describe('source order', () => {
  it.each(['filename', 'exif', 'modified'])(
    'uses %s when it is first',
    async (source) => {
      const sourceOrder = [
        ...new Set([source, ...DEFAULT_OPTIONS.sourceOrder]),
      ];

      const row = await planFile(
        { name: 'IMG_20170113_145833.jpg', exif },
        { sourceOrder },
      );

      expect(row.sourceDate.source).toBe(source);
    },
  );

  it('finds no date when the remaining source is disabled', async () => {
    expect((await planFile('clip.mp4', disableSource('modified'))).status).toBe(
      'no_date',
    );
  });

  it('rejects a modification time before 1990', async () => {
    expect((await planFile({ name: 'clip.mp4', modifiedAt: 0 })).status).toBe(
      'no_date',
    );
  });
});

describe('file reads', () => {
  it.each([
    'IMG_20170113_145833.jpg',
    '1651567428443.jpg',
    'clip.mp4',
    'loop.gif',
  ])('does not open %s', async (name) => {
    const { fileStore, source } = createPlanningFixture([{ name, exif }]);
    const readRange = jest.spyOn(fileStore, 'readRange');

    await previewDirectory(fileStore, source);

    expect(readRange).not.toHaveBeenCalled();
  });

  it('does not read a file again after an option changes', async () => {
    const { fileStore, source } = createPlanningFixture([
      { name: 'a.jpg', exif },
    ]);
    const readRange = jest.spyOn(fileStore, 'readRange');
    const scan = await scanDirectory(fileStore, source);

    await createPreview(fileStore, scan, scan.mediaFiles, DEFAULT_OPTIONS);
    await createPreview(fileStore, scan, scan.mediaFiles, {
      ...DEFAULT_OPTIONS,
      format: 'long',
    });

    expect(readRange).toHaveBeenCalledTimes(1);
  });

  it('uses the next source for an unreadable file', async () => {
    const { fileStore, source } = createPlanningFixture([
      { name: 'a.jpg', exif },
      { name: 'b.jpg', exif },
    ]);
    jest
      .spyOn(fileStore, 'readRange')
      .mockRejectedValueOnce(new AppError('io_failed', 'injected'));

    const plan = await previewDirectory(fileStore, source);

    expect(plan.rows.map((row) => row.sourceDate.source)).toEqual([
      'exif',
      'modified',
    ]);
  });

  it('stops when access expires', async () => {
    const { fileStore, source } = createPlanningFixture([
      { name: 'a.jpg', exif },
    ]);
    jest
      .spyOn(fileStore, 'readRange')
      .mockRejectedValue(new AppError('access_expired', 'injected'));

    await expect(previewDirectory(fileStore, source)).rejects.toMatchObject({
      code: 'access_expired',
    });
  });
});

describe('time zones', () => {
  it('converts UTC names with the zone that a photo shows', async () => {
    expect(
      Object.values(getNewNames(await planFiles([tokyoPhoto, tokyoVideo]))),
    ).toEqual(['20230405_081500_123.jpg', '20230405_082000_456.mp4']);
  });

  it('takes the zone of the nearest photo', async () => {
    const delhiPhoto = {
      name: 'PXL_20230405_120000000.jpg',
      exif: '2023:04:05 17:30:00',
    };

    const plan = await planFiles([
      tokyoPhoto,
      delhiPhoto,
      'PXL_20230405_110000000.mp4',
    ]);

    expect(getNewNames(plan)['PXL_20230405_110000000.mp4']).toBe(
      '20230405_163000_000.mp4',
    );
  });

  it('takes the zone of an unselected photo', async () => {
    const { fileStore, source } = createPlanningFixture([
      tokyoPhoto,
      tokyoVideo,
    ]);
    const scan = await scanDirectory(fileStore, source);

    const plan = await createPreview(
      fileStore,
      scan,
      scan.mediaFiles.slice(1),
      DEFAULT_OPTIONS,
    );

    expect(plan.rows[0].newName).toBe('20230405_082000_456.mp4');
  });

  it('ignores a photo that is more than a day away', async () => {
    const plan = await planFiles([tokyoPhoto, 'PXL_20230405_232000456.mp4']);

    expect(plan.rows[1].sourceDate.zoneConversion.origin).toBe('device');
  });

  it('uses the device zone when EXIF is disabled', async () => {
    const row = await planFile(tokyoPhoto, disableSource('exif'));

    expect(row.newName).toBe(
      `${formatInDeviceZone('2023-04-04T23:15:00Z')}_123.jpg`,
    );
  });

  it.each([
    ['20200815_011222626_iOS.mov', '2020-08-15T01:12:22Z', '_626.mov'],
    ['2023-01-23T22-31-42.872Z.png', '2023-01-23T22:31:42Z', '_872.png'],
    ['FaceApp_1675699025553.jpg', '2023-02-06T15:57:05Z', '_FaceApp_553.jpg'],
    [
      { name: 'clip.mp4', modifiedAt: Date.UTC(2021, 6, 1, 23, 30) },
      '2021-07-01T23:30:00Z',
      '_clip.mp4',
    ],
  ])(
    'converts %j with the device zone of that date',
    async (file, instant, ending) => {
      expect((await planFile(file)).newName).toBe(
        formatInDeviceZone(instant) + ending,
      );
    },
  );
});

describe('warnings', () => {
  const createClips = (intervalMs) =>
    Array.from({ length: 6 }, (_, index) => ({
      name: `clip${index}.mp4`,
      modifiedAt: Date.UTC(2021, 0, 1) + index * intervalMs,
    }));

  it('flags a date in the future', async () => {
    expect((await planFile('IMG_20980101_120000.jpg')).warning).toBe(
      'future_date',
    );
  });

  it('flags many modification times within one minute', async () => {
    expect(
      (await planFiles(createClips(2_000))).warningCounts.clustered_mtime,
    ).toBe(6);
  });

  it('does not flag modification times that are spread out', async () => {
    expect(
      (await planFiles(createClips(20_000))).warningCounts.clustered_mtime,
    ).toBe(0);
  });
});
