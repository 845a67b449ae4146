import type { ReactElement, ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { FIGURE_COLORS } from '../../constants/figureColors';
import type { Support } from '../../services/userData/schema';
import { ChairScene } from './ChairScene';
import { FigureHead } from './FigureHead';
import { calculateJoints, createCapsulePath, POSE, type Joints } from './figurePoses';

const VIEW_BOX = { x: 30, y: 6, width: 184, height: 254 };
export const FIGURE_ASPECT_RATIO = VIEW_BOX.width / VIEW_BOX.height;

const FAR_LEG_OFFSET = 9;
const RISING_HEAD_TILT_DEGREES = 12;

function Leg({
  joints,
  offset,
  fill,
}: {
  joints: Joints;
  offset: number;
  fill: string;
}): ReactElement {
  const knee = [joints.knee[0] + offset, joints.knee[1]] as const;
  return (
    <G>
      <Path d={`M${132 + offset} 232h14l14 7q5 2 5 7h-33z`} fill={FIGURE_COLORS.shoe} />
      <Rect x={131 + offset} y={244} width={35} height={4} rx={2} fill={FIGURE_COLORS.trousers} />
      <Path d={createCapsulePath(knee, 11, [140 + offset, 229], 8)} fill={fill} />
      <Path d={createCapsulePath(joints.hip, 16, knee, 11)} fill={fill} />
    </G>
  );
}

interface ChairStandFigureProps {
  support: Support;
  /** From `POSE.seated` to `POSE.standing`. */
  pose: number;
  height: number;
  /** SVG elements drawn over the figure, in its coordinates. */
  children?: ReactNode;
}

export function ChairStandFigure({
  support,
  pose,
  height,
  children,
}: ChairStandFigureProps): ReactElement {
  const joints = calculateJoints(support, pose);
  const { waist, chest, head, elbow, wrist, hand, farElbow } = joints;
  const shoulder = [chest[0], chest[1] - 2] as const;
  const headTilt = RISING_HEAD_TILT_DEGREES * (1 - Math.abs(pose - POSE.rising));

  return (
    <Svg
      width={height * FIGURE_ASPECT_RATIO}
      height={height}
      viewBox={`${VIEW_BOX.x} ${VIEW_BOX.y} ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      <ChairScene />
      <Leg joints={joints} offset={FAR_LEG_OFFSET} fill={FIGURE_COLORS.farTrousers} />
      <Leg joints={joints} offset={0} fill={FIGURE_COLORS.trousers} />
      <Path d={createCapsulePath(shoulder, 7, head, 6)} fill={FIGURE_COLORS.shadedSkin} />
      <Path d={createCapsulePath(shoulder, 8, farElbow, 7.5)} fill={FIGURE_COLORS.farSleeve} />
      <Path d={createCapsulePath(waist, 18, chest, 17)} fill={FIGURE_COLORS.top} />
      <G transform={`translate(${head[0]} ${head[1]}) rotate(${headTilt})`}>
        <FigureHead />
      </G>
      <Circle cx={hand[0]} cy={hand[1]} r={6.5} fill={FIGURE_COLORS.skin} />
      <Path d={createCapsulePath(shoulder, 9, elbow, 7.5)} fill={FIGURE_COLORS.sleeve} />
      <Path d={createCapsulePath(elbow, 7.5, wrist, 6)} fill={FIGURE_COLORS.sleeve} />
      {children}
    </Svg>
  );
}
