import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLAN_DAY_COUNT } from '../../constants/limits';
import { useTheme } from '../../hooks/useTheme';
import { getNextDayNumber } from '../../services/plan/schedule';
import { describeProgress } from '../../services/text/planText';
import type { Plan } from '../../services/userData/schema';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CalendarCell, type CellStatus } from './CalendarCell';

const CELL_GAP = 6;
const COLUMN_COUNTS = [6, 5, 3];
const MIN_CELL_WIDTH_EM = 1.7;
const DAY_NUMBERS = Array.from({ length: PLAN_DAY_COUNT }, (_, index) => index + 1);

function describeCalendar(plan: Plan, nextDayNumber: number | null): string {
  const partialDayNumbers = plan.days
    .filter((day) => day.status === 'partial')
    .map((day) => day.dayNumber);
  return [
    `Plan calendar. ${plan.days.length - partialDayNumbers.length} done.`,
    partialDayNumbers.length > 0 && `Partly done: day ${partialDayNumbers.join(', ')}.`,
    nextDayNumber && `Next is day ${nextDayNumber}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

interface PlanCalendarProps {
  plan: Plan;
  marksNextDay?: boolean;
}

export function PlanCalendar({ plan, marksNextDay = false }: PlanCalendarProps): ReactElement {
  const { cardContentWidth, text } = useTheme();
  const nextDayNumber = marksNextDay && plan.status === 'active' ? getNextDayNumber(plan) : null;
  const cellWidths = COLUMN_COUNTS.map(
    (count) => Math.floor((cardContentWidth + CELL_GAP) / count) - CELL_GAP,
  );
  const cellWidth =
    cellWidths.find((width) => width >= MIN_CELL_WIDTH_EM * text.body.fontSize) ?? cardContentWidth;

  function getCellStatus(dayNumber: number): CellStatus {
    return plan.days[dayNumber - 1]?.status ?? (dayNumber === nextDayNumber ? 'next' : 'pending');
  }

  return (
    <Card style={styles.card}>
      <Text variant="strong" isHeading>
        {describeProgress(plan.days)}
      </Text>
      <View
        accessible
        role="img"
        aria-label={describeCalendar(plan, nextDayNumber)}
        style={styles.grid}
      >
        {DAY_NUMBERS.map((dayNumber) => (
          <CalendarCell
            key={dayNumber}
            dayNumber={dayNumber}
            status={getCellStatus(dayNumber)}
            width={cellWidth}
          />
        ))}
      </View>
      {plan.days.some((day) => day.status === 'partial') && (
        <Text color="secondaryText">A circled day was partly done. It counts as half a day.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: CELL_GAP },
});
