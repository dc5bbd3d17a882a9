import { clsx } from 'clsx';
import { Text, type TextProps } from 'react-native';
import { usePalette, type ColorToken } from '@/design-system/usePalette';

const VARIANT_CLASSES = {
  count: 'font-heading text-32',
  headline: 'font-heading text-28',
  title: 'font-heading text-20',
  heading: 'font-heading text-17',
  body: 'font-body text-15',
  action: 'font-bodyMedium text-15',
  detail: 'font-body text-13',
  label: 'font-bodyMedium text-13',
  badge: 'font-bodyMedium text-12',
  sampleName: 'font-nameMedium text-17',
  name: 'font-nameMedium text-14',
  oldName: 'font-name text-13',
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
