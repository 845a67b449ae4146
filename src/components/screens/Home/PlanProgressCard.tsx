import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { calculateProgress } from '../../../services/plan/progress';
import { describeProgress } from '../../../services/text/planText';
import type { Plan } from '../../../services/userData/schema';
import { Card } from '../../ui/Card';
import { Numeral } from '../../ui/Numeral';
import { ProgressRing } from '../../ui/ProgressRing';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

interface PlanProgressCardProps {
  plan: Plan;
  heading: string;
  headingVariant: 'title' | 'heading';
  details: string[];
  children: ReactNode;
}

export function PlanProgressCard({
  plan,
  heading,
  headingVariant,
  details,
  children,
}: PlanProgressCardProps): ReactElement {
  const { percent } = calculateProgress(plan.days);
  return (
    <Card color="hero">
      <Row
        leading={
          <View aria-hidden>
            <ProgressRing
              fraction={percent / 100}
              size={104}
              thickness={12}
              color="accent"
              trackColor="heroTint"
            >
              <Numeral value={`${percent}%`} size={26} color="onHero" />
            </ProgressRing>
          </View>
        }
      >
        <Text variant={headingVariant} color="onHero" isHeading>
          {heading}
        </Text>
        {details.map((detail) => (
          <Text key={detail} color="onHero">
            {detail}
          </Text>
        ))}
      </Row>
      <Text color="onHero">{describeProgress(plan.days)}</Text>
      {children}
    </Card>
  );
}
