import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface RowProps {
  leading: ReactNode;
  children: ReactNode;
}

/** A picture or number beside text. The text moves below it when the font is large. */
export function Row({ leading, children }: RowProps): ReactElement {
  const { isStacked } = useTheme();
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {leading}
      <View style={isStacked ? styles.stackedText : styles.rowText}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SIZES.blockGap },
  rowText: { flex: 1 },
  column: { alignItems: 'flex-start', gap: 6 },
  stackedText: { alignSelf: 'stretch' },
});
