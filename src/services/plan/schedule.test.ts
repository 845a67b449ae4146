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

  test('doneForToday takes precedence over locked', () => {
    expect(getPlanStep(createPlan(3), null, true, 'none').kind).toBe('doneForToday');
  });

  describe('a started session on day 4, without a subscription', () => {
    const prescription = { sets: 3, repsPerSet: 9, restSec: 60, support: 'arms_crossed' };
    const step = getPlanStep(createPlan(3), { ...prescription, repsDone: [9] }, false, 'none');

    test('is not locked', () => {
      expect(step.kind).toBe('session');
    });

    test('keeps its prescription and confirmed sets', () => {
      expect(step).toMatchObject({ prescription, confirmedSetCount: 1 });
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
