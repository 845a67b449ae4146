import { act, screen } from '@testing-library/react-native';

import { createPlanData } from '../../dev/scenarioData';
import { SLOW_STORE_MS } from '../../src/constants/durations';
import { PRODUCT_IDS } from '../../src/constants/products';
import { BillingError } from '../../src/services/billing/BillingError';
import { readStoredEntitlement } from '../support/deviceQueries';
import { activateWithScreenReader, press } from '../support/gestures';
import { openToday } from '../support/planActions';
import { getControl, getHeading, queryControl } from '../support/queries';
import { renderApp, suspendAppUntil } from '../support/renderApp';
import { createSubscribedDevice } from '../support/subscriptionFixtures';
import { createTestDevice } from '../support/testDevice';
import { advanceTime, TODAY } from '../support/time';

const BUY_MONTHLY = 'Buy for $4.99 a month';
const PRICES_UNAVAILABLE = 'Prices unavailable, try again';

async function openPaywall(device = createTestDevice()) {
  await renderApp({ device, data: createPlanData(TODAY, 3) });
  await openToday();
  return device;
}

function createDeviceWithDelay(delayMs) {
  const device = createTestDevice();
  device.billing.setDelay(delayMs);
  return device;
}

function createOfflineDevice() {
  const device = createTestDevice();
  device.billing.setConnection('unreachable');
  return device;
}

function expectLocked(device) {
  expect(getHeading('Keep going to day 30')).toBeOnTheScreen();
  expect(readStoredEntitlement(device)?.active).not.toBe(true);
}

describe('prices', () => {
  test('while they load, Buy is disabled', async () => {
    await openPaywall(createDeviceWithDelay(2000));

    expect(screen.getByText('Checking with the store…')).toBeOnTheScreen();
    expect(getControl('Buy')).toBeDisabled();
    expect(screen.queryByText(PRICES_UNAVAILABLE)).toBeNull();
  });

  test('a slow store offers Cancel after 10 s', async () => {
    await openPaywall(createDeviceWithDelay(Infinity));

    await advanceTime(9900);
    expect(queryControl('Cancel')).toBeNull();

    await advanceTime(100);
    await press('Cancel');
    expect(screen.getByText(PRICES_UNAVAILABLE)).toBeOnTheScreen();
  });

  test('without them, Buy is disabled', async () => {
    await openPaywall(createOfflineDevice());

    expect(screen.getByText(PRICES_UNAVAILABLE)).toBeOnTheScreen();
    expect(getControl('Buy')).toBeDisabled();
  });

  test('without them, Restore still works', async () => {
    const device = createSubscribedDevice();
    device.billing.simulateReinstall();
    jest.spyOn(device.billing, 'getProducts').mockRejectedValue(new Error('Simulated failure'));
    await openPaywall(device);
    expect(screen.getByText(PRICES_UNAVAILABLE)).toBeOnTheScreen();

    await press('Restore purchase');

    expect(getHeading('Day 4')).toBeOnTheScreen();
  });

  test('Retry loads them', async () => {
    const device = await openPaywall(createOfflineDevice());
    device.billing.setConnection('online');

    await press('Retry');

    expect(getControl(BUY_MONTHLY)).toBeEnabled();
  });

  test('a late failure of a cancelled request does not end the wait for its retry', async () => {
    const device = createDeviceWithDelay(15_000);
    device.billing.setConnection('unreachable');
    await openPaywall(device);
    await advanceTime(SLOW_STORE_MS);
    await press('Cancel');
    await press('Retry');

    await advanceTime(5000);

    expect(screen.getByText('Checking with the store…')).toBeOnTheScreen();
  });

  test('a device with no store says so', async () => {
    const device = createTestDevice();
    const error = new BillingError('unavailable', 'Simulated missing store');
    jest.spyOn(device.billing, 'getProducts').mockRejectedValue(error);

    await openPaywall(device);

    expect(screen.getByText('The store is unavailable')).toBeOnTheScreen();
  });

  test('monthly is preselected, with the renewal terms', async () => {
    await openPaywall();

    expect(getControl('Monthly', 'radio')).toBeChecked();
    expect(screen.getByText(/Renews until you cancel/)).toBeOnTheScreen();
    expect(screen.getByText(/Cancel anytime in system settings/)).toBeOnTheScreen();
  });

  test.each(['Terms', 'Privacy'])('%s opens in the app', async (label) => {
    await openPaywall();

    await press(label, 'link');

    expect(getHeading(new RegExp(`^${label}`))).toBeOnTheScreen();
  });

  test('they are reachable from Settings before day 4', async () => {
    await renderApp();
    await press('Settings');
    await press('Prices');

    await press(BUY_MONTHLY);

    expect(getHeading('All 30 days are open')).toBeOnTheScreen();
  });
});

describe('buying', () => {
  test('yearly buys the yearly product', async () => {
    const device = await openPaywall();

    await press('Yearly', 'radio');
    await press('Buy for $29.99 a year');

    expect(screen.getByText('Thank you. Your subscription is active.')).toBeOnTheScreen();
    expect(readStoredEntitlement(device).productId).toBe(PRODUCT_IDS.year);
  });

  test('runs one purchase at a time', async () => {
    const device = await openPaywall();
    device.billing.setDelay(2000);

    await activateWithScreenReader(getControl(BUY_MONTHLY), 2);

    expect(screen.getByText('Waiting for the store…')).toBeOnTheScreen();
    expect(getControl(BUY_MONTHLY)).toBeDisabled();
    expect(device.billing.getPurchaseCallCount()).toBe(1);
  });

  test.each([
    ['cancelled', 'Purchase canceled'],
    ['refused', 'The store declined the purchase'],
    ['pending', 'Waiting for approval'],
  ])('a %s purchase says so and changes nothing', async (outcome, title) => {
    const device = await openPaywall();
    device.billing.setNextPurchaseOutcome(outcome);

    await press(BUY_MONTHLY);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(getControl(BUY_MONTHLY)).toBeEnabled();
    expectLocked(device);
  });

  test('a lost connection says so and changes nothing', async () => {
    const device = await openPaywall();
    device.billing.setConnection('unreachable');

    await press(BUY_MONTHLY);

    expect(screen.getByText('The store did not answer')).toBeOnTheScreen();
    expectLocked(device);
  });

  test('a pending purchase that is approved opens the day', async () => {
    const device = await openPaywall();
    device.billing.setNextPurchaseOutcome('pending');
    await press(BUY_MONTHLY);

    await act(async () => device.billing.approvePendingPurchase());

    expect(getHeading('Day 4')).toBeOnTheScreen();
    expect(screen.getByText('Thank you. Your subscription is active.')).toBeOnTheScreen();
  });

  test('a "none" that was requested before the purchase does not undo it', async () => {
    const device = await openPaywall();
    const getDelayedEntitlement = () =>
      new Promise((resolve) => setTimeout(resolve, 5000, { active: false, productId: null }));
    jest.spyOn(device.billing, 'getEntitlement').mockImplementationOnce(getDelayedEntitlement);
    await suspendAppUntil(device, Date.now());

    await press(BUY_MONTHLY);
    device.billing.setConnection('unreachable');
    await advanceTime(5000);

    expect(getHeading('Day 4')).toBeOnTheScreen();
  });

  describe('after Cancel on a slow purchase', () => {
    beforeEach(async () => {
      const device = await openPaywall();
      device.billing.setDelay(20_000);
      await press(BUY_MONTHLY);
      await advanceTime(SLOW_STORE_MS);
      await press('Cancel');
    });

    test('Buy stays disabled', () => {
      expect(screen.getByText('The store is still working')).toBeOnTheScreen();
      expect(getControl(BUY_MONTHLY)).toBeDisabled();
    });

    test('a late success opens the day', async () => {
      await advanceTime(10_000);

      expect(getHeading('Day 4')).toBeOnTheScreen();
    });

    test('a late success unlocks after the Paywall has closed', async () => {
      await press('Not now');
      await advanceTime(10_000);

      await openToday();

      expect(getControl('Start set 1')).toBeOnTheScreen();
    });
  });
});

describe('restoring', () => {
  test('a purchase that is found says so', async () => {
    const device = createSubscribedDevice();
    device.billing.simulateReinstall();
    await openPaywall(device);

    await press('Restore purchase');

    expect(screen.getByText('Your subscription is restored.')).toBeOnTheScreen();
  });

  test('nothing found says so', async () => {
    const device = await openPaywall();

    await press('Restore purchase');

    expect(screen.getByText('No subscription found')).toBeOnTheScreen();
    expectLocked(device);
  });

  test.each([
    ['cancelled', 'Restore canceled'],
    ['unreachable', 'The store did not answer'],
  ])('the error "%s" is not reported as nothing found', async (code, title) => {
    const device = await openPaywall();
    jest.spyOn(device.billing, 'restore').mockRejectedValue(new BillingError(code, 'Simulated'));

    await press('Restore purchase');

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('never starts by itself, because it can prompt for a sign-in', async () => {
    const device = createTestDevice();
    const restore = jest.spyOn(device.billing, 'restore');

    await openPaywall(device);

    expect(restore).not.toHaveBeenCalled();
  });
});
