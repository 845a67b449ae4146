import type { ReactElement } from 'react';

import { PLAN_DAY_COUNT } from '../../../constants/limits';
import { MovementPicture } from '../../illustrations/MovementPicture';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { IconPoint } from '../../ui/IconPoint';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { UnlockedNotice } from '../Paywall/UnlockedNotice';

export function RetestOverview(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen
      title={`Day ${PLAN_DAY_COUNT}`}
      subtitle="The last day of your plan"
      backAction={{ onPress: navigation.goBack }}
      primaryAction={{
        label: 'Take the retest',
        onPress: () => navigation.navigate('TestSetup', { isRetest: true }),
      }}
    >
      <UnlockedNotice />
      <MovementPicture support="arms_crossed" maxHeight={190} />
      <Section title="Time for your retest">
        No sets today. Take the same 30-second test, then see both results side by side.
      </Section>
      <IconPoint icon="repeat">Use the same chair as in your first test.</IconPoint>
      <IconPoint icon="sunny">Not feeling well? It can wait for another day.</IconPoint>
    </Screen>
  );
}
