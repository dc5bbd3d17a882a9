import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { Hint } from '@/components/Hint';
import { LinkRow } from '@/components/LinkRow';
import { Section } from '@/components/Section';
import { SelectField } from '@/components/SelectField';
import { getErrorMessage } from '@/lib/errorMessages';
import { usePickTarget } from '@/rename/hooks/usePickTarget';
import { updateOptions, useRenameFlow } from '@/rename/hooks/useRenameFlow';
import { MODE_CHOICES, MODE_LABELS } from '@/rename/labels';

interface Props {
  targetAccessError: string | null;
}

export function ModeSection({ targetAccessError }: Props) {
  const options = useRenameFlow((flow) => flow.options);
  const pickTarget = usePickTarget();

  return (
    <Section title="Mode">
      <SelectField
        label="Mode"
        choices={MODE_CHOICES}
        value={options.mode}
        onChange={(mode) => updateOptions({ mode })}
      />
      <Hint>{MODE_LABELS[options.mode].description}</Hint>
      {options.mode !== 'overwrite' && (
        <>
          <Card>
            <LinkRow
              icon="folder-outline"
              label="Choose target folder"
              description={options.targetDirectory?.name ?? 'None chosen yet'}
              onPress={pickTarget.mutate}
            />
          </Card>
          <FieldError
            message={
              pickTarget.error
                ? getErrorMessage(pickTarget.error)
                : targetAccessError
            }
          />
        </>
      )}
    </Section>
  );
}
