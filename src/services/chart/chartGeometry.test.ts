import { createSampleTest } from '../../../dev/sampleData';
import { calculateChartGeometry, createMarkerPath } from './chartGeometry';

const BOUNDS = { left: 20, right: 120, top: 10, bottom: 110 };
const STOPPED_EARLY = { completedFullTime: false, elapsedSec: 18 };

const createTest = (dayOfMonth, count, overrides = {}) =>
  createSampleTest(`2026-06-${dayOfMonth}`, { count, ...overrides });

const calculateGeometry = (...tests) => calculateChartGeometry(tests, BOUNDS);
const listCoordinates = ({ points }) => points.map(({ x, y }) => [x, y]);

test('spaces the points by time, and scales counts from zero', () => {
  const geometry = calculateGeometry(createTest(10, 0), createTest(11, 5), createTest(20, 20));

  expect(listCoordinates(geometry)).toEqual([
    [20, 110],
    [30, 85],
    [120, 10],
  ]);
});

test('joins the points in time order when the clock was set back between tests', () => {
  const geometry = calculateGeometry(createTest(20, 10), createTest(10, 5));

  expect(geometry.linePath).toBe('M20 60L120 10');
});

describe('a single point', () => {
  const geometry = calculateGeometry(createTest(10, 5));

  test('is centered', () => {
    expect(listCoordinates(geometry)).toEqual([[70, 60]]);
  });

  test('has no line or area', () => {
    expect(geometry).toMatchObject({ linePath: '', areaPath: '' });
  });
});

test('has no point and no line without tests', () => {
  expect(calculateGeometry()).toMatchObject({ points: [], linePath: '', markerKinds: [] });
});

describe('an early stop', () => {
  const geometry = calculateGeometry(
    createTest(10, 5),
    createTest(15, 2, STOPPED_EARLY),
    createTest(20, 10),
  );

  test('is plotted', () => {
    expect(geometry.points[1]).toMatchObject({ marker: 'stoppedEarly', x: 70, y: 90 });
  });

  test('is left out of the line', () => {
    expect(geometry.linePath).toBe('M20 60L120 10');
  });
});

test('closes the area under the first joined point', () => {
  const geometry = calculateGeometry(
    createTest(10, 2, STOPPED_EARLY),
    createTest(15, 5),
    createTest(20, 10),
  );

  expect(geometry.areaPath).toBe('M70 60L120 10V110H70Z');
});

test.each([
  [{}, 'full'],
  [{ usedHands: true }, 'usedHands'],
  [STOPPED_EARLY, 'stoppedEarly'],
  [{ ...STOPPED_EARLY, usedHands: true }, 'stoppedEarly'],
])('a test with %j has the marker %s, alone in the legend', (overrides, expectedMarker) => {
  expect(calculateGeometry(createTest(10, 5, overrides))).toMatchObject({
    points: [{ marker: expectedMarker }],
    markerKinds: [expectedMarker],
  });
});

test.each([
  [0, [5, 10]],
  [10, [5, 10]],
  [11, [5, 10, 15]],
  [20, [5, 10, 15, 20]],
  [21, [10, 20, 30]],
  [41, [20, 40, 60]],
  [99, [50, 100]],
])('a highest count of %i has the grid lines %j', (count, expectedCounts) => {
  const { gridLines } = calculateGeometry(createTest(10, count));

  expect(gridLines.map((line) => line.count)).toEqual(expectedCounts);
});

test.each([
  ['usedHands', 'M6 16h8v8h-8Z'],
  ['full', 'M6 20a4 4 0 1 0 8 0a4 4 0 1 0 -8 0Z'],
])('the %s marker is centered on its point', (kind, expectedPath) => {
  expect(createMarkerPath(kind, 10, 20, 4)).toBe(expectedPath);
});
