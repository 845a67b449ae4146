import {
  createSampleData,
  createSampleId,
  createSamplePlan,
  createSampleTest,
} from '../../../dev/sampleData';
import {
  planStarted,
  resultDraftSaved,
  testDeleted,
  testEdited,
  userDataSlice,
} from './userDataSlice';

const reduceActions = (data, ...actions) => actions.reduce(userDataSlice.reducer, data);

const createPlanData = (recordedDayCount) =>
  createSampleData(createSamplePlan({ recordedDayCount, lastDayOn: '2026-06-09' }));

function addResultDraft(data, overrides = {}) {
  const resultDraft = {
    id: createSampleId(),
    takenAt: '2026-06-10T17:00:00.000Z',
    startedOn: '2026-06-10',
    count: 12,
    completedFullTime: true,
    elapsedSec: 30,
    usedHands: false,
    sensorCount: null,
    retestPlanId: null,
    ...overrides,
  };
  return { ...data, resultDraft };
}

const addSession = (data, repsDone) => ({
  ...data,
  sessionDraft: { planId: data.plans[0].id, repsDone },
});

describe('saving a result', () => {
  const draftData = addResultDraft(createSampleData({}, { birthYear: 1960, sex: 'female' }));
  const savedData = reduceActions(draftData, resultDraftSaved());

  test('turns the draft into an ad hoc test', () => {
    expect(savedData).toMatchObject({ tests: [{ count: 12, kind: 'adhoc' }], resultDraft: null });
  });

  test('copies the profile to the test', () => {
    expect(savedData.tests).toMatchObject([{ ageAtTest: 66, sexAtTest: 'female' }]);
  });

  test('again changes nothing', () => {
    expect(reduceActions(savedData, resultDraftSaved())).toEqual(savedData);
  });

  describe('on day 30', () => {
    const data = createPlanData(29);
    const planId = data.plans[0].id;
    const saveRetest = (overrides) =>
      reduceActions(
        addResultDraft(data, { retestPlanId: planId, ...overrides }),
        resultDraftSaved(),
      );

    test('finishes the plan with the retest', () => {
      const { tests, plans } = saveRetest();

      expect(tests[1]).toMatchObject({ kind: 'retest', planId });
      expect(plans[0]).toMatchObject({ status: 'finished', retestId: tests[1].id });
      expect(plans[0].days[29]).toMatchObject({ status: 'done', completedOn: '2026-06-10' });
    });

    test.each([
      ['an early stop', { completedFullTime: false }],
      ['a test from Home', { retestPlanId: null }],
      ['the retest of a replaced plan', { retestPlanId: createSampleId() }],
      ['a retest on a recorded date', { startedOn: '2026-06-09' }],
    ])('keeps %s as ad hoc, and day 30 pending', (_name, overrides) => {
      const { tests, plans } = saveRetest(overrides);

      expect(tests[1]).toMatchObject({ kind: 'adhoc', planId: null });
      expect(plans).toEqual(data.plans);
    });
  });
});

describe('editing a test', () => {
  const editFirstTest = (data, count) =>
    reduceActions(data, testEdited({ testId: data.tests[0].id, count, usedHands: false }));

  test.each([
    [11, 'sensor_corrected'],
    [9, 'sensor'],
  ])('that the sensor counted as 9 to %i makes it %s', (count, countSource) => {
    const sensorTest = createSampleTest('2026-06-09', { count: 10, sensorCount: 9 });
    const { tests } = editFirstTest(createSampleData({ tests: [sensorTest] }), count);

    expect(tests[0]).toMatchObject({ count, countSource });
  });

  test.each([
    [0, 6],
    [1, 3],
  ])('from 10 to 18 with %i recorded days gives the start level %i', (dayCount, expectedLevel) => {
    expect(editFirstTest(createPlanData(dayCount), 18).plans[0].startLevel).toBe(expectedLevel);
  });

  test('drops an opened day 1 session, which holds the old prescription', () => {
    expect(editFirstTest(addSession(createPlanData(0), []), 18).sessionDraft).toBeNull();
  });

  test('keeps a day 1 session that has a confirmed set', () => {
    const data = addSession(createPlanData(0), [6]);

    expect(editFirstTest(data, 18).sessionDraft).toEqual(data.sessionDraft);
  });
});

describe('deleting', () => {
  const deleteTest = (data, index) =>
    reduceActions(data, testDeleted({ testId: data.tests[index].id }));

  test('a baseline deletes its plan and the session', () => {
    expect(deleteTest(addSession(createPlanData(5), [6]), 0)).toMatchObject({
      tests: [],
      plans: [],
      sessionDraft: null,
    });
  });

  test('a baseline keeps the retest as an ad hoc test', () => {
    expect(deleteTest(createPlanData(30), 0).tests).toMatchObject([
      { count: 14, kind: 'adhoc', planId: null },
    ]);
  });

  test('a baseline makes its retest the baseline of the plan that it started', () => {
    const data = createPlanData(30);
    const nextPlan = { planId: 'next', baselineTestId: data.tests[1].id, localDate: '2026-06-10' };

    expect(deleteTest(reduceActions(data, planStarted(nextPlan)), 0).tests).toMatchObject([
      { kind: 'baseline', planId: 'next' },
    ]);
  });

  test('a retest keeps the plan finished', () => {
    const data = createPlanData(30);

    expect(deleteTest(data, 1).plans).toEqual([{ ...data.plans[0], retestId: null }]);
  });
});
