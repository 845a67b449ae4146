import { useState, type ReactElement } from 'react';

import { useAppDispatch } from '../../../hooks/useAppStore';
import { useAsyncTask } from '../../../hooks/useAsyncTask';
import { loadUserData, resetInvalidData } from '../../../redux/persistence/persistenceThunks';
import type { LoadFailure } from '../../../services/persistence/userDataRepository';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Notice } from '../../ui/Notice';
import { TaskFailureDialog } from '../../ui/TaskFailureDialog';
import { ProblemScreen } from './ProblemScreen';

const CONTENT = {
  readFailed: {
    icon: 'file-tray-full',
    title: 'Your data could not be opened',
    message: 'Nothing has been changed. Press Retry. If that does not help, restart your phone.',
  },
  invalid: {
    icon: 'bandage',
    title: 'Your saved data is damaged',
    message:
      'Upstanding cannot read it, and has not changed it. You can retry, or start again. If you have a backup file, you can restore it after starting again.',
  },
  unsupportedVersion: {
    icon: 'arrow-up-circle',
    title: 'Please update the app',
    message:
      'Your data was saved by a newer version of Upstanding. It has not been changed. Update the app in the App Store or Google Play to open it.',
  },
} as const;

export function LoadFailureScreen({ failure }: { failure: LoadFailure }): ReactElement {
  const dispatch = useAppDispatch();
  const retry = useAsyncTask();
  const reset = useAsyncTask();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleReset(): void {
    setIsConfirming(false);
    reset.runTask(() => dispatch(resetInvalidData()));
  }

  return (
    <ProblemScreen
      {...CONTENT[failure]}
      primaryAction={{
        label: 'Retry',
        isBusy: retry.status === 'running',
        onPress: () => retry.runTask(() => dispatch(loadUserData())),
      }}
      secondaryActions={
        failure === 'invalid' && (
          <Button
            label="Start again"
            variant="outline"
            isBusy={reset.status === 'running'}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      {/* A successful load replaces this screen, so a finished retry means that it failed again. */}
      {retry.status === 'succeeded' && <Notice tone="warning" title="It still cannot be opened." />}
      <TaskFailureDialog
        task={reset}
        title="Could not start again"
        message="Your phone may be full. Free up some space, then try again."
      />
      {isConfirming && (
        <ConfirmDialog
          title="Start again?"
          message="Upstanding will start with no tests or plans. A copy of the damaged data stays on this phone."
          confirmLabel="Yes, start again"
          cancelLabel="Cancel"
          isDestructive
          onConfirm={handleReset}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ProblemScreen>
  );
}
