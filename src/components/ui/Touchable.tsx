import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SIZES } from '../../constants/theme';
import { useRepeatedPressFilter } from '../../hooks/useRepeatedPressFilter';

/** How far a shaking finger can slide off the control and still press it. */
export const PRESS_RETENTION_OFFSET = 48;

interface TouchableProps {
  children: ReactNode;
  label: string;
  onPress(): void;
  role?: 'button' | 'link' | 'switch' | 'radio';
  isChecked?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: minimum size, a name, pressed feedback and tremor filtering. */
export function Touchable({
  children,
  label,
  onPress,
  role = 'button',
  isChecked,
  isDisabled = false,
  style,
}: TouchableProps): ReactElement {
  const pressFilter = useRepeatedPressFilter();

  function handlePress(event: GestureResponderEvent): void {
    if (!pressFilter.isRepeatedPress(event.nativeEvent)) onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPressIn={pressFilter.recordTouchStart}
      onPress={handlePress}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.minTarget, minHeight: SIZES.minTarget },
  pressed: { opacity: 0.6 },
});
