import { useEffect, type ReactElement } from 'react';

import { useAppDispatch } from '../../../hooks/useAppStore';
import { prepareCues } from '../../../redux/cues/cueThunks';
import { startSession } from '../../../redux/plan/planThunks';
import { describeDuration, SUPPORT_TEXT } from '../../../services/text/planText';
import { formatQuantity } from '../../../services/text/quantities';
import type { Prescription } from '../../../services/userData/schema';
import { MovementPicture } from '../../illustrations/MovementPicture';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { UnlockedNotice } from '../Paywall/UnlockedNotice';
import { PrescriptionCard } from './PrescriptionCard';

interface SessionOverviewProps {
  dayNumber: number;
  prescription: Prescription;
  confirmedSetCount: number;
}

export function SessionOverview({
  dayNumber,
  prescription,
  confirmedSetCount,
}: SessionOverviewProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { name, instruction } = SUPPORT_TEXT[prescription.support];
  const isResuming = confirmedSetCount > 0;

  useEffect(() => dispatch(prepareCues()), [dispatch]);

  function handleStart(): void {
    if (dispatch(startSession())) navigation.navigate('Session');
  }

  return (
    <Screen
      title={`Day ${dayNumber}`}
      subtitle={
        isResuming
          ? `${formatQuantity(confirmedSetCount, 'set')} done so far`
          : describeDuration(prescription)
      }
      backAction={{ onPress: navigation.goBack }}
      primaryAction={{
        label: isResuming ? `Continue with set ${confirmedSetCount + 1}` : 'Start set 1',
        onPress: handleStart,
      }}
    >
      <UnlockedNotice />
      <PrescriptionCard prescription={prescription} />
      <MovementPicture support={prescription.support} maxHeight={190} />
      <Section title={name}>{instruction}</Section>
      <Text color="secondaryText">Keep the chair against a wall. Stop for pain or dizziness.</Text>
    </Screen>
  );
}
