import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { selectIsSaved, selectWriteFailure } from '../../redux/persistence/persistenceSlice';
import { formatQuantity } from '../../services/text/quantities';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Says "saved" only once the write has succeeded. */
export function SaveStatus({ count }: { count: number }): ReactElement {
  const isSaved = useAppSelector(selectIsSaved);
  const writeFailure = useAppSelector(selectWriteFailure);
  const { colors } = useTheme();
  const stands = formatQuantity(count, 'stand');
  const unsavedText = writeFailure ? `${stands}, not saved yet` : `Saving ${stands}…`;
  return (
    <View style={styles.row}>
      {isSaved || writeFailure ? (
        <Icon name={isSaved ? 'checkmark-circle' : 'alert-circle'} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
      )}
      <Text variant="strong" color="primary">
        {isSaved ? `${stands} saved` : unsavedText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  spinner: { width: 28, height: 28 },
});
