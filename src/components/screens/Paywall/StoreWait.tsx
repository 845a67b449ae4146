import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { SLOW_STORE_MS } from '../../../constants/durations';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useHasElapsed } from '../../../hooks/useHasElapsed';
import { useTheme } from '../../../hooks/useTheme';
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
  const isSlow = useHasElapsed(SLOW_STORE_MS);
  const message = isSlow ? 'The store is taking a long time.' : MESSAGES[operation];

  useAnnouncement(message);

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
