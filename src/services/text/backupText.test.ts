import { createSampleData, createSamplePlan, createSampleTest } from '../../../dev/sampleData';
import { BACKUP_PROBLEM_MESSAGES, describeContents } from './backupText';

test.each([
  ['no tests or plans', {}],
  ['1 test and no plans', { tests: [createSampleTest('2026-06-10')] }],
  [
    '2 tests, 1 plan and 30 plan days',
    createSamplePlan({ recordedDayCount: 30, lastDayOn: '2026-06-10' }),
  ],
])('describes "%s"', (expectedText, records) => {
  expect(describeContents(createSampleData(records))).toBe(expectedText);
});

test('each problem has a message of its own', () => {
  const messages = Object.values(BACKUP_PROBLEM_MESSAGES);

  expect(new Set(messages).size).toBe(messages.length);
});
