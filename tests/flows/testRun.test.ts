import { screen } from '@testing-library/react-native';

import { createPlanData } from '../../dev/scenarioData';
import { MINUTE_MS } from '../../src/constants/durations';
import { pressAndroidBack } from '../support/androidBackButton';
import { listSpokenTexts, readStoredData } from '../support/deviceQueries';
import { press } from '../support/gestures';
import { startSession } from '../support/planActions';
import { getControl, getHeading, getSummary } from '../support/queries';
import { moveToBackground, renderApp, suspendAppUntil } from '../support/renderApp';
import {
  completeTest,
  COUNTDOWN_MS,
  getCountButton,
  getStopScreen,
  openTestSetup,
  startTest,
  STOP_SCREEN_MS,
  stopTestEarly,
  tapCountButton,
  TEST_MS,
} from '../support/standTestActions';
import { advanceTime, TODAY } from '../support/time';
import { tapElement } from '../support/touchSurface';

function getTimer(name) {
  return screen.getByRole('timer', { name });
}

describe('late timers', () => {
  test('a 3 s stall does not lengthen the test', async () => {
    const device = await renderApp();
    await startTest();
    await advanceTime(10_000);

    device.clock.stallMs = 3000;
    await advanceTime(16_900);
    expect(getTimer('1 second left')).toBeOnTheScreen();

    await advanceTime(100);
    expect(getStopScreen()).toBeOnTheScreen();
    expect(readStoredData(device).resultDraft).toMatchObject({
      completedFullTime: true,
      elapsedSec: 30,
    });
  });

  test('ticks that each arrive 200 ms late do not add up', async () => {
    const device = await renderApp();
    await startTest();

    for (let second = 0; second < 29; second += 1) {
      device.clock.stallMs += 200;
      await advanceTime(800);
    }
    await advanceTime(1000);

    expect(getStopScreen()).toBeOnTheScreen();
  });

  test.each([
    { tapAtMs: 29_900, expectedCount: 1 },
    { tapAtMs: 30_000, expectedCount: 0 },
    { tapAtMs: 30_100, expectedCount: 0 },
  ])('a tap at $tapAtMs ms in a stall gives $expectedCount', async ({ tapAtMs, expectedCount }) => {
    const device = await renderApp();
    await startTest();
    await advanceTime(27_000);

    device.clock.stallMs = tapAtMs - 27_000;
    await tapElement(getCountButton());
    await advanceTime(3000);

    expect(readStoredData(device).resultDraft.count).toBe(expectedCount);
  });

  test('the end cue plays once after a stall across the deadline', async () => {
    const device = await renderApp();
    await startTest();
    await advanceTime(28_000);

    device.clock.stallMs = 3000;
    await advanceTime(10_000);

    expect(device.tone.play).toHaveBeenCalledTimes(1);
    expect(listSpokenTexts(device)).toEqual(['3', '2', '1', 'Go', 'Stop. Sit down.']);
  });

  test('a change of the wall clock does not end the test', async () => {
    await renderApp();
    await startTest();

    jest.setSystemTime(Date.now() + 60 * MINUTE_MS);
    await advanceTime(5000);

    expect(getTimer('25 seconds left')).toBeOnTheScreen();
  });
});

describe('interruptions', () => {
  test('a screen lock at 18 s is an early stop at 18 s', async () => {
    const device = await renderApp();
    await startTest();
    await tapCountButton(6, 3000);

    await suspendAppUntil(device, Date.now() + 2 * MINUTE_MS);
    await press('Save');

    expect(readStoredData(device).tests).toMatchObject([
      { count: 6, completedFullTime: false, elapsedSec: 18 },
    ]);
  });

  test('no end cue plays in the background', async () => {
    const device = await renderApp();
    await startTest();

    await moveToBackground(device);
    await advanceTime(TEST_MS);

    expect(device.tone.play).not.toHaveBeenCalled();
    expect(listSpokenTexts(device).at(-1)).toBe('Go');
  });

  test.each([
    ['the background', moveToBackground],
    ['Cancel', () => press('Cancel')],
    ['Android Back', pressAndroidBack],
  ])('%s during the countdown cancels with no result', async (_name, interrupt) => {
    const device = await renderApp();
    await openTestSetup();
    await press('Start');

    await interrupt(device);
    await advanceTime(COUNTDOWN_MS);

    expect(getHeading('Set up your chair')).toBeOnTheScreen();
    expect(readStoredData(device).resultDraft).toBeNull();
    expect(listSpokenTexts(device)).not.toContain('Go');
  });

  test('Android Back stops the test early and keeps the count', async () => {
    await renderApp();
    await startTest();
    await tapCountButton(4);

    await pressAndroidBack();
    await advanceTime(STOP_SCREEN_MS);

    expect(getSummary('4 stands')).toBeOnTheScreen();
    expect(screen.getByText('stands in 4 seconds')).toBeOnTheScreen();
  });

  test('Android Back on the stop screen keeps the result', async () => {
    await renderApp();
    await startTest();
    await tapCountButton(10, 2900);
    await advanceTime(1000);

    await pressAndroidBack();
    await advanceTime(STOP_SCREEN_MS);

    expect(getSummary('10 stands')).toBeOnTheScreen();
  });

  test('a stop in the last second is saved as 29 seconds', async () => {
    const device = await renderApp();

    await stopTestEarly(3, 29);

    expect(readStoredData(device).resultDraft).toMatchObject({
      completedFullTime: false,
      elapsedSec: 29,
    });
  });
});

describe('the stop screen', () => {
  test('shows for 1.5 s', async () => {
    await renderApp();
    await startTest();

    await advanceTime(TEST_MS + STOP_SCREEN_MS - 100);
    expect(getStopScreen()).toBeOnTheScreen();

    await advanceTime(100);
    expect(getControl('Save')).toBeOnTheScreen();
  });

  test('absorbs taps for as long as they continue', async () => {
    const device = await renderApp();
    await startTest();
    await tapCountButton(10, 2900);
    await advanceTime(1000);

    for (let tapIndex = 0; tapIndex < 8; tapIndex += 1) {
      await tapElement(getStopScreen());
      await advanceTime(700);
    }
    await advanceTime(STOP_SCREEN_MS);

    expect(getSummary('10 stands')).toBeOnTheScreen();
    expect(readStoredData(device)).toMatchObject({ tests: [], resultDraft: { count: 10 } });
  });
});

test.each([
  ['a test', startTest],
  ['an unsaved result', () => completeTest(3)],
  ['a session', startSession],
])('swipe-back is off in %s', async (_name, openScreen) => {
  await renderApp({ data: createPlanData(TODAY, 1) });

  await openScreen();

  const nativeScreens = screen.root.findAll((node) => node.type === 'RNSScreen');
  expect(nativeScreens.at(-1).props.gestureEnabled).toBe(false);
});
