import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { SUPPORT_TEXT } from '../../services/text/planText';
import type { Support } from '../../services/userData/schema';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { AnimatedFigure } from './AnimatedFigure';
import { ChairStandFigure, FIGURE_ASPECT_RATIO } from './ChairStandFigure';
import { POSE } from './figurePoses';

const ARROW_SIZE = 28;

interface MovementPictureProps {
  support: Support;
  maxHeight: number;
  isAnimated?: boolean;
}

/** The start of a stand, an arrow, and its end. */
export function MovementPicture({
  support,
  maxHeight,
  isAnimated = false,
}: MovementPictureProps): ReactElement {
  const { contentWidth, pictureScale } = useTheme();
  const height = Math.min(
    maxHeight * pictureScale,
    (contentWidth - 2 * ARROW_SIZE) / 2 / FIGURE_ASPECT_RATIO,
  );
  const EndFigure = isAnimated ? AnimatedFigure : ChairStandFigure;
  const startPose = support === 'arms_crossed' ? POSE.seated : POSE.rising;

  return (
    <Card color="illustration" style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={`A woman stands up from a chair placed against a wall. ${SUPPORT_TEXT[support].name}.`}
        style={styles.row}
      >
        <ChairStandFigure support={support} pose={startPose} height={height} />
        <Icon name="arrow-forward" size={ARROW_SIZE} color="hero" />
        <EndFigure support={support} pose={POSE.standing} height={height} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
