import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...viewProps }: ViewProps) {
  return (
    <View
      {...viewProps}
      className={clsx(
        'overflow-hidden rounded-lg border border-rule bg-card',
        className,
      )}
    />
  );
}
