// The product's rules, restated without any import from src/ so that the two can disagree.
// Each update function changes `data` in place.

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** The lowest baseline count of levels 2 to 10. */
const LEVEL_THRESHOLDS = [6, 9, 12, 15, 18, 21, 24, 27, 30];
/** The first day of each step up in level. */
const STEP_UP_DAYS = [7, 13, 19, 25];

export function createEmptyData() {
  return {
    profile: { birthYear: null, sex: null },
    textScale: 'L',
    tests: [],
    plans: [],
    resultDraft: null,
    session: null,
  };
}

export const cloneData = (data) => JSON.parse(JSON.stringify(data));

export const getActivePlan = (data) => data.plans.find((plan) => plan.status === 'active');

function getStartLevel({ count, usedHands }) {
  return usedHands ? 1 : 1 + LEVEL_THRESHOLDS.filter((threshold) => count >= threshold).length;
}

function hasDayOn(data, date) {
  return data.plans.some((plan) => plan.days.some((day) => day.date === date));
}

export function isDayUnlocked(dayNumber, { wallTimeMs, confirmedActiveAtMs }) {
  if (dayNumber <= 3) return true;
  if (confirmedActiveAtMs === null) return false;
  return confirmedActiveAtMs <= wallTimeMs && wallTimeMs <= confirmedActiveAtMs + 7 * DAY_MS;
}

export function getStepKind(data, now) {
  const plan = getActivePlan(data);
  if (!plan) return null;
  if (data.session) return 'session';
  if (hasDayOn(data, now.date)) return 'doneForToday';
  if (!isDayUnlocked(plan.days.length + 1, now)) return 'locked';
  return plan.days.length === 29 ? 'retest' : 'session';
}

export function isEligibleForReference(test, { birthYear, sex }) {
  if (!test.isFullLength || test.usedHands || birthYear === null) return false;
  const age = new Date(test.takenAtMs).getFullYear() - birthYear;
  return age >= 60 && age <= 94 && (sex === 'female' || sex === 'male');
}

export function takeTest(data, now, { id, count, isFullLength, isRetest }) {
  if (data.resultDraft || (isRetest && getStepKind(data, now) !== 'retest')) return;
  data.resultDraft = {
    test: { id, takenAtMs: now.wallTimeMs, count, isFullLength, usedHands: false },
    date: now.date,
    retestPlanId: isRetest ? getActivePlan(data).id : null,
  };
}

export function saveResult(data) {
  if (!data.resultDraft) return;
  const { test, date, retestPlanId } = data.resultDraft;
  const plan = getActivePlan(data);
  if (plan && plan.id === retestPlanId && test.isFullLength) {
    plan.days.push({ date, status: 'done', stands: [] });
    Object.assign(plan, { status: 'finished', retestId: test.id });
  }
  data.tests.push(test);
  data.resultDraft = null;
}

export function editTest(data, testId, { count, usedHands }) {
  const test = data.tests.find(({ id }) => id === testId);
  Object.assign(test, { count, usedHands });
  for (const plan of data.plans) {
    if (plan.baselineId !== testId || plan.days.length > 0) continue;
    plan.startLevel = getStartLevel(test);
    if (plan.status === 'active' && data.session?.stands.length === 0) data.session = null;
  }
}

export function deleteTest(data, testId) {
  data.tests = data.tests.filter(({ id }) => id !== testId);
  data.plans = data.plans.filter(({ baselineId }) => baselineId !== testId);
  for (const plan of data.plans) {
    if (plan.retestId === testId) plan.retestId = null;
  }
  if (!getActivePlan(data)) data.session = null;
}

export function finishSession(data) {
  if (!data.session) return;
  const { date, setCount, target, stands } = data.session;
  data.session = null;
  if (stands.every((count) => count === 0)) return;
  const isDone = stands.length === setCount && stands.every((count) => count >= target);
  getActivePlan(data).days.push({ date, status: isDone ? 'done' : 'partial', stands });
}

export function expireSession(data, now) {
  if (!data.session || data.session.date === now.date) return;
  if (Math.abs(now.wallTimeMs - data.session.activeAtMs) >= 30 * MINUTE_MS) finishSession(data);
}

export function startPlan(data, { id, baselineId }) {
  finishSession(data);
  const previousPlan = getActivePlan(data);
  if (previousPlan?.baselineId === baselineId && previousPlan.days.length === 0) return;
  if (previousPlan) previousPlan.status = 'abandoned';
  const startLevel = getStartLevel(data.tests.find((test) => test.id === baselineId));
  data.plans.push({ id, baselineId, retestId: null, startLevel, status: 'active', days: [] });
}

export function startSession(data, now) {
  if (getStepKind(data, now) !== 'session') return;
  const { startLevel, days } = getActivePlan(data);
  const stepUpCount = STEP_UP_DAYS.filter((firstDay) => days.length + 1 >= firstDay).length;
  const level = Math.min(10, startLevel + stepUpCount);
  data.session ??= { date: now.date, setCount: level > 3 ? 3 : 2, target: level + 3, stands: [] };
  data.session.activeAtMs = now.wallTimeMs;
}

export function confirmSet(data, now, standCount) {
  if (!data.session) return;
  data.session.stands.push(standCount);
  data.session.activeAtMs = now.wallTimeMs;
  if (data.session.stands.length === data.session.setCount) finishSession(data);
}
