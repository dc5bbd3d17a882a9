import { join } from 'node:path';
import * as fc from 'fast-check';
import { findNameDate } from '@/dates/name/findNameDate';
import { createSearchText } from '@/dates/name/searchText';
import { isInSupportedRange } from '@/dates/wallClock';
import { getNameDateLabel, readLabelledRows } from '../support/corpus';
import { getPropertyParameters } from '../support/propertyTests';

/** Real-world name shapes with made-up digits; model-labelled. */
const labelledNames = readLabelledRows(
  join(__dirname, '../fixtures/filenames.tsv'),
);

describe('findNameDate', () => {
  it.each(labelledNames)('reads $name as $expected', ({ name, expected }) => {
    expect(getNameDateLabel(name)).toBe(expected);
  });

  it.each([
    ['2019-05-02 copy of 20170113_145833.jpg', '2019-05-02'],
    ['20171301 then 20170113_145833.jpg', '2017-01-13T14:58:33'],
  ])('takes the leftmost valid date of %s', (name, expected) => {
    expect(getNameDateLabel(name)).toBe(expected);
  });

  it.each([
    ['Näyttökuva 2023-3-6 kello 9.48.17.png', '2023-03-06T09:48:17'],
    ['Photo on 3-24-16 at 7.52 PM #2.jpg', '2016-03-24T19:52:00'],
    ['Дача 12 июня 2015.jpg', '2015-06-12'],
    ['vlcsnap-2020-05-10-20h05m49s123.png', '2020-05-10T20:05:49'],
    ['2020年5月10日 20時05分49秒.png', '2020-05-10T20:05:49'],
    ['map_48.20190612_16.37381904.png', 'none'],
    ['dreamstime_xl_20120816.jpg', 'none'],
    ['Cam_1_1_2020-05-06_10-11-12.jpg', '2020-05-06T10:11:12'],
    ['Trip 20190701-20190714.mp4', '2019-07-01'],
    ['2023-01-09 4.07.31.123 PM.png', '2023-01-09T16:07:31'],
    ['IMG_20230109_040731_PM.jpg', '2023-01-09T16:07:31'],
    ['Gk20150822LmQ.jpg', 'none'],
    ['IMG_2019-1-2.jpg', 'none'],
  ])('reads %s as %s', (name, expected) => {
    expect(getNameDateLabel(name)).toBe(expected);
  });

  it('keeps the day when the time is impossible', () => {
    expect(getNameDateLabel('IMG_20170113_256161.jpg')).toBe('2017-01-13');
  });

  it('reads two-digit years from 90 as the 1990s', () => {
    expect(getNameDateLabel('990525_210009.jpg')).toBe('1999-05-25T21:00:09');
  });

  it.each([
    '20200501_123000_am Strand.jpg',
    '2020-05-01 12h30m00_am Strand.jpg',
  ])('does not take the rest of %s for AM', (name) => {
    expect(getNameDateLabel(name)).toBe('2020-05-01T12:30:00');
  });

  it('returns a valid date or null for random, mutated and truncated names', () => {
    const mutatedName = fc
      .tuple(
        fc.constantFrom(...labelledNames),
        fc.nat(40),
        fc.nat(40),
        fc.string({ maxLength: 3 }),
      )
      .map(
        ([{ name }, index, deleteCount, insertion]) =>
          name.slice(0, index) + insertion + name.slice(index + deleteCount),
      );
    const digitRuns = fc.string({
      unit: fc.constantFrom(...'0121920-_. aT'),
      maxLength: 255,
      size: 'max',
    });

    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), mutatedName, digitRuns),
        (name) => {
          const nameDate = findNameDate(createSearchText(name));
          if (!nameDate) return;
          expect(isInSupportedRange(nameDate.wallClock)).toBe(true);
          expect(nameDate.endIndex).toBeLessThanOrEqual(name.length);
        },
      ),
      getPropertyParameters(3000),
    );
  });
});
