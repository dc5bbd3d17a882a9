import { clsx } from 'clsx';
import { Text, type TextProps } from 'react-native';
import { usePalette, type ColorToken } from '@/design-system/usePalette';

const VARIANT_CLASSES = {
  count: 'font-serif text-32',
  headline: 'font-serif text-28',
  title: 'font-serif text-20',
  heading: 'font-serif text-17',
  body: 'font-sans text-15',
  action: 'font-sansMedium text-15',
  detail: 'font-sans text-13',
  label: 'font-sansMedium text-13',
  badge: 'font-sansMedium text-12',
  sampleName: 'font-monoMedium text-17',
  name: 'font-monoMedium text-14',
  oldName: 'font-mono text-13',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

interface Props extends Omit<TextProps, 'style'> {
  variant?: TextVariant;
  color?: ColorToken;
  headingLevel?: 1 | 2;
}

export function AppText({
  variant = 'body',
  color = 'ink',
  headingLevel,
  className,
  ...textProps
}: Props) {
  const palette = usePalette();
  return (
    <Text
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...textProps}
      className={clsx('max-w-full', VARIANT_CLASSES[variant], className)}
      style={{ color: palette[color] }}
    />
  );
}
