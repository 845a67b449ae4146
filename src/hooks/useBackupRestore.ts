import { useState } from 'react';

import { replaceUserData } from '../redux/persistence/persistenceThunks';
import { pickBackup } from '../redux/sharing/sharingThunks';
import type { BackupProblem } from '../services/backup/backupFile';
import { waitForPaint } from '../services/time/waitForPaint';
import type { UserDataDocument } from '../services/userData/document';
import { useAppDispatch } from './useAppStore';

type RestoreState =
  | { status: 'idle' | 'reading' | 'writing' | 'restored' }
  | { status: 'confirming'; document: UserDataDocument }
  | { status: 'refused'; problem: BackupProblem };

interface BackupRestore {
  state: RestoreState;
  chooseFile(): Promise<void>;
  confirmRestore(): Promise<void>;
  cancelRestore(): void;
}

export function useBackupRestore(): BackupRestore {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<RestoreState>({ status: 'idle' });

  return {
    state,
    async chooseFile() {
      setState({ status: 'reading' });
      const backup = await dispatch(pickBackup());
      if (!backup) setState({ status: 'idle' });
      else if (backup.status === 'refused') setState(backup);
      else setState({ status: 'confirming', document: backup.document });
    },
    async confirmRestore() {
      if (state.status !== 'confirming') return;
      setState({ status: 'writing' });
      await waitForPaint();
      const result = await dispatch(replaceUserData(state.document.data));
      setState(
        result === 'saved' ? { status: 'restored' } : { status: 'refused', problem: result },
      );
    },
    cancelRestore: () => setState({ status: 'idle' }),
  };
}
