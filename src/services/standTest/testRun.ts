import { SECOND_MS, TEST_DURATION_SEC } from '../../constants/durations';
import type { ResultDraft } from '../userData/schema';

/** `pickup` follows `stop` in a sensor run and waits until the user has taken the phone out. */
export type RunPhase = 'leadIn' | 'countdown' | 'running' | 'stop' | 'pickup';

/** `sensorLost`: the run began with the sensor, its samples stopped, and taps now count. */
export type CountingMode = 'manual' | 'sensor' | 'sensorLost';

/** A test in progress. All times are on the monotonic clock. */
export interface TestRun {
  phase: RunPhase;
  phaseEndsAtMs: number;
  secondsLeft: number;
  countingMode: CountingMode;
  count: number;
  /** Null unless the sensor was counting at "Go". */
  sensorCount: number | null;
  doubleTapCount: number;
  lastTapAtMs: number | null;
  startedOn: string;
  retestPlanId: string | null;
}

export function calculateSecondsLeft(run: TestRun, nowMs: number): number {
  return Math.max(0, Math.ceil((run.phaseEndsAtMs - nowMs) / SECOND_MS));
}

/** The delay until `secondsLeft` next changes. */
export function calculateTickDelayMs(run: TestRun, nowMs: number): number {
  const remainingMs = Math.ceil(run.phaseEndsAtMs - nowMs);
  return remainingMs <= 0 ? 0 : remainingMs % SECOND_MS || SECOND_MS;
}

/** Decided by the deadline, not by the phase alone, because the timer can fire late. */
export function isCounting(run: TestRun, nowMs: number): boolean {
  return run.phase === 'running' && nowMs < run.phaseEndsAtMs;
}

/** `run` must be in the `running` phase. */
export function createResultDraft(
  run: TestRun,
  nowMs: number,
  identity: Pick<ResultDraft, 'id' | 'takenAt'>,
): ResultDraft {
  const secondsLeft = Math.min(TEST_DURATION_SEC, calculateSecondsLeft(run, nowMs));
  return {
    ...identity,
    count: run.count,
    completedFullTime: secondsLeft === 0,
    elapsedSec: TEST_DURATION_SEC - secondsLeft,
    usedHands: false,
    sensorCount: run.sensorCount,
    startedOn: run.startedOn,
    recordedCount: run.count,
    doubleTapCount: run.doubleTapCount,
    wasSensorInterrupted: run.countingMode === 'sensorLost',
    retestPlanId: run.retestPlanId,
  };
}
