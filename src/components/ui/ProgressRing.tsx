import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface ProgressRingProps {
  children: ReactNode;
  /** From 0 to 1. */
  fraction: number;
  size: number;
  thickness: number;
  color: ColorName;
  trackColor: ColorName;
}

export function ProgressRing({
  children,
  fraction,
  size,
  thickness,
  color,
  trackColor,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const radius = (size - thickness) / 2;
  const circumference = 2 * Math.PI * radius;
  const halfArc = `a${radius} ${radius} 0 1 1 0`;
  const ringPath = `M${size / 2} ${thickness / 2}${halfArc} ${2 * radius}${halfArc} ${-2 * radius}`;

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path d={ringPath} fill="none" stroke={colors[trackColor]} strokeWidth={thickness} />
        {fraction > 0 && (
          <Path
            d={ringPath}
            fill="none"
            stroke={colors[color]}
            strokeWidth={thickness}
            strokeLinecap="round"
            strokeDasharray={[fraction * circumference, circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
