import type { ReactElement } from 'react';

import { MovementPicture } from '../../illustrations/MovementPicture';
import { Wordmark } from '../../illustrations/Wordmark';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextLink } from '../../ui/TextLink';
import { HomeMenu } from './HomeMenu';

export function EmptyHome({ onTakeTest }: { onTakeTest(): void }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen
      primaryAction={{ label: 'Take the 30-second test', onPress: onTakeTest }}
      secondaryActions={<HomeMenu />}
    >
      <Wordmark />
      <MovementPicture support="arms_crossed" maxHeight={220} />
      <Text variant="title">How strong are your legs?</Text>
      <Text color="secondaryText">
        Find out with one chair and 30 seconds. The test is always free.
      </Text>
      <TextLink label="New phone? Restore a backup" onPress={() => navigation.navigate('Backup')} />
    </Screen>
  );
}
