import { screen } from '@testing-library/react-native';

import { createPlanData } from '../../dev/scenarioData';
import { DAY_MS } from '../../src/constants/durations';
import { RECOVERY_KEY_PREFIX, USER_DATA_KEY } from '../../src/constants/storageKeys';
import * as dates from '../../src/services/text/dates';
import { serializeDocument } from '../../src/services/userData/document';
import { readStoredData } from '../support/deviceQueries';
import { press } from '../support/gestures';
import { completeSession, openToday } from '../support/planActions';
import { getControl, getHeading, getSummary, queryControl } from '../support/queries';
import { moveToBackground, renderApp, restartApp, suspendAppUntil } from '../support/renderApp';
import { completeTest } from '../support/standTestActions';
import { createActiveCache, createSubscribedDevice } from '../support/subscriptionFixtures';
import { createTestDevice } from '../support/testDevice';
import { TODAY, TOMORROW, toWallTimeMs, YESTERDAY } from '../support/time';

const DATA = createPlanData(TODAY, 2);
const VALID_TEXT = serializeDocument(DATA, toWallTimeMs(YESTERDAY, '09:00'));
const TRUNCATED_TEXT = VALID_TEXT.slice(0, VALID_TEXT.length / 2);
const NEWER_TEXT = JSON.stringify({ ...JSON.parse(VALID_TEXT), formatVersion: 99 });
const WRITE_FAILURE_TITLE = 'Your latest change is not saved';

function renderWithStoredText(text, { isReadFailing = false } = {}) {
  const device = createTestDevice();
  device.storage.values.set(USER_DATA_KEY, text);
  device.storage.isReadFailing = isReadFailing;
  return renderApp({ device, data: null });
}

describe('stored data that cannot be loaded', () => {
  test.each([
    { name: 'truncated', text: TRUNCATED_TEXT, heading: 'Your saved data is damaged' },
    { name: 'newer', text: NEWER_TEXT, heading: 'Please update the app' },
    {
      name: 'unreadable',
      text: VALID_TEXT,
      isReadFailing: true,
      heading: 'Your data could not be opened',
    },
  ])(
    '$name data gets a screen and is not overwritten',
    async ({ text, isReadFailing, heading }) => {
      const device = await renderWithStoredText(text, { isReadFailing });

      await press('Retry');
      await suspendAppUntil(device, toWallTimeMs(TOMORROW, '09:00'));

      expect(getHeading(heading)).toBeOnTheScreen();
      expect(device.application.hideSplashScreen).toHaveBeenCalled();
      expect(device.storage.values.get(USER_DATA_KEY)).toBe(text);
    },
  );

  test('Retry opens the data once it can be read', async () => {
    const device = await renderWithStoredText(VALID_TEXT, { isReadFailing: true });
    device.storage.isReadFailing = false;

    await press('Retry');

    expect(screen.getByText('2 of 30 days done — 7%')).toBeOnTheScreen();
  });

  test('Retry after a failed read also restores the cached subscription', async () => {
    const device = createSubscribedDevice();
    device.billing.setConnection('unreachable');
    device.storage.isReadFailing = true;
    const entitlementCache = createActiveCache(DAY_MS);
    await renderApp({ device, data: createPlanData(TODAY, 9), entitlementCache });
    device.storage.isReadFailing = false;

    await press('Retry');
    await openToday();

    expect(getControl('Start set 1')).toBeOnTheScreen();
  });

  test('newer data cannot be replaced by starting again', async () => {
    await renderWithStoredText(NEWER_TEXT);

    expect(getControl('Retry')).toBeOnTheScreen();
    expect(queryControl('Start again')).toBeNull();
  });

  test('starting again keeps a recovery copy', async () => {
    const device = await renderWithStoredText(TRUNCATED_TEXT);

    await press('Start again');
    await press('Yes, start again');

    expect(getControl('I understand')).toBeOnTheScreen();
    expect([...device.storage.values]).toContainEqual([
      expect.stringContaining(RECOVERY_KEY_PREFIX),
      TRUNCATED_TEXT,
    ]);
  });

  test('starting again is refused when the recovery copy cannot be written', async () => {
    const device = await renderWithStoredText(TRUNCATED_TEXT);
    jest.spyOn(device.storage, 'setItem').mockRejectedValueOnce(new Error('Simulated full disk'));

    await press('Start again');
    await press('Yes, start again');

    expect(screen.getByText('Could not start again')).toBeOnTheScreen();
    expect(device.storage.values.get(USER_DATA_KEY)).toBe(TRUNCATED_TEXT);
  });
});

describe('a failed write', () => {
  async function failToSaveTest() {
    const device = await renderApp({ data: DATA });
    await completeTest(8);
    device.storage.isWriteFailing = true;
    await press('Save');
    return device;
  }

  test('is shown, and the test is not reported as saved', async () => {
    await failToSaveTest();

    expect(screen.getByText(WRITE_FAILURE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('8 stands, not saved yet')).toBeOnTheScreen();
  });

  test('is announced to a screen reader once', async () => {
    const device = await failToSaveTest();

    expect(device.accessibility.announce.mock.calls).toEqual([
      [expect.stringContaining(WRITE_FAILURE_TITLE)],
    ]);
  });

  test('is repaired by Retry', async () => {
    const device = await failToSaveTest();
    device.storage.isWriteFailing = false;

    await press('Retry');

    expect(screen.queryByText(WRITE_FAILURE_TITLE)).toBeNull();
    expect(readStoredData(device).tests.at(-1).count).toBe(8);
  });

  test('is retried when the app leaves the foreground', async () => {
    const device = await failToSaveTest();
    device.storage.isWriteFailing = false;

    await moveToBackground(device);

    expect(readStoredData(device).tests.at(-1).count).toBe(8);
  });

  test('leaves the result to be offered again after process death', async () => {
    const device = await failToSaveTest();

    await restartApp(device);

    expect(getSummary('8 stands')).toBeOnTheScreen();
    expect(readStoredData(device).plans).toEqual(DATA.plans);
  });

  test('does not stop a session, and is shown at its end', async () => {
    const device = await renderApp({ data: DATA });
    device.storage.isWriteFailing = true;

    await completeSession();

    expect(getHeading('Day 3 is done')).toBeOnTheScreen();
    expect(screen.getByText(WRITE_FAILURE_TITLE)).toBeOnTheScreen();
  });
});

describe('a screen that throws', () => {
  beforeEach(async () => {
    const device = await renderApp({ data: DATA });
    Object.defineProperty(device.application, 'version', {
      get() {
        throw new Error('Simulated render failure');
      },
    });
    // React logs each error that a boundary catches.
    console.error.mockImplementation(() => {});
    await press('Settings');
  });

  test('is replaced by an explanation', () => {
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  test('leads back to Home with the data intact', async () => {
    await press('Back to Home');

    expect(screen.getByText('2 of 30 days done — 7%')).toBeOnTheScreen();
  });
});

test('a render error at launch does not leave the splash screen up', async () => {
  console.error.mockImplementation(() => {});
  jest.spyOn(dates, 'formatRecentDate').mockImplementation(() => {
    throw new Error('Simulated render error');
  });

  const device = await renderApp({ data: DATA });
  dates.formatRecentDate.mockRestore();

  expect(getHeading('Something went wrong')).toBeOnTheScreen();
  expect(device.application.hideSplashScreen).toHaveBeenCalled();
});
