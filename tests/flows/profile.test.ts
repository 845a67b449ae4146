import { screen } from '@testing-library/react-native';

import { createSampleData, createSampleTest } from '../../dev/sampleData';
import { readStoredData } from '../support/deviceQueries';
import { press, replaceText } from '../support/gestures';
import { getControl, getHeading, getSummary, queryReference } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { completeTest } from '../support/standTestActions';
import { YESTERDAY } from '../support/time';

const TESTS = [createSampleTest('2024-06-01'), createSampleTest(YESTERDAY)];
const DATA_WITH_PROFILE = createSampleData({ tests: TESTS }, { birthYear: 1961, sex: 'female' });

async function openProfile() {
  await press('Settings');
  await press('Profile');
}

function getYearInput() {
  return screen.getByLabelText('Year of birth');
}

async function saveProfile(yearText, sexLabel = 'Female') {
  await replaceText(getYearInput(), yearText);
  await press(sexLabel, 'radio');
  await press('Save profile');
}

function readSnapshots(device) {
  return readStoredData(device).tests.map(({ ageAtTest, sexAtTest }) => [ageAtTest, sexAtTest]);
}

test('Profile says which ages the reference covers', async () => {
  await renderApp();

  await openProfile();

  expect(screen.getByText(/aged 60 to 94/)).toBeOnTheScreen();
});

test.each([
  ['48', /four digits, such as 1948/],
  ['2028', /is in the future/],
  ['2010', /under 18/],
  ['1906', /over 120/],
])('the birth year %s is refused with its cause', async (yearText, message) => {
  const device = await renderApp();
  await openProfile();

  await saveProfile(yearText);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(readStoredData(device).settings.birthYear).toBeNull();
});

test.each([2009, 1907])('the birth year %i is saved', async (birthYear) => {
  const device = await renderApp();
  await openProfile();

  await saveProfile(String(birthYear));

  expect(getHeading('Settings')).toBeOnTheScreen();
  expect(readStoredData(device).settings).toMatchObject({ birthYear, sex: 'female' });
});

test('Back asks before typed text is lost', async () => {
  await renderApp();
  await openProfile();
  await replaceText(getYearInput(), '1950');

  await press('Back');
  await press('Stay here');

  expect(getYearInput()).toHaveDisplayValue('1950');
});

test('a confirmed Back saves nothing', async () => {
  const device = await renderApp();
  await openProfile();
  await replaceText(getYearInput(), '1950');

  await press('Back');
  await press('Leave');

  expect(getHeading('Settings')).toBeOnTheScreen();
  expect(readStoredData(device).settings.birthYear).toBeNull();
});

test('the link after Save adds a profile, and the comparison then appears', async () => {
  await renderApp();
  await completeTest(10);
  await press('Save');

  await press('Add your age and sex to compare', 'link');
  await saveProfile('1961');

  expect(screen.getByText('Below the reference (11)')).toBeOnTheScreen();
});

test('the link after Save names the field that is missing', async () => {
  await renderApp({ data: createSampleData({}, { birthYear: 1945 }) });

  await completeTest(10);
  await press('Save');

  expect(getControl('Add your sex to compare', 'link')).toBeOnTheScreen();
});

test('a profile added from a test fills in each test by its own year', async () => {
  const device = await renderApp({ data: createSampleData({ tests: TESTS }) });
  await press('History');
  await press('10 stands. March 9');

  await press('Add your age and sex to compare', 'link');
  await saveProfile('1961');

  expect(readSnapshots(device)).toEqual([
    [63, 'female'],
    [66, 'female'],
  ]);
});

test('correcting the profile corrects the tests', async () => {
  const device = await renderApp({ data: DATA_WITH_PROFILE });
  await openProfile();

  await saveProfile('1951', 'Male');

  expect(readSnapshots(device)).toEqual([
    [73, 'male'],
    [76, 'male'],
  ]);
});

test('clearing the profile erases it from the tests', async () => {
  const device = await renderApp({ data: DATA_WITH_PROFILE });
  await openProfile();

  await press('Clear profile');
  await press('Yes, clear it');

  expect(readStoredData(device).settings).toMatchObject({ birthYear: null, sex: null });
  expect(readSnapshots(device)).toEqual([
    [null, null],
    [null, null],
  ]);
});

test('"Prefer not to say" gives no comparison', async () => {
  await renderApp();
  await openProfile();
  await saveProfile('1961', 'Prefer not to say');
  await press('Back');

  await completeTest(10);

  expect(getSummary('10 stands')).toBeOnTheScreen();
  expect(queryReference()).toBeNull();
});
