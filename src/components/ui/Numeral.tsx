import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { FONT_FAMILIES, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** Figtree's ascent plus descent. A smaller line height clips the digits on a phone. */
const LINE_HEIGHT_EM = 1.2;

interface NumeralProps {
  value: number | string;
  /** Fixed by the space available; it does not follow the text size. */
  size: number;
  color?: ColorName;
  /** Tabular figures, for a number that changes while it is shown. */
  isTicking?: boolean;
}

export function Numeral({
  value,
  size,
  color = 'text',
  isTicking = false,
}: NumeralProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      allowFontScaling={false}
      style={{
        fontFamily: FONT_FAMILIES.bold,
        fontSize: size,
        lineHeight: Math.ceil(size * LINE_HEIGHT_EM),
        fontVariant: isTicking ? ['tabular-nums'] : undefined,
        color: colors[color],
      }}
    >
      {value}
    </NativeText>
  );
}
