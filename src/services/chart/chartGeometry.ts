import type { TestResult } from '../userData/schema';

const GRID_STEPS = [5, 10, 20, 50];
const MAX_GRID_LINE_COUNT = 4;

export type MarkerKind = 'full' | 'usedHands' | 'stoppedEarly';

export const MARKER_LABELS: Record<MarkerKind, string> = {
  full: 'Full test',
  usedHands: 'Hands used',
  stoppedEarly: 'Stopped early',
};

/** The plot area. `y` grows downward, and a count of zero lies on `bottom`. */
export interface ChartBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ChartPoint {
  test: TestResult;
  marker: MarkerKind;
  x: number;
  y: number;
}

export interface ChartGeometry {
  /** In time order. */
  points: ChartPoint[];
  gridLines: { count: number; y: number }[];
  /** SVG path data that joins the full-length tests; empty with fewer than two. */
  linePath: string;
  areaPath: string;
  /** The kinds that occur in `points`, for the legend. */
  markerKinds: MarkerKind[];
}

function getMarkerKind(test: TestResult): MarkerKind {
  if (!test.completedFullTime) return 'stoppedEarly';
  return test.usedHands ? 'usedHands' : 'full';
}

export function calculateGridCounts(tests: readonly TestResult[]): number[] {
  const maxCount = Math.max(0, ...tests.map((test) => test.count));
  const step = GRID_STEPS.find((size) => maxCount <= size * MAX_GRID_LINE_COUNT) ?? maxCount;
  const lineCount = Math.max(2, Math.ceil(maxCount / step));
  return Array.from({ length: lineCount }, (_, index) => (index + 1) * step);
}

function createPaths(
  points: readonly ChartPoint[],
  bottom: number,
): Pick<ChartGeometry, 'linePath' | 'areaPath'> {
  const joinedPoints = points.filter((point) => point.marker !== 'stoppedEarly');
  const [firstPoint] = joinedPoints;
  if (!firstPoint || joinedPoints.length < 2) return { linePath: '', areaPath: '' };
  const linePath = `M${joinedPoints.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  return { linePath, areaPath: `${linePath}V${bottom}H${firstPoint.x}Z` };
}

export function calculateChartGeometry(
  tests: readonly TestResult[],
  { left, right, top, bottom }: ChartBounds,
): ChartGeometry {
  const gridCounts = calculateGridCounts(tests);
  const axisMax = Math.max(...gridCounts);
  const timesMs = tests.map((test) => Date.parse(test.takenAt));
  const startMs = Math.min(...timesMs);
  const spanMs = Math.max(...timesMs) - startMs;

  function scaleTime(takenAt: string): number {
    const fraction = spanMs === 0 ? 0.5 : (Date.parse(takenAt) - startMs) / spanMs;
    return left + fraction * (right - left);
  }

  function scaleCount(count: number): number {
    return bottom - (count / axisMax) * (bottom - top);
  }

  const points = tests
    .map((test) => ({
      test,
      marker: getMarkerKind(test),
      x: scaleTime(test.takenAt),
      y: scaleCount(test.count),
    }))
    .sort((first, second) => first.x - second.x);

  return {
    points,
    gridLines: gridCounts.map((count) => ({ count, y: scaleCount(count) })),
    ...createPaths(points, bottom),
    markerKinds: (['full', 'usedHands', 'stoppedEarly'] as const).filter((kind) =>
      points.some((point) => point.marker === kind),
    ),
  };
}

/** SVG path data for a marker: a square when hands were used, otherwise a circle. */
export function createMarkerPath(kind: MarkerKind, x: number, y: number, radius: number): string {
  const diameter = 2 * radius;
  if (kind === 'usedHands') {
    return `M${x - radius} ${y - radius}h${diameter}v${diameter}h${-diameter}Z`;
  }
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${diameter} 0${arc} ${-diameter} 0Z`;
}
