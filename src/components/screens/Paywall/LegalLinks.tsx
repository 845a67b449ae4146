import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { TextLink } from '../../ui/TextLink';

export function LegalLinks(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      <TextLink label="Terms" align="center" onPress={() => navigation.navigate('Terms')} />
      <TextLink label="Privacy" align="center" onPress={() => navigation.navigate('Privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: 20,
    marginTop: -8,
  },
});
