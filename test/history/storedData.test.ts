import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { openDatabase } from '@/database/openDatabase';
import { createSqliteHistoryStore } from '@/history/sqliteHistoryStore';
import { createSqlitePresetStore } from '@/presets/sqlitePresetStore';
import { createBatchEngine } from '@/rename/domain/batch/batchEngine';
import { createSettingsStore } from '@/settings/settingsStore';
import { createSqlConnection } from '../support/sqlConnection';
import { createStorageFixture } from '../support/storageFixture';

/** The fixtures were written by release 1.0.0 and must never be regenerated. */
const readFixture = (name) =>
  readFileSync(join(__dirname, '../fixtures/release-1.0.0', name));

async function openStoredDatabase() {
  return openDatabase(
    await createSqlConnection(gunzipSync(readFixture('daymark.db.gz'))),
  );
}

describe('data stored by release 1.0.0', () => {
  it('lists its batches', async () => {
    const batches = await createSqliteHistoryStore(
      await openStoredDatabase(),
    ).listBatches();

    expect(batches).toMatchObject([
      {
        mode: 'move',
        status: 'running',
        pendingOperation: 'run',
        targetDirectory: { name: 'Sorted' },
      },
      {
        mode: 'overwrite',
        status: 'completed',
        countDone: 1,
        countSkipped: 1,
        countFailed: 1,
        undoable: true,
      },
    ]);
  });

  it('recovers its crashed batch and undoes both batches', async () => {
    const { source, target, createFileStore } = createStorageFixture('memory');
    target.writeFile(
      '2017-01-13 14h58m33.jpg',
      'content of IMG_20170113_145833.jpg',
    );
    const historyStore = createSqliteHistoryStore(await openStoredDatabase());
    const engine = createBatchEngine({
      fileStore: createFileStore(),
      historyStore,
    });

    for (const { id } of await historyStore.listBatches())
      await engine.undoBatch(id);

    expect(source.listFileNames()).toEqual(['IMG_20170113_145833.jpg']);
  });

  it('lists its preset', async () => {
    const [preset] = await createSqlitePresetStore(
      await openStoredDatabase(),
    ).listPresets();

    expect(preset.name).toBe('Rome ’24');
    expect(preset.options).toEqual({
      sourceOrder: ['exif', 'filename', 'modified'],
      sourcesEnabled: { filename: true, exif: true, modified: false },
      format: 'custom',
      customPattern: 'yy+MM+dd',
      yearDigits: 2,
      prefix: 'Trip_',
      suffix: '_Rome',
      keepOriginalName: false,
      offsetSeconds: -3600,
      mode: 'copy',
      targetDirectory: { uri: 'memory://Sorted', name: 'Sorted' },
    });
  });

  it('loads its settings', async () => {
    const storedValues = JSON.parse(readFixture('asyncStorage.json'));

    const settings = await createSettingsStore({
      getItem: async (key) => storedValues[key],
    }).loadSettings();

    expect(settings).toEqual({
      defaultMode: 'move',
      defaultFormat: 'long',
      defaultYearDigits: 2,
      skipAlreadyDated: true,
      lastDirectory: { uri: 'memory://Camera', name: 'Camera' },
    });
  });
});

it('clears every batch but no preset', async () => {
  const database = await openStoredDatabase();

  await createSqliteHistoryStore(database).clearHistory();

  expect(
    await database.selectRows(
      'SELECT id FROM batches UNION SELECT id FROM batchItems',
    ),
  ).toEqual([]);
  expect(await createSqlitePresetStore(database).listPresets()).toHaveLength(1);
});
