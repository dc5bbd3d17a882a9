import { Card } from '@/components/Card';
import { Hint } from '@/components/Hint';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import type { OptionErrors } from '@/rename/domain/validation';
import { updateOptions, useRenameFlow } from '@/rename/hooks/useRenameFlow';

interface Props {
  errors: OptionErrors;
}

export function ExtraTextSection({ errors }: Props) {
  const options = useRenameFlow((flow) => flow.options);
  return (
    <Section title="Extra text">
      <TextField
        label="Prefix"
        placeholder="At the start"
        value={options.prefix}
        error={errors.prefix}
        onChangeText={(prefix) => updateOptions({ prefix })}
      />
      {options.prefix !== '' && !errors.prefix && (
        <Hint color="caution">
          These files will not sort by date among files without the same prefix.
        </Hint>
      )}
      <TextField
        label="Suffix"
        placeholder="At the end"
        value={options.suffix}
        error={errors.suffix}
        onChangeText={(suffix) => updateOptions({ suffix })}
      />
      <Card>
        <SwitchRow
          label="Keep original name"
          description="Puts the rest of the old name after the date"
          isOn={options.keepOriginalName}
          onChange={(keepOriginalName) => updateOptions({ keepOriginalName })}
        />
      </Card>
    </Section>
  );
}
