import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon } from './Icon';

interface Props {
  isChecked: boolean | 'mixed';
}

export function CheckboxMark({ isChecked }: Props) {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-sm border-2',
        isChecked ? 'border-accent bg-accent' : 'border-edge bg-card',
      )}
    >
      {isChecked && (
        <Icon
          name={isChecked === 'mixed' ? 'remove' : 'checkmark'}
          size={18}
          color="onTone"
        />
      )}
    </View>
  );
}
