import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../ui/Text';

/** Corner radii, as fractions of the cell's height. */
const SQUARE_RADIUS_FRACTION = 0.26;
const ROUND_RADIUS_FRACTION = 0.5;

interface CellAppearance {
  fill: ColorName;
  border: ColorName;
  text: ColorName;
  radiusFraction: number;
}

/** Each status differs by shape or outline as well as by color. */
const APPEARANCES = {
  done: {
    fill: 'primary',
    border: 'primary',
    text: 'onPrimary',
    radiusFraction: SQUARE_RADIUS_FRACTION,
  },
  partial: { fill: 'tint', border: 'primary', text: 'text', radiusFraction: ROUND_RADIUS_FRACTION },
  next: {
    fill: 'accent',
    border: 'onAccent',
    text: 'onAccent',
    radiusFraction: SQUARE_RADIUS_FRACTION,
  },
  pending: {
    fill: 'background',
    border: 'background',
    text: 'secondaryText',
    radiusFraction: SQUARE_RADIUS_FRACTION,
  },
} satisfies Record<string, CellAppearance>;

export type CellStatus = keyof typeof APPEARANCES;

interface CalendarCellProps {
  dayNumber: number;
  status: CellStatus;
  width: number;
}

export function CalendarCell({ dayNumber, status, width }: CalendarCellProps): ReactElement {
  const { colors, text } = useTheme();
  const appearance = APPEARANCES[status];
  const height = Math.min(width, text.body.lineHeight * 2);
  return (
    <View
      style={{
        width,
        height,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: status === 'partial' ? 3 : 2,
        borderRadius: appearance.radiusFraction * height,
        borderColor: colors[appearance.border],
        backgroundColor: colors[appearance.fill],
      }}
    >
      <Text variant={status === 'pending' ? 'body' : 'strong'} color={appearance.text}>
        {dayNumber}
      </Text>
    </View>
  );
}
