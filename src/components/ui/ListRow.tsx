import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<
  ComponentProps<typeof Touchable>,
  'onPress' | 'role' | 'isChecked' | 'isDisabled'
> {
  label: string;
  detail?: string;
  icon?: IconName;
  color?: ColorName;
  /** Replaces the chevron. Unlike the chevron, it stays when the row stacks. */
  control?: ReactNode;
}

export function ListRow({
  label,
  detail,
  icon,
  color,
  control,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { hasRoomForChevron, isStacked } = useTheme();
  return (
    <Touchable
      {...touchableProps}
      label={detail ? `${label}. ${detail}` : label}
      style={[styles.row, isStacked && control ? styles.stacked : null]}
    >
      {icon && !isStacked && <Icon name={icon} color={color} />}
      <View style={isStacked && control ? styles.stackedText : styles.text}>
        <Text variant="strong" color={color}>
          {label}
        </Text>
        {detail ? <Text color="secondaryText">{detail}</Text> : null}
      </View>
      {control ?? (hasRoomForChevron && <Icon name="chevron-forward" color="outline" />)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 68, paddingVertical: 10 },
  text: { flex: 1 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: 8, paddingVertical: 14 },
  stackedText: { alignSelf: 'stretch' },
});
