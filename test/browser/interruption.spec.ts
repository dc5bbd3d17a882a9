import { CAMERA } from '../support/browser/appDriver';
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
