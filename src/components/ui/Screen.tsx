import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { selectWriteFailure } from '../../redux/persistence/persistenceSlice';
import { Button, type ButtonProps } from './Button';
import { ScreenFrame, type BackAction } from './ScreenFrame';
import { Text } from './Text';
import { WriteFailureNotice } from './WriteFailureNotice';

interface ScreenProps {
  children: ReactNode;
  title?: string;
  subtitle?: string;
  backAction?: BackAction;
  primaryAction?: ButtonProps;
  secondaryActions?: ReactNode;
  /** A change scrolls back to the top, where the new step or message is. */
  scrollResetKey?: unknown;
}

/** Scrolling content above the screen's actions, which stay pinned while there is room. */
export function Screen({
  children,
  title,
  subtitle,
  backAction,
  primaryAction,
  secondaryActions,
  scrollResetKey,
}: ScreenProps): ReactElement {
  const { colors, contentWidth, pinnedActions } = useTheme();
  const writeFailure = useAppSelector(selectWriteFailure);
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + 1;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey, writeFailure]);

  useEffect(() => {
    if (isOverflowing) scrollViewRef.current?.flashScrollIndicators();
  }, [isOverflowing]);

  const primaryButton = primaryAction && <Button {...primaryAction} />;
  const pinnedPrimary = pinnedActions === 'none' ? undefined : primaryButton;
  const pinnedSecondary = pinnedActions === 'all' ? secondaryActions : undefined;

  return (
    <ScreenFrame backAction={backAction}>
      <ScrollView
        ref={scrollViewRef}
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.content, { width: contentWidth }, !backAction && styles.topPadding]}>
          <WriteFailureNotice />
          {title ? (
            <View>
              <Text variant="title">{title}</Text>
              {subtitle ? <Text color="secondaryText">{subtitle}</Text> : null}
            </View>
          ) : null}
          {children}
          {pinnedPrimary ? null : primaryButton}
          {pinnedSecondary ? null : secondaryActions}
        </View>
      </ScrollView>
      {pinnedPrimary || pinnedSecondary ? (
        <View
          style={[
            styles.footer,
            { borderTopColor: isOverflowing ? colors.outline : colors.background },
          ]}
        >
          <View style={[styles.actions, { width: contentWidth }]}>
            {pinnedPrimary}
            {pinnedSecondary}
          </View>
        </View>
      ) : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, alignItems: 'center' },
  content: { flexGrow: 1, gap: SIZES.blockGap, paddingBottom: SIZES.blockGap },
  topPadding: { paddingTop: SIZES.screenMargin },
  footer: { alignItems: 'center', paddingTop: 10, paddingBottom: 12, borderTopWidth: 1 },
  actions: { gap: 12 },
});
