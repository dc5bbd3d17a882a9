import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

interface Props extends Confirmation {
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: Props) {
  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="inkSoft">{message}</AppText>
      <Button label={confirmLabel} onPress={handleConfirm} />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
