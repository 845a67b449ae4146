import * as z from 'zod/mini';

import { TEST_DURATION_SEC } from '../../constants/durations';
import { MAX_LEVEL, MAX_STAND_COUNT, PLAN_DAY_COUNT } from '../../constants/limits';

function createIntegerSchema(min: number, max: number): z.ZodMiniNumberFormat {
  return z.int().check(z.gte(min), z.lte(max));
}

const uuid = z.guid();
const timestamp = z.iso.datetime();
const localDate = z.iso.date();
const standCount = createIntegerSchema(0, MAX_STAND_COUNT);
const sex = z.enum(['female', 'male', 'unspecified']);

const settingsSchema = z.object({
  textScale: z.enum(['L', 'XL']),
  voiceOn: z.boolean(),
  hapticsOn: z.boolean(),
  sensorAssistDefault: z.boolean(),
  safetyAcknowledgedAt: z.nullable(timestamp),
  birthYear: z.nullable(z.int()),
  sex: z.nullable(sex),
  reminderOn: z.boolean(),
  reminderHour: createIntegerSchema(0, 23),
  reminderMinute: createIntegerSchema(0, 59),
  reminderOffered: z.boolean(),
});

const measurementShape = {
  id: uuid,
  takenAt: timestamp,
  count: standCount,
  completedFullTime: z.boolean(),
  elapsedSec: createIntegerSchema(0, TEST_DURATION_SEC),
  usedHands: z.boolean(),
  /** The stands that the sensor detected; null for a manually counted test. */
  sensorCount: z.nullable(standCount),
};

const testResultSchema = z.object({
  ...measurementShape,
  kind: z.enum(['baseline', 'retest', 'adhoc']),
  countSource: z.enum(['manual', 'sensor', 'sensor_corrected']),
  ageAtTest: z.nullable(z.int()),
  sexAtTest: z.nullable(sex),
  planId: z.nullable(uuid),
});

const resultDraftSchema = z.object({
  ...measurementShape,
  startedOn: localDate,
  /** The count when the run ended, before any correction. */
  recordedCount: standCount,
  doubleTapCount: standCount,
  wasSensorInterrupted: z.boolean(),
  retestPlanId: z.nullable(uuid),
});

const prescriptionSchema = z.object({
  sets: createIntegerSchema(0, 10),
  repsPerSet: standCount,
  restSec: createIntegerSchema(0, 600),
  support: z.enum(['chair_hold', 'thighs', 'arms_crossed']),
});

const sessionShape = {
  ...prescriptionSchema.shape,
  dayNumber: createIntegerSchema(1, PLAN_DAY_COUNT),
  /** The stands of each confirmed set. */
  repsDone: z.array(standCount),
};

const planDaySchema = z.object({
  ...sessionShape,
  status: z.enum(['done', 'partial']),
  completedAt: timestamp,
  /** The local date on which the session started. */
  completedOn: localDate,
});

const sessionDraftSchema = z.object({
  ...sessionShape,
  planId: uuid,
  startedOn: localDate,
  lastActiveAt: timestamp,
  /** Null while a set is in progress. */
  restEndsAt: z.nullable(timestamp),
});

const planSchema = z.object({
  id: uuid,
  startedAt: localDate,
  baselineTestId: uuid,
  startLevel: createIntegerSchema(1, MAX_LEVEL),
  status: z.enum(['active', 'finished', 'abandoned']),
  retestId: z.nullable(uuid),
  /** The recorded days in order. Pending days are derived from `startLevel`. */
  days: z.array(planDaySchema),
});

/** `tests` and `plans` are in creation order, which survives changes to the device clock. */
export const userDataSchema = z.object({
  settings: settingsSchema,
  tests: z.array(testResultSchema),
  plans: z.array(planSchema),
  resultDraft: z.nullable(resultDraftSchema),
  sessionDraft: z.nullable(sessionDraftSchema),
});

export type UserData = z.infer<typeof userDataSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type Profile = Pick<Settings, 'birthYear' | 'sex'>;
export type TestResult = z.infer<typeof testResultSchema>;
export type ResultDraft = z.infer<typeof resultDraftSchema>;
export type Prescription = z.infer<typeof prescriptionSchema>;
export type Support = Prescription['support'];
export type PlanDay = z.infer<typeof planDaySchema>;
export type SessionDraft = z.infer<typeof sessionDraftSchema>;
export type Plan = z.infer<typeof planSchema>;
