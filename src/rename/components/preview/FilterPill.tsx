import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { TONE_SURFACE_CLASSES, type StatusLabel } from '@/design-system/tones';
import { formatNumber } from '@/lib/format';

interface Props extends StatusLabel {
  count: number;
  isActive: boolean;
  onToggle: () => void;
}

export function FilterPill({ label, tone, count, isActive, onToggle }: Props) {
  const text = `${formatNumber(count)} ${label}`;
  return (
    <Pressable
      role="button"
      aria-label={text}
      aria-pressed={isActive}
      accessibilityHint={
        isActive ? 'Shows all files again' : 'Shows only these files'
      }
      onPress={() => onToggle()}
      className="min-h-12 max-w-full justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'rounded-lg border px-3 py-2',
          isActive ? 'border-action bg-action' : TONE_SURFACE_CLASSES[tone],
        )}
      >
        <AppText variant="badge" color={isActive ? 'onAction' : tone}>
          {text}
        </AppText>
      </View>
    </Pressable>
  );
}
