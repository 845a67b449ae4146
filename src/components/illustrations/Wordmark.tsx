import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { LOGO } from '../../constants/logo';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../ui/Text';

export function Wordmark(): ReactElement {
  const { colors } = useTheme();
  const size = LOGO.viewBoxSize;
  return (
    <View style={styles.row}>
      <Svg width={size} height={size}>
        <Rect width={size} height={size} rx={LOGO.cornerRadius} fill={colors.hero} />
        <G fill="none" strokeWidth={LOGO.strokeWidth} strokeLinecap="round" strokeLinejoin="round">
          <Path d={LOGO.chairPath} stroke={LOGO.chairColor} />
          <Path d={LOGO.arrowPath} stroke={LOGO.arrowColor} />
        </G>
      </Svg>
      <Text variant="heading" isHeading>
        Upstanding
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10, marginBottom: 6 },
});
