import { insertRow } from '@/database/insertRow';
import { decodeTarget, encodeTarget } from '@/database/targetColumns';
import type { Connection, Database } from '@/database/types';
import { getNameKey } from '@/files/fileName';
import { AppError } from '@/lib/appError';
import { normalizePresetName } from './presetName';
import type { Preset, PresetOptions, PresetStore } from './types';

type PresetRow = ReturnType<typeof encodePreset>;

function encodePreset({ options, ...fields }: Preset) {
  return {
    ...fields,
    sourceOrder: JSON.stringify(options.sourceOrder),
    sourcesEnabled: JSON.stringify(options.sourcesEnabled),
    format: options.format,
    customPattern: options.customPattern,
    yearDigits: options.yearDigits,
    prefix: options.prefix,
    suffix: options.suffix,
    keepOriginalName: Number(options.keepOriginalName),
    offsetSeconds: options.offsetSeconds,
    mode: options.mode,
    ...encodeTarget(options),
  };
}

function decodePreset(row: PresetRow): Preset {
  const {
    id,
    name,
    createdAt,
    updatedAt,
    targetFolderUri,
    targetFolderName,
    ...options
  } = row;
  return {
    id,
    name,
    createdAt,
    updatedAt,
    options: {
      ...options,
      sourceOrder: JSON.parse(row.sourceOrder) as PresetOptions['sourceOrder'],
      sourcesEnabled: JSON.parse(
        row.sourcesEnabled,
      ) as PresetOptions['sourcesEnabled'],
      keepOriginalName: row.keepOriginalName === 1,
      targetDirectory: decodeTarget({ targetFolderUri, targetFolderName }),
    },
  };
}

function deleteRow(connection: Connection, presetId: string) {
  return connection.runAsync('DELETE FROM presets WHERE id = ?', [presetId]);
}

export function createSqlitePresetStore(
  database: Database,
  createId: () => string,
): PresetStore {
  async function listPresets() {
    const rows = await database.selectRows<PresetRow>(
      'SELECT * FROM presets ORDER BY name COLLATE NOCASE',
    );
    return rows.map(decodePreset);
  }

  return {
    listPresets,

    async savePreset({ id = createId(), name: typedName, options }) {
      const name = normalizePresetName(typedName);
      const presets = await listPresets();
      if (
        presets.some(
          (preset) =>
            preset.id !== id && getNameKey(preset.name) === getNameKey(name),
        )
      ) {
        throw new AppError('preset_name_taken', `name "${name}" is in use`);
      }

      const updatedAt = Date.now();
      const createdAt =
        presets.find((preset) => preset.id === id)?.createdAt ?? updatedAt;
      await database.runTransaction(async (connection) => {
        await deleteRow(connection, id);
        await insertRow(
          connection,
          'presets',
          encodePreset({ id, name, options, createdAt, updatedAt }),
        );
      });
      return id;
    },

    deletePreset: (presetId) =>
      database.runTransaction((connection) => deleteRow(connection, presetId)),
  };
}
