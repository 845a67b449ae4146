import { useEffect, type ReactElement } from 'react';

import { STOP_CONFIRMATION_TIMEOUT_MS } from '../../../constants/durations';
import { useHasElapsed } from '../../../hooks/useHasElapsed';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

interface StopConfirmationProps {
  onConfirm(): void;
  onCancel(): void;
}

/** Closes by itself, so that two stray touches far apart in time cannot stop the test. */
export function StopConfirmation({ onConfirm, onCancel }: StopConfirmationProps): ReactElement {
  const hasTimedOut = useHasElapsed(STOP_CONFIRMATION_TIMEOUT_MS);

  useEffect(() => {
    if (hasTimedOut) onCancel();
  }, [hasTimedOut, onCancel]);

  return (
    <ConfirmDialog
      title="Stop the test?"
      message="The clock is still running."
      confirmLabel="Yes, stop"
      cancelLabel="Keep going"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
