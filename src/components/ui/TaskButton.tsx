import type { ReactElement } from 'react';

import { useAsyncTask } from '../../hooks/useAsyncTask';
import { Button, type ButtonProps } from './Button';
import type { DialogText } from './Dialog';
import { TaskFailureDialog } from './TaskFailureDialog';

interface TaskButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'icon'> {
  operation(): Promise<unknown>;
  failure: DialogText;
}

/** A button for an operation that takes time and can fail. */
export function TaskButton({ operation, failure, ...buttonProps }: TaskButtonProps): ReactElement {
  const task = useAsyncTask();
  return (
    <>
      <Button
        {...buttonProps}
        isBusy={task.status === 'running'}
        onPress={() => task.runTask(operation)}
      />
      <TaskFailureDialog task={task} {...failure} />
    </>
  );
}
