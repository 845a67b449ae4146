import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Card } from './Card';
import { ScrollArea } from './ScrollArea';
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
  const { colors, contentWidth, pinnedActions } = useTheme();
  const insets = useSafeAreaInsets();
  const pinsButtons = pinnedActions !== 'none';
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <View
        aria-modal
        onAccessibilityEscape={onDismiss}
        style={[
          styles.scrim,
          { paddingTop: insets.top, paddingBottom: insets.bottom, backgroundColor: colors.scrim },
        ]}
      >
        <Card style={[styles.card, { width: contentWidth, borderColor: colors.outline }]}>
          <ScrollArea>
            {(scrollViewProps) => (
              <ScrollView contentContainerStyle={styles.section} {...scrollViewProps}>
                <Text variant="heading" isHeading>
                  {title}
                </Text>
                <Text>{message}</Text>
                {!pinsButtons && children}
              </ScrollView>
            )}
          </ScrollArea>
          {pinsButtons && <View style={styles.section}>{children}</View>}
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    flexShrink: 1,
    gap: 0,
    marginVertical: SIZES.screenMargin,
    paddingBottom: SIZES.cardPadding - SIZES.blockGap,
  },
  section: { gap: SIZES.blockGap, paddingBottom: SIZES.blockGap },
});
