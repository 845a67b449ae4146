import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

interface ScreenFooterProps {
  children: ReactNode;
  /** Draws a rule and a down arrow, for users who would not think of scrolling. */
  hasContentBelow: boolean;
}

export function ScreenFooter({ children, hasContentBelow }: ScreenFooterProps): ReactElement {
  const { colors, contentWidth } = useTheme();
  return (
    <View
      style={[
        styles.footer,
        { borderTopColor: hasContentBelow ? colors.outline : colors.background },
      ]}
    >
      {hasContentBelow && (
        <View
          style={[
            styles.arrow,
            {
              top: children ? -17 : -27,
              borderColor: colors.outline,
              backgroundColor: colors.background,
            },
          ]}
        >
          <Icon name="chevron-down" size={22} />
        </View>
      )}
      {children ? <View style={[styles.actions, { width: contentWidth }]}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', borderTopWidth: 1 },
  actions: { gap: 12, paddingTop: 14, paddingBottom: 12 },
  arrow: {
    position: 'absolute',

    width: 52,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 13,
    pointerEvents: 'none',
  },
});
