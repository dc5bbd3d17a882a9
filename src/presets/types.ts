import type { RenameOptions } from '@/rename/types';

/** `skipAlreadyDated` is a setting, so presets leave it alone. */
export type PresetOptions = Omit<RenameOptions, 'skipAlreadyDated'>;

export interface Preset {
  id: string;
  name: string;
  options: PresetOptions;
  /** Unix time in milliseconds. */
  createdAt: number;
  updatedAt: number;
}

/** With `id`, the draft replaces that preset. */
export type PresetDraft = Pick<Preset, 'name' | 'options'> & { id?: string };

export interface PresetStore {
  /** In name order. */
  listPresets(): Promise<Preset[]>;
  /** Resolves to the preset's id. Rejects with `preset_name_taken`. */
  savePreset(draft: PresetDraft): Promise<string>;
  deletePreset(presetId: string): Promise<void>;
}
