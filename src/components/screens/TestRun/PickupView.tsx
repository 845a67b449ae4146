import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppDispatch } from '../../../hooks/useAppStore';
import { runClosed } from '../../../redux/testRun/testRunSlice';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { SuccessHeading } from '../../ui/SuccessHeading';

/** Keeps the result's controls off the screen while the phone is still against cloth. */
export function PickupView(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Screen isCentered>
      <SuccessHeading title="The test is over" message="Catch your breath. There is no hurry." />
      <View style={{ alignSelf: 'center', minWidth: '70%' }}>
        <Button label="See my result" onPress={() => dispatch(runClosed())} />
      </View>
    </Screen>
  );
}
