import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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
const MAX_NUMERAL_SIZE = 124;

export function RunHeader({ onStop }: { onStop(): void }): ReactElement {
  const secondsLeft = useAppSelector(selectSecondsLeft);
  const { colors, contentWidth, text } = useTheme();
  const { top } = useSafeAreaInsets();
  const headerHeight = useWindowDimensions().height / 3 - top;
  const numeralHeight = headerHeight - text.label.lineHeight - BAR_HEIGHT - 3 * VERTICAL_PADDING;
  const numeralSize = Math.min(
    MAX_NUMERAL_SIZE,
    Math.floor(numeralHeight / 1.2),
    Math.floor(contentWidth / 3),
  );
  const unit = `${pluralizeNoun(secondsLeft, 'second')} left`;

  return (
    <View style={[styles.header, { width: contentWidth, marginTop: top }]}>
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
    flex: 1,
    alignSelf: 'center',
    justifyContent: 'space-evenly',
    paddingBottom: VERTICAL_PADDING,
  },
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  stopButton: { flexShrink: 1 },
  progress: { gap: VERTICAL_PADDING },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
