import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../hooks/useTheme';
import type { Prescription } from '../../../services/userData/schema';
import { Card } from '../../ui/Card';
import { Numeral } from '../../ui/Numeral';
import { Text } from '../../ui/Text';

export function PrescriptionCard({ prescription }: { prescription: Prescription }): ReactElement {
  const { isStacked } = useTheme();
  const figures = [
    { value: prescription.sets, unit: 'sets' },
    { value: prescription.repsPerSet, unit: 'stands per\u00A0set' },
    { value: prescription.restSec, unit: 'seconds of\u00A0rest' },
  ];
  if (isStacked) {
    return (
      <Card style={styles.stackedCard}>
        {figures.map(({ value, unit }) => (
          <Text key={unit} color="secondaryText">
            <Text variant="strong">{value}</Text> {unit}
          </Text>
        ))}
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      {figures.map(({ value, unit }) => (
        <View key={unit} accessible aria-label={`${value} ${unit}`} style={styles.figure}>
          <Numeral value={value} size={48} />
          <Text color="secondaryText" align="center">
            {unit}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 4, paddingHorizontal: 10, paddingVertical: 14 },
  figure: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
  stackedCard: { gap: 10 },
});
