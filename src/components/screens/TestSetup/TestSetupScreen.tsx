import { useEffect, type ReactElement } from 'react';

import { LEAD_IN_SEC } from '../../../constants/durations';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useIsSensorUnavailable } from '../../../hooks/useIsSensorUnavailable';
import { prepareCues, speakText, stopSpeech } from '../../../redux/cues/cueThunks';
import { startTest } from '../../../redux/testRun/testRunThunks';
import { selectSettings } from '../../../redux/userData/userDataSelectors';
import { settingsChanged } from '../../../redux/userData/userDataSlice';
import { SPOKEN_TEXT } from '../../../services/text/spokenText';
import { MovementPicture } from '../../illustrations/MovementPicture';
import { PhonePlacementPicture } from '../../illustrations/PhonePlacementPicture';
import { openFromHome } from '../../navigation/openFromHome';
import type { ScreenProps } from '../../navigation/routes';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ToggleRow } from '../../ui/ToggleRow';
import { SetupSteps } from './SetupSteps';

export function TestSetupScreen({ navigation, route }: ScreenProps<'TestSetup'>): ReactElement {
  const { isRetest } = route.params;
  const dispatch = useAppDispatch();
  const prefersSensor = useAppSelector((state) => selectSettings(state).sensorAssistDefault);
  const isSensorUnavailable = useIsSensorUnavailable();
  const usesSensor = prefersSensor && !isSensorUnavailable;
  const sensorDetail = usesSensor ? 'On: you check the total' : 'Off: you do the counting';

  useEffect(() => dispatch(prepareCues()), [dispatch]);

  // After a run this screen is removed while covered, and the end cue must keep playing.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (navigation.isFocused()) dispatch(stopSpeech());
      }),
    [dispatch, navigation],
  );

  function handleStart(): void {
    const outcome = dispatch(startTest({ isRetest, usesSensor }));
    if (outcome === 'started') navigation.navigate('TestRun');
    else if (outcome === 'retestClosed') openFromHome(navigation, { name: 'Today' });
    else openFromHome(navigation, { name: 'TestResult', params: { isRecovered: true } });
  }

  function speakInstructions(): void {
    dispatch(
      speakText(usesSensor ? SPOKEN_TEXT.sensorInstructions : SPOKEN_TEXT.manualInstructions),
    );
  }

  return (
    <Screen
      title="Set up your chair"
      backAction={{ onPress: navigation.goBack }}
      headerAction={{ label: 'Listen', icon: 'volume-high', onPress: speakInstructions }}
      primaryAction={{ label: 'Start', onPress: handleStart }}
    >
      {usesSensor ? (
        <PhonePlacementPicture figureHeight={130} />
      ) : (
        <MovementPicture support="arms_crossed" maxHeight={130} isAnimated />
      )}
      <SetupSteps isRetest={isRetest} />
      <Notice tone="warning" title="Stop for pain or dizziness." isStatic />
      <RowGroup>
        <ToggleRow
          label="Let the phone count"
          detail={isSensorUnavailable ? 'Not available' : sensorDetail}
          isOn={usesSensor}
          isDisabled={isSensorUnavailable}
          onChange={(isOn) => dispatch(settingsChanged({ sensorAssistDefault: isOn }))}
        />
      </RowGroup>
      <Text color="secondaryText">
        {usesSensor
          ? `After Start, you have ${LEAD_IN_SEC} seconds to put the phone in place and sit still. Leave the screen on.`
          : 'Crossed arms cannot tap. Have a helper tap, or count aloud and enter the number at the end.'}
      </Text>
      <Text color="secondaryText">
        Cannot stand up without your hands? Use them, and mark it on the result.
      </Text>
      <Text color="secondaryText">
        The best chair has no arms, and a seat about 17&nbsp;inches (43&nbsp;cm) high. Press Listen
        to hear the steps and check your volume.
      </Text>
    </Screen>
  );
}
