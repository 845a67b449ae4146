/** Illustrations sit on the light tint in both color schemes, so they have one palette. */
export const FIGURE_COLORS = {
  wall: '#BFD8CB',
  wood: '#B98548',
  farWood: '#9A6A35',
  trousers: '#27505C',
  farTrousers: '#1C3C46',
  shoe: '#FFFFFF',
  top: '#E0703F',
  sleeve: '#C2562B',
  farSleeve: '#A94620',
  skin: '#D9A07A',
  shadedSkin: '#C48A64',
  hair: '#B9BEC2',
  eye: '#1B2423',
  mouth: '#7A4630',
  phone: '#1B2423',
  highlight: '#F4BC52',
} as const;
