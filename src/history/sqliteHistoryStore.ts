import { insertRow } from '@/database/insertRow';
import {
  decodeTarget,
  encodeTarget,
  type TargetColumns,
} from '@/database/targetColumns';
import type { Database } from '@/database/types';
import { AppError } from '@/lib/appError';
import type { RenameOptions } from '@/rename/types';
import {
  insertItems,
  selectAllItems,
  selectItemPage,
  updateItems,
} from './itemQueries';
import type { Batch, HistoryStore } from './types';

interface BatchRow
  extends
    TargetColumns,
    Omit<
      Batch,
      | 'sourceDirectory'
      | 'targetDirectory'
      | 'options'
      | 'undoable'
      | 'needsReview'
    > {
  sourceFolderUri: string;
  sourceFolderName: string;
  optionsJson: string;
  undoable: number;
  needsReview: number;
}

function decodeBatch(row: BatchRow): Batch {
  return {
    id: row.id,
    startedAt: row.startedAt,
    finishedAt: row.finishedAt,
    sourceDirectory: { uri: row.sourceFolderUri, name: row.sourceFolderName },
    targetDirectory: decodeTarget(row),
    mode: row.mode,
    options: JSON.parse(row.optionsJson) as RenameOptions,
    status: row.status,
    countDone: row.countDone,
    countSkipped: row.countSkipped,
    countFailed: row.countFailed,
    countUndone: row.countUndone,
    undoable: row.undoable === 1,
    stopError: row.stopError,
    pendingOperation: row.pendingOperation,
    needsReview: row.needsReview === 1,
  };
}

export function createSqliteHistoryStore(database: Database): HistoryStore {
  const writeHistory: Database['runTransaction'] = (task) =>
    database.runTransaction(task).catch((cause: unknown) => {
      throw new AppError('history_write_failed', 'history transaction failed', {
        cause,
      });
    });

  return {
    async listBatches() {
      const rows = await database.selectRows<BatchRow>(
        'SELECT * FROM batches ORDER BY sequence DESC',
      );
      return rows.map(decodeBatch);
    },

    async getBatch(batchId) {
      const [row] = await database.selectRows<BatchRow>(
        'SELECT * FROM batches WHERE id = ?',
        [batchId],
      );
      if (!row) throw new Error(`no batch has batchId ${batchId}`);
      return decodeBatch(row);
    },

    listItems: (batchId, filter, page) =>
      page
        ? selectItemPage(database, batchId, filter, page)
        : selectAllItems(database, batchId, filter),

    insertBatch: ({ id, startedAt, sourceDirectory, options }, items) =>
      writeHistory(async (connection) => {
        const countFailed = items.filter(
          (item) => item.status === 'failed',
        ).length;
        await insertRow(connection, 'batches', {
          id,
          startedAt,
          sourceFolderUri: sourceDirectory.uri,
          sourceFolderName: sourceDirectory.name,
          ...encodeTarget(options),
          mode: options.mode,
          optionsJson: JSON.stringify(options),
          countSkipped: items.length - countFailed,
          countFailed,
        });
        await insertItems(connection, id, items);
      }),

    updateBatch: (batchId, itemUpdates, state) =>
      writeHistory(async (connection) => {
        await updateItems(connection, batchId, itemUpdates);
        if (!state) return;
        await connection.runAsync(
          `UPDATE batches
           SET status = ?, finishedAt = ?, stopError = ?, pendingOperation = ?, needsReview = ?
           WHERE id = ?`,
          [
            state.status,
            state.finishedAt,
            state.stopError,
            state.pendingOperation,
            Number(state.needsReview),
            batchId,
          ],
        );
      }),

    markReviewed: (batchId) =>
      writeHistory((connection) =>
        connection.runAsync('UPDATE batches SET needsReview = 0 WHERE id = ?', [
          batchId,
        ]),
      ),

    clearHistory: () =>
      writeHistory((connection) =>
        connection.execAsync('DELETE FROM batchItems; DELETE FROM batches;'),
      ),
  };
}
