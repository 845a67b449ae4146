import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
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
  const { colors, text } = useTheme();
  const numeralSize = Math.max(64, 2 * text.body.fontSize);
  const unit = describeCountUnit(test);
  const conditions = listTestConditions(test);
  return (
    <View
      accessible

      aria-label={[`${test.count} ${unit}`, caption, ...conditions].join('. ')}
    >
      <Row leading={<Numeral value={test.count} size={numeralSize} />}>
        <Text variant="strong">{unit}</Text>
        <Text color="secondaryText">{caption}</Text>
      </Row>
      <View style={styles.tags}>
        {conditions.map((condition) => (
          <View key={condition} style={[styles.tag, { backgroundColor: colors.tint }]}>
            <Text>{condition}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  tag: {
    maxWidth: '100%',
    marginVertical: 4,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: 10,
  },
});
