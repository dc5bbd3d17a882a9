import { CAMERA, createPhotoContent } from './appDriver';
import { pauseMovesAfter, resumeMoves } from './pauseMoves';

const FILES = {
  'DSC-1234.jpg': createPhotoContent('2019:05:02 10:11:12'),
  'IMG_20170113_145833.jpg': createPhotoContent('2017:01:13 14:58:33'),
  'VID_20170113_145833.jpg': 'unreadable',
  'VID_20180704_201500.mp4': 'video',
  'IMG_20980101_120000.jpg': 'future',
  'PXL_20230404_231500123.jpg': createPhotoContent('2023:04:05 08:15:00'),
  [`${'w'.repeat(176)}.jpg`]: createPhotoContent('2016:05:02 10:11:12'),
  [`${'x'.repeat(196)}.jpg`]: 'too long',
  'notes.txt': 'text',
};

/** Visits every screen, sheet and notable state, and calls `inspectScreen(name)` on each. */
export async function visitEveryScreen(app, inspectScreen) {
  const { page, pressButton } = app;
  async function inspectWhenShown(name, text) {
    await app.getText(text).first().scrollIntoViewIfNeeded();
    await page.waitForFunction(() =>
      document
        .getAnimations()
        .every(({ playState }) => playState !== 'running'),
    );
    await inspectScreen(name);
  }
  async function inspectSheet(name, buttonName, title) {
    await pressButton(buttonName);
    await inspectWhenShown(name, title);
    await pressButton('Close');
  }

  await inspectWhenShown('home', 'Daymark');
  await pressButton('History');
  await inspectWhenShown('history-empty', 'No renames yet.');
  await pressButton('Back');
  await pressButton('Settings');
  await inspectWhenShown('settings', 'Default mode');
  await inspectSheet('settings-clear', 'Clear history', 'Clear history?');
  await pressButton('Back');

  await app.openDirectory({});
  await inspectWhenShown(
    'selection-empty',
    'No photos or videos in this folder.',
  );
  await app.openDirectory(FILES, 'Choose another folder');
  await inspectWhenShown('selection', 'DSC-1234.jpg');

  await pressButton('Next');
  await inspectWhenShown('options', '20190502_101112_DSC-1234.jpg');
  await pressButton('Save as preset');
  await pressButton('Save');
  await inspectWhenShown('preset-sheet', 'Enter a name.');
  await app.fillField('Preset name', 'Holiday');
  await pressButton('Save');
  await inspectWhenShown('options-preset', 'Update preset');
  await app.getControl('radio', 'Custom').click();
  await inspectWhenShown('options-pattern', 'second');
  await inspectSheet(
    'clock-sheet',
    'Set from one photo',
    'When it was really taken',
  );
  await app.getControl('combobox', 'Mode').click();
  await inspectWhenShown('mode-list', 'Move');
  await page.keyboard.press('Escape');
  await app.chooseTarget('Move');
  await inspectWhenShown('options-mode', 'Sorted');

  await pressButton('Next');
  await inspectWhenShown('preview', '2 Conflict');
  await pressButton('2 Conflict');
  await inspectSheet('details', /^IMG_2017/, 'Used');

  await app.storage.removeFile(CAMERA, 'VID_20180704_201500.mp4');
  await pauseMovesAfter(page, 9);
  await pressButton('Run');
  await inspectWhenShown('progress', /^[1-5]$/);
  await resumeMoves(page);
  await inspectWhenShown('result', '6 files moved');
  await inspectSheet('undo-sheet', 'Undo this batch', 'Restore the old names?');

  await pressButton('Done');
  await pressButton('History');
  await inspectWhenShown('history', 'Completed');
  await pressButton(/Completed/);
  await inspectWhenShown('batch', 'Undo this batch');
  await app.undoBatch();
  await inspectWhenShown('result-undo', '6 files restored');

  await pressButton('Done');
  await app.storage.removeDirectory(CAMERA);
  await pressButton('Open last folder Camera');
  await inspectWhenShown('home-expired', 'Choose again');
}
