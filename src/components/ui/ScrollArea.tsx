import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { TEXT_SCALES } from '../../constants/theme';
import { useScrollOverflow } from '../../hooks/useScrollOverflow';
import { useTheme } from '../../hooks/useTheme';
import { ThemeProvider } from '../app/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

/** Keeps its height while hidden, so that the content does not jump at the end of a scroll. */
function ScrollHint({ isVisible }: { isVisible: boolean }): ReactElement {
  const { colors, text } = useTheme();
  const height = text.body.lineHeight + 4;
  if (!isVisible) return <View style={{ height }} />;

  return (
    <View aria-hidden style={[styles.hint, { height, borderTopColor: colors.outline }]}>
      <Text color="secondaryText">Scroll for more</Text>
      <Icon name="chevron-down" size={24} color="secondaryText" />
    </View>
  );
}

interface ScrollAreaProps {
  /** Renders a scroll view or a list with `scrollViewProps`. */
  children(scrollViewProps: ScrollViewProps): ReactNode;
}

/** Says "Scroll for more" under content that overflows, for users who would not think of it. */
export function ScrollArea({ children }: ScrollAreaProps): ReactElement {
  const { isOverflowing, isScrolledToEnd, onAreaLayout, scrollViewProps } = useScrollOverflow();

  return (
    <View style={styles.area} onLayout={onAreaLayout}>
      {children({
        ...scrollViewProps,
        persistentScrollbar: true,
        keyboardShouldPersistTaps: 'handled',
        // On iOS a view that bounces takes over a sliding press, even when its content fits.
        alwaysBounceVertical: false,
      })}
      {isOverflowing && (
        <ThemeProvider maxScale={TEXT_SCALES.XL}>
          <ScrollHint isVisible={!isScrolledToEnd} />
        </ThemeProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, flexShrink: 1 },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderTopWidth: 1,
  },
});
