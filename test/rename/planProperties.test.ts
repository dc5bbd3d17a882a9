import { join } from 'node:path';
import * as fc from 'fast-check';
import { getNameKey } from '@/files/fileName';
import { DEFAULT_OPTIONS } from '@/rename/domain/defaultOptions';
import { isRunnable } from '@/rename/domain/planRules';
import { validateOptions } from '@/rename/domain/validation';
import { readLabelledRows } from '../support/corpus';
import { getNewNames, planFiles } from '../support/planning';
import { getPropertyParameters } from '../support/propertyTests';

const corpusNames = readLabelledRows(
  join(__dirname, '../fixtures/filenames.tsv'),
).map((row) => row.name);

/** Text that can merge with a date, a time, a UTC marker or a conflict number. */
// prettier-ignore
const FRAGMENTS = [
  '_', '-', ' ', '.', '1', '01', '10', '20', '123', '081500', '20200610', '10-11-12',
  'PM', 'at', 'Z', '_iOS', 'PXL_', 'IMG_', 'Rome', 'e', 'é', '(', '+', '$&',
];
// prettier-ignore
const SORTABLE_PATTERNS = [
  'yyyyMMdd', 'yyyy.MM.dd', 'yyyy_MM_dd', 'yyyy_MM_dd_HH', 'yyyy-MM-dd HH.mm', 'yyyyMMddHHmmss',
  'yyyy-MM-dd_HH-mm-ss', "'PXL_'yyyyMMdd_HHmmss", "yyyyMMdd'T'HHmmss'Z'",
];
const OTHER_PATTERNS = [
  'yy+MM+dd',
  'yyMMdd',
  'dd-MM-yyyy',
  'yyyyddMM',
  'HHmmss_ddMMyy',
  'MMddyyHHmm',
];

const text = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 3 });
const time = fc.oneof(
  fc.constant(new Date('2020-06-10T08:15:00Z')),
  fc.date({
    min: new Date('1990-01-03'),
    max: new Date('2099-12-29'),
    noInvalidDate: true,
  }),
);
const fileName = fc.oneof(
  fc.constantFrom(...corpusNames),
  fc
    .tuple(text, text, fc.constantFrom('.jpg', '.JPG', '.mp4'))
    .map((parts) => parts.join('')),
);
const directoryFiles = fc.uniqueArray(
  fc.record({
    name: fileName,
    exif: fc.option(time.map((date) => date.toISOString())),
    modifiedAt: time.map(Number),
  }),
  { selector: (file) => getNameKey(file.name), maxLength: 40, size: 'max' },
);

function createOptionsArbitrary(overrides = {}) {
  return fc
    .record({
      sourceOrder: fc.shuffledSubarray(DEFAULT_OPTIONS.sourceOrder, {
        minLength: 3,
      }),
      sourcesEnabled: fc.record({
        filename: fc.boolean(),
        exif: fc.boolean(),
        modified: fc.boolean(),
      }),
      format: fc.constantFrom('short', 'long', 'custom'),
      customPattern: fc.constantFrom(...SORTABLE_PATTERNS, ...OTHER_PATTERNS),
      yearDigits: fc.constantFrom(2, 4),
      prefix: text,
      suffix: text,
      keepOriginalName: fc.boolean(),
      ...overrides,
    })
    .filter(
      (options) =>
        !Object.values(
          validateOptions({ ...DEFAULT_OPTIONS, ...options }),
        ).some(Boolean),
    );
}

async function renameFiles(files, options) {
  const newNames = getNewNames(await planFiles(files, options));
  return files.map((file) => ({
    ...file,
    name: newNames[file.name] ?? file.name,
  }));
}

function assertProperty(optionsArbitrary, predicate) {
  return fc.assert(
    fc.asyncProperty(directoryFiles, optionsArbitrary, predicate),
    getPropertyParameters(300),
  );
}

it('changes nothing in a second run', () =>
  assertProperty(createOptionsArbitrary(), async (files, options) => {
    const secondPlan = await planFiles(
      await renameFiles(files, options),
      options,
    );

    const changedRows = secondPlan.rows.filter((row) => isRunnable(row.status));
    expect(changedRows.map((row) => [row.file.name, row.newName])).toEqual([]);
  }));

it('returns to the first name after Short, Long, Short', () =>
  assertProperty(
    createOptionsArbitrary({
      format: fc.constant('short'),
      keepOriginalName: fc.constant(true),
      yearDigits: fc.constant(4),
    }),
    async (files, options) => {
      const shortFiles = await renameFiles(files, options);
      const longFiles = await renameFiles(shortFiles, {
        ...options,
        format: 'long',
      });

      expect(await renameFiles(longFiles, options)).toEqual(shortFiles);
    },
  ));

it('never assigns one name twice, or the name of another file', () =>
  assertProperty(createOptionsArbitrary(), async (files, options) => {
    const { rows } = await planFiles(files, options);

    const addedKeys = rows
      .filter(
        (row) =>
          row.newName && getNameKey(row.newName) !== getNameKey(row.file.name),
      )
      .map((row) => getNameKey(row.newName));
    const allKeys = [
      ...files.map((file) => getNameKey(file.name)),
      ...addedKeys,
    ];
    expect(new Set(allKeys).size).toBe(allKeys.length);
  }));

it('gives new names whose byte order is capture order', () =>
  assertProperty(
    createOptionsArbitrary({
      customPattern: fc.constantFrom(...SORTABLE_PATTERNS),
      yearDigits: fc.constant(4),
      keepOriginalName: fc.constant(false),
    }),
    async (files, options) => {
      const photos = files.filter((file) => /\.jpg$/i.test(file.name));
      const { rows } = await planFiles(photos, { ...options, mode: 'copy' });

      const dates = rows
        .filter((row) => row.newName)
        .sort((left, right) =>
          Buffer.compare(Buffer.from(left.newName), Buffer.from(right.newName)),
        )
        .map((row) => row.dateUsed);
      expect(dates).toEqual([...dates].sort((left, right) => left - right));
    },
  ));
