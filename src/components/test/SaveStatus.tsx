import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsSaved, selectWriteFailure } from '../../redux/persistence/persistenceSlice';
import { formatQuantity } from '../../services/text/quantities';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Says "saved" only once the write has succeeded. */
export function SaveStatus({ count }: { count: number }): ReactElement {
  const isSaved = useAppSelector(selectIsSaved);
  const writeFailure = useAppSelector(selectWriteFailure);
  const stands = formatQuantity(count, 'stand');
  const unsavedText = writeFailure ? `${stands}, not saved yet` : `Saving ${stands}…`;
  return (
    <View style={styles.row}>
      <Icon name={isSaved ? 'checkmark-circle' : 'time-outline'} />
      <Text variant="strong" color="primary">
        {isSaved ? `${stands} saved` : unsavedText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
