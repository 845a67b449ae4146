import type { ReactElement } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { SafetyGuidance } from './SafetyGuidance';

export function SafetyScreen({ navigation }: ScreenProps<'Safety'>): ReactElement {
  return (
    <Screen title="Safety" backAction={{ onPress: navigation.goBack }}>
      <SafetyGuidance />
    </Screen>
  );
}
