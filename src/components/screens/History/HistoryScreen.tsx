import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SIZES } from '../../../constants/theme';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useTheme } from '../../../hooks/useTheme';
import {
  selectLatestPlan,
  selectPlans,
  selectTests,
} from '../../../redux/userData/userDataSelectors';
import type { Plan, TestResult } from '../../../services/userData/schema';
import type { ScreenProps } from '../../navigation/routes';
import { PlanCalendar } from '../../plan/PlanCalendar';
import { ShareReportButton } from '../../plan/ShareReportButton';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { WriteFailureNotice } from '../../ui/WriteFailureNotice';
import { ChartCard } from './ChartCard';
import { EmptyHistory } from './EmptyHistory';
import { PlanRow, TestRow } from './HistoryRows';

const LIST_OPTIONS = [
  { value: 'tests', label: 'Tests' },
  { value: 'plans', label: 'Earlier plans' },
] as const;

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { contentWidth } = useTheme();
  const tests = useAppSelector(selectTests);
  const plans = useAppSelector(selectPlans);
  const latestPlan = useAppSelector(selectLatestPlan);
  const [selectedList, setSelectedList] = useState<'tests' | 'plans'>('tests');

  const endedPlans = useMemo(() => plans.filter((plan) => plan.status !== 'active'), [plans]);
  const showsPlans = selectedList === 'plans' && endedPlans.length > 0;
  const records = useMemo<(TestResult | Plan)[]>(
    () => [...(showsPlans ? endedPlans : tests)].reverse(),
    [endedPlans, showsPlans, tests],
  );

  if (tests.length === 0) return <EmptyHistory />;

  return (
    <ScreenFrame backAction={{ onPress: navigation.goBack }}>
      <FlatList
        data={records}
        keyExtractor={(record) => record.id}
        renderItem={({ item }) =>
          'days' in item ? <PlanRow plan={item} /> : <TestRow test={item} />
        }
        initialNumToRender={3}
        windowSize={5}
        persistentScrollbar
        contentContainerStyle={[styles.list, { width: contentWidth }]}
        ListHeaderComponent={
          <View style={styles.header}>
            <WriteFailureNotice />
            <Text variant="title">History</Text>
            <ChartCard tests={tests} />
            {latestPlan && <PlanCalendar plan={latestPlan} marksNextDay />}
            <ShareReportButton />
            <Text variant="heading" isHeading>
              {showsPlans ? 'Your earlier plans' : 'Your tests'}
            </Text>
            {endedPlans.length > 0 && (
              <SegmentedControl
                label="List"
                options={LIST_OPTIONS}
                selectedValue={selectedList}
                onSelect={setSelectedList}
              />
            )}
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', paddingBottom: SIZES.blockGap },
  header: { gap: SIZES.blockGap, marginBottom: SIZES.blockGap },
});
