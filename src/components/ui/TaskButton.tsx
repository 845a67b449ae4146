import type { ReactElement } from 'react';

import { useAsyncTask } from '../../hooks/useAsyncTask';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';

interface TaskButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'icon'> {
  operation(): Promise<unknown>;
  failure: { title: string; message: string };
}

/** A button for an operation that takes time and can fail. */
export function TaskButton({ operation, failure, ...buttonProps }: TaskButtonProps): ReactElement {
  const { status, runTask } = useAsyncTask();
  return (
    <>
      <Button {...buttonProps} isBusy={status === 'running'} onPress={() => runTask(operation)} />
      {status === 'failed' && <Notice tone="warning" {...failure} />}
    </>
  );
}
