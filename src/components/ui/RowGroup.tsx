import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { Card } from './Card';

/** A card of rows with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={{ gap: 0, paddingVertical: 0 }}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={{ height: 1, backgroundColor: colors.divider }} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
