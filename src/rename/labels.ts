import type { StatusLabel } from '@/design-system/tones';
import type {
  DateFormat,
  DateSource,
  PlanStatus,
  PlanWarning,
  RenameMode,
  YearDigits,
} from './types';

export const SOURCE_LABELS: Record<
  DateSource,
  { label: string; description: string; noun: string }
> = {
  filename: {
    label: 'File name',
    description: 'A date already in the name',
    noun: 'file name',
  },
  exif: { label: 'EXIF', description: 'Written by the camera', noun: 'EXIF' },
  modified: {
    label: 'Modified',
    description: 'When it was last saved',
    noun: 'modified date',
  },
};

export const MODE_LABELS: Record<
  RenameMode,
  { label: string; description: string; participle: string; activity: string }
> = {
  overwrite: {
    label: 'Overwrite',
    description: 'Renames in place. No file is replaced.',
    participle: 'renamed',
    activity: 'Renaming',
  },
  copy: {
    label: 'Copy',
    description:
      'Makes renamed copies in another folder. The originals stay as they are.',
    participle: 'copied',
    activity: 'Copying',
  },
  move: {
    label: 'Move',
    description: 'Renames the files and moves them to another folder.',
    participle: 'moved',
    activity: 'Moving',
  },
};

export const PLAN_STATUS_LABELS: Record<PlanStatus, StatusLabel> = {
  ready: { label: 'Ready', tone: 'good' },
  conflict: { label: 'Conflict', tone: 'caution' },
  unchanged: { label: 'Unchanged', tone: 'quiet' },
  no_date: { label: 'No date found', tone: 'note' },
  invalid: { label: 'Invalid', tone: 'danger' },
};

export const WARNING_LABELS: Record<
  PlanWarning,
  StatusLabel & { explanation: string }
> = {
  future_date: {
    label: 'In the future',
    tone: 'caution',
    explanation:
      'A date in the future usually means that the camera’s clock was wrong.',
  },
  clustered_mtime: {
    label: 'Copied together',
    tone: 'caution',
    explanation:
      'Many files were saved within one minute. That is probably when they were copied, not taken.',
  },
};

export const MODE_CHOICES = (['overwrite', 'copy', 'move'] as const).map(
  (value) => ({
    value,
    label: MODE_LABELS[value].label,
  }),
);

export const FORMAT_CHOICES: { value: DateFormat; label: string }[] = [
  { value: 'short', label: 'Short' },
  { value: 'long', label: 'Long' },
  { value: 'custom', label: 'Custom' },
];

export const YEAR_CHOICES: { value: YearDigits; label: string }[] = [
  { value: 4, label: '4 digits' },
  { value: 2, label: '2 digits' },
];
