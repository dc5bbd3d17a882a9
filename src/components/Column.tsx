import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

/** The centred content column with the page gutter. */
export function Column({ className, ...viewProps }: ViewProps) {
  return (
    <View
      {...viewProps}
      className={clsx('w-full max-w-column self-center px-4', className)}
    />
  );
}
