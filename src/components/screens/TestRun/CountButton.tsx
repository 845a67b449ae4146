import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, type ColorName } from '../../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useInitialFocus } from '../../../hooks/useInitialFocus';
import { useTapHandlers } from '../../../hooks/useTapHandlers';
import { useTheme } from '../../../hooks/useTheme';
import { selectIsJustStarted, selectRunCount } from '../../../redux/testRun/testRunSlice';
import { countTap } from '../../../redux/testRun/testRunThunks';
import type { CountingMode } from '../../../services/standTest/testRun';
import { Numeral } from '../../ui/Numeral';
import { Text } from '../../ui/Text';

const CAPTIONS: Record<CountingMode, string> = {
  manual: 'Count aloud, or tap here each time you stand',
  sensor: 'The phone is counting your stands',
  sensorLost: 'The phone cannot count. Tap here each time.',
};

const NORMAL_COLORS = { fill: 'hero', pressedFill: 'heroTint', content: 'onHero' } as const;
/** Shows a user who cannot hear the cue that the phone has stopped counting. */
const ALERT_COLORS = { fill: 'warningSurface', pressedFill: 'tint', content: 'text' } as const;

/** The only component that a tap renders again. */
function CountNumeral({ size, color }: { size: number; color: ColorName }): ReactElement {
  const value = useAppSelector((state) =>
    selectIsJustStarted(state) ? 'Go' : selectRunCount(state),
  );
  return <Numeral value={value} size={size} color={color} />;
}

export function CountButton({ countingMode }: { countingMode: CountingMode }): ReactElement {
  const dispatch = useAppDispatch();

  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const numeralSize = Math.min(220, Math.round(useWindowDimensions().height * 0.25));
  const buttonRef = useInitialFocus<View>();
  const tapHandlers = useTapHandlers(() => dispatch(countTap()));
  const isSensorCounting = countingMode === 'sensor';

  const { fill, pressedFill, content } =
    countingMode === 'sensorLost' ? ALERT_COLORS : NORMAL_COLORS;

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
          backgroundColor: colors[pressed ? pressedFill : fill],
        },
      ]}
    >
      <CountNumeral size={numeralSize} color={content} />
      <Text variant="button" color={content} align="center">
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
