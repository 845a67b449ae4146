import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { Support } from '../../services/userData/schema';
import { AnimatedFigure } from '../illustrations/AnimatedFigure';
import { ChairStandFigure, FIGURE_ASPECT_RATIO } from '../illustrations/ChairStandFigure';
import { POSE } from '../illustrations/figurePoses';
import { Card } from '../ui/Card';

const MIN_TEXT_WIDTH_EM = 8;

interface FigureCardProps {
  children: ReactNode;
  support: Support;
  maxHeight: number;
  isAnimated?: boolean;
}

/** The figure beside its instructions, which take the whole card when the font is large. */
export function FigureCard({
  children,
  support,
  maxHeight,
  isAnimated = false,
}: FigureCardProps): ReactElement {
  const { cardContentWidth, isStacked, pictureScale, text } = useTheme();
  if (isStacked) {
    return (
      <Card color="illustration" style={styles.textCard}>
        {children}
      </Card>
    );
  }

  const Figure = isAnimated ? AnimatedFigure : ChairStandFigure;
  const figureWidth = cardContentWidth - MIN_TEXT_WIDTH_EM * text.body.fontSize;
  const height = Math.min(maxHeight * pictureScale, figureWidth / FIGURE_ASPECT_RATIO);

  return (
    <Card color="illustration" style={styles.row}>
      <Figure support={support} pose={POSE.rising} height={height} />
      <View style={styles.rowText}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 12,
    paddingLeft: 14,
    paddingRight: 12,
  },
  rowText: { flex: 1, gap: 2 },
  textCard: { gap: 2, paddingVertical: 12 },
});
