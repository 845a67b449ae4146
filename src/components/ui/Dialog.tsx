import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Card } from './Card';
import { Text } from './Text';

export interface DialogText {
  title: string;
  message: string;
}

interface DialogProps extends DialogText {
  /** The buttons. */
  children: ReactNode;
  /** Called for Android Back and the screen reader's escape gesture. */
  onDismiss(): void;
}

/** Replaces the system alert, whose text and buttons are under this app's minimum sizes. */
export function Dialog({ title, message, children, onDismiss }: DialogProps): ReactElement {
  const { colors, contentWidth } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <View
        aria-modal
        onAccessibilityEscape={onDismiss}
        style={{
          flex: 1,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          backgroundColor: colors.scrim,
        }}
      >
        <ScrollView
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Card style={{ width: contentWidth, borderColor: colors.outline }}>
            <Text variant="heading" isHeading>
              {title}
            </Text>
            <Text>{message}</Text>
            {children}
          </Card>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SIZES.screenMargin,
  },
});
