import type { ReactElement } from 'react';

import { MovementPicture } from '../../illustrations/MovementPicture';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';

export function EmptyHistory(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen
      title="History"
      backAction={{ onPress: navigation.goBack }}
      primaryAction={{
        label: 'Take the 30-second test',
        onPress: () => navigation.navigate('TestSetup', { isRetest: false }),
      }}
    >
      <MovementPicture support="arms_crossed" maxHeight={190} />
      <Section title="No tests yet">
        Each result you save appears here, so you can see how your legs change over time.
      </Section>
    </Screen>
  );
}
