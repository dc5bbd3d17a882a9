import { CAMERA, SORTED } from '../support/browser/appDriver';
import { expect, test } from '../support/browser/fixtures';

const ONE_PHOTO = { 'IMG_20170113_145833.jpg': 'photo' };

function rejectPicker(page, errorName) {
  return page.evaluate((name) => {
    window.showDirectoryPicker = () =>
      Promise.reject(new DOMException('', name));
  }, errorName);
}

test('a denied picker offers a retry', async ({ app, page }) => {
  await rejectPicker(page, 'NotAllowedError');
  await app.pressButton('Choose folder');
  await expect(
    app.getText('Access needed to read and rename files'),
  ).toBeVisible();

  await app.openDirectory(ONE_PHOTO, 'Retry');

  await expect(app.getText('1 of 1 selected')).toBeVisible();
});

test('a cancelled picker changes nothing', async ({ app, page }) => {
  await rejectPicker(page, 'AbortError');
  await app.pressButton('Choose folder');

  await expect(app.getText('Pick a folder to begin.')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a browser without a directory picker gets a message', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => delete window.showDirectoryPicker);
  await page.reload();

  await expect(app.getText(/This browser cannot open folders/)).toBeVisible();
});

test('a second tab starts only after the first has closed', async ({
  app,
  page,
  context,
}) => {
  await app.getText('Pick a folder to begin.').waitFor();
  const secondTab = await context.newPage();
  await secondTab.goto(page.url());
  await expect(
    secondTab.getByText(/already open in another tab/),
  ).toBeVisible();

  await page.close();
  await secondTab.getByRole('button', { name: 'Try again' }).click();

  await expect(secondTab.getByText('Pick a folder to begin.')).toBeVisible();
});

test('a run that cannot start returns to Preview with the reason', async ({
  app,
}) => {
  await app.openOptions(ONE_PHOTO);
  await app.pressButton('Next');
  await app.getControl('button', 'Run').waitFor();
  await app.storage.removeDirectory(CAMERA);
  await app.pressButton('Run');

  await expect(
    app.getText('Folder access expired, choose it again.'),
  ).toBeVisible();
  await expect(app.getControl('heading', 'Preview')).toBeVisible();
});

test('an undo continues after the expired directory is picked again', async ({
  app,
}) => {
  await app.openOptions(ONE_PHOTO);
  await app.chooseTarget('Move');
  await app.previewAndRun();
  await app.page.evaluate(() => {
    FileSystemDirectoryHandle.prototype.requestPermission = async function () {
      return this.name === 'Sorted' ? 'denied' : 'granted';
    };
  });
  await app.pressButton('Undo this batch');
  await app.pressButton('Undo');
  await app.getText('Folder access expired, choose it again.').waitFor();

  await app.page.evaluate(
    () => delete FileSystemDirectoryHandle.prototype.requestPermission,
  );
  await app.pressButton(`Choose ${SORTED.name} again`);

  await app.getText('1 file restored').waitFor();
  expect(await app.storage.readFiles(CAMERA)).toEqual(ONE_PHOTO);
});

test('an expired target is replaced without leaving Preview', async ({
  app,
}) => {
  const otherTarget = { name: 'Other' };
  await app.openOptions(ONE_PHOTO);
  await app.chooseTarget('Move');
  await app.pressButton('Next');
  await app.getControl('button', 'Run').waitFor();
  await app.storage.removeDirectory(SORTED);
  await app.pressButton('Run');

  await app.storage.setPickerResult(otherTarget);
  await app.pressButton('Choose again');

  await expect(
    app.getText('Moves the files to Other. You can undo it.'),
  ).toBeVisible();
});
