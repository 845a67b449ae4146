import { screen } from '@testing-library/react-native';

import { createSampleData, createSampleTest } from '../../dev/sampleData';
import { createMidPlanData, createPlanData } from '../../dev/scenarioData';
import { PRODUCT_IDS } from '../../src/constants/products';
import { parseDocument, serializeDocument } from '../../src/services/userData/document';
import { readStoredData } from '../support/deviceQueries';
import { press } from '../support/gestures';
import { openToday } from '../support/planActions';
import { getControl, getHeading } from '../support/queries';
import { reinstallApp, renderApp } from '../support/renderApp';
import { createSubscribedDevice } from '../support/subscriptionFixtures';
import { createTestDevice } from '../support/testDevice';
import { advanceTime, TODAY, toWallTimeMs, YESTERDAY } from '../support/time';

const CURRENT_DATA = createPlanData(TODAY, 2);
const BACKUP_DATA = createMidPlanData(TODAY);
const BACKUP_TEXT = createBackupText(BACKUP_DATA);

function createBackupText(data) {
  return serializeDocument(data, toWallTimeMs(YESTERDAY, '09:00'));
}

async function openBackup(device = createTestDevice()) {
  await renderApp({ device, data: CURRENT_DATA });
  await press('Settings');
  await press('Backup');
  return device;
}

async function chooseFile(device, text) {
  device.files.pickTextFile.mockResolvedValue({ status: 'picked', text });
  await press('Restore a backup');
}

function expectRefusal(device, cause) {
  expect(screen.getByText('Nothing was changed')).toBeOnTheScreen();
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(readStoredData(device)).toEqual(CURRENT_DATA);
}

/** The write starts one frame after the press, once the spinner shows. */
async function confirmRestore() {
  await press('Yes, restore');
  await advanceTime(50);
}

describe('saving', () => {
  test('shares a file with all the data', async () => {
    const device = await openBackup();

    await press('Save a backup');

    const [fileName, text] = device.files.shareJson.mock.lastCall;
    expect(fileName).toBe('Upstanding backup 2027-03-10.json');
    expect(parseDocument(text).document.data).toEqual(CURRENT_DATA);
  });

  test('leaves out the entitlement', async () => {
    const device = await openBackup(createSubscribedDevice());

    await press('Save a backup');

    expect(device.files.shareJson.mock.lastCall[1]).not.toContain(PRODUCT_IDS.month);
  });

  test('shows a failure', async () => {
    const device = await openBackup();
    device.files.shareJson.mockRejectedValue(new Error('Simulated full disk'));

    await press('Save a backup');

    expect(screen.getByText('The backup could not be made')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  test('moves a saved backup to a fresh install', async () => {
    const device = await openBackup();
    await press('Save a backup');
    await reinstallApp(device);

    await press('I understand');
    await press('New phone? Restore a backup', 'link');
    await chooseFile(device, device.files.shareJson.mock.lastCall[1]);
    await confirmRestore();
    await press('Back to Home');

    expect(screen.getByText('2 of 30 days done — 7%')).toBeOnTheScreen();
    expect(readStoredData(device)).toEqual(CURRENT_DATA);
  });

  test('first says what the file holds and what it replaces', async () => {
    const device = await openBackup();

    await chooseFile(device, BACKUP_TEXT);

    expect(screen.getByText(/it holds 4 tests, 1 plan and 12 plan days/)).toBeOnTheScreen();
    expect(screen.getByText(/on this phone: 1 test, 1 plan and 2 plan days/)).toBeOnTheScreen();
  });

  test('changes nothing on Cancel', async () => {
    const device = await openBackup();
    await chooseFile(device, BACKUP_TEXT);

    await press('Cancel');

    expect(readStoredData(device)).toEqual(CURRENT_DATA);
  });

  test('shows no message when the picker is cancelled', async () => {
    await openBackup();

    await press('Restore a backup');

    expect(getControl('Restore a backup')).toBeEnabled();
    expect(screen.queryByText('Nothing was changed')).toBeNull();
  });

  test('replaces the data, and keeps the subscription', async () => {
    const device = await openBackup(createSubscribedDevice());
    device.billing.setConnection('unreachable');
    await chooseFile(device, BACKUP_TEXT);

    await confirmRestore();
    await press('Back to Home');
    await openToday();

    expect(getHeading('Day 13')).toBeOnTheScreen();
    expect(readStoredData(device)).toEqual(BACKUP_DATA);
  });

  test('accepts a re-indented file with CRLF line ends and a byte order mark', async () => {
    const device = await openBackup();
    const indentedText = JSON.stringify(JSON.parse(BACKUP_TEXT), null, 2);

    await chooseFile(device, `\uFEFF${indentedText.replaceAll('\n', '\r\n')}`);
    await confirmRestore();

    expect(readStoredData(device)).toEqual(BACKUP_DATA);
  });

  test('changes nothing when the write fails', async () => {
    const device = await openBackup();
    await chooseFile(device, BACKUP_TEXT);
    device.storage.isWriteFailing = true;

    await confirmRestore();
    expectRefusal(device, /could not be saved on this phone/);

    await press('Back');
    await press('Back');
    expect(screen.getByText('2 of 30 days done — 7%')).toBeOnTheScreen();
  });
});

describe('a refused file changes nothing, and the message names the cause', () => {
  const { tests } = BACKUP_DATA;

  test.each([
    { name: 'empty', text: '', cause: /is empty/ },
    { name: 'truncated', text: BACKUP_TEXT.slice(0, 500), cause: /cut short/ },
    { name: 'another app’s', text: '{"steps":[1,2]}', cause: /not an Upstanding backup/ },
    {
      name: 'from a newer version',
      text: JSON.stringify({ ...JSON.parse(BACKUP_TEXT), formatVersion: 99 }),
      cause: /newer version/,
    },
    {
      name: 'a count out of range',
      text: createBackupText(
        createSampleData({ tests: [createSampleTest(TODAY, { count: 100 })] }),
      ),
      cause: /missing or damaged/,
    },
    {
      name: 'a plan without its baseline',
      text: createBackupText({ ...BACKUP_DATA, tests: tests.slice(1) }),
      cause: /plan without its first test/,
    },
    {
      name: 'duplicate ids',
      text: createBackupText({ ...BACKUP_DATA, tests: [...tests, tests.at(-1)] }),
      cause: /same test or plan twice/,
    },
  ])('$name', async ({ text, cause }) => {
    const device = await openBackup();

    await chooseFile(device, text);

    expectRefusal(device, cause);
  });

  test('over 5 MB', async () => {
    const device = await openBackup();
    device.files.pickTextFile.mockResolvedValue({ status: 'tooLarge' });

    await press('Restore a backup');

    expect(device.files.pickTextFile).toHaveBeenCalledWith(5 * 1024 * 1024);
    expectRefusal(device, /over 5 MB/);
  });

  test('unreadable', async () => {
    const device = await openBackup();
    device.files.pickTextFile.mockRejectedValue(new Error('Simulated read failure'));

    await press('Restore a backup');

    expectRefusal(device, /could not be opened/);
  });
});

describe('temporary files', () => {
  test('are deleted at launch', async () => {
    const device = await renderApp();

    expect(device.files.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });

  test('that cannot be deleted do not stop the launch', async () => {
    const device = createTestDevice();
    device.files.deleteTemporaryFiles.mockRejectedValue(new Error('Simulated delete failure'));

    await renderApp({ device });

    expect(getControl('Take the 30-second test')).toBeOnTheScreen();
  });
});
