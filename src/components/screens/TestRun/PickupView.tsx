import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../../hooks/useAppStore';
import { runClosed } from '../../../redux/testRun/testRunSlice';
import { Button } from '../../ui/Button';
import { Circle } from '../../ui/Circle';
import { Icon } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

/** Keeps the result's controls off the screen while the phone is still against cloth. */
export function PickupView(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Screen>
      <View style={styles.content}>
        <Circle size={96} color="accent">
          <Icon name="checkmark" size={60} color="onAccent" />
        </Circle>
        <Text variant="title" align="center">
          The test is over
        </Text>
        <Text color="secondaryText" align="center">
          Catch your breath. There is no hurry.
        </Text>
        <Button label="See my result" onPress={() => dispatch(runClosed())} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20 },
});
