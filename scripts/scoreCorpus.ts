/**
 * Scores both date parsers on a corpus directory that contains `filenames.tsv`
 * and `photos/expected.tsv`. Exits with 1 when any answer is wrong.
 */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readExifDate } from '@/dates/exif/readExifDate';
import {
  formatIsoTime,
  getNameDateLabel,
  readLabelledRows,
} from '../test/support/corpus';

async function getExifDateLabel(path: string) {
  const bytes = readFileSync(path);
  const exifDate = await readExifDate(
    async (offset, length) => bytes.subarray(offset, offset + length),
    bytes.length,
  );
  return formatIsoTime(exifDate?.wallClock);
}

async function printScore(
  title: string,
  tablePath: string,
  getLabel: (name: string) => string | Promise<string>,
) {
  const rows = readLabelledRows(tablePath);
  let correctCount = 0;
  let falseDateCount = 0;
  for (const { name, expected } of rows) {
    const actual = await getLabel(name);
    if (actual === expected) {
      correctCount += 1;
      continue;
    }
    if (expected === 'none') falseDateCount += 1;
    console.log(`  ${name}: expected ${expected}, actual ${actual}`);
    process.exitCode = 1;
  }
  console.log(
    `${title}: ${correctCount}/${rows.length} correct, ${falseDateCount} false dates`,
  );
}

async function scoreCorpus(corpusDirectory: string) {
  const photoDirectory = join(corpusDirectory, 'photos');
  await printScore(
    'Names',
    join(corpusDirectory, 'filenames.tsv'),
    getNameDateLabel,
  );
  await printScore('EXIF', join(photoDirectory, 'expected.tsv'), (name) =>
    getExifDateLabel(join(photoDirectory, name)),
  );
}

if (process.argv[2]) {
  scoreCorpus(process.argv[2]);
} else {
  console.error('Usage: npm run score:corpus -- <corpus directory>');
  process.exitCode = 2;
}
