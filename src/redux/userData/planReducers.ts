import type { PayloadAction } from '@reduxjs/toolkit';

import { SECOND_MS } from '../../constants/durations';
import { calculateStartLevel } from '../../services/plan/prescription';
import { findActivePlan } from '../../services/plan/schedule';
import { createSessionDay } from '../../services/plan/session';
import { getPlanLink } from '../../services/standTest/testResult';
import type { SessionDraft, UserData } from '../../services/userData/schema';

/** Records the session's confirmed sets as a plan day, unless they hold no stand. */
function closeSession(data: UserData): void {
  if (!data.sessionDraft) return;
  const day = createSessionDay(data.sessionDraft);
  if (day) findActivePlan(data.plans)?.days.push(day);
  data.sessionDraft = null;
}

export const planReducers = {
  planStarted(
    data: UserData,
    action: PayloadAction<{ planId: string; baselineTestId: string; localDate: string }>,
  ): void {
    const { planId, baselineTestId, localDate } = action.payload;
    const baseline = data.tests.findLast((test) => test.id === baselineTestId);
    if (!baseline) return;

    closeSession(data);
    const activePlan = findActivePlan(data.plans);
    // A repeated press would replace an untouched plan with an identical one.
    if (activePlan?.baselineTestId === baselineTestId && activePlan.days.length === 0) return;
    if (activePlan) activePlan.status = 'abandoned';

    data.plans.push({
      id: planId,
      startedAt: localDate,
      baselineTestId,
      startLevel: calculateStartLevel(baseline),
      status: 'active',
      retestId: null,
      days: [],
    });
    Object.assign(baseline, getPlanLink(baselineTestId, data.plans));
  },

  /** Resuming keeps the confirmed sets and restarts the idle timeout. */
  sessionStarted(data: UserData, action: PayloadAction<SessionDraft>): void {
    if (data.sessionDraft) data.sessionDraft.lastActiveAt = action.payload.lastActiveAt;
    else data.sessionDraft = action.payload;
  },

  /** Starts the rest, or records the day after the last set. A repeated `setIndex` is ignored. */
  setConfirmed(
    data: UserData,
    action: PayloadAction<{ setIndex: number; standCount: number; timestamp: string }>,
  ): void {
    const { setIndex, standCount, timestamp } = action.payload;
    const session = data.sessionDraft;
    if (!session || session.repsDone.length !== setIndex) return;

    session.repsDone.push(standCount);
    session.lastActiveAt = timestamp;
    if (session.repsDone.length === session.sets) {
      closeSession(data);
    } else {
      const restEndsAtMs = Date.parse(timestamp) + session.restSec * SECOND_MS;
      session.restEndsAt = new Date(restEndsAtMs).toISOString();
    }
  },

  nextSetStarted(data: UserData, action: PayloadAction<{ timestamp: string }>): void {
    if (!data.sessionDraft) return;
    data.sessionDraft.restEndsAt = null;
    data.sessionDraft.lastActiveAt = action.payload.timestamp;
  },

  /** The user ended the session before its last set. */
  sessionFinished: closeSession,

  /** The session was left on an earlier date. Unlike `sessionFinished`, this plays no cue. */
  sessionExpired: closeSession,
};
