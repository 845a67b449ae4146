import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks/useTheme';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface BackAction {
  onPress(): void;
  label?: string;
  icon?: 'chevron-back' | 'close';
}

function BackButton({ onPress, label = 'Back', icon = 'chevron-back' }: BackAction): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.backButton}>
      <Icon name={icon} />
      <Text variant="label" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

interface ScreenFrameProps {
  children: ReactNode;
  backAction?: BackAction;
  /** Shown opposite the back button. */
  headerAction?: ButtonProps;
}

/** The background, safe area and back button around a scroll view or list. */
export function ScreenFrame({
  children,
  backAction,
  headerAction,
}: ScreenFrameProps): ReactElement {
  const { colors, contentWidth } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { backgroundColor: colors.background }]}
    >
      <View style={[styles.frame, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        {backAction ? (
          <View style={[styles.header, { width: contentWidth }]}>
            <BackButton {...backAction} />
            {headerAction && <Button variant="plain" {...headerAction} />}
          </View>
        ) : null}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: { alignSelf: 'center', flexDirection: 'row', justifyContent: 'space-between' },
  backButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginLeft: -8,
    paddingRight: 8,
  },
});
