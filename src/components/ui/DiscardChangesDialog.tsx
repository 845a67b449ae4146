import type { ReactElement } from 'react';

import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before a form with unsaved changes closes. */
export function DiscardChangesDialog({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const { isConfirming, confirmLeave, cancelLeave } = useLeaveConfirmation(hasChanges);
  if (!isConfirming) return null;
  return (
    <ConfirmDialog
      title="Leave without saving?"
      message="Your changes on this screen will be lost."
      confirmLabel="Leave"
      cancelLabel="Stay here"
      isDestructive
      onConfirm={confirmLeave}
      onCancel={cancelLeave}
    />
  );
}
