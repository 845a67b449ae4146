import { memo, type ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { FIGURE_COLORS } from '../../constants/figureColors';

const { wall, wood, farWood } = FIGURE_COLORS;

const BARS = [
  { x: 38, y: 14, width: 12, height: 240, fill: wall },
  { x: 38, y: 248, width: 168, height: 7, fill: wall },
  { x: 62, y: 192, width: 7, height: 56, fill: farWood },
  { x: 106, y: 192, width: 7, height: 56, fill: farWood },
  { x: 54, y: 220, width: 66, height: 5, fill: farWood },
  { x: 51, y: 116, width: 8, height: 132, fill: wood },
  { x: 115, y: 192, width: 8, height: 56, fill: wood },
  { x: 51, y: 187, width: 76, height: 9, fill: wood },
  { x: 55, y: 120, width: 9, height: 42, fill: farWood },
];

/** The wall, the floor and the chair. */
export const ChairScene = memo(function ChairScene(): ReactElement {
  return (
    <G>
      {BARS.map((bar, index) => (
        <Rect key={index} {...bar} rx={3.5} />
      ))}
    </G>
  );
});
