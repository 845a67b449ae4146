import type { ReactElement } from 'react';

import { Card } from '../../ui/Card';
import { IconPoint } from '../../ui/IconPoint';
import { Text } from '../../ui/Text';

const POINTS = [
  { icon: 'home', lead: 'Use a stable chair', rest: 'against a wall. No wheels.' },
  {
    icon: 'hand-left',
    lead: 'Stop for pain or dizziness,',
    rest: 'a tight chest or severe shortness of breath.',
  },
  {
    icon: 'medkit',
    lead: 'See a doctor first',
    rest: 'if you are recovering from injury, surgery or illness.',
  },
  { icon: 'people', lead: 'Unsteady on your feet?', rest: 'Have someone beside you.' },
] as const;

export function SafetyGuidance(): ReactElement {
  return (
    <>
      <Card style={{ gap: 20 }}>
        {POINTS.map(({ icon, lead, rest }) => (
          <IconPoint key={icon} icon={icon}>
            <Text variant="strong">{lead}</Text> {rest}
          </IconPoint>
        ))}
      </Card>
      <Text color="secondaryText">
        Upstanding is for general fitness. It does not diagnose or treat any condition.
      </Text>
    </>
  );
}
