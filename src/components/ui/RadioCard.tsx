import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioCardProps {
  label: string;
  detail?: string;
  /** Shown at the end of the label's line, such as a price. */
  value?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onSelect(): void;
}

export function RadioCard({
  label,
  detail,
  value,
  isSelected,
  isDisabled,
  onSelect,
}: RadioCardProps): ReactElement {
  const { colors, isStacked } = useTheme();
  return (
    <Touchable
      role="radio"
      label={[label, value, detail].filter(Boolean).join(', ')}
      isChecked={isSelected}
      isDisabled={isDisabled}
      onPress={onSelect}
      style={[
        styles.card,
        !isStacked && styles.row,
        {
          borderColor: isSelected ? colors.primary : colors.outline,
          backgroundColor: isSelected ? colors.tint : colors.surface,
        },
      ]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={34}
        color={isSelected ? 'primary' : 'outline'}
      />
      <View style={!isStacked && styles.text}>
        <View style={styles.labelLine}>
          <Text variant="label">{label}</Text>
          {value ? <Text variant="button">{value}</Text> : null}
        </View>
        {detail ? <Text>{detail}</Text> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 17,
    paddingVertical: 14,
    borderWidth: 2,
    borderRadius: SIZES.cardRadius,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SIZES.blockGap },
  text: { flex: 1 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
