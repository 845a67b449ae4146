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
  return (
    <Card style={isStacked ? styles.stackedCard : styles.card}>
      {figures.map(({ value, unit }) => (
        <View
          key={unit}
          accessible

          aria-label={`${value} ${unit}`}
          style={isStacked ? styles.stackedFigure : styles.figure}
        >
          <Numeral value={value} size={48} />
          <Text color="secondaryText" align={isStacked ? 'left' : 'center'}>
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
  stackedCard: { gap: 4 },
  stackedFigure: { flexDirection: 'row', alignItems: 'center', gap: 14 },
});
