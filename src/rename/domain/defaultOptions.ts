import type { RenameOptions } from '@/rename/types';

export const DEFAULT_OPTIONS: RenameOptions = {
  sourceOrder: ['filename', 'exif', 'modified'],
  sourcesEnabled: { filename: true, exif: true, modified: true },
  format: 'short',
  customPattern: 'yyyy-MM-dd_HH.mm.ss',
  yearDigits: 4,
  prefix: '',
  suffix: '',
  keepOriginalName: true,
  offsetSeconds: 0,
  mode: 'overwrite',
  targetDirectory: null,
  skipAlreadyDated: false,
};
