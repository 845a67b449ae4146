import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useAsyncTask } from '../../../hooks/useAsyncTask';
import { useBackupRestore } from '../../../hooks/useBackupRestore';
import { shareBackup } from '../../../redux/sharing/sharingThunks';
import { selectUserData } from '../../../redux/userData/userDataSelectors';
import { BACKUP_PROBLEM_MESSAGES, describeContents } from '../../../services/text/backupText';
import { formatDate } from '../../../services/text/dates';
import type { ScreenProps } from '../../navigation/routes';
import { Button, type ButtonProps } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { IconPoint } from '../../ui/IconPoint';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { TaskFailureDialog } from '../../ui/TaskFailureDialog';
import { Text } from '../../ui/Text';
import { RestoreSuccess } from './RestoreSuccess';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const dispatch = useAppDispatch();
  const data = useAppSelector(selectUserData);
  const share = useAsyncTask();
  const { state, chooseFile, confirmRestore, cancelRestore } = useBackupRestore();
  if (state.status === 'restored') return <RestoreSuccess />;

  const saveAction: ButtonProps = {
    label: 'Save a backup',
    isBusy: share.status === 'running',
    onPress: () => share.runTask(() => dispatch(shareBackup())),
  };
  const restoreAction: ButtonProps = {
    label: 'Restore a backup',
    isBusy: state.status === 'reading' || state.status === 'writing',
    onPress: () => void chooseFile(),
  };
  const hasTests = data.tests.length > 0;

  return (
    <Screen
      title="Backup"
      backAction={{ onPress: navigation.goBack }}
      scrollResetKey={state.status}
      primaryAction={hasTests ? saveAction : restoreAction}
      secondaryActions={<Button {...(hasTests ? restoreAction : saveAction)} variant="outline" />}
    >
      {state.status === 'refused' && (
        <Notice
          tone="warning"
          title="Nothing was changed"
          message={BACKUP_PROBLEM_MESSAGES[state.problem]}
        />
      )}
      <TaskFailureDialog
        task={share}
        title="The backup could not be made"
        message="Check that your phone has free space, then try again."
      />
      <Text color="secondaryText">
        Your data is only on this phone. A backup file keeps it safe, and moves it to your next
        phone.
      </Text>
      <Card style={{ gap: 20 }}>
        <IconPoint icon="share-outline">
          <Text variant="strong">Save a backup,</Text> and keep it off this phone. You can email it
          to yourself.
        </IconPoint>
        <IconPoint icon="download">
          <Text variant="strong">On the new phone,</Text> press Restore a backup and choose the
          file.
        </IconPoint>
      </Card>
      <Text color="secondaryText">
        The file holds your tests, plans, profile and settings. A subscription is not in it; that
        stays with your Apple or Google account.
      </Text>
      {state.status === 'confirming' && (
        <ConfirmDialog
          title="Restore this backup?"
          message={[
            `Saved on ${formatDate(state.document.savedAt, 'longWithYear')}, it holds ${describeContents(state.document.data)}.`,
            `It will replace what is on this phone: ${describeContents(data)}, your profile and your settings.`,
          ].join('\n\n')}
          confirmLabel="Yes, restore"
          cancelLabel="Cancel"
          isDestructive={hasTests}
          onConfirm={() => void confirmRestore()}
          onCancel={cancelRestore}
        />
      )}
    </Screen>
  );
}
