import { createSampleData, createSampleTest } from '../../../dev/sampleData';
import { profileChanged, userDataSlice } from './userDataSlice';

const tests = [createSampleTest('2020-06-10'), createSampleTest('2026-06-10')];

function listSnapshotsAfterChange(oldProfile, newProfile) {
  const data = createSampleData({ tests }, oldProfile);
  const newData = userDataSlice.reducer(data, profileChanged(newProfile));
  return newData.tests.map(({ ageAtTest, sexAtTest }) => [ageAtTest, sexAtTest]);
}

test.each([
  ['adding', {}],
  ['correcting', { birthYear: 1905, sex: 'male' }],
])('%s a profile gives each test the age of its own year', (_name, oldProfile) => {
  expect(listSnapshotsAfterChange(oldProfile, { birthYear: 1950, sex: 'female' })).toEqual([
    [70, 'female'],
    [76, 'female'],
  ]);
});

test('clearing the profile erases it from the tests', () => {
  expect(
    listSnapshotsAfterChange({ birthYear: 1950, sex: 'female' }, { birthYear: null, sex: null }),
  ).toEqual([
    [null, null],
    [null, null],
  ]);
});
