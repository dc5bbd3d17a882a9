import type { Connection, Database } from '@/database/types';
import type { BatchItem, ItemFilter, ItemPage, ItemUpdate } from './types';

/**
 * Items travel to and from SQLite as JSON arrays of at most this many rows,
 * because each statement and each result row has a fixed overhead.
 */
const CHUNK_SIZE = 2000;

const COLUMNS: (keyof BatchItem)[] = [
  'itemIndex',
  'id',
  'originalUri',
  'originalName',
  'newUri',
  'newName',
  'dateUsed',
  'dateSource',
  'status',
  'error',
  'size',
  'modifiedAt',
  'hasNameCollision',
];

const FILTER_CONDITIONS: Record<ItemFilter, string> = {
  all: 'TRUE',
  pending: "status IN ('ready', 'conflict')",
  done: "status = 'done'",
  failed: "status = 'failed'",
  notRestored: "status = 'done' AND error IS NOT NULL",
};

const INSERT_SQL = `
  INSERT INTO batchItems (batchId, ${COLUMNS.join()})
  SELECT ?1, ${COLUMNS.map((column) => `value ->> '$.${column}'`).join()}
  FROM json_each(?2)`;

/** An upsert with CROSS JOIN, because SQLite plans `UPDATE … FROM json_each` in quadratic time. */
const UPDATE_SQL = `
  INSERT INTO batchItems (
    batchId, itemIndex, id, originalUri, originalName, dateSource, size,
    status, error, newUri, newName, modifiedAt, hasNameCollision
  )
  SELECT
    batchId, itemIndex, item.id, originalUri, originalName, dateSource, size,
    value ->> '$.status',
    value ->> '$.error',
    coalesce(value ->> '$.newUri', newUri),
    coalesce(value ->> '$.newName', newName),
    coalesce(value ->> '$.modifiedAt', modifiedAt),
    coalesce(value ->> '$.hasNameCollision', hasNameCollision)
  FROM json_each(?2) CROSS JOIN batchItems AS item
  WHERE batchId = ?1 AND itemIndex = value ->> '$.itemIndex'
  ON CONFLICT DO UPDATE SET
    status = excluded.status,
    error = excluded.error,
    newUri = excluded.newUri,
    newName = excluded.newName,
    modifiedAt = excluded.modifiedAt,
    hasNameCollision = excluded.hasNameCollision`;

async function runInChunks(
  connection: Connection,
  sql: string,
  batchId: string,
  rows: readonly object[],
) {
  for (let start = 0; start < rows.length; start += CHUNK_SIZE) {
    await connection.runAsync(sql, [
      batchId,
      JSON.stringify(rows.slice(start, start + CHUNK_SIZE)),
    ]);
  }
}

export function insertItems(
  connection: Connection,
  batchId: string,
  items: readonly BatchItem[],
) {
  return runInChunks(connection, INSERT_SQL, batchId, items);
}

export function updateItems(
  connection: Connection,
  batchId: string,
  updates: readonly ItemUpdate[],
) {
  return runInChunks(connection, UPDATE_SQL, batchId, updates);
}

export async function selectItemPage(
  database: Database,
  batchId: string,
  filter: ItemFilter,
  { startIndex, limit }: ItemPage,
): Promise<BatchItem[]> {
  const fields = COLUMNS.map((column) => `'${column}', ${column}`).join();
  const [row] = await database.selectRows<{ itemsJson: string }>(
    `SELECT json_group_array(json_object(${fields}) ORDER BY itemIndex) AS itemsJson
     FROM (
       SELECT * FROM batchItems
       WHERE batchId = ? AND itemIndex >= ? AND ${FILTER_CONDITIONS[filter]}
       ORDER BY itemIndex LIMIT ?
     )`,
    [batchId, startIndex, limit],
  );
  return JSON.parse(row?.itemsJson ?? '[]') as BatchItem[];
}

export async function selectAllItems(
  database: Database,
  batchId: string,
  filter: ItemFilter,
): Promise<BatchItem[]> {
  const items: BatchItem[] = [];
  let page: BatchItem[];
  do {
    const startIndex = (items.at(-1)?.itemIndex ?? -1) + 1;
    page = await selectItemPage(database, batchId, filter, {
      startIndex,
      limit: CHUNK_SIZE,
    });
    items.push(...page);
  } while (page.length === CHUNK_SIZE);
  return items;
}
