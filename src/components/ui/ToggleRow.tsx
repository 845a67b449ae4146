import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface ToggleRowProps extends Pick<ListRowProps, 'label' | 'detail' | 'icon' | 'isDisabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch; the platform's own switch is under the minimum target size. */
export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const { colors } = useTheme();
  const offColor = rowProps.isDisabled ? colors.divider : colors.outline;
  const trackStyle = isOn
    ? {
        alignItems: 'flex-end' as const,
        borderColor: colors.primary,
        backgroundColor: colors.primary,
      }
    : { borderColor: offColor };

  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      control={
        <View style={[styles.track, trackStyle]}>
          <View style={[styles.thumb, { backgroundColor: isOn ? colors.onPrimary : offColor }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 64, height: 38, padding: 4, borderWidth: 2, borderRadius: 19 },
  thumb: { width: 26, height: 26, borderRadius: 13 },
});
