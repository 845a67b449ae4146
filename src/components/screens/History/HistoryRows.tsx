import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../../hooks/useAppStore';
import { selectCurrentYear } from '../../../redux/time/timeSlice';
import { formatRecentDate } from '../../../services/text/dates';
import { describeProgress, PLAN_STATUS_LABELS } from '../../../services/text/planText';
import { formatQuantity } from '../../../services/text/quantities';
import { listTestConditions, TEST_KIND_LABELS } from '../../../services/text/testText';
import { parseLocalDate } from '../../../services/time/localDate';
import type { Plan, TestResult } from '../../../services/userData/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListRow, type ListRowProps } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';

function RecordRow(rowProps: ListRowProps): ReactElement {
  return (
    <View style={{ marginBottom: 8 }}>
      <RowGroup>
        <ListRow {...rowProps} />
      </RowGroup>
    </View>
  );
}

export function TestRow({ test }: { test: TestResult }): ReactElement {
  const navigation = useAppNavigation();
  const currentYear = useAppSelector(selectCurrentYear);
  const details = [
    formatRecentDate(test.takenAt, 'long', currentYear),
    TEST_KIND_LABELS[test.kind],
    ...listTestConditions(test),
  ];
  return (
    <RecordRow
      label={formatQuantity(test.count, 'stand')}
      detail={details.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('TestDetail', { testId: test.id })}
    />
  );
}

export function PlanRow({ plan }: { plan: Plan }): ReactElement {
  const navigation = useAppNavigation();
  const currentYear = useAppSelector(selectCurrentYear);
  return (
    <RecordRow
      label={`Started ${formatRecentDate(parseLocalDate(plan.startedAt), 'long', currentYear)}`}
      detail={`${PLAN_STATUS_LABELS[plan.status]}. ${describeProgress(plan.days)}`}
      onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
    />
  );
}
