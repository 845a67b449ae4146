import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../../hooks/useAppStore';
import { useTheme } from '../../../hooks/useTheme';
import { selectCurrentYear } from '../../../redux/time/timeSlice';
import { formatRecentDate } from '../../../services/text/dates';
import { formatQuantity } from '../../../services/text/quantities';
import type { TestResult } from '../../../services/userData/schema';
import { Numeral } from '../../ui/Numeral';
import { Text } from '../../ui/Text';

const MAX_BAR_HEIGHT = 190;
const MIN_BAR_HEIGHT = 4;
const NUMERAL_SIZE = 64;
const NUMERAL_HEIGHT = 84;

interface ResultBarProps {
  label: string;
  test: TestResult;
  /** The count of a full-height bar. Null draws a tile with no scale. */
  maxCount: number | null;
  isHighlighted?: boolean;
}

/** The height is proportional to the count, from zero. A short bar has its number above it. */
export function ResultBar({
  label,
  test,
  maxCount,
  isHighlighted = false,
}: ResultBarProps): ReactElement {
  const { colors, pictureScale } = useTheme();
  const plotHeight = MAX_BAR_HEIGHT * pictureScale;
  const currentYear = useAppSelector(selectCurrentYear);
  const date = formatRecentDate(test.takenAt, 'short', currentYear);
  const height =
    maxCount === null
      ? NUMERAL_HEIGHT
      : Math.max(MIN_BAR_HEIGHT, (plotHeight * test.count) / Math.max(1, maxCount));
  const holdsNumeral = height >= NUMERAL_HEIGHT;
  const numeral = (
    <Numeral
      value={test.count}
      size={NUMERAL_SIZE}
      color={holdsNumeral && isHighlighted ? 'onAccent' : 'onHero'}
    />
  );

  return (
    <View
      accessible

      aria-label={`${label}, ${date}: ${formatQuantity(test.count, 'stand')}`}
      style={styles.column}
    >
      <View style={[styles.plot, maxCount !== null && { height: plotHeight }]}>
        {!holdsNumeral && numeral}
        <View
          style={[
            styles.bar,
            { height, backgroundColor: isHighlighted ? colors.accent : colors.heroTint },
          ]}
        >
          {holdsNumeral && numeral}
        </View>
      </View>
      <Text variant="strong" color="onHero" align="center">
        {label}
      </Text>
      <Text color="onHero" align="center">
        {date}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  plot: { alignItems: 'center', justifyContent: 'flex-end', marginBottom: 8 },
  bar: {
    width: '100%',
    maxWidth: 128,
    alignItems: 'center',
    paddingTop: 4,
    borderRadius: 6,
    borderTopLeftRadius: 22,
    borderTopRightRadius: 22,
  },
});
