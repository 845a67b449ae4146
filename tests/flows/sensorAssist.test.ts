import { screen } from '@testing-library/react-native';

import { createFakeMotion } from '../../dev/fakeMotion';
import { createSampleData } from '../../dev/sampleData';
import { MINUTE_MS, STOP_CONFIRMATION_TIMEOUT_MS } from '../../src/constants/durations';
import { listSpokenTexts, readStoredData } from '../support/deviceQueries';
import { press } from '../support/gestures';
import { getControl, getSummary, queryControl, queryHeading } from '../support/queries';
import { moveToBackground, renderApp, restartApp } from '../support/renderApp';
import {
  completeSensorTest,
  completeTest,
  COUNTDOWN_MS,
  getStopScreen,
  LEAD_IN_MS,
  openTestSetup,
  startSensorLeadIn,
  startSensorTest,
  tapCountButton,
  TEST_MS,
} from '../support/standTestActions';
import { createTestDevice } from '../support/testDevice';
import { advanceTime } from '../support/time';
import { tapElement } from '../support/touchSurface';

const GO_MS = LEAD_IN_MS + COUNTDOWN_MS;
const SENSOR_BUTTON = 'The phone is counting your stands';

function renderWithMotion(options = {}, data = createSampleData()) {
  return renderApp({ data, device: createTestDevice({ motion: createFakeMotion(options) }) });
}

function getSensorSwitch() {
  return getControl('Let the phone count', 'switch');
}

/** One stand whose rise begins `riseStartMs` after "Go" and lasts about 1 s. */
function createSingleStand(riseStartMs) {
  return { standCount: 1, startMs: GO_MS + riseStartMs, durationMs: 2000 };
}

describe('the switch', () => {
  test('is off by default, and the sensor is then not read', async () => {
    const device = await renderApp();
    const subscribe = jest.spyOn(device.motion, 'subscribe');
    await openTestSetup();
    expect(getSensorSwitch()).not.toBeChecked();

    await press('Start');

    expect(subscribe).not.toHaveBeenCalled();
  });

  test('is remembered after a restart', async () => {
    const device = await renderApp();
    await openTestSetup();
    await press('Let the phone count', 'switch');

    await restartApp(device);
    await openTestSetup();

    expect(getSensorSwitch()).toBeChecked();
  });

  test('reads "Not available" without a sensor', async () => {
    await renderWithMotion({ isAvailable: false });

    await openTestSetup();

    expect(getControl('Let the phone count. Not available', 'switch')).toBeDisabled();
  });

  test('falls back to taps without a sensor, even when it was on', async () => {
    const data = createSampleData({}, { sensorAssistDefault: true });
    const device = await renderWithMotion({ isAvailable: false }, data);

    await completeTest(6);
    await press('Save');

    expect(readStoredData(device).tests).toMatchObject([{ count: 6, countSource: 'manual' }]);
  });
});

describe('counting', () => {
  test('a spoken lead-in of 10 s precedes the countdown', async () => {
    const device = await renderApp();
    await startSensorLeadIn();

    await advanceTime(LEAD_IN_MS - 100);
    expect(listSpokenTexts(device)).toEqual([expect.stringContaining('front pocket')]);

    await advanceTime(100 + COUNTDOWN_MS);
    expect(listSpokenTexts(device).slice(1)).toEqual(['3', '2', '1', 'Go']);
  });

  test.each([
    ['handling the phone', { standCount: 0, handlingEndMs: LEAD_IN_MS }],
    ['a practice stand', { standCount: 1, startMs: 6000, durationMs: 3000, handlingEndMs: 4000 }],
  ])('%s in the lead-in does not count', async (_name, options) => {
    const device = await renderWithMotion(options);

    await completeSensorTest();

    expect(readStoredData(device).resultDraft).toMatchObject({ count: 0, sensorCount: 0 });
  });

  test.each(['pocket', 'chest'])('a phone at the %s counts every stand', async (placement) => {
    const device = await renderWithMotion({ placement, standCount: 12 });
    await completeSensorTest();

    await press('Save');

    expect(readStoredData(device).tests).toMatchObject([{ count: 12, countSource: 'sensor' }]);
  });

  test('a stand is shown, spoken and felt', async () => {
    const device = await renderWithMotion(createSingleStand(1000));
    await startSensorTest();
    device.speech.speak.mockClear();
    device.haptics.playPulse.mockClear();

    await advanceTime(4000);

    expect(getControl(SENSOR_BUTTON)).toHaveTextContent(/^1The phone/);
    expect(listSpokenTexts(device)).toEqual(['1']);
    expect(device.haptics.playPulse).toHaveBeenCalledTimes(1);
  });

  test('the result asks the user to check the count', async () => {
    await renderApp();

    await completeSensorTest();

    expect(screen.getByText(/The phone counted 9\. Please check it/)).toBeOnTheScreen();
  });

  test('a correction that is undone is saved as counted by the sensor', async () => {
    const device = await renderApp();
    await completeSensorTest();

    await press('Plus one');
    await press('Minus one');
    await press('Save');

    expect(readStoredData(device).tests).toMatchObject([{ count: 9, countSource: 'sensor' }]);
  });

  test.each([
    ['the deadline', () => advanceTime(TEST_MS)],
    ['a screen lock', moveToBackground],
  ])('the sensor is released at %s', async (_name, endTest) => {
    const unsubscribe = jest.fn();
    const motion = createFakeMotion();
    const subscribe = (listener) => unsubscribe.mockImplementation(motion.subscribe(listener));
    const device = await renderApp({
      device: createTestDevice({ motion: { ...motion, subscribe } }),
    });
    await startSensorTest();

    await endTest(device);

    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });
});

describe('at the deadline', () => {
  test.each([
    { name: 'just finished', riseStartMs: 29_000, expectedCount: 1 },
    { name: 'more than halfway up', riseStartMs: 29_350, expectedCount: 1 },
    { name: 'less than halfway up', riseStartMs: 29_700, expectedCount: 0 },
  ])('a stand that is $name gives $expectedCount', async ({ riseStartMs, expectedCount }) => {
    const device = await renderWithMotion(createSingleStand(riseStartMs));

    await completeSensorTest();

    expect(readStoredData(device).resultDraft.count).toBe(expectedCount);
  });

  test.each([
    { name: 'more than halfway up', riseStartMs: 28_450, expectedCount: 1 },
    { name: 'not yet begun', riseStartMs: 29_350, expectedCount: 0 },
  ])(
    'with the last tick 900 ms late, a stand that is $name gives $expectedCount',
    async ({ riseStartMs, expectedCount }) => {
      const device = await renderWithMotion(createSingleStand(riseStartMs));
      await startSensorTest();
      await advanceTime(29_000);

      // The deadline is now 100 ms away, and the pending tick 1000 ms.
      device.clock.stallMs = 900;
      await advanceTime(1000);

      expect(readStoredData(device).resultDraft.count).toBe(expectedCount);
    },
  );
});

describe('touches through cloth', () => {
  test('add no stands', async () => {
    await renderWithMotion({ standCount: 0 });
    await startSensorTest();

    await tapElement(getControl(SENSOR_BUTTON));
    await advanceTime(3000);

    expect(getControl(SENSOR_BUTTON)).toHaveTextContent(/^0The phone/);
  });

  test('on Stop early do not stop the test', async () => {
    const device = await renderApp();
    await startSensorTest();

    await press('Stop early');
    await advanceTime(STOP_CONFIRMATION_TIMEOUT_MS);
    expect(queryHeading('Stop the test?')).toBeNull();

    await advanceTime(TEST_MS);
    expect(readStoredData(device).resultDraft).toMatchObject({ count: 9, completedFullTime: true });
  });

  test('on Cancel do not end the lead-in', async () => {
    await renderApp();
    await startSensorLeadIn();

    await press('Cancel');
    await advanceTime(GO_MS);

    expect(getControl(SENSOR_BUTTON)).toBeOnTheScreen();
  });

  test('cannot reach Save or Discard until the user asks for the result', async () => {
    await renderApp();
    await startSensorTest();

    await advanceTime(TEST_MS + MINUTE_MS);

    expect(getControl('See my result')).toBeOnTheScreen();
    expect(queryControl('Discard')).toBeNull();
  });
});

test('a second, deliberate press stops the test early and keeps the count', async () => {
  const device = await renderWithMotion(createSingleStand(1000));
  await startSensorTest();
  await advanceTime(7000);

  await press('Stop early');
  await press('Yes, stop');

  expect(getStopScreen()).toBeOnTheScreen();
  expect(readStoredData(device).resultDraft).toMatchObject({
    count: 1,
    completedFullTime: false,
    elapsedSec: 9,
  });
});

describe('when samples stop', () => {
  const LOST_AFTER_ONE_STAND = { ...createSingleStand(1000), failsAtMs: GO_MS + 5000 };

  test('in the lead-in, the screen reads "Not available"', async () => {
    await renderWithMotion({ failsAtMs: 0 });
    await startSensorLeadIn();

    await advanceTime(2000);

    expect(screen.getByText('Not available')).toBeOnTheScreen();
  });

  test('in the lead-in, the test is saved as manual', async () => {
    const device = await renderWithMotion({ failsAtMs: 0 });
    await startSensorTest();

    await tapCountButton(3);
    await advanceTime(TEST_MS);
    await press('See my result');
    await press('Save');

    expect(readStoredData(device).tests).toMatchObject([{ count: 3, countSource: 'manual' }]);
  });

  test('in mid-test, the app says so', async () => {
    const device = await renderWithMotion(LOST_AFTER_ONE_STAND);
    await startSensorTest();

    await advanceTime(7000);

    expect(screen.getByText(/The phone cannot count/)).toBeOnTheScreen();
    expect(listSpokenTexts(device).at(-1)).toMatch(/The phone cannot count/);
  });

  test('in mid-test, taps add to the count so far', async () => {
    await renderWithMotion(LOST_AFTER_ONE_STAND);
    await startSensorTest();
    await advanceTime(7000);

    await tapCountButton(4);
    await advanceTime(TEST_MS);
    await press('See my result');

    expect(getSummary('5 stands')).toBeOnTheScreen();
    expect(screen.getByText('The phone could not count the whole test')).toBeOnTheScreen();
    expect(screen.queryByText(/The phone counted 1/)).toBeNull();
  });

  test('in mid-test, the end cue does not announce the partial count as the result', async () => {
    const device = await renderWithMotion(LOST_AFTER_ONE_STAND);
    await startSensorTest();
    await advanceTime(7000);

    await tapCountButton(4);
    await advanceTime(TEST_MS);

    expect(listSpokenTexts(device).at(-1)).toBe('Stop. Sit down.');
  });
});
