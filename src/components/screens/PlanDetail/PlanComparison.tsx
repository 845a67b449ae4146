import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../hooks/useTheme';
import { compareTests, type Comparison } from '../../../services/plan/comparison';
import { describeDifference } from '../../../services/text/planText';
import type { TestResult } from '../../../services/userData/schema';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { ResultBar } from './ResultBar';

const EXPLANATIONS: Record<Comparison['verdict'], string> = {
  higher: 'Scores vary by 1 or 2 from day to day. Your change is bigger than that.',
  similar:
    'That is about the same, because scores vary by 1 or 2 from day to day. Keeping your strength is worth a lot.',
  lower:
    'That is more than the usual change from day to day. Tiredness, illness or a different chair can cause it. Try again on a good day, and talk to your doctor if you are worried.',
  baselineStoppedEarly:
    'Your first test stopped early, so the two cannot be fairly compared. This retest is a good starting point from now on.',
  handUseDiffers:
    'You pushed with your hands in only one of the tests, so the two cannot be fairly compared.',
};

export function PlanComparison({
  baseline,
  retest,
}: {
  baseline: TestResult;
  retest: TestResult;
}): ReactElement {
  const { isStacked } = useTheme();
  const comparison = compareTests(baseline, retest);
  // Bars of different heights would state the difference that the text withholds.
  const maxCount = 'difference' in comparison ? Math.max(baseline.count, retest.count) : null;
  return (
    <>
      <Card color="hero">
        <View style={[styles.bars, isStacked && styles.narrowBars]}>
          <ResultBar
            label={isStacked ? 'First' : 'First test'}
            test={baseline}
            maxCount={maxCount}
          />
          <ResultBar label="Retest" test={retest} maxCount={maxCount} isHighlighted />
        </View>
      </Card>
      <Section title={describeDifference(comparison)}>{EXPLANATIONS[comparison.verdict]}</Section>
    </>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', gap: 16 },
  narrowBars: { gap: 6, marginHorizontal: -12 },
});
