import type { ReactElement, ReactNode } from 'react';

import { Wordmark } from '../../illustrations/Wordmark';
import type { ButtonProps } from '../../ui/Button';
import { Circle } from '../../ui/Circle';
import { Icon, type IconName } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

interface ProblemScreenProps {
  icon: IconName;
  title: string;
  message: string;
  primaryAction: ButtonProps;
  secondaryActions?: ReactNode;
  children?: ReactNode;
}

/** Shown outside the navigator, when the app cannot show its own screens. */
export function ProblemScreen({
  icon,
  title,
  message,
  children,
  ...actions
}: ProblemScreenProps): ReactElement {
  return (
    <Screen {...actions}>
      <Wordmark />
      <Circle size={96} color="warningSurface">
        <Icon name={icon} size={48} color="text" />
      </Circle>
      <Text variant="title">{title}</Text>
      <Text>{message}</Text>
      {children}
    </Screen>
  );
}
