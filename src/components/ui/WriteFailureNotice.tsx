import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectWriteFailure } from '../../redux/persistence/persistenceSlice';
import { saveUserData } from '../../redux/persistence/persistenceThunks';
import { WRITE_FAILURE_MESSAGES, WRITE_FAILURE_TITLE } from '../../services/text/writeFailureText';
import { Button } from './Button';
import { Notice } from './Notice';

/** Every mounted screen has one, so a listener announces the failure instead of the notice. */
export function WriteFailureNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const writeFailure = useAppSelector(selectWriteFailure);
  if (!writeFailure) return null;
  return (
    <Notice
      tone="warning"
      title={WRITE_FAILURE_TITLE}
      message={WRITE_FAILURE_MESSAGES[writeFailure]}
      isStatic
    >
      <Button label="Retry" variant="outline" onPress={() => void dispatch(saveUserData())} />
    </Notice>
  );
}
