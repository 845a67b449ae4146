import { useEffect, useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '../../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { useTapHandlers } from '../../../hooks/useTapHandlers';
import { useTheme } from '../../../hooks/useTheme';
import { selectRunCount } from '../../../redux/testRun/testRunSlice';
import { countTap } from '../../../redux/testRun/testRunThunks';
import type { CountingMode } from '../../../services/standTest/testRun';
import { Numeral } from '../../ui/Numeral';
import { Text } from '../../ui/Text';

const CAPTIONS: Record<CountingMode, string> = {
  manual: 'Tap anywhere here each time you stand',
  sensor: 'The phone is counting your stands',
  sensorLost: 'The phone cannot count. Tap here each time.',
};

/** The only component that a tap renders again. */
function CountNumeral({ size }: { size: number }): ReactElement {
  const count = useAppSelector(selectRunCount);
  return <Numeral value={count} size={size} color="onHero" />;
}

export function CountButton({ countingMode }: { countingMode: CountingMode }): ReactElement {
  const dispatch = useAppDispatch();

  const { accessibility } = useServices();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const numeralSize = Math.min(220, Math.round(useWindowDimensions().height * 0.25));
  const buttonRef = useRef<View>(null);
  const tapHandlers = useTapHandlers(() => dispatch(countTap()));
  const isSensorCounting = countingMode === 'sensor';

  useEffect(() => {
    if (buttonRef.current) accessibility.focusView(buttonRef.current);
  }, [accessibility]);

  return (
    <Pressable
      ref={buttonRef}
      role="button"
      aria-label={isSensorCounting ? CAPTIONS.sensor : 'Count one stand'}

      disabled={isSensorCounting}
      {...tapHandlers}
      style={({ pressed }) => [
        styles.button,
        {
          paddingBottom: bottom + SIZES.screenMargin,
          backgroundColor: pressed ? colors.heroTint : colors.hero,
        },
      ]}
    >
      <CountNumeral size={numeralSize} />
      <Text variant="button" color="onHero" align="center">
        {CAPTIONS[countingMode]}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2 * SIZES.screenMargin,
    borderTopLeftRadius: 36,
    borderTopRightRadius: 36,
  },
});
