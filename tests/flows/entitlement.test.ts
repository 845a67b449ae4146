import { act, screen } from '@testing-library/react-native';

import { createPlanData } from '../../dev/scenarioData';
import { DAY_MS } from '../../src/constants/durations';
import { addDays } from '../../src/services/time/localDate';
import { readStoredData, readStoredEntitlement } from '../support/deviceQueries';
import { press } from '../support/gestures';
import {
  completeRemainingSets,
  completeSession,
  completeSet,
  openToday,
  startSession,
} from '../support/planActions';
import { getControl, getHeading, queryControl } from '../support/queries';
import { renderApp, restartApp, suspendAppUntil } from '../support/renderApp';
import { completeTest } from '../support/standTestActions';
import { createActiveCache, createSubscribedDevice } from '../support/subscriptionFixtures';
import { createTestDevice } from '../support/testDevice';
import { advanceTime, TODAY, TOMORROW, toWallTimeMs } from '../support/time';

const OFFLINE_CHECK = 'Connect to the internet to check your subscription';
const DAY_TEN_DATA = createPlanData(TODAY, 9);

function renderSubscriber(connection, cacheAgeMs) {
  const device = createSubscribedDevice();
  device.billing.setConnection(connection);
  return renderApp({ device, data: DAY_TEN_DATA, entitlementCache: createActiveCache(cacheAgeMs) });
}

describe('offline', () => {
  test('a cache aged exactly 7 days opens the day', async () => {
    await renderSubscriber('unreachable', 7 * DAY_MS);

    await openToday();

    expect(getControl('Start set 1')).toBeOnTheScreen();
  });

  test.each([
    ['just over 7 days old', 7 * DAY_MS + 1],
    ['dated in the future', -DAY_MS],
  ])('a cache %s asks for a connection, and offers no Buy', async (_name, cacheAgeMs) => {
    await renderSubscriber('unreachable', cacheAgeMs);

    await openToday();

    expect(screen.getByText(OFFLINE_CHECK)).toBeOnTheScreen();
    expect(queryControl(/^Buy/)).toBeNull();
  });

  test('Retry opens the day once the store answers', async () => {
    const device = await renderSubscriber('unreachable', 8 * DAY_MS);
    await openToday();
    device.billing.setConnection('online');

    await press('Retry');

    expect(getHeading('Day 10')).toBeOnTheScreen();
  });

  test.each(['unreachable', 'offlineCache'])(
    'the connection "%s" leaves a valid cache as it is',
    async (connection) => {
      const device = await renderSubscriber(connection, 2 * DAY_MS);

      await openToday();

      expect(getControl('Start set 1')).toBeOnTheScreen();
      expect(readStoredEntitlement(device)).toEqual(createActiveCache(2 * DAY_MS));
    },
  );

  test('"none" from an offline store does not offer Buy to a subscriber', async () => {
    await renderSubscriber('offlineCache', 8 * DAY_MS);

    await openToday();

    expect(screen.getByText(OFFLINE_CHECK)).toBeOnTheScreen();
  });

  test('"none" does not overwrite a valid cache that is still being read at launch', async () => {
    const device = createSubscribedDevice();
    device.billing.setConnection('offlineCache');
    const { getItem } = device.storage;
    device.storage.getItem = (key) =>
      new Promise((resolve) => setTimeout(resolve, 100, getItem(key)));
    await renderApp({ device, data: DAY_TEN_DATA, entitlementCache: createActiveCache(DAY_MS) });

    await act(async () => device.lifecycle.emit('active'));
    await advanceTime(1000);

    expect(readStoredEntitlement(device)).toEqual(createActiveCache(DAY_MS));
  });

  test('a purchase survives a restart', async () => {
    const device = await renderApp({ data: DAY_TEN_DATA });
    await openToday();
    await press('Buy for $4.99 a month');

    device.billing.setConnection('unreachable');
    await restartApp(device);
    await openToday();

    expect(getControl('Start set 1')).toBeOnTheScreen();
  });
});

describe('refreshing', () => {
  test('launch renews the cache', async () => {
    const device = await renderSubscriber('online', 6 * DAY_MS);

    expect(readStoredEntitlement(device)).toEqual(createActiveCache(0));
  });

  test('a return to the foreground renews the cache', async () => {
    const device = await renderSubscriber('online', 0);

    await suspendAppUntil(device, Date.now() + 10 * DAY_MS);

    expect(readStoredEntitlement(device)).toEqual(createActiveCache(-10 * DAY_MS));
  });

  test('"none" from an online store overrides a valid cache', async () => {
    await renderApp({ data: DAY_TEN_DATA, entitlementCache: createActiveCache(DAY_MS) });

    await openToday();

    expect(getControl('Buy for $4.99 a month')).toBeOnTheScreen();
  });

  test('opening the Paywall finds a purchase that launch missed', async () => {
    const device = createSubscribedDevice();
    device.billing.setConnection('unreachable');
    await renderApp({ device, data: DAY_TEN_DATA });
    device.billing.setConnection('online');

    await openToday();

    expect(getHeading('Day 10')).toBeOnTheScreen();
  });
});

describe('an expired subscription', () => {
  test('lets a started session finish, and locks the next day', async () => {
    const device = await renderSubscriber('online', 0);
    await startSession();
    await completeSet();

    await act(async () => device.billing.expireSubscription());
    await completeRemainingSets();
    expect(getHeading('Day 10 is done')).toBeOnTheScreen();

    await restartApp(device, toWallTimeMs(TOMORROW, '09:00'));
    await openToday();
    expect(getControl('Buy for $4.99 a month')).toBeOnTheScreen();
  });

  test('leaves the finished days visible and stored', async () => {
    const device = await renderSubscriber('online', 0);

    await act(async () => device.billing.expireSubscription());
    await press('History');

    expect(screen.getByRole('img', { name: /^Plan calendar\. 9 done/ })).toBeOnTheScreen();
    expect(readStoredData(device)).toEqual(DAY_TEN_DATA);
  });
});

test('"Done for today" comes before the Paywall', async () => {
  await renderApp({ data: createPlanData(TODAY, 3, { lastDayOn: TODAY }) });

  await press('See your progress');

  expect(getHeading('Done for today')).toBeOnTheScreen();
});

test('Home, the test and days 1 to 3 work while the store never answers', async () => {
  const device = createTestDevice();
  device.billing.setDelay(Infinity);
  await renderApp({ device });

  await completeTest(6);
  await press('Save');
  await press('Start 30-day plan');
  for (const date of [TODAY, TOMORROW, addDays(TODAY, 2)]) {
    await restartApp(device, toWallTimeMs(date, '10:00'));
    await completeSession();
  }

  expect(getHeading('Day 3 is done')).toBeOnTheScreen();
});

test('Home asks a subscriber with an expired cache to connect, not to subscribe', async () => {
  await renderSubscriber('unreachable', 8 * DAY_MS);

  expect(screen.getByText('Connect to the internet first')).toBeOnTheScreen();
});
