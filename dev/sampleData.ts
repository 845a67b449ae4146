import { PLAN_DAY_COUNT } from '../src/constants/limits';
import { calculatePrescription, calculateStartLevel } from '../src/services/plan/prescription';
import { createRetestDay } from '../src/services/plan/session';
import { createProfileSnapshot } from '../src/services/reference/profile';
import { addDays, parseLocalDate } from '../src/services/time/localDate';
import { EMPTY_USER_DATA } from '../src/services/userData/emptyUserData';
import type {
  Plan,
  PlanDay,
  Settings,
  TestResult,
  UserData,
} from '../src/services/userData/schema';

let lastIdNumber = 0;

export function createSampleId(): string {
  lastIdNumber += 1;
  return `00000000-0000-4000-8000-${String(lastIdNumber).padStart(12, '0')}`;
}

function createTimestamp(localDate: string): string {
  return parseLocalDate(localDate).toISOString();
}

export function createSampleTest(
  localDate: string,
  overrides: Partial<TestResult> = {},
): TestResult {
  return {
    id: createSampleId(),
    takenAt: createTimestamp(localDate),
    count: 10,
    completedFullTime: true,
    elapsedSec: 30,
    usedHands: false,
    sensorCount: null,
    kind: 'adhoc',
    countSource: 'manual',
    ageAtTest: null,
    sexAtTest: null,
    planId: null,
    ...overrides,
  };
}

function createSampleDay(
  startLevel: number,
  dayNumber: number,
  localDate: string,
  isPartial: boolean,
): PlanDay {
  const prescription = calculatePrescription(startLevel, dayNumber);
  return {
    ...prescription,
    dayNumber,
    repsDone: Array<number>(isPartial ? 1 : prescription.sets).fill(prescription.repsPerSet),
    status: isPartial ? 'partial' : 'done',
    completedAt: createTimestamp(localDate),
    completedOn: localDate,
  };
}

export interface SamplePlanOptions {
  /** One day per date, ending on `lastDayOn`. 30 finishes the plan with a retest. */
  recordedDayCount: number;
  lastDayOn: string;
  partialDayNumbers?: number[];
  baseline?: Partial<TestResult>;
  retest?: Partial<TestResult>;
}

export function createSamplePlan(options: SamplePlanOptions): Pick<UserData, 'tests' | 'plans'> {
  const { recordedDayCount, lastDayOn, partialDayNumbers = [] } = options;
  const planId = createSampleId();
  const startedAt = addDays(lastDayOn, Math.min(0, 1 - recordedDayCount));
  const baseline = createSampleTest(startedAt, { ...options.baseline, kind: 'baseline', planId });
  const startLevel = calculateStartLevel(baseline);
  const days = Array.from({ length: Math.min(recordedDayCount, PLAN_DAY_COUNT - 1) }, (_, index) =>
    createSampleDay(
      startLevel,
      index + 1,
      addDays(startedAt, index),
      partialDayNumbers.includes(index + 1),
    ),
  );
  const plan: Plan = {
    id: planId,
    startedAt,
    baselineTestId: baseline.id,
    startLevel,
    status: 'active',
    retestId: null,
    days,
  };
  if (recordedDayCount < PLAN_DAY_COUNT) return { tests: [baseline], plans: [plan] };

  const retest = createSampleTest(lastDayOn, {
    count: 14,
    ...options.retest,
    kind: 'retest',
    planId,
  });
  days.push(createRetestDay({ takenAt: retest.takenAt, startedOn: lastDayOn }));
  return {
    tests: [baseline, retest],
    plans: [{ ...plan, status: 'finished', retestId: retest.id }],
  };
}

/** Data past the first run. Tests are put in time order and given the profile's snapshot. */
export function createSampleData(
  records: Partial<Omit<UserData, 'settings'>> = {},
  settingOverrides: Partial<Settings> = {},
): UserData {
  const settings = {
    ...EMPTY_USER_DATA.settings,
    safetyAcknowledgedAt: '2016-01-01T12:00:00.000Z',
    ...settingOverrides,
  };
  const tests = (records.tests ?? [])
    .map((test) => ({ ...test, ...createProfileSnapshot(settings, test.takenAt) }))
    .sort((first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt));
  return { ...EMPTY_USER_DATA, ...records, settings, tests };
}

/** 120 plans and 1,000 tests. The last plan is active, with day 13 due on `today`. */
export function createTenYearsData(today: string): UserData {
  const planCount = 120;
  const activeDayCount = 12;
  const calculateCount = (index: number): number =>
    9 + Math.round(4 * Math.sin(index / 35) ** 2) + (index % 3);

  const planRecords = Array.from({ length: planCount }, (_, index) => {
    const laterPlanCount = planCount - 1 - index;
    const daysAgo =
      laterPlanCount === 0 ? 1 : 1 + activeDayCount + (laterPlanCount - 1) * PLAN_DAY_COUNT;
    return createSamplePlan({
      recordedDayCount: laterPlanCount === 0 ? activeDayCount : PLAN_DAY_COUNT,
      lastDayOn: addDays(today, -daysAgo),
      partialDayNumbers: [1 + (index % 25)],
      baseline: { count: calculateCount(index) },
      retest: { count: calculateCount(index + 1) + 1 },
    });
  });
  const planTests = planRecords.flatMap(({ tests }) => tests);
  const extraTestCount = 1000 - planTests.length;
  const extraTests = Array.from({ length: extraTestCount }, (_, index) =>
    createSampleTest(addDays(today, -2 - Math.round((extraTestCount - 1 - index) * 4.7)), {
      count: calculateCount(Math.floor(index / 6)) + (index % 2),
      ...(index % 19 === 0 && { count: 6, completedFullTime: false, elapsedSec: 17 }),
    }),
  );

  return createSampleData(
    { tests: [...planTests, ...extraTests], plans: planRecords.flatMap(({ plans }) => plans) },
    { birthYear: Number(today.slice(0, 4)) - 82, sex: 'female' },
  );
}
