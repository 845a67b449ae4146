import { act, screen } from '@testing-library/react-native';

import { createSampleData, createSamplePlan, createSampleTest } from '../../dev/sampleData';
import { createPlanData } from '../../dev/scenarioData';
import { MINUTE_MS } from '../../src/constants/durations';
import { addDays } from '../../src/services/time/localDate';
import { readStoredData } from '../support/deviceQueries';
import { press, replaceText } from '../support/gestures';
import { completeSession, openToday, startSession } from '../support/planActions';
import { getControl, getHeading, getSummary, queryControl, queryHeading } from '../support/queries';
import { renderApp, restartApp, suspendAppUntil } from '../support/renderApp';
import { completeTest } from '../support/standTestActions';
import { createSubscribedDevice } from '../support/subscriptionFixtures';
import { createTestDevice } from '../support/testDevice';
import { advanceTimeTo, TODAY, TOMORROW, toWallTimeMs, YESTERDAY } from '../support/time';

const BLOCKED_TITLE = 'Your phone is blocking reminders';
/** Before the default reminder time of 10:00. */
const LAUNCH_MS = toWallTimeMs(TODAY, '08:00');

function createDeviceWithPermission(permission, device = createTestDevice()) {
  device.notifications.permission = permission;
  return device;
}

function renderWithReminder(recordedDayCount, device = createTestDevice()) {
  const records = createSamplePlan({ recordedDayCount, lastDayOn: YESTERDAY });
  return renderApp({
    device: createDeviceWithPermission('granted', device),
    data: createSampleData(records, { reminderOn: true, reminderOffered: true }),
    nowMs: LAUNCH_MS,
  });
}

async function openReminderOffer(device = createTestDevice()) {
  const data = createSampleData({ tests: [createSampleTest(YESTERDAY)] });
  await renderApp({ device, data, nowMs: LAUNCH_MS });
  await press('See the 30-day plan');
  await press('Start 30-day plan');
  return device;
}

async function openReminderSettings() {
  await press('Settings');
  await press('Daily reminder');
}

async function pressReminder(device) {
  await act(async () => device.notifications.pressReminder());
}

function listFireTimes(device) {
  return device.notifications.reminders.map(({ fireAtMs }) => fireAtMs);
}

function createDailyTimes(firstDate, dayCount, time = '10:00') {
  return Array.from({ length: dayCount }, (_, index) =>
    toWallTimeMs(addDays(firstDate, index), time),
  );
}

describe('the offer', () => {
  test('asks for no permission when it is declined', async () => {
    const device = await openReminderOffer();

    await press('No, thank you');

    expect(device.notifications.permissionRequestCount).toBe(0);
    expect(listFireTimes(device)).toEqual([]);
  });

  test('asks for permission and schedules reminders when it is accepted', async () => {
    const device = await openReminderOffer();

    await press('Yes, remind me');

    expect(getHeading('Day 1')).toBeOnTheScreen();
    expect(device.notifications.permissionRequestCount).toBe(1);
    expect(listFireTimes(device)).toEqual(createDailyTimes(TODAY, 7));
  });

  test('is made only for the first plan', async () => {
    const device = await openReminderOffer();
    await press('No, thank you');
    await restartApp(device);
    await completeTest(15);
    await press('Save');

    await press('See your history');
    await press(/^15 stands\./);
    await press('Start a plan from this test');
    await press('Start 30-day plan');
    await press('Start the new plan');

    expect(getHeading('Day 1')).toBeOnTheScreen();
  });

  test('says how to allow a denied permission, and leaves the reminder off', async () => {
    const device = await openReminderOffer(createDeviceWithPermission('denied'));

    await press('Yes, remind me');
    await press('Open phone settings');

    expect(screen.getByText(BLOCKED_TITLE)).toBeOnTheScreen();
    expect(device.links.openAppSettings).toHaveBeenCalledTimes(1);
    expect(readStoredData(device).settings.reminderOn).toBe(false);
  });
});

describe('in Settings', () => {
  test('permission is requested only when the reminder is switched on', async () => {
    const device = await renderApp({ data: createPlanData(TODAY, 1) });
    await openReminderSettings();
    expect(device.notifications.permissionRequestCount).toBe(0);

    await press('Remind me', 'switch');

    expect(getControl('Remind me', 'switch')).toBeChecked();
    expect(device.notifications.permissionRequestCount).toBe(1);
  });

  test('the previous screen shows the time once permission is granted', async () => {
    await renderApp({ data: createPlanData(TODAY, 1) });
    await openReminderSettings();

    await press('Remind me', 'switch');
    await press('Back');

    expect(getControl(/^Daily reminder\. 10:00/)).toBeOnTheScreen();
  });

  test('no time can be set while the reminder is off', async () => {
    await renderApp({ data: createPlanData(TODAY, 1) });

    await openReminderSettings();

    expect(queryControl('1 hour later')).toBeNull();
  });

  test('a new time moves the reminders', async () => {
    const device = await renderWithReminder(1);
    await openReminderSettings();

    await press('1 hour later');
    await press('15 minutes earlier');

    expect(listFireTimes(device)).toEqual(createDailyTimes(TODAY, 7, '10:45'));
  });

  test('switching off cancels the reminders', async () => {
    const device = await renderWithReminder(1);
    await openReminderSettings();

    await press('Remind me', 'switch');

    expect(listFireTimes(device)).toEqual([]);
  });

  test('a permission that is revoked in the system settings is reported', async () => {
    const device = await renderWithReminder(1);
    await openReminderSettings();

    device.notifications.permission = 'denied';
    await suspendAppUntil(device, Date.now() + MINUTE_MS);

    expect(screen.getByText(BLOCKED_TITLE)).toBeOnTheScreen();
    expect(getControl('Remind me', 'switch')).not.toBeChecked();
  });
});

describe('the schedule', () => {
  test('covers 7 days at the same local time, across the start of daylight saving', async () => {
    const device = await renderWithReminder(1);

    expect(listFireTimes(device)).toEqual(createDailyTimes(TODAY, 7));
  });

  test('holds no figure in its text', async () => {
    const device = await renderWithReminder(1);

    const [{ title, body }] = device.notifications.reminders;
    expect(`${title} ${body}`).not.toMatch(/\d/);
  });

  test('skips today once the day is done', async () => {
    const device = await renderWithReminder(1);

    await completeSession();

    expect(listFireTimes(device)[0]).toBe(toWallTimeMs(TOMORROW, '10:00'));
  });

  test('moves on at midnight while the app is open', async () => {
    const device = await renderWithReminder(1);

    await advanceTimeTo(TOMORROW, '00:00');

    expect(listFireTimes(device)).toEqual(createDailyTimes(TOMORROW, 7));
  });

  test('is extended when the app is opened again', async () => {
    const device = await renderWithReminder(1);

    await suspendAppUntil(device, toWallTimeMs(TODAY, '15:00'));

    expect(listFireTimes(device)).toEqual(createDailyTimes(TOMORROW, 7));
  });

  test('empties when the next day is locked', async () => {
    const device = await renderWithReminder(2);
    expect(listFireTimes(device)).toHaveLength(7);

    await completeSession();

    expect(listFireTimes(device)).toEqual([]);
  });

  test('fills when a purchase unlocks the day', async () => {
    const device = await renderWithReminder(3);
    await openToday();

    await press('Buy for $4.99 a month');

    expect(listFireTimes(device)).toEqual(createDailyTimes(TODAY, 7));
  });

  test('empties when the plan ends', async () => {
    const device = await renderWithReminder(29, createSubscribedDevice());
    expect(listFireTimes(device)).toHaveLength(7);
    await openToday();
    await completeTest(12);

    await press('Save');

    expect(listFireTimes(device)).toEqual([]);
  });

  test('empties on Delete all data', async () => {
    const device = await renderWithReminder(1);
    await press('Settings');

    await press('Delete all data');
    await press('Delete everything');

    expect(listFireTimes(device)).toEqual([]);
  });
});

describe('a press on a reminder', () => {
  test('opens Today from another screen, with Home behind it', async () => {
    const device = await renderWithReminder(1);
    await press('Settings');

    await pressReminder(device);
    expect(getControl('Start set 1')).toBeOnTheScreen();

    await press('Back');
    expect(getControl('Today’s session')).toBeOnTheScreen();
  });

  test('opens Today when it launches the app', async () => {
    const device = createTestDevice();
    device.notifications.pressReminder();

    await renderWithReminder(1, device);

    expect(getControl('Start set 1')).toBeOnTheScreen();
  });

  test('does not interrupt a session', async () => {
    const device = await renderWithReminder(1);
    await startSession();

    await pressReminder(device);

    expect(getHeading('Set 1 of 2')).toBeOnTheScreen();
  });

  test('does not hide an unsaved result', async () => {
    const device = await renderWithReminder(1);
    await completeTest(8);

    await pressReminder(device);

    expect(getSummary('8 stands')).toBeOnTheScreen();
    expect(queryHeading('Discard this result?')).toBeNull();
  });

  test('asks before it drops typed text', async () => {
    const device = await renderWithReminder(1);
    await press('Settings');
    await press('Profile');
    await replaceText(screen.getByLabelText('Year of birth'), '1950');

    await pressReminder(device);
    await press('Leave');

    expect(getControl('Start set 1')).toBeOnTheScreen();
  });
});
