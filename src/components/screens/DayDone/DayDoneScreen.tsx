import type { ReactElement } from 'react';

import { useAppSelector } from '../../../hooks/useAppStore';
import { selectActivePlan } from '../../../redux/plan/planSelectors';
import { describeDayOutcome } from '../../../services/text/planText';
import type { ScreenProps } from '../../navigation/routes';
import { DaySummary } from '../../plan/DaySummary';

export function DayDoneScreen({ route }: ScreenProps<'DayDone'>): ReactElement | null {
  const plan = useAppSelector(selectActivePlan);
  const day = plan?.days[route.params.dayNumber - 1];
  if (!plan || !day) return null;
  return <DaySummary title={describeDayOutcome(day)} plan={plan} day={day} />;
}
