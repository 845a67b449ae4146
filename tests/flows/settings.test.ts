import { screen } from '@testing-library/react-native';

import { createSampleData } from '../../dev/sampleData';
import { createMidPlanData } from '../../dev/scenarioData';
import { RECOVERY_KEY_PREFIX } from '../../src/constants/storageKeys';
import { EMPTY_USER_DATA } from '../../src/services/userData/emptyUserData';
import { listSpokenTexts, readStoredData } from '../support/deviceQueries';
import { press } from '../support/gestures';
import { startSession } from '../support/planActions';
import { getControl, getHeading } from '../support/queries';
import { renderApp, restartApp } from '../support/renderApp';
import { completeTest } from '../support/standTestActions';
import { createSubscribedDevice } from '../support/subscriptionFixtures';
import { TODAY } from '../support/time';

async function deleteAllData() {
  await press('Settings');
  await press('Delete all data');
  await press('Delete everything');
}

describe('the safety text', () => {
  test('is shown at each launch until it is acknowledged', async () => {
    const device = await renderApp({ data: null });
    await restartApp(device);
    expect(screen.getByText(/does not diagnose or treat/)).toBeOnTheScreen();

    await press('I understand');
    await restartApp(device);

    expect(getControl('Take the 30-second test')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test.each([
    ['Safety', /^Safety$/],
    ['About the reference', /^About this reference$/],
    ['Privacy', /^Privacy/],
    ['Terms', /^Terms/],
  ])('opens %s', async (label, heading) => {
    await renderApp();
    await press('Settings');

    await press(label);

    expect(getHeading(heading)).toBeOnTheScreen();
  });

  test('shows the app version', async () => {
    await renderApp();

    await press('Settings');

    expect(screen.getByText('Upstanding 1.0.0')).toBeOnTheScreen();
  });

  test('keeps Extra large text after a restart', async () => {
    const device = await renderApp();
    await press('Settings');
    const largeFontSize = getHeading('Settings').props.style.fontSize;

    await press('Extra large', 'radio');
    await restartApp(device);
    await press('Settings');

    expect(getHeading('Settings').props.style.fontSize).toBeGreaterThan(largeFontSize);
  });

  test.each([
    ['Voice', { voiceOn: false, hapticsOn: true }],
    ['Vibration', { voiceOn: true, hapticsOn: false }],
  ])('stores %s as off', async (label, expectedSettings) => {
    const device = await renderApp();
    await press('Settings');

    await press(label, 'switch');

    expect(readStoredData(device).settings).toMatchObject(expectedSettings);
  });

  test('speaks a sample when Voice is switched on', async () => {
    const device = await renderApp({ data: createSampleData({}, { voiceOn: false }) });
    await press('Settings');

    await press('Voice', 'switch');

    expect(listSpokenTexts(device)).toEqual(['Voice is on.']);
  });

  test('opens the system subscription page', async () => {
    const device = await renderApp();
    await press('Settings');

    await press('Manage subscription');

    expect(device.links.openSubscriptionSettings).toHaveBeenCalledTimes(1);
  });

  test('says where to go when the subscription page cannot be opened', async () => {
    const device = await renderApp();
    device.links.openSubscriptionSettings.mockRejectedValue(new Error('Simulated link failure'));
    await press('Settings');

    await press('Manage subscription');

    expect(screen.getByText(/Open the App Store or Google Play/)).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  const data = createMidPlanData(TODAY);

  test('asks first, and says that it does not cancel a subscription', async () => {
    const device = await renderApp({ data });
    await press('Settings');

    await press('Delete all data');
    expect(screen.getByText(/does not cancel a subscription/)).toBeOnTheScreen();
    await press('Keep my data');

    expect(readStoredData(device)).toEqual(data);
  });

  test('removes tests, plans, profile, settings and a session in progress', async () => {
    const device = await renderApp({ data, device: createSubscribedDevice() });
    await startSession();
    await press('Set done');
    await restartApp(device);

    await deleteAllData();

    expect(readStoredData(device)).toEqual(EMPTY_USER_DATA);
  });

  test('returns to the first run, and from there to an empty Home', async () => {
    await renderApp({ data });

    await deleteAllData();
    await press('I understand');

    expect(getControl('Take the 30-second test')).toBeOnTheScreen();
  });

  test('removes recovery copies and temporary files', async () => {
    const device = await renderApp({ data });
    device.storage.values.set(`${RECOVERY_KEY_PREFIX}1`, '{"app":"upst');
    device.files.deleteTemporaryFiles.mockClear();

    await deleteAllData();

    expect(device.storage.values.has(`${RECOVERY_KEY_PREFIX}1`)).toBe(false);
    expect(device.files.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });

  test('keeps the purchase, even offline', async () => {
    const device = await renderApp({ data, device: createSubscribedDevice() });
    device.billing.setConnection('unreachable');

    await deleteAllData();
    await restartApp(device);
    await press('I understand');
    await completeTest(6);
    await press('Save');

    expect(screen.getByText(/Your subscription covers the others/)).toBeOnTheScreen();
  });

  test('reports a failed write and keeps the data', async () => {
    const device = await renderApp({ data });
    device.storage.isWriteFailing = true;

    await deleteAllData();

    expect(screen.getByText('Your data could not be deleted')).toBeOnTheScreen();
    expect(readStoredData(device)).toEqual(data);
  });
});
