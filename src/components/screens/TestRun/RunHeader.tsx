import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TEST_DURATION_SEC } from '../../../constants/durations';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useTheme } from '../../../hooks/useTheme';
import { selectSecondsLeft } from '../../../redux/testRun/testRunSlice';
import { pluralizeNoun } from '../../../services/text/quantities';
import { Button } from '../../ui/Button';
import { Numeral } from '../../ui/Numeral';
import { Text } from '../../ui/Text';

const BAR_HEIGHT = 12;
const VERTICAL_PADDING = 10;
const MAX_NUMERAL_SIZE = 140;

export function RunHeader({ height, onStop }: { height: number; onStop(): void }): ReactElement {
  const secondsLeft = useAppSelector(selectSecondsLeft);
  const { colors, contentWidth, text } = useTheme();
  const numeralHeight = height - text.label.lineHeight - BAR_HEIGHT - 4 * VERTICAL_PADDING;
  const numeralSize = Math.min(
    MAX_NUMERAL_SIZE,
    Math.floor(numeralHeight / 1.2),
    Math.floor(contentWidth / 2.6),
  );
  const unit = `${pluralizeNoun(secondsLeft, 'second')} left`;

  return (
    <View style={[styles.header, { width: contentWidth }]}>
      <View style={styles.topRow}>
        <View accessible role="timer" aria-label={`${secondsLeft} ${unit}`}>
          <Numeral value={secondsLeft} size={numeralSize} isTicking />
        </View>
        <View style={styles.stopButton}>
          <Button label="Stop early" variant="outline" onPress={onStop} />
        </View>
      </View>
      <View aria-hidden style={styles.progress}>
        <Text variant="label">{unit}</Text>
        <View style={[styles.bar, { backgroundColor: colors.tint }]}>
          <View
            style={[
              styles.bar,
              {
                width: `${(100 * secondsLeft) / TEST_DURATION_SEC}%`,
                backgroundColor: colors.primary,
              },
            ]}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignSelf: 'center',
    paddingBottom: 2 * VERTICAL_PADDING,
  },
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  stopButton: { flexShrink: 1 },
  progress: { gap: VERTICAL_PADDING },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
