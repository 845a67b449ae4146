import type { ReactElement } from 'react';

import { useAppSelector } from '../../../hooks/useAppStore';
import { selectPlanStep } from '../../../redux/plan/planSelectors';
import { selectTestById } from '../../../redux/userData/userDataSelectors';
import type { ScreenProps } from '../../navigation/routes';
import { SavedTestReference } from '../../test/SavedTestReference';
import { SaveStatus } from '../../test/SaveStatus';
import { ScoreSummary } from '../../test/ScoreSummary';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const OUTCOME_TEXT = {
  retestStoppedEarly: {
    title: 'Day 30 will wait for you',
    message:
      'The retest needs the full 30 seconds. Rest, and take it again whenever you are ready.',
  },
  practice: {
    title: 'That was practice',
    message: 'Your day 30 retest is still waiting. Rest, then press “Today’s session” on Home.',
  },
  extraTest: {
    title: 'Your plan continues',
    message: 'This test goes in your history. It does not change your plan.',
  },
};

/** Follows Save while a plan is active. */
export function TestSavedScreen({
  navigation,
  route,
}: ScreenProps<'TestSaved'>): ReactElement | null {
  const { testId, wasRetestAttempt } = route.params;
  const test = useAppSelector((state) => selectTestById(state, testId));
  const isRetestDue = useAppSelector(selectPlanStep)?.kind === 'retest';
  if (!test) return null;

  const freeTestText = isRetestDue ? OUTCOME_TEXT.practice : OUTCOME_TEXT.extraTest;
  const { title, message } = wasRetestAttempt ? OUTCOME_TEXT.retestStoppedEarly : freeTestText;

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
      <Text variant="title">{title}</Text>
      <Text color="secondaryText">{message}</Text>
      <Card>
        <ScoreSummary test={test} caption="Latest test" />
      </Card>
      <SavedTestReference test={test} />
    </Screen>
  );
}
