import { clsx } from 'clsx';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Checkable } from './Checkable';

interface Props<Value> {
  label: string;
  choices: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-xl border border-rule bg-well p-0.5"
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Checkable
            key={choice.label}
            role="radio"
            label={choice.label}
            isChecked={isSelected}
            onToggle={() => onChange(choice.value)}
            className={clsx(
              'min-h-12 grow items-center justify-center rounded-xl px-3 active:opacity-70',
              isSelected ? 'bg-action' : 'bg-well',
            )}
          >
            <AppText
              variant="action"
              color={isSelected ? 'onAction' : 'inkSoft'}
            >
              {choice.label}
            </AppText>
          </Checkable>
        );
      })}
    </View>
  );
}
