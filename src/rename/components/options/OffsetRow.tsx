import { Platform, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { TextBox } from '@/components/TextBox';
import type { TimeUnit } from '@/dates/wallClock';
import { stepOffsetField, validateOffsetField } from '@/rename/domain/offset';
import { setOffsetField, useRenameFlow } from '@/rename/hooks/useRenameFlow';

const UNIT_LABELS: Record<TimeUnit, string> = {
  day: 'Days',
  hour: 'Hours',
  minute: 'Minutes',
  second: 'Seconds',
};

/** The numeric keyboard of iOS has no minus sign. */
const SIGNED_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface Props {
  unit: TimeUnit;
}

export function OffsetRow({ unit }: Props) {
  const text = useRenameFlow((flow) => flow.offsetText[unit]);
  const error = validateOffsetField(text);

  return (
    <View className="py-1 pl-4 pr-1">
      <View className="flex-row flex-wrap items-center justify-between">
        <AppText>{UNIT_LABELS[unit]}</AppText>
        <View className="flex-row items-center">
          <IconButton
            icon="remove"
            label={`One ${unit} earlier`}
            onPress={() => setOffsetField(unit, stepOffsetField(text, -1))}
          />
          <TextBox
            selectTextOnFocus
            label={UNIT_LABELS[unit]}
            keyboardType={SIGNED_KEYBOARD}
            value={text}
            isInvalid={error !== null}
            onChangeText={(newText) => setOffsetField(unit, newText)}
            className="min-w-[5rem] text-center web:w-[5rem]"
          />
          <IconButton
            icon="add"
            label={`One ${unit} later`}
            onPress={() => setOffsetField(unit, stepOffsetField(text, 1))}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
