import type { PlanRow } from '@/rename/types';
import { isRunnable } from './planRules';
import { MAX_UTC_OFFSET } from './timeZones';

const MIN_CLUSTER_SIZE = 5;
const CLUSTER_WINDOW_MS = 60_000;

function markClusters(rows: PlanRow[]): void {
  const sortedRows = rows
    .filter((row) => row.sourceDate?.source === 'modified')
    .sort((left, right) => left.file.modifiedAt - right.file.modifiedAt);

  sortedRows.forEach((firstRow, index) => {
    const lastRow = sortedRows[index + MIN_CLUSTER_SIZE - 1];
    if (
      !lastRow ||
      lastRow.file.modifiedAt - firstRow.file.modifiedAt > CLUSTER_WINDOW_MS
    )
      return;
    for (const row of sortedRows.slice(index, index + MIN_CLUSTER_SIZE)) {
      row.warning = 'clustered_mtime';
    }
  });
}

/** Sets `warning` on the runnable rows. `now` is Unix time in milliseconds. */
export function markWarnings(rows: readonly PlanRow[], now: number): void {
  const runnableRows = rows.filter((row) => isRunnable(row.status));
  markClusters(runnableRows);

  // A later wall-clock time is in the future in every time zone.
  const latestPossibleTime = now / 1000 + MAX_UTC_OFFSET;
  for (const row of runnableRows) {
    if ((row.dateUsed ?? 0) > latestPossibleTime) row.warning = 'future_date';
  }
}
