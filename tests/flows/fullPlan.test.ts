import { screen } from '@testing-library/react-native';

import { addDays } from '../../src/services/time/localDate';
import { readStoredData } from '../support/deviceQueries';
import { press } from '../support/gestures';
import { completeRemainingSets, openToday } from '../support/planActions';
import { getHeading, getSummary } from '../support/queries';
import { renderApp, restartApp, suspendAppUntil } from '../support/renderApp';
import { completeTest } from '../support/standTestActions';
import { TODAY, toWallTimeMs } from '../support/time';

const FIRST_PAID_DAY = 4;
const RESTART_DAY_NUMBERS = [2, 5, 11, 17, 23, 29];

test('a new user walks all 30 days to the comparison, with restarts on the way', async () => {
  const device = await renderApp({ data: null });
  await press('I understand');
  await completeTest(9);
  await press('Save');
  await press('Start 30-day plan');
  await press('No, thank you');
  await press('Back');

  for (let dayNumber = 1; dayNumber < 30; dayNumber += 1) {
    await openToday();
    if (dayNumber === FIRST_PAID_DAY) await press('Buy for $4.99 a month');
    expect(getHeading(`Day ${dayNumber}`)).toBeOnTheScreen();
    await press('Start set 1');
    await completeRemainingSets();
    expect(getHeading(`Day ${dayNumber} is done`)).toBeOnTheScreen();
    await press('Back to Home');

    const nextMorningMs = toWallTimeMs(addDays(TODAY, dayNumber), '09:00');
    if (RESTART_DAY_NUMBERS.includes(dayNumber)) await restartApp(device, nextMorningMs);
    else await suspendAppUntil(device, nextMorningMs);
  }

  await openToday();
  await completeTest(13);
  await press('Save');
  expect(getSummary('First test, Mar 10: 9 stands')).toBeOnTheScreen();
  expect(getSummary('Retest, Apr 8: 13 stands')).toBeOnTheScreen();
  expect(getHeading('4 more stands')).toBeOnTheScreen();

  await restartApp(device);
  expect(screen.getByText('30 of 30 days done — 100%')).toBeOnTheScreen();
  const { tests, plans } = readStoredData(device);
  expect(tests.map(({ kind }) => kind)).toEqual(['baseline', 'retest']);
  expect(plans).toMatchObject([{ status: 'finished', retestId: tests[1].id }]);
  expect(plans[0].days.map(({ completedOn }) => completedOn)).toEqual(
    Array.from({ length: 30 }, (_, index) => addDays(TODAY, index)),
  );
});
