import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../../hooks/useAppStore';
import { useTheme } from '../../../hooks/useTheme';
import { extendStopScreen } from '../../../redux/testRun/testRunThunks';
import { Icon } from '../../ui/Icon';
import { Numeral } from '../../ui/Numeral';

/** Absorbs late taps, which would otherwise land on Save or Discard. */
export function StopView(): ReactElement {
  const dispatch = useAppDispatch();
  const { colors, contentWidth } = useTheme();
  const size = Math.floor(contentWidth / 4.8);

  return (
    <View
      accessible
      role="alert"
      aria-label="Stop. Sit down."
      onTouchStart={() => dispatch(extendStopScreen())}
      style={[styles.screen, { backgroundColor: colors.accent }]}
    >
      <Icon name="hand-left" size={140} color="onAccent" />
      <Numeral value="Stop." size={size} color="onAccent" />
      <Numeral value="Sit down." size={size} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
