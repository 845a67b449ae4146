import { useState, type ReactElement } from 'react';

import { FREE_DAY_COUNT } from '../../../constants/limits';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectActivePlan } from '../../../redux/plan/planSelectors';
import { startPlan } from '../../../redux/plan/planThunks';
import { selectSubscriptionStatus } from '../../../redux/subscription/subscriptionSelectors';
import { selectSettings, selectTestById } from '../../../redux/userData/userDataSelectors';
import { settingsChanged } from '../../../redux/userData/userDataSlice';
import { calculatePrescription, calculateStartLevel } from '../../../services/plan/prescription';
import { compareWithReference } from '../../../services/reference/reference';
import { describeSets, SUPPORT_TEXT } from '../../../services/text/planText';
import { openFromHome } from '../../navigation/openFromHome';
import type { ScreenProps } from '../../navigation/routes';
import { FigureCard } from '../../plan/FigureCard';
import { SavedTestReference } from '../../test/SavedTestReference';
import { SaveStatus } from '../../test/SaveStatus';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { IconPoint } from '../../ui/IconPoint';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function PlanOfferScreen({
  navigation,
  route,
}: ScreenProps<'PlanOffer'>): ReactElement | null {
  const { testId, isNewResult } = route.params;
  const dispatch = useAppDispatch();
  const test = useAppSelector((state) => selectTestById(state, testId));
  const activePlan = useAppSelector(selectActivePlan);
  const isSubscribed = useAppSelector(selectSubscriptionStatus) !== 'none';
  const { reminderOffered, reminderOn } = useAppSelector(selectSettings);
  const [isConfirming, setIsConfirming] = useState(false);
  // The result screen showed the comparison, unless the profile is added from here.
  const [wasReferenceShown] = useState(() => Boolean(test && compareWithReference(test)));
  if (!test) return null;

  const prescription = calculatePrescription(calculateStartLevel(test), 1);

  function handleStart(): void {
    setIsConfirming(false);
    dispatch(startPlan(testId));
    dispatch(settingsChanged({ reminderOffered: true }));
    openFromHome(navigation, { name: reminderOffered || reminderOn ? 'Today' : 'ReminderOffer' });
  }

  return (
    <Screen
      isOffer
      primaryAction={{
        label: 'Start 30-day plan',
        onPress: activePlan ? () => setIsConfirming(true) : handleStart,
      }}
      secondaryActions={<Button label="Not now" variant="plain" onPress={navigation.goBack} />}
    >
      {isNewResult && <SaveStatus count={test.count} />}
      <Text variant="title">A 30-day plan that starts where you are</Text>
      <FigureCard support={prescription.support} maxHeight={160}>
        <Text variant="heading" color="onIllustration">
          Day 1
        </Text>
        <Text color="onIllustration">{describeSets(prescription)}</Text>
        <Text color="onIllustration">{`${prescription.restSec} seconds of rest`}</Text>
        <Text color="onIllustration">{SUPPORT_TEXT[prescription.support].name}</Text>
      </FigureCard>
      <IconPoint icon="calendar">Miss a day and the plan simply waits for you.</IconPoint>
      <IconPoint icon="lock-open">
        {`Days 1 to ${FREE_DAY_COUNT} are free. ${isSubscribed ? 'Your subscription covers the others.' : 'The others need a subscription.'}`}
      </IconPoint>
      {isNewResult && !wasReferenceShown && <SavedTestReference test={test} />}
      {isConfirming && (
        <ConfirmDialog
          title="Replace your current plan?"
          message="It will end now. The days you did stay in History."
          confirmLabel="Start the new plan"
          cancelLabel="Keep my plan"
          onConfirm={handleStart}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
