import type { ReactElement } from 'react';

import { REMINDER_HORIZON_DAYS } from '../../../constants/durations';
import { useReminderSwitch } from '../../../hooks/useReminderSwitch';
import type { ScreenProps } from '../../navigation/routes';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ToggleRow } from '../../ui/ToggleRow';
import { PermissionNotice } from './PermissionNotice';
import { ReminderTimeCard } from './ReminderTimeCard';

export function ReminderScreen({ navigation }: ScreenProps<'Reminder'>): ReactElement {
  const reminder = useReminderSwitch();
  return (
    <Screen title="Daily reminder" backAction={{ onPress: navigation.goBack }}>
      <RowGroup>
        <ToggleRow
          label="Remind me"
          isOn={reminder.isOn}
          onChange={(isOn) => (isOn ? void reminder.switchOn() : reminder.switchOff())}
        />
      </RowGroup>
      {reminder.isBlocked && <PermissionNotice />}
      {reminder.isOn && <ReminderTimeCard />}
      <Text color="secondaryText">
        {`You get one reminder a day, only when a plan day is waiting. They stop if you do not open the app for ${REMINDER_HORIZON_DAYS} days.`}
      </Text>
    </Screen>
  );
}
