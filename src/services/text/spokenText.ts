import { LEAD_IN_SEC, REST_WARNING_SEC } from '../../constants/durations';
import type { PlanDay, ResultDraft, SessionDraft } from '../userData/schema';
import { describeDayOutcome, SUPPORT_TEXT } from './planText';
import { formatQuantity } from './quantities';

const MOVEMENT_INSTRUCTIONS =
  'Put a stable chair against a wall. Sit in the middle of the seat, with your feet flat and your arms crossed on your chest. When I say go, stand all the way up, then sit back down. Repeat as often as you safely can, for 30 seconds. If you cannot stand without your hands, use them, and mark it on the result.';

const SAFETY_REMINDER = 'Stop if you feel pain or dizziness.';

export const SPOKEN_TEXT = {
  manualInstructions: `${MOVEMENT_INSTRUCTIONS} A helper can tap the screen for each stand. On your own, count aloud, and enter the number at the end. ${SAFETY_REMINDER}`,
  sensorInstructions: `${MOVEMENT_INSTRUCTIONS} After you press start, you have ${LEAD_IN_SEC} seconds to put the phone in a front pocket, or hold it flat to your chest. Leave the screen on. ${SAFETY_REMINDER}`,
  leadIn: 'Put the phone in your front pocket, or hold it to your chest. Then sit still.',
  go: 'Go',
  sensorLost: 'The phone cannot count. Count aloud, or tap the screen.',
  restWarning: `${REST_WARNING_SEC} seconds left.`,
  voiceOn: 'Voice is on.',
};

export function createStopCue({ sensorCount, wasSensorInterrupted }: ResultDraft): string {
  if (sensorCount === null || wasSensorInterrupted) return 'Stop. Sit down.';
  return `Stop. Sit down. The phone counted ${formatQuantity(sensorCount, 'stand')}.`;
}

export function createSetCue({ repsDone, sets, repsPerSet, support }: SessionDraft): string {
  return `Set ${repsDone.length + 1} of ${sets}. Stand up ${repsPerSet} times. ${SUPPORT_TEXT[support].name}.`;
}

export function createRestCue({ restSec }: SessionDraft): string {
  return `Sit and rest for ${restSec} seconds.`;
}

export function createRestOverCue({ repsDone }: SessionDraft): string {
  return `Your rest is over. Start set ${repsDone.length + 1} when you are ready.`;
}

export function createDayDoneCue(day: PlanDay): string {
  return `${describeDayOutcome(day)}. Well done.`;
}
