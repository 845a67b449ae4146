import type { Support } from '../../services/userData/schema';

export type Point = readonly [x: number, y: number];

type BodyJoint = 'knee' | 'hip' | 'waist' | 'chest' | 'head';
type ArmJoint = 'elbow' | 'wrist' | 'hand' | 'farElbow';
export type Joints = Record<BodyJoint | ArmJoint, Point>;

/** A position along the movement. Values between two poses are interpolated. */
export const POSE = { seated: 0, rising: 1, standing: 2 } as const;

/** Each joint's position when seated, rising and standing, in the figure's view box. */
type Track = readonly [Point, Point, Point];

// prettier-ignore
const BODY_TRACKS: Record<BodyJoint, Track> = {
  knee:  [[143, 178], [152, 180], [143, 178]],
  hip:   [[89, 172],  [101, 160], [139, 124]],
  waist: [[89, 159],  [108, 149], [139, 110]],
  chest: [[91, 117],  [133, 115], [140, 68]],
  head:  [[96, 82],   [151, 86],  [144, 33]],
};

// The far arm shows only when the arms are crossed; otherwise the body hides it.
// prettier-ignore
const ARM_TRACKS: Record<Support, Record<ArmJoint, Track>> = {
  chair_hold: {
    elbow:    [[90, 151],  [115, 146], [138, 100]],
    wrist:    [[101, 178], [113, 176], [140, 124]],
    hand:     [[105, 186], [113, 186], [141, 131]],
    farElbow: BODY_TRACKS.waist,
  },
  thighs: {
    elbow:    [[100, 148], [121, 143], [139, 100]],
    wrist:    [[121, 159], [136, 159], [145, 123]],
    hand:     [[128, 162], [141, 164], [147, 130]],
    farElbow: BODY_TRACKS.waist,
  },
  arms_crossed: {
    elbow:    [[101, 147], [128, 146], [150, 98]],
    wrist:    [[108, 126], [144, 131], [157, 77]],
    hand:     [[110, 119], [149, 126], [159, 70]],
    farElbow: [[112, 142], [139, 141], [161, 93]],
  },
};

function interpolateTrack([seated, rising, standing]: Track, pose: number): Point {
  const [from, to] = pose <= POSE.rising ? [seated, rising] : [rising, standing];
  const fraction = pose <= POSE.rising ? pose : pose - POSE.rising;
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

export function calculateJoints(support: Support, pose: number): Joints {
  const tracks = Object.entries({ ...BODY_TRACKS, ...ARM_TRACKS[support] });
  return Object.fromEntries(
    tracks.map(([joint, track]) => [joint, interpolateTrack(track, pose)]),
  ) as Joints;
}

/** SVG path data for a limb: two circles joined by their outer tangents. */
export function createCapsulePath(
  [startX, startY]: Point,
  startRadius: number,
  [endX, endY]: Point,
  endRadius: number,
): string {
  const direction = Math.atan2(endY - startY, endX - startX);
  const spread = Math.acos((startRadius - endRadius) / Math.hypot(endX - startX, endY - startY));

  function formatTangentPoint(x: number, y: number, radius: number, side: 1 | -1): string {
    const angle = direction + side * spread;
    return `${(x + radius * Math.cos(angle)).toFixed(1)} ${(y + radius * Math.sin(angle)).toFixed(1)}`;
  }

  return [
    `M${formatTangentPoint(startX, startY, startRadius, 1)}`,
    `A${startRadius} ${startRadius} 0 1 1 ${formatTangentPoint(startX, startY, startRadius, -1)}`,
    `L${formatTangentPoint(endX, endY, endRadius, -1)}`,
    `A${endRadius} ${endRadius} 0 0 1 ${formatTangentPoint(endX, endY, endRadius, 1)}Z`,
  ].join('');
}
