import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppDispatch } from '../../../hooks/useAppStore';
import { useRestTimer } from '../../../hooks/useRestTimer';
import { useTheme } from '../../../hooks/useTheme';
import { startNextSet } from '../../../redux/plan/planThunks';
import { pluralizeNoun } from '../../../services/text/quantities';
import { ThemeProvider } from '../../app/ThemeProvider';
import { Button } from '../../ui/Button';
import { Circle } from '../../ui/Circle';
import { Icon } from '../../ui/Icon';
import { Numeral } from '../../ui/Numeral';
import { ProgressRing } from '../../ui/ProgressRing';
import { Text } from '../../ui/Text';
import { SessionStepScreen, type SessionStepProps } from './SessionStepScreen';

/** The ring size that the unit label needs for each unit of text scale. */
const MIN_RING_SIZE = 170;

export function RestStep({
  session,
  restEndsAt,
  onFinishEarly,
}: SessionStepProps & { restEndsAt: string }): ReactElement {
  const dispatch = useAppDispatch();
  const secondsLeft = useRestTimer(session, restEndsAt);
  const { contentWidth, isStacked } = useTheme();
  const { height } = useWindowDimensions();
  const ringSize = Math.round(Math.min(contentWidth, height * (isStacked ? 0.38 : 0.34)));
  const isOver = secondsLeft === 0;
  const nextSetNumber = session.repsDone.length + 1;
  const unit = pluralizeNoun(secondsLeft, 'second');

  return (
    <SessionStepScreen
      session={session}
      title={isOver ? 'Your rest is over' : 'Sit and rest'}
      primaryAction={{
        label: isOver ? `Start set ${nextSetNumber}` : 'Skip rest',
        variant: isOver ? 'primary' : 'outline',
        hasActivationDelay: true,
        onPress: () => dispatch(startNextSet()),
      }}
      secondaryActions={<Button label="Finish day" variant="plain" onPress={onFinishEarly} />}
    >
      <View style={styles.content}>
        {isOver ? (
          <Circle size={ringSize} color="accent">
            <Icon name="arrow-up" size={ringSize / 2} color="onAccent" />
          </Circle>
        ) : (
          <View accessible role="timer" aria-label={`${secondsLeft} ${unit} of rest left`}>
            <ProgressRing
              fraction={secondsLeft / session.restSec}
              size={ringSize}
              thickness={18}
              color="primary"
              trackColor="tint"
            >
              <Numeral value={secondsLeft} size={Math.round(ringSize * 0.4)} isTicking />
              <ThemeProvider maxScale={ringSize / MIN_RING_SIZE}>
                <Text color="secondaryText">{unit}</Text>
              </ThemeProvider>
            </ProgressRing>
          </View>
        )}
        <View>
          <Text
            variant="label"
            align="center"
          >{`Next: set ${nextSetNumber} of ${session.sets}`}</Text>
          <Text color="secondaryText" align="center">
            {isOver
              ? 'Start whenever you are ready.'
              : 'Leave the screen on. It will tell you when it is time.'}
          </Text>
        </View>
      </View>
    </SessionStepScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20 },
});
