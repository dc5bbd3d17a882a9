import type { ReactNode } from 'react';
import { Platform, Pressable } from 'react-native';

interface Props {
  role: 'checkbox' | 'radio' | 'switch';
  label: string;
  /** Read by phone screen readers after `label`. */
  description?: string;
  isChecked: boolean | 'mixed';
  onToggle: () => void;
  className: string;
  children: ReactNode;
}

export function Checkable({
  role,
  label,
  description,
  isChecked,
  onToggle,
  className,
  children,
}: Props) {
  // react-native-web activates only buttons with the space bar.
  const keyboardProps: object | undefined = Platform.select({
    web: {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ') return;
        event.preventDefault();
        onToggle();
      },
    },
  });

  return (
    <Pressable
      {...keyboardProps}
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      onPress={() => onToggle()}
      className={className}
    >
      {children}
    </Pressable>
  );
}
