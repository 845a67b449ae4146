import { useDeferredValue, type ReactElement } from 'react';

import { PLAN_DAY_COUNT } from '../../constants/limits';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsTodayRecorded } from '../../redux/plan/planSelectors';
import { getNextDayNumber } from '../../services/plan/schedule';
import { sumStands } from '../../services/plan/session';
import { formatQuantity } from '../../services/text/quantities';
import type { Plan, PlanDay } from '../../services/userData/schema';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { Screen } from '../ui/Screen';
import { SuccessHeading } from '../ui/SuccessHeading';
import { PlanCalendar } from './PlanCalendar';

interface DaySummaryProps {
  title: string;
  plan: Plan;
  /** The day just recorded, if it belongs to `plan`. */
  day?: PlanDay;
}

/** The screen after a recorded day: what was done, and when the next day opens. */
export function DaySummary({ title, plan, day }: DaySummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const isTodayRecorded = useAppSelector(selectIsTodayRecorded);
  // The 30 cells render just after the heading, so that they do not delay the response to the press.
  const showsCalendar = useDeferredValue(true, false);
  const nextDayNumber = getNextDayNumber(plan);
  const standText = day ? `You did ${formatQuantity(sumStands(day.repsDone), 'stand')}. ` : '';
  const nextDayName = nextDayNumber === PLAN_DAY_COUNT ? 'Your retest' : `Day ${nextDayNumber}`;
  const availability = isTodayRecorded ? 'tomorrow, or any day after' : 'when you are';

  return (
    <Screen primaryAction={{ label: 'Back to Home', onPress: () => navigation.popToTop() }}>
      <SuccessHeading
        title={title}
        message={`${standText}${nextDayName} is ready ${availability}.`}
      />
      {showsCalendar && <PlanCalendar plan={plan} />}
    </Screen>
  );
}
