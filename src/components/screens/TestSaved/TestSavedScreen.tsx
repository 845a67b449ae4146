import type { ReactElement } from 'react';

import { useAppSelector } from '../../../hooks/useAppStore';
import { selectTestById } from '../../../redux/userData/userDataSelectors';
import type { ScreenProps } from '../../navigation/routes';
import { SavedTestReference } from '../../test/SavedTestReference';
import { SaveStatus } from '../../test/SaveStatus';
import { ScoreSummary } from '../../test/ScoreSummary';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

/** Follows Save while a plan is active. */
export function TestSavedScreen({
  navigation,
  route,
}: ScreenProps<'TestSaved'>): ReactElement | null {
  const { testId, wasRetestAttempt } = route.params;
  const test = useAppSelector((state) => selectTestById(state, testId));
  if (!test) return null;

  return (
    <Screen
      primaryAction={{ label: 'Back to Home', onPress: () => navigation.popToTop() }}
      secondaryActions={
        <Button
          label="See your history"
          variant="plain"
          onPress={() => navigation.replace('History')}
        />
      }
    >
      <SaveStatus count={test.count} />
      <Text variant="title">
        {wasRetestAttempt ? 'Day 30 will wait for you' : 'Your plan continues'}
      </Text>
      <Text color="secondaryText">
        {wasRetestAttempt
          ? 'The retest needs the full 30 seconds. Rest, and take it again whenever you are ready.'
          : 'This test goes in your history. It does not change your plan.'}
      </Text>
      <Card>
        <ScoreSummary test={test} caption="Latest test" />
      </Card>
      <SavedTestReference test={test} />
    </Screen>
  );
}
