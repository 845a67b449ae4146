import type { ReactElement } from 'react';

import { useReminderSwitch } from '../../../hooks/useReminderSwitch';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { PermissionNotice } from './PermissionNotice';
import { ReminderTimeCard } from './ReminderTimeCard';

export function ReminderOfferScreen({ navigation }: ScreenProps<'ReminderOffer'>): ReactElement {
  const reminder = useReminderSwitch();

  async function handleAccept(): Promise<void> {
    const isGranted = await reminder.switchOn();
    if (isGranted && navigation.isFocused()) navigation.replace('Today');
  }

  return (
    <Screen
      title="Would a daily reminder help?"
      isOffer
      scrollResetKey={reminder.isBlocked}
      primaryAction={{ label: 'Yes, remind me', onPress: () => void handleAccept() }}
      secondaryActions={
        <Button label="No, thank you" variant="plain" onPress={() => navigation.replace('Today')} />
      }
    >
      {reminder.isBlocked && <PermissionNotice />}
      <Text color="secondaryText">
        One gentle reminder a day, at the time you choose. You can change it in Settings.
      </Text>
      <ReminderTimeCard />
    </Screen>
  );
}
