import { SECOND_MS, SESSION_IDLE_TIMEOUT_MS } from '../../constants/durations';
import { PLAN_DAY_COUNT } from '../../constants/limits';
import type { PlanDay, ResultDraft, SessionDraft } from '../userData/schema';

export function sumStands(repsDone: readonly number[]): number {
  return repsDone.reduce((sum, standCount) => sum + standCount, 0);
}

/** Returns null when no stand was done: such a day is not recorded. */
export function createSessionDay(session: SessionDraft): PlanDay | null {
  const { dayNumber, sets, repsPerSet, restSec, support, repsDone } = session;
  if (sumStands(repsDone) === 0) return null;
  const metTargetCount = repsDone.filter((standCount) => standCount >= repsPerSet).length;
  return {
    dayNumber,
    sets,
    repsPerSet,
    restSec,
    support,
    repsDone: [...repsDone],
    status: metTargetCount === sets ? 'done' : 'partial',
    completedAt: session.lastActiveAt,
    completedOn: session.startedOn,
  };
}

/** The last day has no sets; its result is the plan's retest. */
export function createRetestDay(retest: Pick<ResultDraft, 'takenAt' | 'startedOn'>): PlanDay {
  return {
    dayNumber: PLAN_DAY_COUNT,
    sets: 0,
    repsPerSet: 0,
    restSec: 0,
    support: 'arms_crossed',
    repsDone: [],
    status: 'done',
    completedAt: retest.takenAt,
    completedOn: retest.startedOn,
  };
}

/** The idle timeout lets a session that spans midnight continue. */
export function isSessionStale(
  session: SessionDraft,
  localDate: string,
  wallTimeMs: number,
): boolean {
  const idleMs = Math.abs(wallTimeMs - Date.parse(session.lastActiveAt));
  return session.startedOn !== localDate && idleMs >= SESSION_IDLE_TIMEOUT_MS;
}

/** A clock set backward cannot lengthen the rest beyond `restSec`: the rest then ends. */
export function calculateRestSecondsLeft(
  restEndsAt: string,
  restSec: number,
  wallTimeMs: number,
): number {
  const secondsLeft = Math.ceil((Date.parse(restEndsAt) - wallTimeMs) / SECOND_MS);
  return secondsLeft > 0 && secondsLeft <= restSec ? secondsLeft : 0;
}
