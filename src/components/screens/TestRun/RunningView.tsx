import type { ReactElement } from 'react';
import { useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch } from '../../../hooks/useAppStore';
import { useTheme } from '../../../hooks/useTheme';
import { countTap } from '../../../redux/testRun/testRunThunks';
import type { CountingMode } from '../../../services/standTest/testRun';
import { ThemeProvider } from '../../app/ThemeProvider';
import { CountButton } from './CountButton';
import { RunHeader } from './RunHeader';

/** The height that the header needs for each unit of text scale. */
const MIN_HEADER_HEIGHT = 145;

interface RunningViewProps {
  countingMode: CountingMode;
  onStop(): void;
}

/** Holds no scroll view, which would take over a sliding tap. */
export function RunningView({ countingMode, onStop }: RunningViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const buttonTop = useWindowDimensions().height / 3;
  const headerHeight = buttonTop - top;

  // While a thumb rests on the header, Android delivers every other finger to the header too.
  function handleHeaderTouch({ nativeEvent }: GestureResponderEvent): void {
    if (nativeEvent.pageY > buttonTop) dispatch(countTap());
  }
  return (
    <ThemeProvider maxScale={headerHeight / MIN_HEADER_HEIGHT}>
      <View style={{ flex: 1, backgroundColor: colors.background }}>
        <View style={{ flex: 1, justifyContent: 'flex-end' }} onTouchStart={handleHeaderTouch}>
          <RunHeader height={headerHeight} onStop={onStop} />
        </View>
        <View style={{ flex: 2 }}>
          <CountButton countingMode={countingMode} />
        </View>
      </View>
    </ThemeProvider>
  );
}
