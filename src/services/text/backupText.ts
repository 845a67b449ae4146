import { MAX_BACKUP_MEGABYTES } from '../../constants/limits';
import type { BackupProblem } from '../backup/backupFile';
import type { UserData } from '../userData/schema';
import { formatQuantity } from './quantities';

const TRY_ANOTHER = 'Please choose another backup.';

export const BACKUP_PROBLEM_MESSAGES: Record<BackupProblem, string> = {
  empty: `This file is empty. ${TRY_ANOTHER}`,
  truncated: 'This backup is cut short or damaged. Download or copy it again, then try once more.',
  foreign: 'This file is not an Upstanding backup. Look for one named “Upstanding backup”.',
  unsupportedVersion:
    'This backup was made by a newer version of Upstanding. Update the app, then try again.',
  invalid: `Some details in this backup are missing or damaged. ${TRY_ANOTHER}`,
  tooLarge: `This file is over ${MAX_BACKUP_MEGABYTES} MB, too large to be an Upstanding backup. Please choose another file.`,
  readFailed: 'This file could not be opened. Save it to your phone first, then try again.',
  writeFailed: 'The backup could not be saved on this phone. Free up some space, then try again.',
  storageLimit: `This backup holds more than Upstanding can store. ${TRY_ANOTHER}`,
  duplicateId: `This backup lists the same test or plan twice. ${TRY_ANOTHER}`,
  missingBaseline: `This backup has a plan without its first test. ${TRY_ANOTHER}`,
  missingRetest: `This backup has a plan without its retest. ${TRY_ANOTHER}`,
  missingPlan: `This backup has a test whose plan is missing. ${TRY_ANOTHER}`,
  multipleActivePlans: `This backup has two plans running at once. ${TRY_ANOTHER}`,
  invalidDaySequence: `This backup has a plan with days missing or out of order. ${TRY_ANOTHER}`,
  duplicateDate: `This backup has two plan days on the same date. ${TRY_ANOTHER}`,
  orphanedSession: `This backup has a session that does not fit its plan. ${TRY_ANOTHER}`,
};

export function describeContents({ tests, plans }: Pick<UserData, 'tests' | 'plans'>): string {
  if (tests.length === 0) return 'no tests or plans';
  const testText = formatQuantity(tests.length, 'test');
  if (plans.length === 0) return `${testText} and no plans`;
  const dayCount = plans.reduce((sum, plan) => sum + plan.days.length, 0);
  return `${testText}, ${formatQuantity(plans.length, 'plan')} and ${formatQuantity(dayCount, 'plan day')}`;
}
