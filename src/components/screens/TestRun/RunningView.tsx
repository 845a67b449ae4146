import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../../hooks/useTheme';
import type { CountingMode } from '../../../services/standTest/testRun';
import { CountButton } from './CountButton';
import { RunHeader } from './RunHeader';

interface RunningViewProps {
  countingMode: CountingMode;
  onStop(): void;
}

/** Holds no scroll view, which would take over a sliding tap. */
export function RunningView({ countingMode, onStop }: RunningViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <View style={{ flex: 1 }}>
        <RunHeader onStop={onStop} />
      </View>
      <View style={{ flex: 2 }}>
        <CountButton countingMode={countingMode} />
      </View>
    </View>
  );
}
