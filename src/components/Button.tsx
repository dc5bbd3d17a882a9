import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { AppText } from './AppText';

const VARIANTS = {
  primary: {
    className: 'bg-action active:bg-actionPressed',
    color: 'onAction',
  },
  secondary: {
    className: 'border border-edge bg-card active:bg-band',
    color: 'ink',
  },
  danger: {
    className: 'border border-danger bg-card active:bg-dangerWash',
    color: 'danger',
  },
  stamp: { className: 'bg-stamp active:opacity-80', color: 'slab' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isDisabled,
  className,
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-13 max-w-full items-center justify-center rounded-md px-4 py-2',
        VARIANTS[variant].className,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <AppText
        variant="action"
        color={VARIANTS[variant].color}
        className="text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
