import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from '../support/browser/fixtures';
import {
  answerDirectoryDialog,
  startWindowManager,
} from '../support/browser/systemDialog';
import { buildJpeg } from '../support/media/jpeg';

const MODIFIED_AT = new Date('2021-06-15T12:00:00Z');
const NEW_NAMES = {
  'IMG_20170113_145833.jpg': '20170113_145833.jpg',
  'DSC-1234.JPG': '20190502_101112_DSC-1234.jpg',
  '20200101_120000.JPG': '20200101_120000.jpg',
  'clip.mp4': '20210615_140000_clip.mp4',
};

function readDirectory(path) {
  return Object.fromEntries(
    readdirSync(path).map((name) => [
      name,
      {
        content: readFileSync(join(path, name), 'hex'),
        modifiedAt: statSync(join(path, name)).mtimeMs,
      },
    ]),
  );
}

let windowManager, sourcePath, targetPath, originalFiles, renamedFiles;

test.use({ headless: false });
// The tests share one display and its keyboard focus.
test.describe.configure({ mode: 'default' });

test.beforeAll(() => {
  windowManager = startWindowManager();
});
test.afterAll(() => windowManager.kill());

test.beforeEach(async ({ app }) => {
  sourcePath = mkdtempSync(join(tmpdir(), 'daymark-source-'));
  targetPath = mkdtempSync(join(tmpdir(), 'daymark-target-'));
  Object.keys(NEW_NAMES).forEach((name, index) => {
    writeFileSync(
      join(sourcePath, name),
      buildJpeg({ original: '2019:05:02 10:11:12', subSecond: String(index) }),
    );
    utimesSync(join(sourcePath, name), MODIFIED_AT, MODIFIED_AT);
  });
  originalFiles = readDirectory(sourcePath);
  renamedFiles = Object.fromEntries(
    Object.entries(originalFiles).map(([name, file]) => [
      NEW_NAMES[name],
      file,
    ]),
  );

  await app.pressButton('Choose folder');
  await answerDirectoryDialog(sourcePath);
  await app.pressButton('Next');
});

test.afterEach(() => {
  for (const path of [sourcePath, targetPath])
    rmSync(path, { recursive: true });
});

async function chooseTarget(app, mode) {
  await app.selectOption('Mode', mode);
  await app.pressButton('Choose target folder');
  await answerDirectoryDialog(targetPath);
}

test('Overwrite and its undo keep bytes and modification times', async ({
  app,
}) => {
  await app.previewAndRun();
  expect(readDirectory(sourcePath)).toEqual(renamedFiles);

  await app.undoBatch();
  expect(readDirectory(sourcePath)).toEqual(originalFiles);
});

test('Move and its undo keep bytes and modification times', async ({ app }) => {
  await chooseTarget(app, 'Move');
  await app.previewAndRun();
  expect([readDirectory(sourcePath), readDirectory(targetPath)]).toEqual([
    {},
    renamedFiles,
  ]);

  await app.undoBatch();
  expect([readDirectory(sourcePath), readDirectory(targetPath)]).toEqual([
    originalFiles,
    {},
  ]);
});

test('Copy writes the same bytes and keeps the originals', async ({ app }) => {
  const listContents = (files) =>
    Object.entries(files)
      .map(([name, { content }]) => [name, content])
      .sort();

  await chooseTarget(app, 'Copy');
  await app.previewAndRun();

  expect(listContents(readDirectory(targetPath))).toEqual(
    listContents(renamedFiles),
  );
  expect(readDirectory(sourcePath)).toEqual(originalFiles);
});
