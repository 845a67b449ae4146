import { addDays } from '../src/services/time/localDate';
import type { Profile, UserData } from '../src/services/userData/schema';
import {
  createSampleData,
  createSamplePlan,
  createSampleTest,
  type SamplePlanOptions,
} from './sampleData';

export function createProfile(today: string): Profile {
  return { birthYear: Number(today.slice(0, 4)) - 66, sex: 'female' };
}

/** One plan whose last recorded day was yesterday, unless `options` says otherwise. */
export function createPlanData(
  today: string,
  recordedDayCount: number,
  options: Partial<SamplePlanOptions> = {},
): UserData {
  return createSampleData(
    createSamplePlan({ recordedDayCount, lastDayOn: addDays(today, -1), ...options }),
    createProfile(today),
  );
}

/** Day 13 is due, with full tests and an early stop in History. */
export function createMidPlanData(today: string): UserData {
  const { tests, plans } = createPlanData(today, 12, { baseline: { count: 9 } });
  const extraTests = [
    createSampleTest(addDays(today, -8), { count: 10 }),
    createSampleTest(addDays(today, -5), { count: 7, completedFullTime: false, elapsedSec: 18 }),
    createSampleTest(addDays(today, -2), { count: 12 }),
  ];
  return createSampleData({ tests: [...tests, ...extraTests], plans }, createProfile(today));
}

/** An abandoned plan, then an active one with partial days, and every kind of test label. */
export function createVariedData(today: string): UserData {
  const earlier = createSamplePlan({
    recordedDayCount: 5,
    lastDayOn: addDays(today, -40),
    baseline: { count: 4, usedHands: true },
  });
  const current = createSamplePlan({
    recordedDayCount: 13,
    lastDayOn: addDays(today, -1),
    partialDayNumbers: [4],
    baseline: { count: 7 },
  });
  const sensorTest = createSampleTest(addDays(today, -3), {
    count: 8,
    sensorCount: 7,
    countSource: 'sensor_corrected',
    completedFullTime: false,
    elapsedSec: 24,
    usedHands: true,
  });
  return createSampleData({
    tests: [...earlier.tests, ...current.tests, sensorTest],
    plans: [
      ...earlier.plans.map((plan) => ({ ...plan, status: 'abandoned' as const })),
      ...current.plans,
    ],
  });
}
