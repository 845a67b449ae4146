import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, ActivityIndicator } from 'react-native';

import { SLOW_STORE_MS } from '../../../constants/durations';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useTheme } from '../../../hooks/useTheme';
import { useTimeout } from '../../../hooks/useTimeout';
import { waitCancelled, type StoreOperation } from '../../../redux/paywall/paywallSlice';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

const MESSAGES: Record<StoreOperation, string> = {
  loading: 'Checking with the store…',
  buying: 'Waiting for the store…',
  restoring: 'Looking for your purchase…',
};

export function StoreWait({ operation }: { operation: StoreOperation }): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const [isSlow, setIsSlow] = useState(false);
  const message = isSlow ? 'The store is taking a long time.' : MESSAGES[operation];

  useTimeout(() => setIsSlow(true), SLOW_STORE_MS);
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <Card>
      <Row leading={<ActivityIndicator aria-hidden size="large" color={colors.primary} />}>
        <Text variant="strong">{message}</Text>
      </Row>
      {isSlow && (
        <Button label="Cancel" variant="outline" onPress={() => dispatch(waitCancelled())} />
      )}
    </Card>
  );
}
