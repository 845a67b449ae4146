import type { ReactElement } from 'react';

import { FREE_DAY_COUNT } from '../../../constants/limits';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectSubscriptionStatus } from '../../../redux/subscription/subscriptionSelectors';
import type { ScreenProps } from '../../navigation/routes';
import { ManageSubscriptionButton } from '../../plan/ManageSubscriptionButton';
import { Screen } from '../../ui/Screen';
import { SuccessHeading } from '../../ui/SuccessHeading';
import { Paywall } from './Paywall';
import { UnlockedNotice } from './UnlockedNotice';

/** The Paywall from Settings, so that prices and Restore are reachable before day 4. */
export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>): ReactElement {
  const isSubscribed = useAppSelector(selectSubscriptionStatus) === 'active';
  if (!isSubscribed)
    return (
      <Paywall title="Prices" introduction={`Days 1 to ${FREE_DAY_COUNT} of a plan are free.`} />
    );

  return (
    <Screen isCentered primaryAction={{ label: 'Done', onPress: navigation.goBack }}>
      <UnlockedNotice />
      <SuccessHeading
        title="All 30 days are open"
        message="Your subscription covers every plan. It renews until you cancel."
      />
      <ManageSubscriptionButton />
    </Screen>
  );
}
