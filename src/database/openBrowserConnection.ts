import { AppError } from '@/lib/appError';
import { openConnection } from './openConnection';
import type { Connection } from './types';

/** Long enough for the previous page to release the lock after a reload. */
const LOCK_TIMEOUT_MS = 2000;
/** Chromium terminates a busy worker two seconds after its page has closed. */
const WORKER_EXIT_DELAY_MS = 3000;
const OPEN_TRANSACTION_KEY = 'daymark.openTransaction';

/** Takes a lock until the tab closes, because only one tab can open the database. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(
        'daymark',
        { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) },
        () => {
          resolve();
          return new Promise(() => {});
        },
      )
      .catch((cause: unknown) =>
        reject(
          new AppError('already_open', 'another tab holds the lock', { cause }),
        ),
      );
  });
}

export async function openBrowserConnection(): Promise<Connection> {
  if (!isSecureContext)
    throw new AppError('browser_unsupported', 'isSecureContext is false');
  await acquireTabLock();

  // After a reload during a transaction, the previous page's SQLite worker still
  // locks the database files, and expo-sqlite cannot retry a failed open.
  if (localStorage.getItem(OPEN_TRANSACTION_KEY)) {
    await new Promise((resolve) => setTimeout(resolve, WORKER_EXIT_DELAY_MS));
    localStorage.removeItem(OPEN_TRANSACTION_KEY);
  }

  const connection = await openConnection();
  return {
    execAsync: (sql) => connection.execAsync(sql),
    runAsync: (sql, parameters) => connection.runAsync(sql, parameters),
    getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
    withTransactionAsync(task) {
      localStorage.setItem(OPEN_TRANSACTION_KEY, 'true');
      return connection
        .withTransactionAsync(task)
        .finally(() => localStorage.removeItem(OPEN_TRANSACTION_KEY));
    },
  };
}
