import { getNameKey } from '@/files/fileName';
import type { HistoryStore } from '@/history/types';
import { getDestinationDirectory } from '../planRules';
import { isSameFile } from './fileIdentity';
import type { Job, Transfer, TransferOutcome } from './types';

/** What later batches did to the names that an undo depends on. */
export interface LaterChanges {
  /** Undoing a later Move by copying gives a file a new modification time. */
  resolveModifiedAt(transfer: Transfer): Promise<number>;
  /** Replaces the outcome's error when undoing a later batch would clear it. */
  explainOutcome(outcome: TransferOutcome): TransferOutcome;
}

export async function readLaterChanges(
  historyStore: HistoryStore,
  undoJob: Job,
): Promise<LaterChanges> {
  const batches = await historyStore.listBatches();
  const laterBatches = batches
    .slice(
      0,
      batches.findIndex(({ id }) => id === undoJob.batchId),
    )
    .filter(({ mode }) => mode !== 'copy');

  const removedKeys = new Set<string>();
  const addedKeys = new Set<string>();
  const restoredTimes = new Map<string, number[]>();
  for (const { id, sourceDirectory, options } of laterBatches) {
    const removesNames = sourceDirectory.uri === undoJob.fromDirectory.uri;
    const addsNames =
      getDestinationDirectory(sourceDirectory, options).uri ===
      undoJob.toDirectory.uri;
    if (!removesNames && !addsNames) continue;

    for (const item of await historyStore.listItems(id, 'all')) {
      const originalKey = getNameKey(item.originalName);
      if (item.status === 'undone' && removesNames) {
        const times = restoredTimes.get(originalKey) ?? [];
        restoredTimes.set(originalKey, [...times, item.modifiedAt]);
      }
      if (item.status !== 'done') continue;
      if (removesNames) removedKeys.add(originalKey);
      if (addsNames && item.newName) addedKeys.add(getNameKey(item.newName));
    }
  }

  return {
    async resolveModifiedAt({ fromName, size, modifiedAt }) {
      const times = restoredTimes.get(getNameKey(fromName)) ?? [];
      if (times.every((time) => time === modifiedAt)) return modifiedAt;

      const file = await undoJob.fileStore.statFile(
        undoJob.fromDirectory,
        fromName,
      );
      return (
        times.find(
          (time) => file && isSameFile(file, { size, modifiedAt: time }),
        ) ?? modifiedAt
      );
    },
    explainOutcome(outcome) {
      const { transfer, error } = outcome;
      const isBlocked =
        error === 'name_taken'
          ? addedKeys.has(getNameKey(transfer.toName))
          : error !== null && removedKeys.has(getNameKey(transfer.fromName));
      return isBlocked ? { ...outcome, error: 'later_batch_pending' } : outcome;
    },
  };
}
