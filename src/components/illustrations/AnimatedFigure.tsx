import type { ComponentProps, ReactElement } from 'react';

import { useAnimationTime } from '../../hooks/useAnimationTime';
import { ChairStandFigure } from './ChairStandFigure';
import { POSE } from './figurePoses';

const CYCLE_MS = 6000;
/** Above 1, so that the wave is clipped and the figure pauses when seated and when standing. */
const AMPLITUDE = 1.2;

/** Stands and sits slowly. `pose` is where it starts, and where it holds under Reduce Motion. */
export function AnimatedFigure({
  pose,
  ...figureProps
}: ComponentProps<typeof ChairStandFigure>): ReactElement {
  const elapsedMs = useAnimationTime();
  const angle = ((pose - POSE.rising) * Math.PI) / 2 + (2 * Math.PI * elapsedMs) / CYCLE_MS;
  const offset = Math.max(-1, Math.min(1, AMPLITUDE * Math.sin(angle)));
  return <ChairStandFigure {...figureProps} pose={POSE.rising + offset} />;
}
