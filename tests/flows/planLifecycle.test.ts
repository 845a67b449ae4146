import { screen } from '@testing-library/react-native';

import { createSampleData, createSamplePlan, createSampleTest } from '../../dev/sampleData';
import { createPlanData } from '../../dev/scenarioData';
import { readStoredData } from '../support/deviceQueries';
import { activateWithScreenReader, press } from '../support/gestures';
import { openToday } from '../support/planActions';
import { getControl, getHeading, queryHeading } from '../support/queries';
import { renderApp, restartApp } from '../support/renderApp';
import { completeTest, stopTestEarly } from '../support/standTestActions';
import { createSubscribedDevice } from '../support/subscriptionFixtures';
import { TODAY, TOMORROW, toWallTimeMs, YESTERDAY } from '../support/time';

function renderDayThirty(baseline = { count: 10 }) {
  const data = createPlanData(TODAY, 29, { baseline });
  return renderApp({ device: createSubscribedDevice(), data });
}

async function openFinishedPlan(options = {}) {
  const device = await renderApp({ data: createPlanData(TODAY, 30, options) });
  await press('See your results');
  return device;
}

describe('starting a plan', () => {
  test('the offer says that days 1 to 3 are free', async () => {
    await renderApp({ data: createSampleData({ tests: [createSampleTest(YESTERDAY)] }) });

    await press('See the 30-day plan');

    expect(screen.getByText(/Days 1 to 3 are free\. The others need a sub/)).toBeOnTheScreen();
  });

  test('Home starts it from the latest test, even an early stop', async () => {
    const earlyStop = createSampleTest(TODAY, { completedFullTime: false, elapsedSec: 12 });
    const tests = [createSampleTest(YESTERDAY), earlyStop];
    const device = await renderApp({ data: createSampleData({ tests }) });

    await press('See the 30-day plan');
    await press('Start 30-day plan');

    expect(readStoredData(device)).toMatchObject({
      tests: [{ kind: 'adhoc' }, { kind: 'baseline' }],
      plans: [{ baselineTestId: earlyStop.id, status: 'active' }],
    });
  });

  test('the word "level" appears on no screen up to the first set', async () => {
    await renderApp({ data: createSampleData({ tests: [createSampleTest(YESTERDAY)] }) });

    for (const label of [
      'See the 30-day plan',
      'Start 30-day plan',
      'No, thank you',
      'Start set 1',
    ]) {
      await press(label);
      expect(screen.queryByText(/level/i, { includeHiddenElements: true })).toBeNull();
    }
  });

  test('a repeated activation starts one plan', async () => {
    const tests = [createSampleTest(YESTERDAY)];
    const device = await renderApp({ data: createSampleData({ tests }) });
    await press('See the 30-day plan');

    await activateWithScreenReader(getControl('Start 30-day plan'), 2);

    expect(readStoredData(device).plans).toHaveLength(1);
  });
});

describe('replacing a plan', () => {
  async function requestReplacement(lastDayOn = YESTERDAY) {
    const { tests, plans } = createSamplePlan({ recordedDayCount: 5, lastDayOn });
    const data = createSampleData(
      { tests: [...tests, createSampleTest(TODAY, { count: 15 })], plans },
      { reminderOffered: true },
    );
    const device = await renderApp({ data });
    await press('History');
    await press(/^15 stands\./);
    await press('Start a plan from this test');
    await press('Start 30-day plan');
    return device;
  }

  test('asks first, and "Keep my plan" changes nothing', async () => {
    const device = await requestReplacement();

    expect(screen.getByText(/It will end now/)).toBeOnTheScreen();
    await press('Keep my plan');

    expect(readStoredData(device).plans).toMatchObject([{ status: 'active' }]);
  });

  test('abandons the old plan, and opens day 1 with no subscription', async () => {
    const device = await requestReplacement();

    await press('Start the new plan');

    expect(getHeading('Day 1')).toBeOnTheScreen();
    expect(readStoredData(device).plans).toMatchObject([
      { status: 'abandoned' },
      { status: 'active' },
    ]);
  });

  test('gives no second day on a date that the old plan recorded', async () => {
    await requestReplacement(TODAY);

    await press('Start the new plan');

    expect(getHeading('Done for today')).toBeOnTheScreen();
  });

  test('keeps the old plan visible in History', async () => {
    await requestReplacement();
    await press('Start the new plan');
    await press('Back');

    await press('History');
    await press('Earlier plans', 'radio');
    await press(/Ended early\. 5 of 30 days done/);

    expect(screen.getByRole('img', { name: 'Plan calendar. 5 done.' })).toBeOnTheScreen();
  });
});

describe('day 30', () => {
  test('needs a subscription', async () => {
    await renderApp({ data: createPlanData(TODAY, 29) });

    await openToday();

    expect(getControl('Buy for $4.99 a month')).toBeOnTheScreen();
  });

  test('is not completed by the free test on Home', async () => {
    const device = await renderDayThirty();

    await completeTest(14);
    await press('Save');

    expect(readStoredData(device)).toMatchObject({
      tests: [{ kind: 'baseline' }, { kind: 'adhoc' }],
      plans: [{ status: 'active' }],
    });
  });

  test('is pointed out after the free test on Home', async () => {
    await renderDayThirty();

    await completeTest(14);
    await press('Save');

    expect(screen.getByText(/Your day 30 retest is still waiting/)).toBeOnTheScreen();
  });

  test('stays pending after a retest that stopped early', async () => {
    const device = await renderDayThirty();
    await openToday();

    await stopTestEarly(6, 15);
    await press('Save');
    await press('Back to Home');
    await openToday();

    expect(getControl('Take the retest')).toBeOnTheScreen();
    expect(readStoredData(device).tests[1]).toMatchObject({ count: 6, kind: 'adhoc' });
  });

  test('is completed by a retest that is saved after process death', async () => {
    const device = await renderDayThirty();
    await openToday();
    await completeTest(14);

    await restartApp(device, toWallTimeMs(TOMORROW, '09:00'));
    await press('Save');

    expect(getHeading('You finished the plan')).toBeOnTheScreen();
    expect(readStoredData(device).plans[0].days[29].completedOn).toBe(TODAY);
  });
});

describe('a finished plan', () => {
  test.each([
    { count: 13, heading: '3 more stands', explanation: /Your change is bigger than that/ },
    { count: 12, heading: '2 more stands', explanation: /about the same/ },
    { count: 10, heading: 'The same number of stands', explanation: /about the same/ },
    { count: 7, heading: '3 fewer stands', explanation: /more than the usual change/ },
  ])('10 then $count reads "$heading"', async ({ count, heading, explanation }) => {
    await openFinishedPlan({ baseline: { count: 10 }, retest: { count } });

    expect(getHeading(heading)).toBeOnTheScreen();
    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  test.each([
    [{ completedFullTime: false, elapsedSec: 20 }, /Your first test stopped early/],
    [{ usedHands: true }, /hands in only one of the tests/],
  ])('with the baseline %j says why it states no difference', async (baseline, explanation) => {
    await openFinishedPlan({ baseline });

    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(queryHeading(/more stands/)).toBeNull();
  });

  test('offers a new plan from the retest', async () => {
    const device = await openFinishedPlan();

    await press('Start a new plan');
    await press('Start 30-day plan');

    const { plans } = readStoredData(device);
    expect(plans).toMatchObject([
      { status: 'finished' },
      { status: 'active', baselineTestId: plans[0].retestId },
    ]);
  });

  test('opens the system subscription page', async () => {
    const device = await openFinishedPlan();

    await press('Manage subscription');

    expect(device.links.openSubscriptionSettings).toHaveBeenCalledTimes(1);
  });
});
