import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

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
import { ScrollArea } from '../../ui/ScrollArea';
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

function renderRecord({ item }: ListRenderItemInfo<TestResult | Plan>): ReactElement {
  return 'days' in item ? <PlanRow plan={item} /> : <TestRow test={item} />;
}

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

  const header = (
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
          label="Show tests or earlier plans"
          options={LIST_OPTIONS}
          selectedValue={selectedList}
          onSelect={setSelectedList}
        />
      )}
    </View>
  );

  return (
    <ScreenFrame backAction={{ onPress: navigation.goBack }}>
      <ScrollArea>
        {(scrollViewProps) => (
          <FlatList
            {...scrollViewProps}
            data={records}
            renderItem={renderRecord}
            initialNumToRender={3}
            windowSize={5}
            contentContainerStyle={[styles.list, { width: contentWidth }]}
            ListHeaderComponent={header}
          />
        )}
      </ScrollArea>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', paddingBottom: SIZES.blockGap },
  header: { gap: SIZES.blockGap, marginBottom: SIZES.blockGap },
});
