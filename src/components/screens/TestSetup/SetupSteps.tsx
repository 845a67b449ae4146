import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Circle } from '../../ui/Circle';
import { Numeral } from '../../ui/Numeral';
import { Text } from '../../ui/Text';

export function SetupSteps({ isRetest }: { isRetest: boolean }): ReactElement {
  const steps = [
    isRetest
      ? 'Put the chair from your first test against a wall.'
      : 'Put a stable chair against a wall.',
    'Sit with feet flat, arms crossed.',
    'Press Start. On “Go”, stand fully, then sit. Repeat.',
  ];
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Circle size={44}>
            <Numeral value={index + 1} size={22} color="primary" />
          </Circle>
          <Text>{step}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 14 },
});
