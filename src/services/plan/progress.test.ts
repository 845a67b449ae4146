import { calculateProgress } from './progress';

test.each([
  [0, 0, 0, 0],
  [0, 1, 0.5, 2],
  [1, 0, 1, 3],
  [2, 0, 2, 7],
  [12, 0, 12, 40],
  [12, 1, 12.5, 42],
  [25, 0, 25, 83],
  [1, 29, 15.5, 52],
  [29, 1, 29.5, 98],
  [30, 0, 30, 100],
])('%i done and %i partial are %d days, %i%%', (doneCount, partialCount, doneDayCount, percent) => {
  const days = [
    ...Array(doneCount).fill({ status: 'done' }),
    ...Array(partialCount).fill({ status: 'partial' }),
  ];

  expect(calculateProgress(days)).toEqual({ doneDayCount, percent });
});
