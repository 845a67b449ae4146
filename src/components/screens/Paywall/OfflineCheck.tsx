import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectPaywall } from '../../../redux/paywall/paywallSlice';
import { loadPaywall } from '../../../redux/paywall/paywallThunks';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { StoreWait } from './StoreWait';

/** Replaces the offer for a subscriber whose cached entitlement can no longer be trusted. */
export function OfflineCheck(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { awaitedOperation } = useAppSelector(selectPaywall);

  return (
    <Screen
      title="A quick check"
      backAction={{ label: 'Not now', icon: 'close', onPress: navigation.goBack }}
      primaryAction={{
        label: 'Retry',
        isDisabled: awaitedOperation !== null,
        onPress: () => void dispatch(loadPaywall()),
      }}
    >
      {awaitedOperation ? (
        <StoreWait operation={awaitedOperation} />
      ) : (
        <Notice tone="warning" title="Connect to the internet to check your subscription" />
      )}
      <Text color="secondaryText">
        Upstanding needs to hear from the store once a week. Your progress is safe, and you do not
        need to buy again.
      </Text>
    </Screen>
  );
}
