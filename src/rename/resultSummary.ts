import type { ColorToken } from '@/design-system/usePalette';
import type { Batch, BatchOperation } from '@/history/types';
import { formatCount } from '@/lib/format';
import { MODE_LABELS } from './labels';

interface ResultSummary {
  isComplete: boolean;
  title: string;
  message: string;
  counts: { label: string; count: number; color: ColorToken }[];
}

function describeRun({
  status,
  countFailed,
  mode,
  sourceDirectory,
  targetDirectory,
}: Batch): string {
  if (status === 'cancelled')
    return 'You cancelled, so the other files were not touched.';
  if (countFailed > 0)
    return `${formatCount(countFailed, 'file')} could not be ${MODE_LABELS[mode].participle}.`;
  return `All finished in ${(targetDirectory ?? sourceDirectory).name}.`;
}

export function summarizeResult(
  batch: Batch,
  operation: BatchOperation,
): ResultSummary {
  const { countDone, countSkipped, countFailed, countUndone } = batch;
  if (operation === 'undo') {
    return {
      isComplete: countDone === 0,
      title: `${formatCount(countUndone, 'file')} restored`,
      message:
        countDone === 0
          ? 'This batch is undone.'
          : `${formatCount(countDone, 'file was', 'files were')} not restored.`,
      counts: [
        { label: 'Restored', count: countUndone, color: 'good' },
        { label: 'Skipped', count: countDone, color: 'caution' },
      ],
    };
  }
  return {
    isComplete: batch.status === 'completed' && countFailed === 0,
    title: `${formatCount(countDone, 'file')} ${MODE_LABELS[batch.mode].participle}`,
    message: describeRun(batch),
    counts: [
      { label: 'Done', count: countDone, color: 'good' },
      { label: 'Skipped', count: countSkipped, color: 'quiet' },
      { label: 'Failed', count: countFailed, color: 'danger' },
    ],
  };
}
