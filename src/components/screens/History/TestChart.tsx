import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppSelector } from '../../../hooks/useAppStore';
import { useTheme } from '../../../hooks/useTheme';
import { selectCurrentYear } from '../../../redux/time/timeSlice';
import {
  calculateChartGeometry,
  calculateGridCounts,
  MARKER_LABELS,
  type ChartPoint,
} from '../../../services/chart/chartGeometry';
import { formatRecentDate } from '../../../services/text/dates';
import { formatQuantity } from '../../../services/text/quantities';
import type { TestResult } from '../../../services/userData/schema';
import { Text } from '../../ui/Text';
import { ChartLegend, ChartMarker } from './ChartLegend';

const PLOT_HEIGHT_LINES = 5;
const DIGIT_WIDTH_EM = 0.68;

interface TestChartProps {
  tests: TestResult[];
  /** Writes the count above the last point. */
  marksLatest: boolean;
}

export function TestChart({ tests, marksLatest }: TestChartProps): ReactElement {
  const { cardContentWidth: width, colors, text } = useTheme();
  const currentYear = useAppSelector(selectCurrentYear);
  const { fontSize, lineHeight } = text.body;
  const digitCount = String(calculateGridCounts(tests).at(-1)).length;
  const labelWidth = Math.ceil(digitCount * DIGIT_WIDTH_EM * fontSize);
  const top = lineHeight + 10;
  const bottom = top + PLOT_HEIGHT_LINES * lineHeight;
  const { points, gridLines, linePath, areaPath, markerKinds } = calculateChartGeometry(tests, {
    left: labelWidth + 16,
    right: width - labelWidth / 2,
    top,
    bottom,
  });
  const latestPoint = points.at(-1);

  function formatPointDate({ test }: ChartPoint): string {
    return formatRecentDate(test.takenAt, 'short', currentYear);
  }

  const dates = points.map(formatPointDate);
  const axisDates = [...new Set([dates[0], dates.at(-1)])];
  const description = points
    .map(
      ({ test, marker }, index) =>
        `${dates[index]}: ${formatQuantity(test.count, 'stand')}, ${MARKER_LABELS[marker]}`,
    )
    .join('. ');

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of ${formatQuantity(points.length, 'test')}. ${description}`}
    >
      <Svg width={width} height={bottom + 10}>
        {areaPath ? <Path d={areaPath} fill={colors.tint} opacity={0.7} /> : null}
        {gridLines.map(({ y }) => (
          <Path key={y} d={`M${labelWidth + 4} ${y}H${width}`} stroke={colors.divider} />
        ))}
        <Path d={`M${labelWidth + 4} ${bottom}H${width}`} stroke={colors.outline} />
        {linePath ? (
          <Path
            d={linePath}
            fill="none"
            stroke={colors.primary}
            strokeWidth={4}
            strokeLinejoin="round"
          />
        ) : null}
        {points.map(({ test, marker, x, y }) => (
          <ChartMarker key={test.id} kind={marker} x={x} y={y} testID={`marker-${marker}`} />
        ))}
      </Svg>
      {gridLines.map(({ count, y }) => (
        <View
          key={count}
          style={[styles.label, { left: 0, top: y - lineHeight / 2, width: labelWidth }]}
        >
          <Text color="secondaryText" align="right">
            {count}
          </Text>
        </View>
      ))}
      {marksLatest && latestPoint && (
        <View
          style={[
            styles.label,
            { left: latestPoint.x - labelWidth / 2, top: latestPoint.y - top, width: labelWidth },
          ]}
        >
          <Text variant="strong" align="center">
            {latestPoint.test.count}
          </Text>
        </View>
      )}
      <View
        style={[
          styles.dates,
          axisDates.length === 1 && { justifyContent: 'center', paddingLeft: labelWidth },
        ]}
      >
        {axisDates.map((date, index) => (
          <Text key={date} color="secondaryText" align={index === 0 ? 'left' : 'right'}>
            {date}
          </Text>
        ))}
      </View>
      <ChartLegend kinds={markerKinds} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
  dates: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
});
