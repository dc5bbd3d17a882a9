import {
  CAMERA,
  createPhotoContent,
  SORTED,
} from '../support/browser/appDriver';
import { expect, test } from '../support/browser/fixtures';

const ONE_PHOTO = { 'IMG_20170113_145833.jpg': 'photo' };

test('1: a fresh install shows an empty Home and History', async ({ app }) => {
  await expect(app.getText('Pick a folder to begin.')).toBeVisible();
  await app.pressButton('History');
  await expect(app.getText('No renames yet.')).toBeVisible();
});

test('2: Overwrite renames in the Short format', async ({ app }) => {
  await app.openOptions(ONE_PHOTO);
  await app.previewAndRun();
  await app.pressButton('Done');
  await app.pressButton('History');

  expect(await app.storage.readFiles(CAMERA)).toEqual({
    '20170113_145833.jpg': 'photo',
  });
  await expect(app.getControl('button', /Completed.*1 done/)).toBeVisible();
});

test('3: a month-day-year name previews in the Long format', async ({
  app,
}) => {
  await app.openOptions({ '0113171458.mp4': 'video' });
  await app.getControl('radio', 'Long').click();
  await app.pressButton('Next');

  await expect(
    app.getControl('button', /2017-01-13 14h58m00\.mp4/),
  ).toBeVisible();
  expect(await app.listNames()).toEqual(['0113171458.mp4']);
});

test('4: a name without a date takes the EXIF date', async ({ app }) => {
  await app.openOptions({
    'DSC-1234.jpg': createPhotoContent('2019:05:02 10:11:12'),
  });
  await app.getControl('switch', 'Modified').click();
  await app.pressButton('Next');

  await expect(
    app.getControl('button', /20190502_101112_DSC-1234\.jpg.*From EXIF/),
  ).toBeVisible();
  await app.pressButton('Run');
  await app.getText('1 file renamed').waitFor();
  expect(await app.listNames()).toEqual(['20190502_101112_DSC-1234.jpg']);
});

test('5: a video without a date is skipped', async ({ app }) => {
  await app.openOptions({ ...ONE_PHOTO, 'clip.mp4': 'video' });
  await app.getControl('switch', 'Modified').click();
  await app.pressButton('Next');

  await expect(
    app.getControl('button', /clip\.mp4.*No date found/),
  ).toBeVisible();
  await app.pressButton('Run');
  await expect(app.getControl('group', '1 skipped')).toBeVisible();
  expect(await app.listNames()).toEqual(['20170113_145833.jpg', 'clip.mp4']);
});

test('6: an offset of minus one hour shifts the name', async ({ app }) => {
  await app.openOptions({ '20170113_145833.jpg': 'photo' });
  await app.pressButton('One hour earlier');
  await app.previewAndRun();

  expect(await app.listNames()).toEqual(['20170113_135833.jpg']);
});

test('7: a custom pattern has a sample, and an invalid one a message', async ({
  app,
}) => {
  await app.openOptions(ONE_PHOTO);
  await app.getControl('radio', 'Custom').click();

  await app.fillField('Pattern', 'yy+MM+dd');
  await expect(app.getText('17+01+13').last()).toBeVisible();

  await app.fillField('Pattern', 'yyyy:MM');
  await expect(app.getText('“:” is not allowed in a file name.')).toBeVisible();
  await expect(app.getControl('button', 'Next')).toBeDisabled();
});

test('8: two files with one date are both renamed', async ({ app }) => {
  await app.openOptions({ ...ONE_PHOTO, 'VID_20170113_145833.jpg': 'second' });
  await app.pressButton('Next');

  await expect(app.getText('Conflict')).toHaveCount(2);
  await app.pressButton('Run');
  await app.getText('2 files renamed').waitFor();
  expect(await app.storage.readFiles(CAMERA)).toEqual({
    '20170113_145833.jpg': 'photo',
    '20170113_145833_1.jpg': 'second',
  });
});

test('9: Copy leaves the originals and offers no undo', async ({ app }) => {
  await app.openOptions(ONE_PHOTO);
  await app.chooseTarget('Copy');
  await app.previewAndRun();

  await expect(app.getText('1 file copied')).toBeVisible();
  await expect(app.getControl('button', 'Undo this batch')).toHaveCount(0);
  expect(await app.storage.readFiles(CAMERA)).toEqual(ONE_PHOTO);
  expect(await app.storage.readFiles(SORTED)).toEqual({
    '20170113_145833.jpg': 'photo',
  });
});

test('10: undoing a Move restores the source', async ({ app }) => {
  await app.openOptions(ONE_PHOTO);
  await app.chooseTarget('Move');
  await app.previewAndRun();
  expect(await app.listNames()).toEqual([]);

  await app.undoBatch();
  await app.pressButton('Done');
  await app.pressButton('History');

  await expect(app.getText('Undone')).toBeVisible();
  expect(await app.storage.readFiles(CAMERA)).toEqual(ONE_PHOTO);
  expect(await app.listNames(SORTED)).toEqual([]);
});

test('11: a revoked grant shows the message and a picker button', async ({
  app,
  page,
}) => {
  await app.openOptions(ONE_PHOTO);
  await page.reload();
  await page.evaluate(() => {
    FileSystemHandle.prototype.requestPermission = async () => 'denied';
  });
  await app.pressButton('Open last folder Camera');

  await expect(
    app.getText('Folder access expired, choose it again.'),
  ).toBeVisible();
  await expect(app.getControl('button', 'Choose again')).toBeVisible();
});

test('12: unsupported files are hidden and counted', async ({ app }) => {
  await app.openDirectory({
    ...ONE_PHOTO,
    'notes.txt': 'text',
    'IMG_1.heic': 'photo',
  });

  await expect(app.getText('2 other files skipped')).toBeVisible();
  await expect(app.getControl('checkbox', /\./)).toHaveAccessibleName(
    'IMG_20170113_145833.jpg',
  );
});
