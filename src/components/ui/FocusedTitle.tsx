import type { ReactElement } from 'react';
import type { Text as NativeText } from 'react-native';

import { useInitialFocus } from '../../hooks/useInitialFocus';
import { Text } from './Text';

interface FocusedTitleProps {
  children: string;
  align?: 'center';
}

/** For a step that replaces another within one route, where the system does not move the focus. */
export function FocusedTitle({ children, align }: FocusedTitleProps): ReactElement {
  const titleRef = useInitialFocus<NativeText>();
  return (
    <Text ref={titleRef} variant="title" align={align}>
      {children}
    </Text>
  );
}
