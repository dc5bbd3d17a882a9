import { createPhotoContent } from '../support/browser/appDriver';
import { expect, test } from '../support/browser/fixtures';

const FILES = {
  'PXL_20230404_231500123.jpg': createPhotoContent('2023:04:05 08:15:00'),
  '20170113_145833.jpg': 'unchanged',
  'IMG_20980101_120000.jpg': 'future',
};

test('"Choose files" renames only the ticked files', async ({ app }) => {
  await app.openDirectory(FILES, 'Choose files');
  await app.getControl('checkbox', 'IMG_20980101_120000.jpg').click();
  await app.pressButton('Next');
  await app.previewAndRun();

  expect(await app.listNames()).toEqual([
    '20170113_145833.jpg',
    '20980101_120000.jpg',
    'PXL_20230404_231500123.jpg',
  ]);
});

test.describe('in Preview', () => {
  test.beforeEach(async ({ app }) => {
    await app.openOptions(FILES);
    await app.pressButton('Next');
  });

  test('a pill filters the rows', async ({ app }) => {
    await app.pressButton('1 Unchanged');

    await expect(app.getControl('button', /From file name/)).toHaveText([
      /20170113_145833/,
    ]);
  });

  test('the details explain the date and its zone', async ({ app }) => {
    await app.pressButton(/^PXL_/);

    await expect(app.getText('2023-04-05 08:15:00')).toHaveCount(2);
    await expect(
      app.getText(/UTC\+09:00, the zone that this photo’s EXIF time shows/),
    ).toBeVisible();
    await expect(
      app.getText('File name is used because it is first in your order.'),
    ).toBeVisible();
  });

  test('a row can be left out from its sheet', async ({ app }) => {
    await app.pressButton(/^PXL_/);
    await app.pressButton('Leave out');
    await app.pressButton('Run');

    await app.getText('1 file renamed').waitFor();
    expect(await app.listNames()).toContain('PXL_20230404_231500123.jpg');
  });

  test('one tap leaves out the rows with a warning', async ({ app }) => {
    await app.pressButton('Leave out 1 file');
    await app.pressButton('Run');

    await app.getText('1 file renamed').waitFor();
    expect(await app.listNames()).toContain('IMG_20980101_120000.jpg');
  });

  test('a double tap starts one run', async ({ app }) => {
    await app.getControl('button', 'Run').evaluate((button) => {
      button.click();
      button.click();
    });
    await app.pressButton('Done');
    await app.pressButton('History');

    await expect(app.getControl('button', /Overwrite/)).toHaveText([/2 done/]);
  });
});
