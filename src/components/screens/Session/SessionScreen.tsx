import { useEffect, useState, type ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useLastDefined } from '../../../hooks/useLastDefined';
import { useLeaveConfirmation } from '../../../hooks/useLeaveConfirmation';
import { stopSpeech } from '../../../redux/cues/cueThunks';
import { selectActivePlan, selectIsSessionRecentlyActive } from '../../../redux/plan/planSelectors';
import { selectSessionDraft } from '../../../redux/userData/userDataSelectors';
import { sessionFinished } from '../../../redux/userData/userDataSlice';
import { openFromHome } from '../../navigation/openFromHome';
import type { ScreenProps } from '../../navigation/routes';
import { RestStep } from './RestStep';
import { FinishDayDialog, LeaveSessionDialog } from './SessionDialogs';
import { SetStep } from './SetStep';

export function SessionScreen({ navigation }: ScreenProps<'Session'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const currentSession = useAppSelector(selectSessionDraft);
  const isOpen = currentSession !== null;
  const session = useLastDefined(currentSession);
  const dayNumber = session?.dayNumber ?? 0;
  const isDayRecorded = useAppSelector(
    (state) => selectActivePlan(state)?.days[dayNumber - 1] !== undefined,
  );
  const [isConfirmingFinish, setIsConfirmingFinish] = useState(false);
  const leave = useLeaveConfirmation(isOpen && currentSession.repsDone.length > 0);

  useKeepAwake(useAppSelector(selectIsSessionRecentlyActive));

  useEffect(() => {
    if (isOpen) return;
    if (isDayRecorded) openFromHome(navigation, { name: 'DayDone', params: { dayNumber } });
    else navigation.goBack();
  }, [dayNumber, isDayRecorded, isOpen, navigation]);

  // The cue for a finished day must keep playing, so speech stops only when the user leaves.
  useEffect(() => {
    if (isOpen) return navigation.addListener('beforeRemove', () => dispatch(stopSpeech()));
  }, [dispatch, isOpen, navigation]);

  if (!session) return null;

  const stepProps = { session, onFinishEarly: () => setIsConfirmingFinish(true) };
  return (
    <>
      {session.restEndsAt ? (
        <RestStep {...stepProps} restEndsAt={session.restEndsAt} />
      ) : (
        <SetStep {...stepProps} />
      )}
      {isOpen && isConfirmingFinish && (
        <FinishDayDialog
          session={session}
          onConfirm={() => dispatch(sessionFinished())}
          onCancel={() => setIsConfirmingFinish(false)}
        />
      )}
      {isOpen && leave.isConfirming && (
        <LeaveSessionDialog
          session={session}
          onConfirm={leave.confirmLeave}
          onCancel={leave.cancelLeave}
        />
      )}
    </>
  );
}
