import type { ReactElement } from 'react';

import { useAppSelector } from '../../../hooks/useAppStore';
import { selectLatestPlan } from '../../../redux/userData/userDataSelectors';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { PlanProgressCard } from './PlanProgressCard';

/** Home's main card when no plan is active. */
export function NextPlanCard({ latestTestId }: { latestTestId: string }): ReactElement {
  const navigation = useAppNavigation();
  const plan = useAppSelector(selectLatestPlan);

  function openPlanOffer(): void {
    navigation.navigate('PlanOffer', { testId: latestTestId, isNewResult: false });
  }

  if (plan?.status === 'finished') {
    return (
      <PlanProgressCard
        plan={plan}
        heading="Plan finished"
        headingVariant="heading"
        details={['Well done.']}
      >
        <Button
          label="See your results"
          variant="accent"
          onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
        />
        <Button label="Start a new plan" variant="outlineOnHero" onPress={openPlanOffer} />
      </PlanProgressCard>
    );
  }

  return (
    <Card color="hero">
      <Text variant="title" color="onHero">
        A 30-day plan for your legs
      </Text>
      <Text color="onHero">
        A few minutes a day with one chair, starting from your latest test.
      </Text>
      <Button label="See the 30-day plan" variant="accent" onPress={openPlanOffer} />
    </Card>
  );
}
