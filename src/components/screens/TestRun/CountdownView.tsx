import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZES } from '../../../constants/theme';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectSecondsLeft } from '../../../redux/testRun/testRunSlice';
import type { CountingMode } from '../../../services/standTest/testRun';
import { Circle } from '../../ui/Circle';
import { Numeral } from '../../ui/Numeral';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { Text } from '../../ui/Text';

interface CountdownViewProps {
  countingMode: CountingMode;
  onCancel(): void;
}

export function CountdownView({ countingMode, onCancel }: CountdownViewProps): ReactElement {
  const secondsLeft = useAppSelector(selectSecondsLeft);
  const circleSize = Math.min(280, Math.round(useWindowDimensions().height * 0.36));
  return (
    <ScreenFrame backAction={{ label: 'Cancel', icon: 'close', onPress: onCancel }}>
      <View style={styles.content}>
        <Text variant="title" align="center">
          {countingMode === 'sensor' ? 'Sit still' : 'Get ready'}
        </Text>
        <Circle size={circleSize} color="hero">
          <Numeral
            value={secondsLeft}
            size={Math.round(circleSize * 0.7)}
            color="onHero"
            isTicking
          />
        </Circle>
        <Text variant="label" align="center">
          Stand up on “Go”
        </Text>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingHorizontal: SIZES.screenMargin,
    paddingBottom: SIZES.minTarget,
  },
});
