import { CAMERA, SORTED } from '../support/browser/appDriver';
import { expect, test } from '../support/browser/fixtures';
import {
  pauseMovesAfter,
  resumeMoves,
  waitUntilPaused,
} from '../support/browser/pauseMoves';
import { createCameraNames } from '../support/cameraNames';

async function runHalfOf(app, fileCount) {
  const files = Object.fromEntries(
    createCameraNames(fileCount).map((name) => [name, name]),
  );
  await app.openOptions(files);
  await pauseMovesAfter(app.page, fileCount / 2);
  await app.pressButton('Next');
  await app.pressButton('Run');
  await waitUntilPaused(app.page);
  return files;
}

test('a run of 2,000 files that a reload interrupts can be undone', async ({
  app,
  page,
}) => {
  test.slow();
  const files = await runHalfOf(app, 2000);

  await page.reload();
  await app.pressButton('Review');
  await expect(app.getText('Cancelled')).toBeVisible();
  await app.undoBatch();

  expect(await app.storage.readFiles(CAMERA)).toEqual(files);
});

test('Cancel stops a run, and Result counts what was renamed', async ({
  app,
  page,
}) => {
  await runHalfOf(app, 200);

  await app.pressButton('Cancel');
  await resumeMoves(page);
  await app
    .getText('You cancelled, so the other files were not touched.')
    .waitFor();

  const renamedCount = (await app.listNames()).filter(
    (name) => !name.startsWith('IMG'),
  ).length;
  expect(renamedCount).toBeLessThan(200);
  await expect(app.getText(`${renamedCount} files renamed`)).toBeVisible();
});

test('a Move to a full volume stops once and leaves no partial file', async ({
  app,
  page,
}) => {
  const files = { 'IMG_20170113_145833.jpg': 'photo' };
  await app.openOptions(files);
  await app.chooseTarget('Move');
  // What Chromium does when the target is on another volume that is full.
  await page.evaluate(() => {
    FileSystemFileHandle.prototype.move = async (directory, name) => {
      await directory.getFileHandle(name, { create: true });
      throw new DOMException('', 'InvalidStateError');
    };
    FileSystemWritableFileStream.prototype.write = async function () {
      await this.abort();
      throw new DOMException('', 'QuotaExceededError');
    };
  });

  await app.previewAndRun();

  await expect(app.getText(/The storage is full/)).toHaveCount(1);
  expect(await app.storage.readFiles(CAMERA)).toEqual(files);
  expect(await app.listNames(SORTED)).toEqual([]);
});

test('a covered screen renders none of its rows', async ({ app, page }) => {
  await runHalfOf(app, 200);

  await expect(
    page.getByRole('checkbox', { name: /^IMG_/, includeHidden: true }),
  ).toHaveCount(0);
});
