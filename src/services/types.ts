import type { FileServices } from '@/files/types';
import type { HistoryStore } from '@/history/types';
import type { PresetStore } from '@/presets/types';
import type { BatchEngine } from '@/rename/domain/batch/batchEngine';
import type { SettingsStore } from '@/settings/types';

export interface AppServices extends FileServices {
  batchEngine: BatchEngine;
  historyStore: HistoryStore;
  presetStore: PresetStore;
  settingsStore: SettingsStore;
}
