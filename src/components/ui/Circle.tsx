import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface CircleProps {
  children: ReactNode;
  size?: number;
  color?: ColorName;
}

export function Circle({ children, size = 48, color = 'tint' }: CircleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: colors[color],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {children}
    </View>
  );
}
