import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLAN_DAY_COUNT } from '../../constants/limits';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsTodayRecorded } from '../../redux/plan/planSelectors';
import { getNextDayNumber } from '../../services/plan/schedule';
import { sumStands } from '../../services/plan/session';
import { formatQuantity } from '../../services/text/quantities';
import type { Plan, PlanDay } from '../../services/userData/schema';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { Circle } from '../ui/Circle';
import { Icon } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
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
  const nextDayNumber = getNextDayNumber(plan);
  const standText = day ? `You did ${formatQuantity(sumStands(day.repsDone), 'stand')}. ` : '';
  const nextDayName = nextDayNumber === PLAN_DAY_COUNT ? 'Your retest' : `Day ${nextDayNumber}`;
  const availability = isTodayRecorded ? 'tomorrow, or any day after' : 'when you are';

  return (
    <Screen primaryAction={{ label: 'Back to Home', onPress: () => navigation.popToTop() }}>
      <View style={styles.heading}>
        <Circle size={96} color="accent">
          <Icon name="checkmark" size={60} color="onAccent" />
        </Circle>
        <Text variant="title" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {`${standText}${nextDayName} is ready ${availability}.`}
        </Text>
      </View>
      <PlanCalendar plan={plan} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 10, marginVertical: 8 },
});
