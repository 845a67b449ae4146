import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useLastDefined } from '../../../hooks/useLastDefined';
import { selectCountingMode, selectRunPhase } from '../../../redux/testRun/testRunSlice';
import { stopTest } from '../../../redux/testRun/testRunThunks';
import { selectResultDraft } from '../../../redux/userData/userDataSelectors';
import { openFromHome } from '../../navigation/openFromHome';
import type { ScreenProps } from '../../navigation/routes';
import { CountdownView } from './CountdownView';
import { LeadInView } from './LeadInView';
import { PickupView } from './PickupView';
import { RunningView } from './RunningView';
import { StopConfirmation } from './StopConfirmation';
import { StopView } from './StopView';

export function TestRunScreen({ navigation }: ScreenProps<'TestRun'>): ReactElement {
  const dispatch = useAppDispatch();
  const currentPhase = useAppSelector(selectRunPhase);
  const isActive = currentPhase !== undefined;
  const phase = useLastDefined(currentPhase);
  const countingMode = useLastDefined(useAppSelector(selectCountingMode)) ?? 'manual';
  const hasResult = useAppSelector((state) => selectResultDraft(state) !== null);
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);

  // A phone in a pocket is touched through cloth, so stopping then takes a second press.
  const needsStopConfirmation = countingMode !== 'manual' && isActive && !hasResult;

  function requestStop(): void {
    if (needsStopConfirmation) setIsConfirmingStop(true);
    else dispatch(stopTest());
  }

  useKeepAwake(isActive && phase !== 'pickup');
  usePreventRemove(isActive, requestStop);

  useEffect(() => {
    if (isActive) return;
    if (hasResult) openFromHome(navigation, { name: 'TestResult', params: { isRecovered: false } });
    else navigation.goBack();
  }, [hasResult, isActive, navigation]);

  return (
    <>
      {phase === 'leadIn' && <LeadInView onCancel={requestStop} />}
      {phase === 'countdown' && (
        <CountdownView countingMode={countingMode} onCancel={requestStop} />
      )}
      {phase === 'running' && <RunningView countingMode={countingMode} onStop={requestStop} />}
      {phase === 'stop' && <StopView />}
      {phase === 'pickup' && <PickupView />}
      {isConfirmingStop && needsStopConfirmation && (
        <StopConfirmation
          onConfirm={() => dispatch(stopTest())}
          onCancel={() => setIsConfirmingStop(false)}
        />
      )}
    </>
  );
}
