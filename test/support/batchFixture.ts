import { randomUUID } from 'node:crypto';
import { openDatabase } from '@/database/openDatabase';
import { createSqliteHistoryStore } from '@/history/sqliteHistoryStore';
import { createBatchEngine } from '@/rename/domain/batch/batchEngine';
import { previewDirectory, writeFiles } from './planning';
import { createSqlConnection } from './sqlConnection';
import { createStorageFixture } from './storageFixture';

/** Storage and a database that outlive the app processes that `launchApp` starts. */
export async function createBatchFixture({
  platform = 'memory',
  quirks = {},
  files = [],
  targetFiles = [],
  isCrossVolume = false,
}) {
  const storage = createStorageFixture(platform, quirks);
  const { source, target, grantDirectory } = storage;
  writeFiles(source, files);
  for (const name of targetFiles) target.writeFile(name, `existing ${name}`);
  if (isCrossVolume) target.volumeId = 'card';

  const connection = await createSqlConnection();
  const history = createSqliteHistoryStore(await openDatabase(connection));

  function launchApp(wrap = (boundary, _errorCode?) => boundary) {
    const fileStore = storage.createFileStore(wrap);
    const historyStore = wrap(history, 'history_write_failed');
    return {
      fileStore,
      engine: createBatchEngine({
        fileStore,
        historyStore,
        createId: randomUUID,
      }),
    };
  }

  const app = launchApp();
  const createPreview = (options = {}) =>
    previewDirectory(app.fileStore, grantDirectory(source), {
      targetDirectory: grantDirectory(target),
      ...options,
    });

  return {
    ...storage,
    ...app,
    connection,
    history,
    launchApp,
    createPreview,
    runBatch: async (options = {}, control = {}) =>
      app.engine.runBatch(await createPreview(options), control),
    listErrors: async (batchId) =>
      (await history.listItems(batchId, 'all')).flatMap(
        (item) => item.error ?? [],
      ),
    readState: () => ({
      source: source.readContents(),
      target: target.readContents(),
    }),
  };
}
