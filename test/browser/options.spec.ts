import { createPhotoContent, SORTED } from '../support/browser/appDriver';
import { expect, test } from '../support/browser/fixtures';

const PHOTO = {
  'beach_20170113_145833.jpg': createPhotoContent('2019:05:02 10:11:12'),
};
const EXIF_FIRST_NAME = '20190502_101112_beach_20170113_145833.jpg';

async function savePreset(app, name) {
  await app.pressButton('Save as preset');
  await app.fillField('Preset name', name);
  await app.pressButton('Save');
}

async function restartAtOptions(app) {
  await app.page.reload();
  await app.pressButton('Open last folder Camera');
  await app.pressButton('Next');
}

test.beforeEach(({ app }) => app.openOptions(PHOTO));

test('dragging reorders the date sources', async ({ app, page }) => {
  const handle = await page.getByTestId('drag-handle-exif').boundingBox();
  await page.mouse.move(handle.x + 20, handle.y + 20);
  await page.mouse.down();
  await page.mouse.move(handle.x + 20, handle.y - handle.height, { steps: 10 });
  await page.mouse.up();

  await expect(app.getText(EXIF_FIRST_NAME)).toBeVisible();
});

test('the keyboard reorders the date sources and keeps the focus', async ({
  app,
}) => {
  await app.getControl('button', 'Move EXIF up').press('Enter');

  await expect(app.getText(EXIF_FIRST_NAME)).toBeVisible();
  await expect(app.getControl('button', 'Move EXIF down')).toBeFocused();
});

test('the space bar switches the original name off', async ({ app }) => {
  await app.getControl('switch', 'Keep original name').press('Space');

  await expect(app.getText('20170113_145833.jpg')).toBeVisible();
});

test('the keyboard chooses the mode', async ({ app, page }) => {
  await app.getControl('combobox', 'Mode').press('Enter');
  await app.getControl('radio', 'Move').waitFor();
  await expect(async () => {
    await page.keyboard.press('Tab');
    expect(await page.locator(':focus').textContent()).toBe('Move');
  }).toPass({ intervals: [50], timeout: 5000 });
  await page.keyboard.press('Enter');

  await expect(app.getControl('combobox', 'Mode')).toContainText('Move');
});

test('a tapped token is inserted at the caret', async ({ app, page }) => {
  await app.getControl('radio', 'Custom').click();
  await app.fillField('Pattern', 'yyyy--dd');
  for (let count = 0; count < 3; count += 1)
    await page.keyboard.press('ArrowLeft');
  await app.pressButton('Insert MM month');

  await expect(app.getControl('textbox', 'Pattern')).toHaveValue('yyyy-MM-dd');
});

test('the real time of one photo fills in the offset', async ({ app }) => {
  await app.pressButton('Set from one photo');
  await app.fillField('When it was really taken', '14/1/2017 4:58 pm');
  await app.pressButton('Use this offset');

  await expect(app.getControl('textbox', 'Hours')).toHaveValue('2');
  await expect(app.getText('20170114_165833_beach.jpg')).toBeVisible();
});

test('the offset returns to zero after a run', async ({ app }) => {
  await app.fillField('Days', '-3');
  await app.previewAndRun();
  await app.pressButton('Done');
  await app.pressButton('Open last folder Camera');
  await app.pressButton('Next');

  await expect(app.getControl('textbox', 'Days')).toHaveValue('0');
});

test('default settings apply after a restart', async ({ app }) => {
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.pressButton('Settings');
  await app.getControl('radio', 'Long').click();
  await expect(app.getControl('radio', 'Long')).toBeChecked();

  await restartAtOptions(app);

  await expect(app.getText('2017-01-13 14h58m33_beach.jpg')).toBeVisible();
});

test('an updated preset applies after a restart', async ({ app }) => {
  await savePreset(app, "Rome'); --");
  await app.getControl('button', 'Update preset').waitFor();
  await app.fillField('Suffix', '_Rome');
  await app.pressButton('Update preset');
  await app.getText('Preset updated.').waitFor();

  await restartAtOptions(app);
  await app.selectOption('Preset', "Rome'); --");

  await expect(app.getText('20170113_145833_beach_Rome.jpg')).toBeVisible();
});

test('a duplicate preset name gets a message', async ({ app }) => {
  await savePreset(app, 'Rome');
  await savePreset(app, ' rome ');

  await expect(
    app.getText('A preset with this name already exists.'),
  ).toBeVisible();
});

test('a preset can be deleted', async ({ app }) => {
  await savePreset(app, 'Rome');
  await app.pressButton('Delete preset');
  await app.pressButton('Delete');

  await expect(app.getControl('combobox', 'Preset')).toHaveCount(0);
});

test('a preset with an expired target gets a message', async ({ app }) => {
  await app.chooseTarget('Copy');
  await savePreset(app, 'Backup');
  await app.getControl('button', 'Update preset').waitFor();
  await app.storage.removeDirectory(SORTED);

  await restartAtOptions(app);
  await app.selectOption('Preset', 'Backup');

  await expect(
    app.getText('Folder access expired, choose it again.'),
  ).toBeVisible();
  await expect(app.getControl('button', 'Next')).toBeDisabled();
});
