import type { ReactElement } from 'react';

import type { ReferenceComparison } from '../../services/reference/reference';
import { formatQuantity } from '../../services/text/quantities';
import { describeReferenceGroup, describeReferenceResult } from '../../services/text/testText';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';

export function ReferenceCard({ reference }: { reference: ReferenceComparison }): ReactElement {
  const navigation = useAppNavigation();
  const { norm } = reference;
  const threshold = formatQuantity(norm.belowAverageThreshold, 'stand');

  return (
    <Card color="tint" style={{ gap: 4, paddingTop: 15, paddingBottom: 0 }}>
      <Text variant="label" isHeading>
        {describeReferenceResult(reference)}
      </Text>
      <Text>{`The reference is ${threshold} for ${describeReferenceGroup(norm)}, published by the CDC. It is a guide, not a diagnosis.`}</Text>
      <TextLink
        label="About this reference"
        onPress={() => navigation.navigate('AboutReference')}
      />
    </Card>
  );
}
