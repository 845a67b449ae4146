import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Rect } from 'react-native-svg';

import { FIGURE_COLORS } from '../../constants/figureColors';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ChairStandFigure } from './ChairStandFigure';
import { POSE } from './figurePoses';

const PLACEMENTS = [
  { caption: 'Phone in front pocket (best)', transform: 'translate(116 171) rotate(97)' },
  { caption: 'Or held to your chest', transform: 'translate(110 122) rotate(4)' },
];

export function PhonePlacementPicture({ figureHeight }: { figureHeight: number }): ReactElement {
  const { isStacked, pictureScale } = useTheme();
  return (
    <Card color="illustration" style={[styles.card, !isStacked && styles.row]}>
      {PLACEMENTS.map(({ caption, transform }) => (
        <View key={caption} style={[styles.placement, !isStacked && styles.column]}>
          <ChairStandFigure
            support="arms_crossed"
            pose={POSE.seated}
            height={figureHeight * pictureScale}
          >
            <G transform={transform}>
              <Circle r={25} fill="none" stroke={FIGURE_COLORS.highlight} strokeWidth={5} />
              <Rect x={-8} y={-14} width={16} height={28} rx={4} fill={FIGURE_COLORS.phone} />
              <Rect x={-5.5} y={-11} width={11} height={22} rx={2} fill={FIGURE_COLORS.shoe} />
            </G>
          </ChairStandFigure>
          <Text variant="strong" color="onIllustration" align="center">
            {caption}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  row: { flexDirection: 'row' },
  placement: { alignItems: 'center', gap: 6 },
  column: { flex: 1 },
});
