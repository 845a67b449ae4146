import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useScrollOverflow } from '../../hooks/useScrollOverflow';
import { useScrollReset } from '../../hooks/useScrollReset';
import { useTheme } from '../../hooks/useTheme';
import { selectWriteFailure } from '../../redux/persistence/persistenceSlice';
import { Button, type ButtonProps } from './Button';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame, type BackAction } from './ScreenFrame';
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
  /** An offer never pins its primary action alone, which would hide the terms and the decline button. */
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
  const { hasContentBelow, scrollViewProps } = useScrollOverflow();

  useScrollReset(scrollViewRef, scrollResetKey);
  useScrollReset(scrollViewRef, writeFailure);

  const primaryButton = primaryAction && <Button {...primaryAction} />;
  const pinsSecondary = pinnedActions === 'all';
  const pinsPrimary = pinsSecondary || (pinnedActions === 'primary' && !isOffer);

  return (
    <ScreenFrame backAction={backAction} headerAction={headerAction}>
      <ScrollView
        ref={scrollViewRef}
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
        {...scrollViewProps}
      >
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
          {!pinsPrimary && primaryButton}
          {!pinsSecondary && secondaryActions}
        </View>
      </ScrollView>
      <ScreenFooter hasContentBelow={hasContentBelow}>
        {pinsPrimary && primaryButton && (
          <>
            {primaryButton}
            {pinsSecondary && secondaryActions}
          </>
        )}
      </ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, alignItems: 'center' },
  content: { flexGrow: 1, gap: SIZES.blockGap, paddingBottom: SIZES.blockGap },
  topPadding: { paddingTop: SIZES.screenMargin },
  centered: { justifyContent: 'center' },
});
