import type { ReactElement } from 'react';

import { Button } from './Button';
import { Dialog, type DialogText } from './Dialog';

interface ConfirmDialogProps extends DialogText {
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  ...text
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog {...text} onDismiss={onCancel}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        hasActivationDelay
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="outline" onPress={onCancel} />
    </Dialog>
  );
}
