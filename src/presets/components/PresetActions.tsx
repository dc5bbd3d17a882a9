import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ConfirmButton } from '@/components/ConfirmButton';
import { FieldError } from '@/components/FieldError';
import { Hint } from '@/components/Hint';
import { useDeletePreset } from '../hooks/useDeletePreset';
import { useSavePreset } from '../hooks/useSavePreset';
import type { Preset, PresetOptions } from '../types';

interface Props {
  preset: Preset;
  options: PresetOptions;
  canSave: boolean;
}

export function PresetActions({
  preset: { id, name },
  options,
  canSave,
}: Props) {
  const savePreset = useSavePreset();
  const deletePreset = useDeletePreset();
  const isUpToDate =
    savePreset.isSuccess && savePreset.variables.options === options;

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Update preset"
          variant="secondary"
          className="grow"
          isDisabled={!canSave}
          onPress={() => savePreset.mutate({ id, name, options })}
        />
        <ConfirmButton
          label="Delete preset"
          variant="danger"
          className="grow"
          confirmation={{
            title: 'Delete preset?',
            message: `“${name}” will be deleted. The options on this screen stay as they are.`,
            confirmLabel: 'Delete',
          }}
          onConfirm={() => deletePreset.mutate(id)}
        />
      </View>
      {isUpToDate && (
        <Hint role="status" color="good">
          Preset updated.
        </Hint>
      )}
      {(savePreset.isError || deletePreset.isError) && (
        <FieldError message="Could not change the preset. Please try again." />
      )}
    </>
  );
}
