import type { Directory } from '@/files/types';
import type { DateFormat, RenameMode, YearDigits } from '@/rename/types';

export interface Settings {
  defaultMode: RenameMode;
  defaultFormat: DateFormat;
  defaultYearDigits: YearDigits;
  skipAlreadyDated: boolean;
  lastDirectory: Directory | null;
}

export interface SettingsStore {
  loadSettings(): Promise<Settings>;
  /** Resolves to the settings with `changes` applied. */
  updateSettings(changes: Partial<Settings>): Promise<Settings>;
}
