import {
  calculateCorrection,
  parseOffsetField,
  splitOffset,
  sumOffset,
} from '@/rename/domain/offset';

const RECORDED_TIME = Date.UTC(2019, 4, 20, 10, 11, 12) / 1000;

it.each([
  ['', 0],
  ['-', 0],
  [' +12 ', 12],
  ['−5', -5],
  ['9999', 9999],
  ['10000', null],
  ['1.5', null],
  ['1e3', null],
])('parses the offset field "%s" as %s', (text, expected) => {
  expect(parseOffsetField(text)).toBe(expected);
});

it('splits the largest offset into valid fields', () => {
  const offsetText = {
    day: '-9999',
    hour: '-9999',
    minute: '-9999',
    second: '-9999',
  };

  expect(splitOffset(sumOffset(offsetText))).toEqual(offsetText);
});

it.each([
  ['2019-05-20 11:11:13', 3601],
  ['2019/5/20  11:11', 3600],
  ['20.05.2019 9:11', -3600],
  ['May 20, 2019 1:11 PM', 3 * 3600],
  ['2019-05-21', 86_400],
  ['9:11', -3600],
])('turns the real time "%s" into %i seconds', (text, offsetSeconds) => {
  expect(calculateCorrection(RECORDED_TIME, text)).toEqual({
    offsetSeconds,
    error: null,
  });
});

it.each([
  ['03/04/2019 10:00', 'either way round'],
  ['2019-02-30 10:00', 'real date and time'],
  ['2019-05-20 25:00', 'real date and time'],
  ['2099-01-01', 'at most about 28 years'],
])('rejects the real time "%s"', (text, message) => {
  expect(calculateCorrection(RECORDED_TIME, text).error).toContain(message);
});
