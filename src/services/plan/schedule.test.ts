import { createSamplePlan } from '../../../dev/sampleData';
import { getPlanStep, isDateRecorded } from './schedule';

const createPlan = (recordedDayCount) =>
  createSamplePlan({ recordedDayCount, lastDayOn: '2026-06-10' }).plans[0];

describe('getPlanStep', () => {
  test.each([
    [1, 'none', 'session'],
    [3, 'none', 'session'],
    [4, 'none', 'locked'],
    [4, 'unverified', 'locked'],
    [4, 'active', 'session'],
    [29, 'active', 'session'],
    [30, 'none', 'locked'],
    [30, 'active', 'retest'],
  ])('day %i with the subscription status %s is %s', (dayNumber, status, kind) => {
    expect(getPlanStep(createPlan(dayNumber - 1), null, false, status)).toMatchObject({
      kind,
      dayNumber,
    });
  });

  test('done for today comes before the lock', () => {
    expect(getPlanStep(createPlan(3), null, true, 'none').kind).toBe('doneForToday');
  });

  test('a started session keeps its prescription and stays open without a subscription', () => {
    const prescription = { sets: 3, repsPerSet: 9, restSec: 60, support: 'arms_crossed' };
    const session = { ...prescription, repsDone: [9] };

    expect(getPlanStep(createPlan(3), session, false, 'none')).toMatchObject({
      kind: 'session',
      prescription,
      confirmedSetCount: 1,
    });
  });
});

describe('isDateRecorded', () => {
  test.each([
    ['2026-06-09', false],
    ['2026-06-10', true],
    ['2026-06-11', false],
  ])('with one day on 2026-06-10, %s is %s', (localDate, expectedResult) => {
    expect(isDateRecorded([createPlan(1)], localDate)).toBe(expectedResult);
  });

  test('includes the days of an abandoned plan', () => {
    const plans = [{ ...createPlan(1), status: 'abandoned' }, createPlan(0)];

    expect(isDateRecorded(plans, '2026-06-10')).toBe(true);
  });
});
