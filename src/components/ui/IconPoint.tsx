import type { ReactElement, ReactNode } from 'react';

import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function IconPoint({
  icon,
  children,
}: {
  icon: IconName;
  children: ReactNode;
}): ReactElement {
  return (
    <Row
      leading={
        <Circle>
          <Icon name={icon} />
        </Circle>
      }
    >
      <Text>{children}</Text>
    </Row>
  );
}
