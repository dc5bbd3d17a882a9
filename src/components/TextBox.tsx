import { clsx } from 'clsx';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/design-system/usePalette';

interface Props extends TextInputProps {
  label: string;
  isInvalid?: boolean;
}

export function TextBox({ label, isInvalid, className, ...inputProps }: Props) {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      placeholderTextColor={usePalette().inkMuted}
      {...inputProps}
      className={clsx(
        'min-h-12 rounded-md border bg-card px-3 py-2 font-name text-15 text-ink',
        isInvalid ? 'border-danger' : 'border-edge',
        className,
      )}
    />
  );
}
