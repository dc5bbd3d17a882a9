import { useState } from 'react';
import { Button } from '@/components/Button';
import { Hint } from '@/components/Hint';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { SelectField } from '@/components/SelectField';
import { usePresets } from '../hooks/usePresets';
import type { PresetOptions } from '../types';
import { PresetActions } from './PresetActions';
import { SavePresetSheet } from './SavePresetSheet';

interface Props {
  options: PresetOptions;
  canSave: boolean;
  onApply: (options: PresetOptions) => void;
}

export function PresetSection({ options, canSave, onApply }: Props) {
  const { data: presets = [], isError, refetch } = usePresets();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedPreset = presets.find(({ id }) => id === selectedId);

  function applyPreset(presetId: string) {
    const preset = presets.find(({ id }) => id === presetId);
    if (preset) onApply(preset.options);
    setSelectedId(presetId);
  }

  function handleSaved(presetId: string) {
    setSelectedId(presetId);
    setIsSheetOpen(false);
  }

  return (
    <Section title="Preset">
      {isError && (
        <Notice
          tone="danger"
          message="Could not load your presets."
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      {presets.length > 0 && (
        <SelectField
          label="Preset"
          placeholder="Choose a preset"
          choices={presets.map(({ id, name }) => ({ value: id, label: name }))}
          value={selectedId}
          onChange={applyPreset}
        />
      )}
      <Hint>
        {canSave
          ? 'Keep these options for next time.'
          : 'Complete the options below to save them.'}
      </Hint>
      {selectedPreset && (
        <PresetActions
          key={selectedId}
          preset={selectedPreset}
          options={options}
          canSave={canSave}
        />
      )}
      <Button
        label="Save as preset"
        variant="secondary"
        isDisabled={!canSave}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SavePresetSheet
          options={options}
          onSaved={handleSaved}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
