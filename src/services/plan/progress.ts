import { PLAN_DAY_COUNT } from '../../constants/limits';
import type { PlanDay } from '../userData/schema';

export interface Progress {
  /** A partial day counts as 0.5. */
  doneDayCount: number;
  percent: number;
}

export function calculateProgress(days: readonly Pick<PlanDay, 'status'>[]): Progress {
  const doneDayCount = days.reduce((sum, day) => sum + (day.status === 'done' ? 1 : 0.5), 0);
  return { doneDayCount, percent: Math.round((doneDayCount * 100) / PLAN_DAY_COUNT) };
}
