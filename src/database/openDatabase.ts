import { createMutex } from '@/lib/task';
import { MIGRATIONS } from './migrations';
import type { Connection, Database } from './types';

/** Migrates `connection` to the current schema and serializes access to it. */
export async function openDatabase(connection: Connection): Promise<Database> {
  // `withTransactionAsync` includes every query that runs while it is open.
  const runExclusively = createMutex();
  const database: Database = {
    selectRows: (sql, parameters = []) =>
      runExclusively(() => connection.getAllAsync(sql, parameters)),
    runTransaction: (task) =>
      runExclusively(() =>
        connection.withTransactionAsync(async () => {
          await task(connection);
        }),
      ),
  };

  // Larger pages and in-memory statement journals reduce the writes per batch.
  await connection.execAsync(
    'PRAGMA page_size = 32768; PRAGMA temp_store = MEMORY;',
  );

  const [pragma] = await database.selectRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  for (const [version, sql] of MIGRATIONS.entries()) {
    if (version < (pragma?.user_version ?? 0)) continue;
    await database.runTransaction(() =>
      connection.execAsync(`${sql} PRAGMA user_version = ${version + 1};`),
    );
  }
  return database;
}
