import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A heading and one paragraph. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={{ gap: 2, marginTop: 4 }}>
      <Text variant="heading" isHeading>
        {title}
      </Text>
      <Text color="secondaryText">{children}</Text>
    </View>
  );
}
