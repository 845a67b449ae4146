import { createPressFilter } from './pressFilter';

const POSITION = { pageX: 100, pageY: 100 };

/** Returns whether each `[timeMs, position]` press counted as repeated. */
function filterPresses(...presses) {
  let currentTimeMs = 0;
  const filter = createPressFilter({ getMonotonicTimeMs: () => currentTimeMs });
  return presses.map(([timeMs, position]) => {
    currentTimeMs = timeMs;
    return filter.isRepeatedPress(position);
  });
}

test.each([
  [499, 0, true],
  [500, 0, false],
  [100, 47, true],
  [100, 48, false],
])('a press %i ms later and %i points away: repeated is %s', (delayMs, distance, isRepeated) => {
  const secondPosition = { ...POSITION, pageY: POSITION.pageY + distance };

  expect(filterPresses([0, POSITION], [delayMs, secondPosition])).toEqual([false, isRepeated]);
});

test('filters a whole burst, however long it lasts', () => {
  expect(filterPresses([0, POSITION], [400, POSITION], [800, POSITION])).toEqual([
    false,
    true,
    true,
  ]);
});

test('passes screen-reader activations, which have no position', () => {
  expect(filterPresses([0, {}], [100, {}])).toEqual([false, false]);
});
