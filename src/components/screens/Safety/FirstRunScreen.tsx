import type { ReactElement } from 'react';

import { useAppDispatch } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { settingsChanged } from '../../../redux/userData/userDataSlice';
import { Wordmark } from '../../illustrations/Wordmark';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SafetyGuidance } from './SafetyGuidance';

export function FirstRunScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { clock } = useServices();

  function acknowledgeSafety(): void {
    const safetyAcknowledgedAt = new Date(clock.getWallTimeMs()).toISOString();
    dispatch(settingsChanged({ safetyAcknowledgedAt }));
  }

  return (
    <Screen primaryAction={{ label: 'I understand', onPress: acknowledgeSafety }}>
      <Wordmark />
      <Text variant="title">Before you begin</Text>
      <SafetyGuidance />
    </Screen>
  );
}
