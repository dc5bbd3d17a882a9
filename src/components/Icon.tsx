import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette, type ColorToken } from '@/design-system/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

export function Icon({ name, size = 20, color = 'inkSoft' }: Props) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />
  );
}
