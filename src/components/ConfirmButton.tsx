import { useState, type ComponentProps } from 'react';
import { Button } from './Button';
import { ConfirmSheet, type Confirmation } from './ConfirmSheet';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  confirmation: Confirmation;
  onConfirm: () => void;
}

export function ConfirmButton({
  confirmation,
  onConfirm,
  ...buttonProps
}: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmSheet
          {...confirmation}
          onConfirm={onConfirm}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
