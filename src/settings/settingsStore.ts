import { createMutex } from '@/lib/task';
import { DEFAULT_OPTIONS } from '@/rename/domain/defaultOptions';
import type { Settings, SettingsStore } from './types';

/** The value is a JSON object. A new field needs only a default. */
const STORAGE_KEY = 'daymark.settings.v1';

const DEFAULT_SETTINGS: Settings = {
  defaultMode: DEFAULT_OPTIONS.mode,
  defaultFormat: DEFAULT_OPTIONS.format,
  defaultYearDigits: DEFAULT_OPTIONS.yearDigits,
  skipAlreadyDated: DEFAULT_OPTIONS.skipAlreadyDated,
  lastDirectory: null,
};

interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  const runExclusively = createMutex();

  async function loadSettings(): Promise<Settings> {
    const json = (await storage.getItem(STORAGE_KEY)) ?? '{}';
    return { ...DEFAULT_SETTINGS, ...(JSON.parse(json) as Partial<Settings>) };
  }

  return {
    loadSettings,
    updateSettings: (changes) =>
      runExclusively(async () => {
        const settings = { ...(await loadSettings()), ...changes };
        await storage.setItem(STORAGE_KEY, JSON.stringify(settings));
        return settings;
      }),
  };
}
