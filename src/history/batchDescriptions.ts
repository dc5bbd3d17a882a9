import type { StatusLabel } from '@/design-system/tones';
import { formatNumber } from '@/lib/format';
import { MODE_LABELS, PLAN_STATUS_LABELS } from '@/rename/labels';
import type { Batch, BatchStatus, ItemStatus } from './types';

const FAILED: StatusLabel = { label: 'Failed', tone: 'danger' };
const UNDONE: StatusLabel = { label: 'Undone', tone: 'quiet' };
const UNVERIFIED: StatusLabel = { label: 'Not checked', tone: 'caution' };

export const BATCH_STATUS_LABELS: Record<BatchStatus, StatusLabel> = {
  // History cannot be opened during a run, so `running` here means a crash.
  running: { label: 'Interrupted', tone: 'caution' },
  completed: { label: 'Completed', tone: 'good' },
  cancelled: { label: 'Cancelled', tone: 'caution' },
  failed: FAILED,
  undone: UNDONE,
};

export const ITEM_STATUS_LABELS: Record<ItemStatus, StatusLabel> = {
  ...PLAN_STATUS_LABELS,
  ready: UNVERIFIED,
  conflict: UNVERIFIED,
  done: { label: 'Done', tone: 'good' },
  skipped: { label: 'Skipped', tone: 'quiet' },
  failed: FAILED,
  undone: UNDONE,
};

export function describeBatch({
  sourceDirectory,
  targetDirectory,
  mode,
}: Batch): string {
  const targetText = targetDirectory ? ` to ${targetDirectory.name}` : '';
  return `${sourceDirectory.name} · ${MODE_LABELS[mode].label}${targetText}`;
}

export function describeCounts(batch: Batch): string {
  const counts = {
    done: batch.countDone,
    undone: batch.countUndone,
    skipped: batch.countSkipped,
    failed: batch.countFailed,
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${formatNumber(count)} ${label}`)
    .join(' · ');
}

/** An unverified batch may have renamed files; its undo verifies it first. */
export function canOfferUndo({
  undoable,
  mode,
  pendingOperation,
}: Batch): boolean {
  return undoable || (mode !== 'copy' && pendingOperation !== null);
}
