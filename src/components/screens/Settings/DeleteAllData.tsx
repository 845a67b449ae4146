import { useState, type ReactElement } from 'react';

import { useAppDispatch } from '../../../hooks/useAppStore';
import { useAsyncTask } from '../../../hooks/useAsyncTask';
import { deleteAllData } from '../../../redux/persistence/persistenceThunks';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { TaskFailureDialog } from '../../ui/TaskFailureDialog';

export function DeleteAllData(): ReactElement {
  const dispatch = useAppDispatch();
  const task = useAsyncTask();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    task.runTask(() => dispatch(deleteAllData()));
  }

  return (
    <>
      <TaskFailureDialog
        task={task}
        title="Your data could not be deleted"
        message="Restart your phone, then try again."
      />
      <RowGroup>
        <ListRow
          icon="trash"
          label="Delete all data"
          color="danger"
          isDisabled={task.status === 'running'}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          title="Delete all data?"
          message="Your tests, plans, profile, settings and reminders will be deleted from this phone for good. This does not cancel a subscription."
          confirmLabel="Delete everything"
          cancelLabel="Keep my data"
          isDestructive
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
