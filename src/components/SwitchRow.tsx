import { clsx } from 'clsx';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Checkable } from './Checkable';
import { Hint } from './Hint';

interface Props {
  label: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  className?: string;
}

export function SwitchRow({
  label,
  description,
  isOn,
  onChange,
  className = 'px-4',
}: Props) {
  return (
    <Checkable
      role="switch"
      label={label}
      description={description}
      isChecked={isOn}
      onToggle={() => onChange(!isOn)}
      className={clsx(
        'flex-row items-center gap-2 py-3 active:opacity-70',
        className,
      )}
    >
      <View className="flex-1">
        <AppText>{label}</AppText>
        <Hint>{description}</Hint>
      </View>
      <View
        className={clsx(
          'h-7 w-12 justify-center rounded-full px-1',
          isOn ? 'items-end bg-accent' : 'bg-edge',
        )}
      >
        <View className="h-5 w-5 rounded-full bg-onTone" />
      </View>
    </Checkable>
  );
}
