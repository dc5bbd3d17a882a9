import { clsx } from 'clsx';
import { View } from 'react-native';
import { TONE_SURFACE_CLASSES, type Tone } from '@/design-system/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  variant?: 'headline' | 'title';
}

export function StatusHeading({
  icon,
  tone,
  title,
  message,
  variant = 'title',
}: Props) {
  return (
    <View role="status" className="items-center gap-2">
      <View
        className={clsx(
          'h-16 w-16 items-center justify-center rounded-full border',
          TONE_SURFACE_CLASSES[tone],
        )}
      >
        <Icon name={icon} size={30} color={tone} />
      </View>
      <AppText variant={variant} headingLevel={2} className="text-center">
        {title}
      </AppText>
      <AppText color="inkSoft" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
