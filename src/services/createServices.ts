import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabase } from '@/database/openDatabase';
import type { Connection } from '@/database/types';
import type { FileServices } from '@/files/types';
import { createSqliteHistoryStore } from '@/history/sqliteHistoryStore';
import { createSqlitePresetStore } from '@/presets/sqlitePresetStore';
import { createBatchEngine } from '@/rename/domain/batch/batchEngine';
import { createSettingsStore } from '@/settings/settingsStore';
import type { AppServices } from './types';

export async function createServices(
  { fileStore, directoryPicker }: FileServices,
  connection: Connection,
): Promise<AppServices> {
  const database = await openDatabase(connection);
  const historyStore = createSqliteHistoryStore(database);
  return {
    fileStore,
    directoryPicker,
    historyStore,
    batchEngine: createBatchEngine({
      fileStore,
      historyStore,
      createId: randomUUID,
    }),
    presetStore: createSqlitePresetStore(database, randomUUID),
    settingsStore: createSettingsStore(AsyncStorage),
  };
}
