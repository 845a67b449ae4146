import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface CardProps {
  children: ReactNode;
  color?: 'surface' | 'tint' | 'hero' | 'warningSurface' | 'illustration';
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, color = 'surface', style }: CardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        {
          backgroundColor: colors[color],
          borderColor: color === 'surface' ? colors.divider : colors[color],
        },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SIZES.blockGap,
    // The border is part of the padding, so the content is exactly `cardContentWidth` wide.
    padding: SIZES.cardPadding - 1,
    borderWidth: 1,
    borderRadius: SIZES.cardRadius,
  },
});
