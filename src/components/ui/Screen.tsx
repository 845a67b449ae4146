import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useScrollReset } from '../../hooks/useScrollReset';
import { useTheme } from '../../hooks/useTheme';
import { selectWriteFailure } from '../../redux/persistence/persistenceSlice';
import { Button, type ButtonProps } from './Button';
import { ScreenFrame, type BackAction } from './ScreenFrame';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';
import { WriteFailureNotice } from './WriteFailureNotice';

interface ScreenProps {
  children: ReactNode;
  title?: string;
  subtitle?: string;
  backAction?: BackAction;
  headerAction?: ButtonProps;
  primaryAction?: ButtonProps;
  secondaryActions?: ReactNode;
  /** An offer pins no action, so that its terms come before the button that accepts them. */
  isOffer?: boolean;
  isCentered?: boolean;
  /** A change scrolls back to the top, where the new step or message is. */
  scrollResetKey?: unknown;
}

/** Scrolling content above the screen's actions, which stay pinned while there is room. */
export function Screen({
  children,
  title,
  subtitle,
  backAction,
  headerAction,
  primaryAction,
  secondaryActions,
  isOffer = false,
  isCentered = false,
  scrollResetKey,
}: ScreenProps): ReactElement {
  const { contentWidth, pinnedActions } = useTheme();
  const writeFailure = useAppSelector(selectWriteFailure);
  const scrollViewRef = useRef<ScrollView>(null);

  useScrollReset(scrollViewRef, scrollResetKey);
  useScrollReset(scrollViewRef, writeFailure);

  const primaryButton = primaryAction && <Button {...primaryAction} />;
  const pinsPrimary = primaryAction !== undefined && pinnedActions !== 'none' && !isOffer;
  const pinsSecondary = pinsPrimary && pinnedActions === 'all';
  const hasScrollingActions = pinsPrimary ? secondaryActions && !pinsSecondary : primaryAction;

  const content = (
    <View
      style={[
        styles.content,
        { width: contentWidth },
        !backAction && styles.topPadding,
        isCentered && styles.centered,
      ]}
    >
      <WriteFailureNotice />
      {title ? (
        <View>
          <Text variant="title">{title}</Text>
          {subtitle ? <Text color="secondaryText">{subtitle}</Text> : null}
        </View>
      ) : null}
      {children}
      {hasScrollingActions ? (
        <View style={[styles.actions, !isCentered && styles.bottomAligned]}>
          {!pinsPrimary && primaryButton}
          {secondaryActions}
        </View>
      ) : null}
    </View>
  );

  return (
    <ScreenFrame backAction={backAction} headerAction={headerAction}>
      <ScrollArea>
        {(scrollViewProps) => (
          <ScrollView
            ref={scrollViewRef}
            contentContainerStyle={styles.scrollContent}
            {...scrollViewProps}
          >
            {content}
          </ScrollView>
        )}
      </ScrollArea>
      {pinsPrimary && (
        <View style={[styles.actions, styles.footer, { width: contentWidth }]}>
          {primaryButton}
          {pinsSecondary && secondaryActions}
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, alignItems: 'center' },
  content: { flexGrow: 1, gap: SIZES.blockGap, paddingBottom: SIZES.blockGap },
  topPadding: { paddingTop: SIZES.screenMargin },
  centered: { justifyContent: 'center' },
  actions: { gap: 12 },
  bottomAligned: { marginTop: 'auto' },
  footer: { alignSelf: 'center', paddingTop: 4, paddingBottom: SIZES.blockGap },
});
