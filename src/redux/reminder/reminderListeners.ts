import type { RootState, StartListening } from '../types';
import { userDataLoaded } from '../userData/userDataSlice';
import { scheduleReminders } from './reminderThunks';

function selectScheduleInputs({ userData, subscription, time }: RootState): unknown[] {
  const { reminderOn, reminderHour, reminderMinute } = userData.settings;
  if (!reminderOn) return [reminderOn];
  return [
    reminderOn,
    reminderHour,
    reminderMinute,
    userData.plans,
    userData.sessionDraft?.repsDone,
    subscription.cache,
    time.localDate,
  ];
}

function haveScheduleInputsChanged(state: RootState, previousState: RootState): boolean {
  const previousInputs = selectScheduleInputs(previousState);
  return selectScheduleInputs(state).some((input, index) => input !== previousInputs[index]);
}

export function addReminderListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      userDataLoaded.match(action) || haveScheduleInputsChanged(state, previousState),
    effect: (_action, { dispatch }) => dispatch(scheduleReminders()),
  });
}
