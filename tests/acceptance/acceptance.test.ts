import { screen } from '@testing-library/react-native';

import { createSampleData, createSampleTest } from '../../dev/sampleData';
import { createPlanData } from '../../dev/scenarioData';
import { DAY_MS } from '../../src/constants/durations';
import { PRODUCT_IDS } from '../../src/constants/products';
import { readStoredData, readStoredEntitlement } from '../support/deviceQueries';
import { press } from '../support/gestures';
import { completeSession, openToday } from '../support/planActions';
import {
  getControl,
  getHeading,
  getSummary,
  queryControl,
  queryReference,
} from '../support/queries';
import { reinstallApp, renderApp, suspendAppUntil } from '../support/renderApp';
import { completeSensorTest, completeTest, stopTestEarly } from '../support/standTestActions';
import { createActiveCache, createSubscribedDevice } from '../support/subscriptionFixtures';
import { TODAY } from '../support/time';

function createDataForAge(age) {
  return createSampleData({}, { birthYear: 2027 - age, sex: 'female' });
}

test('acceptance 1: a test without a profile shows 12, saves, and has no reference', async () => {
  const device = await renderApp({ data: null });
  await press('I understand');

  await completeTest(12);
  expect(getSummary('12 stands')).toBeOnTheScreen();
  expect(queryReference()).toBeNull();

  await press('Save');
  expect(screen.getByText('12 stands saved')).toBeOnTheScreen();
  expect(readStoredData(device).tests).toMatchObject([
    { count: 12, completedFullTime: true, elapsedSec: 30, countSource: 'manual', kind: 'adhoc' },
  ]);
});

test('acceptance 2: a woman of 66 with 10 stands is below the reference', async () => {
  await renderApp({ data: createDataForAge(66) });

  await completeTest(10);

  expect(screen.getByText('Below the reference (11)')).toBeOnTheScreen();
});

test('acceptance 3: an early stop is saved with no comparison and a hollow marker', async () => {
  const device = await renderApp({ data: createDataForAge(70) });

  await stopTestEarly(7, 18);
  expect(getSummary('7 stands')).toBeOnTheScreen();
  expect(queryReference()).toBeNull();

  await press('Save');
  expect(queryReference()).toBeNull();
  expect(readStoredData(device).tests).toMatchObject([
    { count: 7, completedFullTime: false, elapsedSec: 18, ageAtTest: 70, sexAtTest: 'female' },
  ]);

  await press('Not now');
  await press('History');
  const marker = screen.getByTestId('marker-stoppedEarly');
  expect(marker.props.fill).not.toEqual(marker.props.stroke);
});

test('acceptance 4: a test at age 45 has no reference', async () => {
  await renderApp({ data: createDataForAge(45) });

  await completeTest(10);

  expect(getSummary('10 stands')).toBeOnTheScreen();
  expect(queryReference()).toBeNull();
});

test('acceptance 5: a baseline of 5 starts at 2 sets of 4, 85 s rest, holding the chair', async () => {
  await renderApp();
  await completeTest(5);
  await press('Save');

  await press('Start 30-day plan');
  await press('No, thank you');

  expect(getHeading('Day 1')).toBeOnTheScreen();
  expect(getSummary('2 sets')).toBeOnTheScreen();
  expect(getSummary('4 stands per set')).toBeOnTheScreen();
  expect(getSummary('85 seconds of rest')).toBeOnTheScreen();
  expect(getHeading('Holding the chair')).toBeOnTheScreen();
});

test('acceptance 6: three days after day 2, day 3 is shown and progress reads 7%', async () => {
  const device = await renderApp({ data: createPlanData(TODAY, 2, { lastDayOn: TODAY }) });

  await suspendAppUntil(device, Date.now() + 3 * DAY_MS);
  expect(screen.getByText('2 of 30 days done — 7%')).toBeOnTheScreen();

  await openToday();
  expect(getHeading('Day 3')).toBeOnTheScreen();
  expect(getControl('Start set 1')).toBeEnabled();
});

test('acceptance 7: day 4 shows the Paywall with prices, and the test stays free', async () => {
  await renderApp({ data: createPlanData(TODAY, 3) });

  await openToday();
  expect(getControl('Monthly, $4.99, Billed each month', 'radio')).toBeOnTheScreen();
  expect(getControl('Yearly, $29.99, Billed each year', 'radio')).toBeOnTheScreen();
  expect(queryControl('Start set 1')).toBeNull();

  await press('Not now');
  await completeTest(8);
  await press('Save');
  expect(screen.getByText('8 stands saved')).toBeOnTheScreen();
});

test('acceptance 8: buying monthly opens day 4, and Restore unlocks a reinstall', async () => {
  const data = createPlanData(TODAY, 3);
  const device = await renderApp({ data });
  await openToday();

  await press('Buy for $4.99 a month');
  expect(getHeading('Day 4')).toBeOnTheScreen();
  expect(readStoredEntitlement(device)).toMatchObject({
    active: true,
    productId: PRODUCT_IDS.month,
  });

  await reinstallApp(device, data);
  await openToday();
  await press('Restore purchase');
  expect(getHeading('Day 4')).toBeOnTheScreen();
  expect(device.billing.getPurchaseCallCount()).toBe(1);
});

test('acceptance 9: a sensor count of 9 raised twice is saved as 11, corrected', async () => {
  const device = await renderApp();
  await completeSensorTest();
  expect(getSummary('9 stands')).toBeOnTheScreen();

  await press('Plus one');
  await press('Plus one');
  await press('Save');

  expect(readStoredData(device).tests).toMatchObject([
    { count: 11, countSource: 'sensor_corrected' },
  ]);
});

test('acceptance 10: day 10 saves offline with an entitlement cached 2 days ago', async () => {
  const device = createSubscribedDevice();
  device.billing.setConnection('unreachable');
  await renderApp({
    device,
    data: createPlanData(TODAY, 9),
    entitlementCache: createActiveCache(2 * DAY_MS),
  });

  await completeSession();

  expect(getHeading('Day 10 is done')).toBeOnTheScreen();
  expect(readStoredData(device).plans[0].days[9]).toMatchObject({
    dayNumber: 10,
    status: 'done',
    completedOn: TODAY,
  });
});

test('acceptance 11: deleting one of 3 tests leaves 2 in the list and the chart', async () => {
  const tests = [
    createSampleTest('2027-03-01', { count: 8 }),
    createSampleTest('2027-03-04', { count: 9 }),
    createSampleTest('2027-03-07', { count: 10 }),
  ];
  const device = await renderApp({ data: createSampleData({ tests }) });
  await press('History');

  await press('9 stands. March 4');
  await press('Delete this test');
  await press('Yes, delete');

  expect(screen.getAllByRole('button', { name: /^\d+ stands\./ })).toHaveLength(2);
  expect(screen.getAllByTestId('marker-full')).toHaveLength(2);
  expect(readStoredData(device).tests.map(({ count }) => count)).toEqual([8, 10]);
});
