import type { ReactElement } from 'react';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress(): void;
  align?: 'left' | 'center';
}

export function TextLink({ label, onPress, align = 'left' }: TextLinkProps): ReactElement {
  return (
    <Touchable role="link" label={label} onPress={onPress} style={{ justifyContent: 'center' }}>
      <Text variant="strong" color="primary" align={align} isUnderlined>
        {label}
      </Text>
    </Touchable>
  );
}
