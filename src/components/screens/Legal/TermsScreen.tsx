import type { ReactElement } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';

export function TermsScreen({ navigation }: ScreenProps<'Terms'>): ReactElement {
  return (
    <Screen title="Terms" backAction={{ onPress: navigation.goBack }}>
      <Section title="What is free">
        The test, your history, reports, backups, and days 1 to 3 of every plan. Nothing is charged
        unless you press Buy and confirm with the store.
      </Section>
      <Section title="What you pay for">
        A monthly or yearly subscription opens days 4 to 30 of every plan. You see the price first,
        and you pay through your Apple or Google account.
      </Section>
      <Section title="Renewal">
        It renews each month or year until you cancel, even after you finish a plan. To avoid the
        next payment, cancel at least 24 hours before it is due.
      </Section>
      <Section title="How to cancel">
        In Upstanding, open Settings and press Manage subscription. You keep access until the end of
        the time you paid for, and your results stay. Deleting the app or its data does not cancel.
      </Section>
      <Section title="Refunds">
        Apple or Google handles payments and refunds, under its own terms.
      </Section>
      <Section title="Your health">
        Upstanding is for general fitness. It does not diagnose or treat any condition. Follow the
        safety advice, and see a doctor first if you are recovering from an injury.
      </Section>
    </Screen>
  );
}
