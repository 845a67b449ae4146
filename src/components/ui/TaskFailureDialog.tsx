import type { ReactElement } from 'react';

import type { AsyncTask } from '../../hooks/useAsyncTask';
import { Button } from './Button';
import { Dialog, type DialogText } from './Dialog';

/** A dialog, because a notice beside the pressed control can be off the screen. */
export function TaskFailureDialog({
  task,
  ...text
}: DialogText & { task: AsyncTask }): ReactElement | null {
  if (task.status !== 'failed') return null;
  return (
    <Dialog {...text} onDismiss={task.resetStatus}>
      <Button label="OK" onPress={task.resetStatus} />
    </Dialog>
  );
}
