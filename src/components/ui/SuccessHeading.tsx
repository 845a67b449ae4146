import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Circle } from './Circle';
import { FocusedTitle } from './FocusedTitle';
import { Icon } from './Icon';
import { Text } from './Text';

export function SuccessHeading({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <View style={styles.heading}>
      <Circle size={96} color="accent">
        <Icon name="checkmark" size={60} color="onAccent" />
      </Circle>
      <FocusedTitle align="center">{title}</FocusedTitle>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 10, marginVertical: 8 },
});
