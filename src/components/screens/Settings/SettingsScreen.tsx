import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useAsyncTask } from '../../../hooks/useAsyncTask';
import { useReminderSwitch } from '../../../hooks/useReminderSwitch';
import { useServices } from '../../../hooks/useServices';
import { selectSubscriptionStatus } from '../../../redux/subscription/subscriptionSelectors';
import { selectSettings } from '../../../redux/userData/userDataSelectors';
import { settingsChanged } from '../../../redux/userData/userDataSlice';
import { formatTimeOfDay } from '../../../services/text/dates';
import type { ScreenProps } from '../../navigation/routes';
import { MANAGE_SUBSCRIPTION_FAILURE } from '../../plan/ManageSubscriptionButton';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TaskFailureDialog } from '../../ui/TaskFailureDialog';
import { Text } from '../../ui/Text';
import { ToggleRow } from '../../ui/ToggleRow';
import { DeleteAllData } from './DeleteAllData';

const TEXT_SIZE_OPTIONS = [
  { value: 'L', label: 'Large' },
  { value: 'XL', label: 'Extra large' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const { application, links } = useServices();
  const settings = useAppSelector(selectSettings);
  const isSubscribed = useAppSelector(selectSubscriptionStatus) !== 'none';
  const reminder = useReminderSwitch();
  const manageSubscription = useAsyncTask();
  const reminderDetail = reminder.isOn
    ? formatTimeOfDay(settings.reminderHour, settings.reminderMinute)
    : 'Off';

  return (
    <Screen title="Settings" backAction={{ onPress: navigation.goBack }}>
      <Card style={{ gap: 8 }}>
        <Text variant="strong">Text size</Text>
        <SegmentedControl
          label="Text size"
          options={TEXT_SIZE_OPTIONS}
          selectedValue={settings.textScale}
          onSelect={(textScale) => dispatch(settingsChanged({ textScale }))}
        />
      </Card>
      <RowGroup>
        <ToggleRow
          icon="volume-high"
          label="Voice"
          isOn={settings.voiceOn}
          onChange={(voiceOn) => dispatch(settingsChanged({ voiceOn }))}
        />
        <ToggleRow
          icon="phone-portrait"
          label="Vibration"
          isOn={settings.hapticsOn}
          onChange={(hapticsOn) => dispatch(settingsChanged({ hapticsOn }))}
        />
        <ListRow
          icon="alarm"
          label="Daily reminder"
          detail={reminderDetail}
          onPress={() => navigation.navigate('Reminder')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow icon="person" label="Profile" onPress={() => navigation.navigate('Profile')} />
        <ListRow
          icon="shield-checkmark"
          label="Safety"
          onPress={() => navigation.navigate('Safety')}
        />
        <ListRow icon="download" label="Backup" onPress={() => navigation.navigate('Backup')} />
      </RowGroup>
      <RowGroup>
        {!isSubscribed && (
          <ListRow
            icon="pricetag"
            label="Prices"
            detail="Subscribe, or restore a purchase"
            onPress={() => navigation.navigate('Subscription')}
          />
        )}
        <ListRow
          icon="card"
          label="Manage subscription"
          detail={isSubscribed ? 'Change or cancel it' : undefined}
          onPress={() => manageSubscription.runTask(() => links.openSubscriptionSettings())}
        />
      </RowGroup>
      <TaskFailureDialog task={manageSubscription} {...MANAGE_SUBSCRIPTION_FAILURE} />
      <RowGroup>
        <ListRow
          icon="book"
          label="About the reference"
          onPress={() => navigation.navigate('AboutReference')}
        />
        <ListRow
          icon="lock-closed"
          label="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow icon="document-text" label="Terms" onPress={() => navigation.navigate('Terms')} />
      </RowGroup>
      <DeleteAllData />
      <Text color="secondaryText" align="center">{`Upstanding ${application.version}`}</Text>
    </Screen>
  );
}
