import { clsx } from 'clsx';
import { View } from 'react-native';
import { TONE_SURFACE_CLASSES, type StatusLabel } from '@/design-system/tones';
import { AppText } from './AppText';

export function StatusBadge({ label, tone }: StatusLabel) {
  return (
    <View
      className={clsx(
        'max-w-full rounded-md border px-2 py-0.5',
        TONE_SURFACE_CLASSES[tone],
      )}
    >
      <AppText variant="badge" color={tone}>
        {label}
      </AppText>
    </View>
  );
}
