import type { ReactElement } from 'react';

import { FREE_DAY_COUNT } from '../../../constants/limits';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { selectPlanStep } from '../../../redux/plan/planSelectors';
import { selectLocalDate } from '../../../redux/time/timeSlice';
import type { ScreenProps } from '../../navigation/routes';
import { DaySummary } from '../../plan/DaySummary';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Paywall } from '../Paywall/Paywall';
import { RetestOverview } from './RetestOverview';
import { SessionOverview } from './SessionOverview';

export function TodayScreen({ navigation }: ScreenProps<'Today'>): ReactElement {
  const step = useFocusedSelector(selectPlanStep);
  const localDate = useAppSelector(selectLocalDate);

  switch (step?.kind) {
    case 'session':
      return <SessionOverview {...step} />;
    case 'retest':
      return <RetestOverview />;
    case 'doneForToday': {
      const day = step.plan.days.find(({ completedOn }) => completedOn === localDate);
      return <DaySummary title="Done for today" plan={step.plan} day={day} />;
    }
    case 'locked': {
      const progressText =
        step.dayNumber === FREE_DAY_COUNT + 1
          ? `You have done the ${FREE_DAY_COUNT} free days.`
          : `Day ${step.dayNumber} is next, and your progress is safe.`;
      return <Paywall title="Keep going to day 30" introduction={progressText} />;
    }
    case undefined:
      return (
        <Screen
          title="No plan is running"
          primaryAction={{ label: 'Back to Home', onPress: () => navigation.popToTop() }}
        >
          <Text>You can start a 30-day plan from Home, after a test.</Text>
        </Screen>
      );
  }
}
