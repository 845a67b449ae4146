import type { ReactElement } from 'react';

import { useAppSelector } from '../../../hooks/useAppStore';
import { selectSubscriptionStatus } from '../../../redux/subscription/subscriptionSelectors';
import type { PlanStep } from '../../../services/plan/schedule';
import { describeDuration, describeSets } from '../../../services/text/planText';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../../ui/Button';
import { PlanProgressCard } from './PlanProgressCard';

function listStepDetails(step: PlanStep, isUnverified: boolean): string[] {
  switch (step.kind) {
    case 'doneForToday':
      return [`Day ${step.dayNumber} is ready tomorrow`];
    case 'locked':
      return [isUnverified ? 'Connect to the internet first' : 'Opens with a subscription'];
    case 'retest':
      return ['Your retest', '30 seconds'];
    case 'session':
      return [
        describeSets(step.prescription),
        step.confirmedSetCount > 0
          ? `Set ${step.confirmedSetCount + 1} is next`
          : describeDuration(step.prescription),
      ];
  }
}

export function ActivePlanCard({ step }: { step: PlanStep }): ReactElement {
  const navigation = useAppNavigation();
  const isUnverified = useAppSelector(selectSubscriptionStatus) === 'unverified';
  const isDone = step.kind === 'doneForToday';
  return (
    <PlanProgressCard
      plan={step.plan}
      heading={isDone ? 'Done for today' : `Day ${step.dayNumber}`}
      headingVariant={isDone ? 'heading' : 'title'}
      details={listStepDetails(step, isUnverified)}
    >
      <Button
        label={isDone ? 'See your progress' : 'Today’s session'}
        variant={isDone ? 'outlineOnHero' : 'accent'}
        onPress={() => navigation.navigate('Today')}
      />
    </PlanProgressCard>
  );
}
