import { useState, type ReactElement } from 'react';

import { useAppDispatch } from '../../../hooks/useAppStore';
import { useAsyncTask } from '../../../hooks/useAsyncTask';
import { deleteAllData } from '../../../redux/persistence/persistenceThunks';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/RowGroup';

export function DeleteAllData(): ReactElement {
  const dispatch = useAppDispatch();
  const { status, runTask } = useAsyncTask();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    runTask(() => dispatch(deleteAllData()));
  }

  return (
    <>
      {status === 'failed' && (
        <Notice
          tone="warning"
          title="Your data could not be deleted"
          message="Restart your phone, then try again."
        />
      )}
      <RowGroup>
        <ListRow
          icon="trash"
          label="Delete all data"
          color="danger"
          isDisabled={status === 'running'}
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
