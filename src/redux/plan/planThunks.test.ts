import { createSampleData, createSamplePlan, createSampleTest } from '../../../dev/sampleData';
import { installFakeTimers, launchStoreWithData } from '../../../tests/model/launchStore';
import { selectPlanStep } from './planSelectors';
import { confirmSet, startPlan, startSession } from './planThunks';

const MINUTE_MS = 60_000;

/** The next day is 2 sets of 6 stands, with 75 s of rest. */
function launchWithPlan(recordedDayCount, lastDayOn = '2026-06-09') {
  return launchStoreWithData(createSampleData(createSamplePlan({ recordedDayCount, lastDayOn })));
}

const setLocalTime = (localTime) => jest.setSystemTime(Date.parse(localTime));

beforeEach(() => installFakeTimers(Date.parse('2026-06-10T09:00')));

describe('startPlan', () => {
  describe('from a test of 12 stands', () => {
    const baseline = createSampleTest('2026-06-01', { count: 12 });
    let app;

    beforeEach(async () => {
      app = await launchStoreWithData(createSampleData({ tests: [baseline] }));
      app.dispatch(startPlan(baseline.id));
    });

    test('starts a plan today at level 4', () => {
      expect(app.getData().plans).toMatchObject([
        { status: 'active', startLevel: 4, startedAt: '2026-06-10' },
      ]);
    });

    test('makes the test the baseline of the plan', () => {
      const { plans, tests } = app.getData();

      expect(tests).toMatchObject([{ kind: 'baseline', planId: plans[0].id }]);
    });

    test('changes nothing when repeated', () => {
      const expectedData = app.getData();
      app.dispatch(startPlan(baseline.id));

      expect(app.getData()).toEqual(expectedData);
    });
  });

  test('abandons the active plan, which keeps its confirmed sets', async () => {
    const { dispatch, getData } = await launchWithPlan(1);
    dispatch(startSession());
    dispatch(confirmSet(0, 6));
    dispatch(startPlan(getData().tests[0].id));

    expect(getData().plans).toMatchObject([
      { status: 'abandoned', days: [{ status: 'done' }, { status: 'partial', repsDone: [6] }] },
      { status: 'active', days: [] },
    ]);
  });

  test('gives no second day on a recorded date', async () => {
    const { dispatch, getData, store } = await launchWithPlan(1, '2026-06-10');
    dispatch(startPlan(getData().tests[0].id));

    expect(selectPlanStep(store.getState())).toMatchObject({ kind: 'doneForToday', dayNumber: 1 });
  });
});

describe('startSession', () => {
  test.each([
    ['a locked day', 3, '2026-06-09'],
    ['a recorded date', 1, '2026-06-10'],
    ['a finished plan', 30, '2026-06-09'],
  ])('refuses %s', async (_name, recordedDayCount, lastDayOn) => {
    const { dispatch, getData } = await launchWithPlan(recordedDayCount, lastDayOn);

    expect(dispatch(startSession())).toBe(false);
    expect(getData().sessionDraft).toBeNull();
  });

  test('reads the date from the clock, without waiting for the minute timer', async () => {
    const { dispatch, getData } = await launchWithPlan(1, '2026-06-10');
    setLocalTime('2026-06-11T07:00');
    dispatch(startSession());

    expect(getData().sessionDraft).toMatchObject({ dayNumber: 2, startedOn: '2026-06-11' });
  });
});

describe('after one confirmed set', () => {
  let app;

  beforeEach(async () => {
    app = await launchWithPlan(1);
    app.dispatch(startSession());
    app.dispatch(confirmSet(0, 6));
  });

  const getSecondDay = () => app.getData().plans[0].days[1];

  test('the rest ends 75 s later', () => {
    expect(app.getData().sessionDraft.restEndsAt).toBe('2026-06-10T16:01:15.000Z');
  });

  test('confirming that set again changes nothing', () => {
    app.dispatch(confirmSet(0, 6));

    expect(app.getData().sessionDraft.repsDone).toEqual([6]);
  });

  test('the last set records the day', () => {
    app.dispatch(confirmSet(1, 6));

    expect(getSecondDay()).toMatchObject({ status: 'done', repsDone: [6, 6] });
    expect(app.getData().sessionDraft).toBeNull();
  });

  test('the set is recorded for its own date on the next morning', () => {
    setLocalTime('2026-06-11T07:00');
    app.device.lifecycle.emit('active');

    expect(getSecondDay()).toMatchObject({ status: 'partial', completedOn: '2026-06-10' });
  });

  test('a session resumed just before midnight can finish after it', () => {
    setLocalTime('2026-06-10T23:59');
    app.dispatch(startSession());
    jest.advanceTimersByTime(2 * MINUTE_MS);
    app.dispatch(confirmSet(1, 6));

    expect(getSecondDay()).toMatchObject({ status: 'done', completedOn: '2026-06-10' });
  });
});
