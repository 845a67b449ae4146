import { memo, type ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { FIGURE_COLORS } from '../../constants/figureColors';

const { hair, skin, shadedSkin, eye, mouth } = FIGURE_COLORS;

/** Centered on the origin, facing right. */
export const FigureHead = memo(function FigureHead(): ReactElement {
  return (
    <G>
      <Circle cx={-15} cy={-10} r={8} fill={hair} />
      <Ellipse rx={14.5} ry={16} fill={skin} />
      <Path d="M13 -3l5 7.5l-6 2z" fill={skin} />
      <Path
        d="M13 -9C9 -21 -13 -21 -16 -5C-17 2 -14 8 -10 10C-8 4 -4 1 -3 -5C3 -5 9 -6 13 -9Z"
        fill={hair}
      />
      <Circle cx={-3.5} cy={2} r={3} fill={shadedSkin} />
      <Circle cx={8} cy={-1} r={1.4} fill={eye} />
      <Path d="M6 8q3 2 6 0" stroke={mouth} strokeWidth={1.3} strokeLinecap="round" fill="none" />
    </G>
  );
});
