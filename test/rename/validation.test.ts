import { DEFAULT_OPTIONS } from '@/rename/domain/defaultOptions';
import { sortsByDate, validateOptions } from '@/rename/domain/validation';

const withPattern = (customPattern) => ({
  ...DEFAULT_OPTIONS,
  format: 'custom',
  customPattern,
});

it.each([
  'yy+MM+dd',
  "yyyy-MM-dd HH'h'mm",
  '[yyyy](MM).dd x1',
  "yyyyMMdd 'DDR'",
  'yyyy年MM月dd日',
])('accepts the pattern %s', (pattern) => {
  expect(validateOptions(withPattern(pattern)).customPattern).toBeNull();
});

it.each([
  ['yyyy:MM', '“:” is not allowed'],
  ['YYYY-MM-dd', 'Use yyyy for the year, not YYYY.'],
  ['yyyy-MM-DD', 'Use dd for the day, not DD.'],
  ['yyyyMMdd_hhmm', 'Use HH for the hour, not hh.'],
  ['yyyy-MMM-dd', 'Use MM for the month, not MMM.'],
  ['yyyy-MM-dd HH.MM.ss', 'Use mm for the minutes, not MM.'],
  ['yyyy-mm-dd', 'a month (MM)'],
  ['', 'Include a year'],
  ["yyyyMMdd'h", 'not closed'],
  ['.yyyyMMdd', 'cannot start with a dot'],
  ['yyyyMMddaHHmmss', 'random code'],
  [`yyyyMMdd${'_'.repeat(73)}`, 'at most 80'],
])('rejects the pattern "%s"', (pattern, message) => {
  expect(validateOptions(withPattern(pattern)).customPattern).toContain(
    message,
  );
});

it.each([
  ['prefix', { prefix: 'a/b' }, '“/” is not allowed'],
  ['prefix', { prefix: '.a' }, 'cannot start with a dot'],
  ['suffix', { suffix: 'x'.repeat(41) }, 'at most 40'],
  ['targetDirectory', { mode: 'copy' }, 'Choose a target folder'],
  [
    'sources',
    { sourcesEnabled: { filename: false, exif: false, modified: false } },
    'at least one',
  ],
])('reports %s for %j', (field, options, message) => {
  expect(validateOptions({ ...DEFAULT_OPTIONS, ...options })[field]).toContain(
    message,
  );
});

it.each([
  ['yyyy-MM-dd HH.mm', true],
  ['dd-MM-yyyy', false],
  ['yyyyMMdd_mmss', false],
])('sortsByDate(%s) is %s', (pattern, expected) => {
  expect(sortsByDate(withPattern(pattern))).toBe(expected);
});
