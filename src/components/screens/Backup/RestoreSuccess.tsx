import type { ReactElement } from 'react';

import { useAppSelector } from '../../../hooks/useAppStore';
import { useReminderSwitch } from '../../../hooks/useReminderSwitch';
import { selectUserData } from '../../../redux/userData/userDataSelectors';
import { describeContents } from '../../../services/text/backupText';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Screen } from '../../ui/Screen';
import { SuccessHeading } from '../../ui/SuccessHeading';
import { TextLink } from '../../ui/TextLink';

export function RestoreSuccess(): ReactElement {
  const navigation = useAppNavigation();
  const data = useAppSelector(selectUserData);
  const reminder = useReminderSwitch();
  return (
    <Screen
      isCentered
      primaryAction={{ label: 'Back to Home', onPress: () => navigation.popToTop() }}
    >
      <SuccessHeading
        title="Your backup is restored"
        message={`This phone now has ${describeContents(data)}.`}
      />
      {reminder.isBlocked && (
        <TextLink
          align="center"
          label="Turn your daily reminder back on"
          onPress={() => navigation.navigate('Reminder')}
        />
      )}
    </Screen>
  );
}
