import type { ReactElement } from 'react';

import { useAppSelector } from '../../../hooks/useAppStore';
import {
  selectLatestPlan,
  selectPlanById,
  selectTestById,
} from '../../../redux/userData/userDataSelectors';
import { formatDate } from '../../../services/text/dates';
import { PLAN_STATUS_LABELS } from '../../../services/text/planText';
import { parseLocalDate } from '../../../services/time/localDate';
import type { ScreenProps } from '../../navigation/routes';
import { ManageSubscriptionButton } from '../../plan/ManageSubscriptionButton';
import { PlanCalendar } from '../../plan/PlanCalendar';
import { ShareReportButton } from '../../plan/ShareReportButton';
import { ScoreSummary } from '../../test/ScoreSummary';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { PlanComparison } from './PlanComparison';

/** A plan that has ended. The latest one, when finished, also offers what to do next. */
export function PlanDetailScreen({
  navigation,
  route,
}: ScreenProps<'PlanDetail'>): ReactElement | null {
  const plan = useAppSelector((state) => selectPlanById(state, route.params.planId));
  const baseline = useAppSelector((state) => selectTestById(state, plan?.baselineTestId ?? null));
  const retest = useAppSelector((state) => selectTestById(state, plan?.retestId ?? null));
  const isLatestPlan = useAppSelector((state) => selectLatestPlan(state) === plan);
  if (!plan || !baseline) return null;

  const isFinished = plan.status === 'finished';
  const results = retest ? (
    <PlanComparison baseline={baseline} retest={retest} />
  ) : (
    <>
      <Card>
        <ScoreSummary test={baseline} caption="First test" />
      </Card>
      {isFinished && (
        <Text color="secondaryText">The retest was deleted, so there is nothing to compare.</Text>
      )}
    </>
  );

  if (!isFinished || !isLatestPlan) {
    const startDate = formatDate(parseLocalDate(plan.startedAt), 'longWithYear');
    return (
      <Screen
        title="Earlier plan"
        subtitle={`Started ${startDate}. ${PLAN_STATUS_LABELS[plan.status]}.`}
        backAction={{ onPress: navigation.goBack }}
      >
        {results}
        <PlanCalendar plan={plan} />
      </Screen>
    );
  }

  return (
    <Screen
      title="You finished the plan"
      backAction={{ onPress: navigation.goBack }}
      primaryAction={
        retest
          ? {
              label: 'Start a new plan',
              onPress: () =>
                navigation.navigate('PlanOffer', { testId: retest.id, isNewResult: false }),
            }
          : {
              label: 'Take the test again',
              onPress: () => navigation.navigate('TestSetup', { isRetest: false }),
            }
      }
    >
      {results}
      <ShareReportButton />
      <ManageSubscriptionButton />
    </Screen>
  );
}
