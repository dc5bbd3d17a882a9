import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Hint } from './Hint';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  description?: string;
  isProminent?: boolean;
  hasDivider?: boolean;
  onPress: () => void;
}

export function LinkRow({
  icon,
  label,
  description,
  isProminent,
  hasDivider,
  onPress,
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center gap-3 px-4 active:bg-band',
        isProminent ? 'py-4' : 'py-2',
        hasDivider && 'border-t border-rule',
      )}
    >
      <View
        className={clsx(
          'h-10 w-10 items-center justify-center rounded-md',
          isProminent ? 'bg-accentWash' : 'bg-quietWash',
        )}
      >
        <Icon name={icon} color={isProminent ? 'accent' : 'quiet'} />
      </View>
      <View className="flex-1">
        <AppText variant={isProminent ? 'heading' : 'body'}>{label}</AppText>
        {description && <Hint>{description}</Hint>}
      </View>
      <Icon name="chevron-forward" />
    </Pressable>
  );
}
