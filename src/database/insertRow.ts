import type { Connection, SqlValue } from './types';

/** `table` and the keys of `row` are identifiers; only its values may be user text. */
export function insertRow(
  connection: Connection,
  table: string,
  row: Record<string, SqlValue>,
) {
  const columns = Object.keys(row);
  return connection.runAsync(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    Object.values(row),
  );
}
