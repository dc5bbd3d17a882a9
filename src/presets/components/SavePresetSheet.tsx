import { useState } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { getErrorMessage } from '@/lib/errorMessages';
import { useSavePreset } from '../hooks/useSavePreset';
import { validatePresetName } from '../presetName';
import type { PresetOptions } from '../types';

interface Props {
  options: PresetOptions;
  onSaved: (presetId: string) => void;
  onClose: () => void;
}

export function SavePresetSheet({ options, onSaved, onClose }: Props) {
  // Null until the user types or submits, so an empty form shows no error.
  const [typedName, setTypedName] = useState<string | null>(null);
  const savePreset = useSavePreset();
  const name = typedName ?? '';
  const nameError = validatePresetName(name);
  const saveError = savePreset.error && getErrorMessage(savePreset.error);

  function handleChange(text: string) {
    setTypedName(text);
    savePreset.reset();
  }

  function handleSubmit() {
    setTypedName(name);
    if (!nameError && !savePreset.isPending)
      savePreset.mutate({ name, options }, { onSuccess: onSaved });
  }

  return (
    <Sheet title="New preset" onClose={onClose}>
      <TextField
        autoFocus
        label="Preset name"
        autoCapitalize="sentences"
        value={name}
        error={typedName === null ? null : (nameError ?? saveError)}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
      />
      <Button label="Save" onPress={handleSubmit} />
    </Sheet>
  );
}
