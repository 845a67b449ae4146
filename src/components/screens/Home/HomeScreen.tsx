import type { ReactElement } from 'react';

import { useAppSelector } from '../../../hooks/useAppStore';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { selectPlanStep } from '../../../redux/plan/planSelectors';
import { selectCurrentYear } from '../../../redux/time/timeSlice';
import { selectLatestTest } from '../../../redux/userData/userDataSelectors';
import { formatRecentDate } from '../../../services/text/dates';
import { Wordmark } from '../../illustrations/Wordmark';
import type { ScreenProps } from '../../navigation/routes';
import { ScoreSummary } from '../../test/ScoreSummary';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { ActivePlanCard } from './ActivePlanCard';
import { EmptyHome } from './EmptyHome';
import { HomeMenu } from './HomeMenu';
import { NextPlanCard } from './NextPlanCard';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const latestTest = useFocusedSelector(selectLatestTest);
  const step = useFocusedSelector(selectPlanStep);
  const currentYear = useAppSelector(selectCurrentYear);

  function openTestSetup(): void {
    navigation.navigate('TestSetup', { isRetest: false });
  }

  if (!latestTest) return <EmptyHome onTakeTest={openTestSetup} />;

  return (
    <Screen>
      <Wordmark />
      {step ? <ActivePlanCard step={step} /> : <NextPlanCard latestTestId={latestTest.id} />}
      <Card style={{ gap: 8, paddingTop: 12 }}>
        <ScoreSummary
          test={latestTest}
          caption={`Latest test, ${formatRecentDate(latestTest.takenAt, 'long', currentYear)}`}
        />
        <Button
          label={step?.kind === 'retest' ? 'Take a practice test' : 'Take the test again'}
          variant="outline"
          onPress={openTestSetup}
        />
      </Card>
      <HomeMenu />
    </Screen>
  );
}
