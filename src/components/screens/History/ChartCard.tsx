import { useState, type ReactElement } from 'react';

import { MAX_CHART_POINT_COUNT } from '../../../constants/limits';
import { getMedianTests, getRecentTests } from '../../../services/chart/chartTests';
import type { TestResult } from '../../../services/userData/schema';
import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { TestChart } from './TestChart';

const RANGE_OPTIONS = [
  { value: 'recent', label: `Last ${MAX_CHART_POINT_COUNT}` },
  { value: 'all', label: 'All time' },
] as const;

export function ChartCard({ tests }: { tests: TestResult[] }): ReactElement {
  const [range, setRange] = useState<'recent' | 'all'>('recent');
  const hasOlderTests =
    tests.length > MAX_CHART_POINT_COUNT && tests.some((test) => test.completedFullTime);
  const showsAllTime = hasOlderTests && range === 'all';

  return (
    <Card style={{ gap: 8 }}>
      <Text variant="strong" isHeading>
        Stands in 30 seconds
      </Text>
      <TestChart
        tests={showsAllTime ? getMedianTests(tests) : getRecentTests(tests)}
        marksLatest={!showsAllTime}
      />
      {showsAllTime && (
        <Text color="secondaryText">Each point is a typical result from that time.</Text>
      )}
      {hasOlderTests && (
        <SegmentedControl
          label="Tests in the chart"
          options={RANGE_OPTIONS}
          selectedValue={range}
          onSelect={setRange}
        />
      )}
    </Card>
  );
}
