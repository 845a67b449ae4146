import type { ReactElement } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  return (
    <Screen title="Privacy" backAction={{ onPress: navigation.goBack }}>
      <Section title="We collect nothing">
        There is no account, no advertising and no tracking. Your tests, plans, profile and settings
        stay on this phone. They are left out of your phone’s cloud backup too.
      </Section>
      <Section title="Reports and backups">
        These leave your phone only when you share them, and go only where you choose. They hold
        your results, year of birth and sex, and anyone with the file can read it. The app removes
        its own copy when it next starts, or sooner.
      </Section>
      <Section title="Movement">
        The motion sensor is checked when you set up a test, and counts your stands only if you ask
        it to. Only the count is kept.
      </Section>
      <Section title="Reminders">Your phone makes them by itself. They show no results.</Section>
      <Section title="Payments">
        The app asks Apple or Google for prices and whether you have a subscription. It never sees
        your card or your name, and it sends them none of your results.
      </Section>
      <Section title="Deleting">
        Delete all data, in Settings, removes everything except the note that you have a
        subscription. Files that you shared stay where you put them.
      </Section>
    </Screen>
  );
}
