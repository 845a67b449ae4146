import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../hooks/useTheme';
import {
  createMarkerPath,
  MARKER_LABELS,
  type MarkerKind,
} from '../../../services/chart/chartGeometry';
import { Text } from '../../ui/Text';

const MARKER_RADIUS = 6.5;
const SWATCH_SIZE = 20;

interface ChartMarkerProps {
  kind: MarkerKind;
  x: number;
  y: number;
  testID?: string;
}

export function ChartMarker({ kind, x, y, testID }: ChartMarkerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Path
      testID={testID}
      d={createMarkerPath(kind, x, y, MARKER_RADIUS)}
      fill={kind === 'stoppedEarly' ? colors.surface : colors.primary}
      stroke={colors.primary}
      strokeWidth={3}
    />
  );
}

export function ChartLegend({ kinds }: { kinds: MarkerKind[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {kinds.map((kind) => (
        <View key={kind} style={styles.entry}>
          <View>
            <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
              <ChartMarker kind={kind} x={SWATCH_SIZE / 2} y={SWATCH_SIZE / 2} />
            </Svg>
          </View>
          <Text color="secondaryText">{MARKER_LABELS[kind]}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 18, marginTop: 6 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
});
