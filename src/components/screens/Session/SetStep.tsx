import { useState, type ReactElement } from 'react';

import { useAppDispatch } from '../../../hooks/useAppStore';
import { useTheme } from '../../../hooks/useTheme';
import { confirmSet } from '../../../redux/plan/planThunks';
import { getConfirmSetLabel, SUPPORT_TEXT } from '../../../services/text/planText';
import { MovementPicture } from '../../illustrations/MovementPicture';
import { FigureCard } from '../../plan/FigureCard';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CountStepper } from '../../ui/CountStepper';
import { Text } from '../../ui/Text';
import { SessionStepScreen, type SessionStepProps } from './SessionStepScreen';

export function SetStep({ session, onFinishEarly }: SessionStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isStacked } = useTheme();
  const [standCount, setStandCount] = useState(session.repsPerSet);
  const setIndex = session.repsDone.length;
  const isLastSet = setIndex === session.sets - 1;

  return (
    <SessionStepScreen
      session={session}
      title={`Set ${setIndex + 1} of ${session.sets}`}
      primaryAction={{
        label: getConfirmSetLabel(session),
        icon: 'checkmark',
        hasActivationDelay: true,
        onPress: () => dispatch(confirmSet(setIndex, standCount)),
      }}
      secondaryActions={
        <Button
          label={isLastSet ? 'Skip this set' : 'Finish day'}
          variant="plain"
          onPress={onFinishEarly}
        />
      }
    >
      <FigureCard support={session.support} maxHeight={210} isAnimated>
        <Text
          variant="heading"
          color="onIllustration"
        >{`Stand up ${session.repsPerSet}\u00A0times`}</Text>
        <Text color="onIllustration">{SUPPORT_TEXT[session.support].name}</Text>
      </FigureCard>
      <Card style={{ gap: 0, paddingTop: 6, paddingBottom: 16 }}>
        <CountStepper count={standCount} onChange={setStandCount} />
        <Text color="secondaryText" align="center">
          Did fewer? Press minus. It counts as half a day.
        </Text>
      </Card>
      {isStacked && <MovementPicture support={session.support} maxHeight={190} isAnimated />}
    </SessionStepScreen>
  );
}
