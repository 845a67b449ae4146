import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeCountUnit, listTestConditions } from '../../services/text/testText';
import type { TestResult } from '../../services/userData/schema';
import { Numeral } from '../ui/Numeral';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function ScoreSummary({
  test,
  caption,
}: {
  test: TestResult;
  caption: string;
}): ReactElement {
  const unit = describeCountUnit(test);
  const conditions = listTestConditions(test);
  return (
    <View
      accessible
      role="summary"
      aria-label={[`${test.count} ${unit}`, caption, ...conditions].join('. ')}
    >
      <Row leading={<Numeral value={test.count} size={64} />}>
        <Text variant="strong">{unit}</Text>
        <Text color="secondaryText">{caption}</Text>
        {conditions.map((condition) => (
          <Text key={condition} color="secondaryText">
            {condition}
          </Text>
        ))}
      </Row>
    </View>
  );
}
