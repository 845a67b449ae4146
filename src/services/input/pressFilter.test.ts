import { createPressFilter } from './pressFilter';

const POSITION = { pageX: 100, pageY: 100 };

/** Returns whether each press counted as repeated. */
function filterPresses(presses) {
  let currentTimeMs = 0;
  const filter = createPressFilter({ getMonotonicTimeMs: () => currentTimeMs });
  return presses.map(({ startMs, durationMs = 0, position = POSITION }) => {
    currentTimeMs = startMs;
    filter.recordTouchStart();
    currentTimeMs += durationMs;
    return filter.isRepeatedPress(position);
  });
}

function filterPressesAt(startTimesMs) {
  return filterPresses(startTimesMs.map((startMs) => ({ startMs })));
}

test.each([
  [749, 0, true],
  [750, 0, false],
  [100, 89, true],
  [100, 90, false],
])('a press %i ms later and %i points away: repeated is %s', (startMs, distance, isRepeated) => {
  const position = { ...POSITION, pageY: POSITION.pageY + distance };

  expect(filterPresses([{ startMs: 0 }, { startMs, position }])).toEqual([false, isRepeated]);
});

test('filters a second touch however long it is held', () => {
  const presses = [{ startMs: 0 }, { startMs: 200, durationMs: 2000 }];

  expect(filterPresses(presses)).toEqual([false, true]);
});

test('filters a whole burst of tremor, however long it lasts', () => {
  expect(filterPressesAt([0, 240, 480, 720, 960])).toEqual([false, true, true, true, true]);
});

test('passes a deliberate retry of an ignored press', () => {
  expect(filterPressesAt([0, 400, 800])).toEqual([false, true, false]);
});

test('passes screen-reader activations, which have no position', () => {
  const presses = [0, 100].map((startMs) => ({ startMs, position: {} }));

  expect(filterPresses(presses)).toEqual([false, false]);
});
