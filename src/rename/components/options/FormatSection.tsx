import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { updateOptions, useRenameFlow } from '@/rename/hooks/useRenameFlow';
import { FORMAT_CHOICES, YEAR_CHOICES } from '@/rename/labels';
import { PatternField } from './PatternField';

interface Props {
  patternError: string | null;
}

export function FormatSection({ patternError }: Props) {
  const options = useRenameFlow((flow) => flow.options);
  return (
    <Section title="Format">
      <SegmentedControl
        label="Format"
        choices={FORMAT_CHOICES}
        value={options.format}
        onChange={(format) => updateOptions({ format })}
      />
      {options.format === 'custom' ? (
        <PatternField error={patternError} />
      ) : (
        <View className="gap-1">
          <AppText variant="label" color="inkSoft">
            Year
          </AppText>
          <SegmentedControl
            label="Year"
            choices={YEAR_CHOICES}
            value={options.yearDigits}
            onChange={(yearDigits) => updateOptions({ yearDigits })}
          />
        </View>
      )}
    </Section>
  );
}
