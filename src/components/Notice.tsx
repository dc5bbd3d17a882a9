import { clsx } from 'clsx';
import { View } from 'react-native';
import { TONE_SURFACE_CLASSES, type Tone } from '@/design-system/tones';
import { AppText } from './AppText';
import { Button } from './Button';

interface Props {
  tone: Tone;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, message, action }: Props) {
  return (
    <View
      className={clsx(
        'gap-2 rounded-lg border p-3',
        TONE_SURFACE_CLASSES[tone],
      )}
    >
      <AppText role="alert" variant="label" color={tone}>
        {message}
      </AppText>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}
