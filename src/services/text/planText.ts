import { PLAN_DAY_COUNT } from '../../constants/limits';
import type { Comparison } from '../plan/comparison';
import { estimateDurationMinutes } from '../plan/prescription';
import { calculateProgress } from '../plan/progress';
import type { Plan, PlanDay, Prescription, SessionDraft, Support } from '../userData/schema';
import { formatQuantity, pluralizeNoun } from './quantities';

export const SUPPORT_TEXT: Record<Support, { name: string; instruction: string }> = {
  chair_hold: {
    name: 'Holding the chair',
    instruction: 'Hold the sides of the seat, push up and stand tall. Sit down slowly.',
  },
  thighs: {
    name: 'Hands on thighs',
    instruction: 'Lean forward, press on your thighs and stand tall. Sit down slowly.',
  },
  arms_crossed: {
    name: 'Arms crossed',
    instruction: 'Cross your arms on your chest, lean forward and stand tall. Sit down slowly.',
  },
};

export const PLAN_STATUS_LABELS: Record<Plan['status'], string> = {
  active: 'In progress',
  finished: 'Finished',
  abandoned: 'Ended early',
};

export function describeProgress(days: readonly Pick<PlanDay, 'status'>[]): string {
  const { doneDayCount, percent } = calculateProgress(days);
  const wholeDayCount = Math.floor(doneDayCount);
  const dayText = doneDayCount === wholeDayCount ? wholeDayCount : `${wholeDayCount || ''}½`;
  return `${dayText} of ${PLAN_DAY_COUNT} days done — ${percent}%`;
}

export function describeSets({ sets, repsPerSet }: Prescription): string {
  return `${sets} sets of ${repsPerSet} stands`;
}

export function describeDuration(prescription: Prescription): string {
  return `About ${formatQuantity(estimateDurationMinutes(prescription), 'minute')}`;
}

/** The label of the button that confirms the open set. */
export function getConfirmSetLabel({ repsDone, sets }: SessionDraft): string {
  return repsDone.length === sets - 1 ? 'Finish day' : 'Set done';
}

export function describeDayOutcome({ dayNumber, status }: PlanDay): string {
  return `Day ${dayNumber} is ${status === 'done' ? 'done' : 'partly done'}`;
}

export function describeDifference(comparison: Comparison): string {
  if (!('difference' in comparison)) return 'Not directly comparable';
  const { difference } = comparison;
  if (difference === 0) return 'The same number of stands';
  const size = Math.abs(difference);
  return `${size} ${difference > 0 ? 'more' : 'fewer'} ${pluralizeNoun(size, 'stand')}`;
}
