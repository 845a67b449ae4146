import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';

import glyphMap from '../../../assets/ionicons.json';
import { ICON_FONT } from '../../constants/iconFont';
import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export type IconName = keyof typeof glyphMap;

const Ionicons = createIconSet<IconName, string>(glyphMap, ICON_FONT.family, ICON_FONT.asset);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the text beside it carries the meaning. */
export function Icon({ name, size = 28, color = 'primary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
