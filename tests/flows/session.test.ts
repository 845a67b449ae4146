import { screen } from '@testing-library/react-native';

import { createPlanData } from '../../dev/scenarioData';
import { MINUTE_MS } from '../../src/constants/durations';
import { pressAndroidBack } from '../support/androidBackButton';
import { readStoredData } from '../support/deviceQueries';
import { activateWithScreenReader, press, pressImmediately } from '../support/gestures';
import {
  completeRemainingSets,
  completeSession,
  completeSet,
  openToday,
  startSession,
} from '../support/planActions';
import { getControl, getHeading, getSummary, queryControl } from '../support/queries';
import { renderApp, restartApp, suspendAppUntil } from '../support/renderApp';
import { createSubscribedDevice } from '../support/subscriptionFixtures';
import { advanceTime, advanceTimeTo, TODAY, TOMORROW, toWallTimeMs } from '../support/time';

/** Day 1: 3 sets of 7 stands, with 70 s of rest. */
const PLAN_DATA = createPlanData(TODAY, 0, { baseline: { count: 12 } });

function readStoredDays(device) {
  return readStoredData(device).plans[0].days;
}

describe('a guided session', () => {
  test('fills in each set with its target, whatever the previous set was', async () => {
    await renderApp({ data: PLAN_DATA });
    await startSession();

    await press('Minus one');
    await completeSet();

    expect(getHeading('Set 2 of 3')).toBeOnTheScreen();
    expect(getSummary('7 stands')).toBeOnTheScreen();
  });

  test('records a done day when every set meets its target', async () => {
    const device = await renderApp({ data: PLAN_DATA });

    await completeSession();

    expect(screen.getByText('1 of 30 days done — 3%')).toBeOnTheScreen();
    expect(readStoredDays(device)).toMatchObject([{ status: 'done', repsDone: [7, 7, 7] }]);
  });

  test('records a partial day when one set is short', async () => {
    const device = await renderApp({ data: PLAN_DATA });
    await startSession();

    await press('Minus one');
    await completeRemainingSets();

    expect(getHeading('Day 1 is partly done')).toBeOnTheScreen();
    expect(readStoredDays(device)).toMatchObject([{ status: 'partial', repsDone: [6, 7, 7] }]);
  });

  test('counts only confirmed sets when it is finished early', async () => {
    const device = await renderApp({ data: PLAN_DATA });
    await startSession();
    await completeSet();

    await press('Finish day');
    expect(readStoredDays(device)).toEqual([]);
    await press('Yes, finish');

    expect(readStoredDays(device)).toMatchObject([{ status: 'partial', repsDone: [7] }]);
  });

  test('counts a partial day as a half, and advances the plan', async () => {
    await renderApp({ device: createSubscribedDevice(), data: createPlanData(TODAY, 12) });
    await startSession();
    await press('Set done');

    await press('Finish day');
    await press('Yes, finish');
    await press('Back to Home');

    expect(screen.getByText('12½ of 30 days done — 42%')).toBeOnTheScreen();
    expect(screen.getByText('Day 14 is ready tomorrow')).toBeOnTheScreen();
  });

  test('says how to keep the open set before it is finished early', async () => {
    await renderApp({ data: PLAN_DATA });
    await startSession();
    await completeSet();

    await press('Finish day');

    expect(
      screen.getByText(/If you did set 2, press “Keep going”, then “Set done”/),
    ).toBeOnTheScreen();
  });

  test('moves screen-reader focus at each step', async () => {
    const device = await renderApp({ data: PLAN_DATA });

    await startSession();
    await completeSet();

    const titles = device.accessibility.focusView.mock.calls.map(([view]) => view.props.children);
    expect(titles).toEqual(['Set 1 of 3', 'Sit and rest', 'Set 2 of 3']);
  });

  test('records nothing with no stands', async () => {
    const device = await renderApp({ data: PLAN_DATA });
    await startSession();

    await press('Finish day');
    await press('Yes, finish');

    expect(getControl('Start set 1')).toBeOnTheScreen();
    expect(readStoredDays(device)).toEqual([]);
  });

  test('confirms one set when Set done is activated twice', async () => {
    const device = await renderApp({ data: PLAN_DATA });
    await startSession();

    await activateWithScreenReader(getControl('Set done'), 2);

    expect(readStoredData(device).sessionDraft.repsDone).toEqual([7]);
  });

  test('does not skip the rest when a tremor presses Set done twice', async () => {
    await renderApp({ data: PLAN_DATA });
    await startSession();

    await press('Set done');
    await pressImmediately('Skip rest');

    expect(getHeading('Sit and rest')).toBeOnTheScreen();
  });

  test('does not confirm a set within a second of its start', async () => {
    await renderApp({ data: PLAN_DATA });
    await startSession();

    await advanceTime(900);
    await pressImmediately('Set done');

    expect(getHeading('Set 1 of 3')).toBeOnTheScreen();
  });

  test('records one day when Finish day is activated twice', async () => {
    const device = await renderApp({ data: PLAN_DATA });
    await startSession();
    await completeSet();
    await completeSet();

    await activateWithScreenReader(getControl('Finish day'), 2);

    expect(getHeading('Day 1 is done')).toBeOnTheScreen();
    expect(readStoredDays(device)).toMatchObject([{ repsDone: [7, 7, 7] }]);
  });
});

describe('a rest', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp({ data: PLAN_DATA });
    await startSession();
    await press('Set done');
  });

  test('waits for the user when it is over', async () => {
    await advanceTime(2 * MINUTE_MS);

    expect(getControl('Start set 2')).toBeOnTheScreen();
  });

  test('is over after a screen lock of two minutes', async () => {
    await suspendAppUntil(device, Date.now() + 2 * MINUTE_MS);
    await advanceTime(200);

    expect(getHeading('Your rest is over')).toBeOnTheScreen();
  });

  test('continues on the wall clock after a short screen lock', async () => {
    await suspendAppUntil(device, Date.now() + 30_000);
    await advanceTime(200);

    expect(screen.getByRole('timer', { name: '40 seconds of rest left' })).toBeOnTheScreen();
  });

  test('continues when Android Back is answered with "Keep going"', async () => {
    await pressAndroidBack();
    expect(getHeading('Leave for now?')).toBeOnTheScreen();
    await press('Keep going');

    expect(getHeading('Sit and rest')).toBeOnTheScreen();
  });

  test('keeps the confirmed set when Android Back is confirmed', async () => {
    await pressAndroidBack();
    await press('Yes, leave');

    expect(getControl('Continue with set 2')).toBeOnTheScreen();
  });
});

describe('process death after set 2 of 3', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp({ data: PLAN_DATA });
    await startSession();
    await completeSet();
    await press('Set done');
  });

  test('leaves the day not done', async () => {
    await restartApp(device);

    expect(screen.getByText('0 of 30 days done — 0%')).toBeOnTheScreen();
    expect(screen.getByText('Set 3 is next')).toBeOnTheScreen();
  });

  test('resumes at set 3', async () => {
    await restartApp(device, Date.now() + 10 * MINUTE_MS);

    await openToday();
    await press('Continue with set 3');
    await press('Start set 3');
    await press('Finish day');

    expect(readStoredDays(device)).toMatchObject([{ status: 'done', repsDone: [7, 7, 7] }]);
  });

  test('records the sets for their own date on a launch the next day', async () => {
    await restartApp(device, toWallTimeMs(TOMORROW, '09:00'));

    expect(getHeading('Day 2')).toBeOnTheScreen();
    expect(readStoredDays(device)).toMatchObject([
      { status: 'partial', repsDone: [7, 7], completedOn: TODAY },
    ]);
  });
});

describe('one day per local date', () => {
  async function completeDayTwoAt(time) {
    const data = createPlanData(TODAY, 1);
    const device = await renderApp({ data, nowMs: toWallTimeMs(TODAY, time) });
    await completeSession();
    await press('Back to Home');
    return device;
  }

  test('Today reads "Done for today" after a recorded day', async () => {
    await completeDayTwoAt('09:00');

    await press('See your progress');

    expect(getHeading('Done for today')).toBeOnTheScreen();
    expect(queryControl('Start set 1')).toBeNull();
  });

  test('day 3 opens at midnight when the app stays open after day 2 at 21:00', async () => {
    await completeDayTwoAt('21:00');

    await advanceTimeTo(TODAY, '23:59');
    expect(getHeading('Done for today')).toBeOnTheScreen();

    await advanceTimeTo(TOMORROW, '00:00');
    expect(getHeading('Day 3')).toBeOnTheScreen();
  });

  test('a day finished at 09:00 leaves the next closed at 20:00, a new UTC date', async () => {
    const device = await completeDayTwoAt('09:00');

    await suspendAppUntil(device, toWallTimeMs(TODAY, '20:00'));

    expect(getHeading('Done for today')).toBeOnTheScreen();
  });

  test('a day finished at 20:00 opens the next at 07:00, the same UTC date', async () => {
    const device = await completeDayTwoAt('20:00');

    await suspendAppUntil(device, toWallTimeMs(TOMORROW, '07:00'));

    expect(getHeading('Day 3')).toBeOnTheScreen();
  });

  test('a day recorded under a future date locks nobody out', async () => {
    const device = await completeDayTwoAt('09:00');

    await suspendAppUntil(device, toWallTimeMs('2026-03-10', '09:00'));

    expect(getHeading('Day 3')).toBeOnTheScreen();
  });

  test('a session across midnight belongs to the date on which it started', async () => {
    const device = await renderApp({ data: PLAN_DATA, nowMs: toWallTimeMs(TODAY, '23:58') });
    await startSession();

    await advanceTimeTo(TOMORROW, '00:02');
    await completeRemainingSets();

    expect(readStoredDays(device)).toMatchObject([{ status: 'done', completedOn: TODAY }]);
  });

  test('a morning session resumed just before midnight is not closed in mid-set', async () => {
    const device = await renderApp({ data: PLAN_DATA });
    await startSession();
    await completeSet();
    await restartApp(device, toWallTimeMs(TODAY, '23:59'));
    await openToday();
    await press('Continue with set 2');

    await advanceTimeTo(TOMORROW, '00:01');

    expect(getHeading('Set 2 of 3')).toBeOnTheScreen();
  });
});
