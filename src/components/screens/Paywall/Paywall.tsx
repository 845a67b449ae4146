import { useLayoutEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectPaywall } from '../../../redux/paywall/paywallSlice';
import {
  loadPaywall,
  purchaseProduct,
  restorePurchase,
} from '../../../redux/paywall/paywallThunks';
import { selectSubscriptionStatus } from '../../../redux/subscription/subscriptionSelectors';
import type { Product } from '../../../services/billing/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { RadioCard } from '../../ui/RadioCard';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { LegalLinks } from './LegalLinks';
import { OfflineCheck } from './OfflineCheck';
import { OUTCOME_NOTICES, PURCHASE_IN_FLIGHT_NOTICE } from './outcomeNotices';
import { StoreWait } from './StoreWait';

const PERIOD_NAMES: Record<Product['period'], string> = { month: 'Monthly', year: 'Yearly' };

export function Paywall({
  title,
  introduction,
}: {
  title: string;
  introduction: string;
}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { products, awaitedOperation, isPurchaseInFlight, outcome } = useAppSelector(selectPaywall);
  const isUnverified = useAppSelector(selectSubscriptionStatus) === 'unverified';
  const [period, setPeriod] = useState<Product['period']>('month');

  // A layout effect, so that "Prices unavailable" is not painted before loading starts.
  useLayoutEffect(() => void dispatch(loadPaywall()), [dispatch]);

  if (isUnverified) return <OfflineCheck />;

  const product = products.find((candidate) => candidate.period === period);
  const isWaiting = awaitedOperation !== null;
  const idleNotice = isPurchaseInFlight
    ? PURCHASE_IN_FLIGHT_NOTICE
    : outcome && OUTCOME_NOTICES[outcome];

  return (
    <Screen
      title={title}
      backAction={{ label: 'Not now', icon: 'close', onPress: navigation.goBack }}
      isOffer
      scrollResetKey={awaitedOperation}
      primaryAction={{
        label: product ? `Buy for ${product.localizedPrice} a ${product.period}` : 'Buy',
        isDisabled: !product || isWaiting || isPurchaseInFlight,
        onPress: () => product && void dispatch(purchaseProduct(product.productId)),
      }}
      secondaryActions={
        <>
          <Button
            label="Restore purchase"
            variant="outline"
            isDisabled={isWaiting && awaitedOperation !== 'loading'}
            onPress={() => void dispatch(restorePurchase())}
          />
          <LegalLinks />
        </>
      }
    >
      {isWaiting && <StoreWait key={awaitedOperation} operation={awaitedOperation} />}
      {!isWaiting && idleNotice && <Notice {...idleNotice} />}
      {!isWaiting && !product && (
        <Notice
          tone="warning"
          title="Prices unavailable, try again"
          message={idleNotice ? undefined : 'Check your internet connection.'}
        >
          <Button label="Retry" variant="outline" onPress={() => void dispatch(loadPaywall())} />
        </Notice>
      )}
      {/* A notice replaces the introduction, so that the renewal terms stay in view. */}
      {!idleNotice && (
        <Text color="secondaryText">{`${introduction} A subscription opens all 30 days. The test stays free.`}</Text>
      )}
      {product && (
        <View role="radiogroup" aria-label="Subscription" style={{ gap: 12 }}>
          {products.map((option) => (
            <RadioCard
              key={option.productId}
              label={PERIOD_NAMES[option.period]}
              detail={`Billed each ${option.period}`}
              value={option.localizedPrice}
              isSelected={option === product}
              isDisabled={isPurchaseInFlight}
              onSelect={() => setPeriod(option.period)}
            />
          ))}
        </View>
      )}
      <View>
        <Text align="center">Renews until you cancel.</Text>
        <Text variant="strong" align="center">
          Cancel anytime in system settings
        </Text>
      </View>
    </Screen>
  );
}
