import {
  createPlanningFixture,
  getNewNames,
  planFile,
  planFiles,
  previewDirectory,
} from '../support/planning';

const exif = '2019:05:02 10:11:12';
const DAY_PATTERN = { format: 'custom', customPattern: 'yyyyMMdd' };

it('marks both files of one name as conflicts and numbers the second', async () => {
  const plan = await planFiles([
    'IMG_20170113_145833.jpg',
    'VID_20170113_145833.jpg',
  ]);

  expect(plan.rows).toMatchObject([
    { status: 'conflict', newName: '20170113_145833.jpg' },
    { status: 'conflict', newName: '20170113_145833_1.jpg' },
  ]);
});

it('numbers by the fraction of a second before the old name', async () => {
  const files = [
    { name: 'a.jpg', exif, subSecond: '9' },
    { name: 'b.jpg', exif, subSecond: '10' },
  ];

  const plan = await planFiles(files, { keepOriginalName: false });

  expect(plan.rows.map((row) => row.file.name)).toEqual(['b.jpg', 'a.jpg']);
});

it('numbers equal times in the natural order of the old names', async () => {
  const names = ['burst.jpg', 'burst 2.jpg', 'burst 10.jpg'];

  const plan = await planFiles(
    names.map((name) => ({ name, exif })),
    { keepOriginalName: false },
  );

  expect(plan.rows.map((row) => row.file.name)).toEqual(names);
});

it('pads twelve photos of one day so that byte order is capture order', async () => {
  const names = Array.from(
    { length: 12 },
    (_, index) => `IMG_20200610_${10 + index}0000.jpg`,
  );

  const newNames = getNewNames(await planFiles(names, DAY_PATTERN));

  const namesInCaptureOrder = names.map((name) => newNames[name]);
  expect(namesInCaptureOrder.slice(0, 2)).toEqual([
    '20200610.jpg',
    '20200610_01.jpg',
  ]);
  expect(namesInCaptureOrder).toEqual([...namesInCaptureOrder].sort());
});

it('continues the padded numbers of an earlier run', async () => {
  const earlierNames = Array.from(
    { length: 10 },
    (_, index) => `20200610_${String(index + 1).padStart(2, '0')}.jpg`,
  );

  const plan = await planFiles(
    ['20200610.jpg', ...earlierNames, 'IMG_20200610_230000.jpg'],
    DAY_PATTERN,
  );

  expect(getNewNames(plan)['IMG_20200610_230000.jpg']).toBe('20200610_11.jpg');
});

it('skips a number that another file of the batch needs', async () => {
  const plan = await planFiles([
    'IMG_20170113_145833.jpg',
    'IMG_20170113_145833_1.jpg',
    'VID_20170113_145833.jpg',
  ]);

  expect(getNewNames(plan)['VID_20170113_145833.jpg']).toBe(
    '20170113_145833_2.jpg',
  );
});

it('changes only the case of the extension without a number', async () => {
  expect(await planFile('20190502_101112.JPG')).toMatchObject({
    status: 'ready',
    newName: '20190502_101112.jpg',
  });
});

it.each([
  ['IMG_20200101_120000.jpg', '20200101_120000.jpg', '20200101_120000_1.jpg'],
  ['IMG_20200101_120000.jpg', '20200101_120000.JPG', '20200101_120000_1.jpg'],
  [
    'caf\u00e9_20200101_120000.jpg',
    '20200101_120000_CAFE\u0301.jpg',
    '20200101_120000_caf\u00e9_1.jpg',
  ],
])(
  'numbers %s when the target contains %s',
  async (name, existingName, expected) => {
    const plan = await planFiles([name], { mode: 'move' }, [existingName]);

    expect(plan.rows).toMatchObject([
      { status: 'conflict', newName: expected },
    ]);
  },
);

it('treats the name of a subdirectory as taken', async () => {
  const { fileStore, source } = createPlanningFixture([
    'IMG_20200101_120000.jpg',
  ]);
  source.subdirectoryNames.push('20200101_120000.jpg');

  const plan = await previewDirectory(fileStore, source);

  expect(plan.rows[0].newName).toBe('20200101_120000_1.jpg');
});
