import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectWriteFailure } from '../../redux/persistence/persistenceSlice';
import { saveUserData } from '../../redux/persistence/persistenceThunks';
import type { WriteFailure } from '../../services/persistence/userDataRepository';
import { Button } from './Button';
import { Notice } from './Notice';

const MESSAGES: Record<WriteFailure, string> = {
  writeFailed: 'Your phone may be full. Keep the app open, free up some space, then press Retry.',
  storageLimit:
    'Upstanding holds as much as it can. Save a backup in Settings, then delete the first test of an old plan in History.',
};

export function WriteFailureNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const writeFailure = useAppSelector(selectWriteFailure);
  if (!writeFailure) return null;
  return (
    <Notice tone="warning" title="Your latest change is not saved" message={MESSAGES[writeFailure]}>
      <Button label="Retry" variant="outline" onPress={() => void dispatch(saveUserData())} />
    </Notice>
  );
}
