import * as fc from 'fast-check';
import { getNameKey } from '@/files/fileName';

/** Few parts, so that old names, new names and existing names often collide. */
const fileName = fc
  .tuple(
    fc.constantFrom('', 'IMG_', 'VID_', 'café '),
    fc.constantFrom(
      '20170113_145833',
      '20170113_145834',
      '2017-01-13 14h58m33',
      'DSC1',
    ),
    fc.constantFrom('', '_1'),
    fc.constantFrom('.jpg', '.JPG', '.mp4', '.txt'),
  )
  .map((parts) => parts.join(''));

export const randomDirectories = fc.record({
  files: fc.uniqueArray(fileName, {
    selector: getNameKey,
    minLength: 1,
    maxLength: 8,
  }),
  targetFiles: fc.uniqueArray(fileName, { selector: getNameKey, maxLength: 8 }),
});
