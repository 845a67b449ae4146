import { screen } from '@testing-library/react-native';

import { createSampleData, createSampleTest } from '../../dev/sampleData';
import { createPlanData } from '../../dev/scenarioData';
import { pressAndroidBack } from '../support/androidBackButton';
import { readStoredData } from '../support/deviceQueries';
import { press, pressImmediately } from '../support/gestures';
import { startSession } from '../support/planActions';
import { getControl, getHeading, getSummary } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { advanceTime, TODAY, YESTERDAY } from '../support/time';

async function openTestDetail(count) {
  await press('History');
  await press(new RegExp(`^${count} stands\\.`));
}

async function addOneStand() {
  await press('Plus one');
  await press('Save changes');
  await press('Yes, change it');
}

async function returnHome() {
  await press('Back');
  await press('Back');
}

function renderWithTest(overrides = {}) {
  return renderApp({ data: createSampleData({ tests: [createSampleTest(YESTERDAY, overrides)] }) });
}

test('an empty History leads to the test', async () => {
  await renderApp();

  await press('History');
  expect(getHeading('No tests yet')).toBeOnTheScreen();
  await press('Take the 30-second test');

  expect(getHeading('Set up your chair')).toBeOnTheScreen();
});

test('the calendar names the done, partial and next days', async () => {
  await renderApp({ data: createPlanData(TODAY, 5, { partialDayNumbers: [2] }) });

  await press('History');

  const name = 'Plan calendar. 4 done. Partly done: day 2. Next is day 6.';
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

describe('editing a test', () => {
  test('changes nothing before the confirmation', async () => {
    const device = await renderWithTest();
    await openTestDetail(10);

    await press('Plus one');
    await press('Save changes');
    await press('Cancel');

    expect(readStoredData(device).tests[0].count).toBe(10);
  });

  test('updates the list and the chart', async () => {
    await renderWithTest();
    await openTestDetail(10);

    await addOneStand();
    await press('Back');

    expect(getControl('11 stands. March 9')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /Mar 9: 11 stands/ })).toBeOnTheScreen();
  });

  test('asks before Back drops a change', async () => {
    await renderWithTest();
    await openTestDetail(10);
    await press('Plus one');

    await pressAndroidBack();
    await press('Stay here');

    expect(getSummary('11 stands')).toBeOnTheScreen();
  });

  test('marks a sensor count as corrected', async () => {
    const device = await renderWithTest({ sensorCount: 10, countSource: 'sensor' });
    await openTestDetail(10);

    await addOneStand();

    expect(readStoredData(device).tests[0].countSource).toBe('sensor_corrected');
  });
});

describe('editing a baseline from 11 to 12', () => {
  function renderPlan(recordedDayCount) {
    return renderApp({
      data: createPlanData(TODAY, recordedDayCount, { baseline: { count: 11 } }),
    });
  }

  async function editBaseline() {
    await openTestDetail(11);
    await addOneStand();
    await returnHome();
  }

  test('recomputes a plan with no recorded day', async () => {
    await renderPlan(0);

    await editBaseline();

    expect(screen.getByText('3 sets of 7 stands')).toBeOnTheScreen();
  });

  test('recomputes a plan whose first set was opened and left', async () => {
    await renderPlan(0);
    await startSession();
    await press('Leave');
    await press('Back');

    await editBaseline();

    expect(screen.getByText('3 sets of 7 stands')).toBeOnTheScreen();
  });

  test('leaves a plan with a recorded day as it is', async () => {
    await renderPlan(1);

    await editBaseline();

    expect(screen.getByText('2 sets of 6 stands')).toBeOnTheScreen();
  });
});

describe('deleting a test', () => {
  test('"Keep it" changes nothing', async () => {
    const device = await renderWithTest();
    await openTestDetail(10);

    await press('Delete this test');
    await press('Keep it');

    expect(readStoredData(device).tests).toHaveLength(1);
  });

  test('is not confirmed by a touch within a second of the question', async () => {
    const device = await renderWithTest();
    await openTestDetail(10);
    await press('Delete this test');

    await advanceTime(900);
    await pressImmediately('Yes, delete');

    expect(readStoredData(device).tests).toHaveLength(1);
  });

  test('with an unsaved edit asks only once', async () => {
    await renderWithTest();
    await openTestDetail(10);
    await press('Plus one');

    await press('Delete this test');
    await press('Yes, delete');

    expect(getHeading('No tests yet')).toBeOnTheScreen();
  });

  test('a baseline takes its plan with it after naming the days lost', async () => {
    const { tests, plans } = createPlanData(TODAY, 12);
    const otherTest = createSampleTest(YESTERDAY, { count: 13 });
    const device = await renderApp({
      data: createSampleData({ tests: [...tests, otherTest], plans }),
    });
    await openTestDetail(10);

    await press('Delete this test');
    expect(screen.getByText(/with 12 recorded days/)).toBeOnTheScreen();
    await press('Delete test and plan');

    expect(readStoredData(device)).toMatchObject({ tests: [{ id: otherTest.id }], plans: [] });
  });

  test('a retest leaves its plan finished, without the comparison', async () => {
    await renderApp({ data: createPlanData(TODAY, 30, { retest: { count: 14 } }) });
    await openTestDetail(14);

    await press('Delete this test');
    await press('Yes, delete');
    await press('Back');
    await press('See your results');

    expect(getHeading('You finished the plan')).toBeOnTheScreen();
    expect(screen.getByText(/there is nothing to compare/)).toBeOnTheScreen();
  });
});

describe('sharing a report', () => {
  test('from History sends a PDF of the results, with no subscription', async () => {
    const device = await renderApp({ data: createPlanData(TODAY, 12) });
    await press('History');

    await press('Share a report');

    expect(device.files.sharePdf.mock.calls).toEqual([
      ['Upstanding report 2027-03-10.pdf', expect.stringContaining('12 of 30 days')],
    ]);
  });

  test('from the finished plan includes the comparison', async () => {
    const device = await renderApp({ data: createPlanData(TODAY, 30, { retest: { count: 14 } }) });
    await press('See your results');

    await press('Share a report');

    expect(device.files.sharePdf.mock.lastCall[1]).toContain('4 more stands');
  });

  test('ignores a second press while the first is in progress', async () => {
    const device = await renderWithTest();
    device.files.sharePdf.mockReturnValue(new Promise(() => {}));
    await press('History');

    await press('Share a report');
    await press('Share a report');

    expect(device.files.sharePdf).toHaveBeenCalledTimes(1);
  });

  test('shows a failure until it is dismissed', async () => {
    const device = await renderWithTest();
    device.files.sharePdf.mockRejectedValueOnce(new Error('Simulated print failure'));
    await press('History');

    await press('Share a report');
    expect(screen.getByText('The report could not be shared')).toBeOnTheScreen();

    await press('OK');
    expect(screen.queryByText('The report could not be shared')).toBeNull();
  });
});
