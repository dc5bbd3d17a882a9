import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, label, onPress }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-12 w-12 items-center justify-center rounded-full active:bg-rule"
    >
      <Icon name={icon} size={22} color="ink" />
    </Pressable>
  );
}
