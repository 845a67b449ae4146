/** The subset of Ionicons that scripts/assets/iconFont.ts writes. */
export const ICON_FONT = {
  family: 'ionicons',
  asset: require('../../assets/ionicons.ttf') as number,
};
