import { screen } from '@testing-library/react-native';

import { createSampleData, createSampleTest } from '../../dev/sampleData';
import { createPlanData, createProfile } from '../../dev/scenarioData';
import { STEPPER_HOLD_DELAY_MS, STEPPER_REPEAT_INTERVAL_MS } from '../../src/constants/durations';
import { pressAndroidBack } from '../support/androidBackButton';
import { readStoredData } from '../support/deviceQueries';
import { activateWithScreenReader, holdButton, press, pressImmediately } from '../support/gestures';
import { getControl, getHeading, getSummary, queryReference } from '../support/queries';
import { renderApp, restartApp } from '../support/renderApp';
import {
  completeTest,
  startTest,
  STOP_SCREEN_MS,
  stopTestEarly,
  tapCountButton,
  TEST_MS,
} from '../support/standTestActions';
import { advanceTime, TODAY, YESTERDAY } from '../support/time';
import { createTouchSurface } from '../support/touchSurface';

const PROFILE_DATA = createSampleData({}, createProfile(TODAY));

describe('an unsaved result', () => {
  test('is offered again after process death, with its correction', async () => {
    const device = await renderApp();
    await completeTest(8);
    await press('Plus one');

    await restartApp(device);
    await press('Save');

    expect(readStoredData(device)).toMatchObject({ tests: [{ count: 9 }], resultDraft: null });
  });

  test('survives process death on the stop screen', async () => {
    const device = await renderApp();
    await startTest();
    await tapCountButton(10, 2900);
    await advanceTime(1000);

    await restartApp(device);

    expect(getSummary('10 stands')).toBeOnTheScreen();
  });

  test('is not saved by a count tap that comes just after the stop screen', async () => {
    const device = await renderApp();
    await completeTest(8);

    await advanceTime(800);
    await pressImmediately('Save');

    expect(readStoredData(device).tests).toEqual([]);
  });

  test('is kept when Android Back is answered with "Keep it"', async () => {
    await renderApp();
    await completeTest(8);

    await pressAndroidBack();
    expect(getHeading('Discard this result?')).toBeOnTheScreen();
    await press('Keep it');

    expect(getSummary('8 stands')).toBeOnTheScreen();
  });

  test('is discarded only after a confirmation', async () => {
    const device = await renderApp();
    await completeTest(8);

    await press('Discard');
    expect(readStoredData(device).resultDraft.count).toBe(8);
    await press('Yes, discard');

    expect(getControl('Take the 30-second test')).toBeOnTheScreen();
    expect(readStoredData(device)).toMatchObject({ tests: [], resultDraft: null });
  });
});

describe('a repeated press', () => {
  test('on Save stores one test', async () => {
    const device = await renderApp();
    await completeTest(8);

    await activateWithScreenReader(getControl('Save'), 2);

    expect(readStoredData(device).tests).toHaveLength(1);
  });

  test('does not reach the button that replaces Save', async () => {
    const device = await renderApp();
    await completeTest(8);

    await press('Save');
    await pressImmediately('Start 30-day plan');

    expect(readStoredData(device).plans).toEqual([]);
  });

  test('on Discard does not confirm the dialog', async () => {
    const device = await renderApp();
    await completeTest(8);

    await press('Discard');
    await pressImmediately('Yes, discard');

    expect(readStoredData(device).resultDraft.count).toBe(8);
  });

  test('on + counts each time', async () => {
    await renderApp();
    await completeTest(8);

    await pressImmediately('Plus one');
    await pressImmediately('Plus one');

    expect(getSummary('10 stands')).toBeOnTheScreen();
  });
});

describe('double taps', () => {
  async function stopAfterTaps(tapCount, intervalMs) {
    await startTest();
    await tapCountButton(tapCount, intervalMs);
    await press('Stop early');
    await advanceTime(STOP_SCREEN_MS);
  }

  test('are reported and leave the count as it is', async () => {
    await renderApp();

    await stopAfterTaps(3, 399);

    expect(screen.getByText('Possible double taps')).toBeOnTheScreen();
    expect(getSummary('3 stands')).toBeOnTheScreen();
  });

  test('are removed in one press', async () => {
    await renderApp();
    await stopAfterTaps(3, 399);

    await press('Use 1 instead');

    expect(getSummary('1 stand')).toBeOnTheScreen();
    expect(screen.queryByText('Possible double taps')).toBeNull();
  });

  test('are not reported for taps 400 ms apart', async () => {
    await renderApp();

    await stopAfterTaps(3, 400);

    expect(getSummary('3 stands')).toBeOnTheScreen();
    expect(screen.queryByText('Possible double taps')).toBeNull();
  });
});

describe('a test with no taps', () => {
  test('asks for the number and compares nothing yet', async () => {
    await renderApp({ data: PROFILE_DATA });

    await completeTest(0);

    expect(getHeading('How many stands did you do?')).toBeOnTheScreen();
    expect(queryReference()).toBeNull();
  });

  test('saves 0 only after a confirmation', async () => {
    const device = await renderApp();
    await completeTest(0);

    await press('Save');
    expect(readStoredData(device).tests).toEqual([]);
    await press('Save 0 stands');

    expect(readStoredData(device).tests).toMatchObject([{ count: 0 }]);
  });
});

test('a test with one stray tap still asks for a number that was counted aloud', async () => {
  await renderApp();

  await completeTest(1);

  expect(screen.getByText(/Counted aloud\? Press plus/)).toBeOnTheScreen();
});

describe('− and +', () => {
  test('repeat while held, and stop on release', async () => {
    await renderApp();
    await completeTest(0);

    await holdButton('Plus one', STEPPER_HOLD_DELAY_MS + 5 * STEPPER_REPEAT_INTERVAL_MS);
    await advanceTime(2000);

    expect(getSummary('6 stands')).toBeOnTheScreen();
  });

  test('repeat while a shaking finger holds them', async () => {
    await renderApp();
    await completeTest(0);
    const surface = createTouchSurface(getControl('Plus one'));

    await surface.addFinger();
    await surface.slideFinger('nearby');
    await advanceTime(STEPPER_HOLD_DELAY_MS + 2 * STEPPER_REPEAT_INTERVAL_MS);
    await surface.liftFinger();

    expect(getSummary('3 stands')).toBeOnTheScreen();
  });

  test.each([
    { label: 'Minus one', tapCount: 2, expectedSummary: '0 stands' },
    { label: 'Plus one', tapCount: 97, expectedSummary: '99 stands' },
  ])('holding "$label" stops at $expectedSummary', async ({ label, tapCount, expectedSummary }) => {
    await renderApp();
    await startTest();
    await tapCountButton(tapCount, 100);
    await advanceTime(TEST_MS + STOP_SCREEN_MS);

    await holdButton(label, 3000);

    expect(getSummary(expectedSummary)).toBeOnTheScreen();
    expect(getControl(label)).toBeDisabled();
  });

  test('update the comparison', async () => {
    await renderApp({ data: PROFILE_DATA });
    await completeTest(10);

    await press('Plus one');

    expect(screen.getByText('At or above the reference')).toBeOnTheScreen();
  });
});

describe('"I pushed with my hands"', () => {
  beforeEach(async () => {
    await renderApp({ data: PROFILE_DATA });
    await completeTest(15);
    await press('I pushed with my hands', 'switch');
  });

  test('removes the comparison', () => {
    expect(getControl('I pushed with my hands', 'switch')).toBeChecked();
    expect(queryReference()).toBeNull();
  });

  test('offers the easiest plan', async () => {
    await press('Save');

    expect(screen.getByText('2 sets of 4 stands')).toBeOnTheScreen();
  });

  test('labels the test in History', async () => {
    await press('Save');
    await press('Not now');
    await press('History');

    expect(getControl('15 stands. March 10. Hands used')).toBeOnTheScreen();
  });
});

test('Home labels a latest test that stopped early', async () => {
  await renderApp({ data: createSampleData({ tests: [createSampleTest(YESTERDAY)] }) });
  await stopTestEarly(4, 12);

  await press('Save');
  await press('Not now');

  expect(getSummary(/^4 stands in 12 seconds.*Stopped early$/)).toBeOnTheScreen();
});

test('a test saved during a plan leaves the plan as it is', async () => {
  const data = createPlanData(TODAY, 2);
  const device = await renderApp({ data });
  await completeTest(20);

  await press('Save');

  expect(getHeading('Your plan continues')).toBeOnTheScreen();
  expect(readStoredData(device).plans).toEqual(data.plans);
});

test('the comparison names its age band, and links to its source', async () => {
  const device = await renderApp({ data: PROFILE_DATA });
  await completeTest(10);
  expect(screen.getByText(/women aged 65 to 69, published by the CDC/)).toBeOnTheScreen();

  await press('About this reference', 'link');
  await press('Open the source');

  expect(device.links.openUrl).toHaveBeenCalledWith(expect.stringContaining('cdc.gov/steadi'));
});
