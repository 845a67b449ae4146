import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            isChecked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[
              styles.segment,
              { borderColor: colors.primary },
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            {isSelected && <Icon name="checkmark" size={24} color="onPrimary" />}
            <Text variant="strong" color={isSelected ? 'onPrimary' : 'primary'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 10,
    borderWidth: 2,
    borderRadius: SIZES.buttonRadius,
  },
});
