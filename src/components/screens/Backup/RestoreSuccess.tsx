import type { ReactElement } from 'react';

import { useAppSelector } from '../../../hooks/useAppStore';
import { useReminderSwitch } from '../../../hooks/useReminderSwitch';
import { selectUserData } from '../../../redux/userData/userDataSelectors';
import { describeContents } from '../../../services/text/backupText';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { TextLink } from '../../ui/TextLink';

export function RestoreSuccess(): ReactElement {
  const navigation = useAppNavigation();
  const data = useAppSelector(selectUserData);
  const reminder = useReminderSwitch();
  return (
    <Screen
      title="Welcome back"
      primaryAction={{ label: 'Back to Home', onPress: () => navigation.popToTop() }}
    >
      <Notice
        tone="success"
        title="Your backup is restored"
        message={`This phone now has ${describeContents(data)}.`}
      />
      {reminder.isBlocked && (
        <TextLink
          label="Turn your daily reminder back on"
          onPress={() => navigation.navigate('Reminder')}
        />
      )}
    </Screen>
  );
}
