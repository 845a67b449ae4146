import type { ReactElement } from 'react';

import { RowGroup } from '../ui/RowGroup';
import { ToggleRow } from '../ui/ToggleRow';

interface HandUseToggleProps {
  usedHands: boolean;
  onChange(usedHands: boolean): void;
}

export function HandUseToggle({ usedHands, onChange }: HandUseToggleProps): ReactElement {
  return (
    <RowGroup>
      <ToggleRow label="I pushed with my hands" isOn={usedHands} onChange={onChange} />
    </RowGroup>
  );
}
