import { View, type TextInputProps } from 'react-native';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { TextBox } from './TextBox';

interface Props extends TextInputProps {
  label: string;
  error?: string | null;
}

export function TextField({ label, error, ...inputProps }: Props) {
  return (
    <View className="gap-1">
      <AppText variant="label" color="inkSoft">
        {label}
      </AppText>
      <TextBox label={label} isInvalid={Boolean(error)} {...inputProps} />
      <FieldError message={error} />
    </View>
  );
}
