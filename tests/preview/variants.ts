export const VIEWPORTS = [
  { name: 'small', width: 320, height: 568 },
  { name: 'phone', width: 390, height: 844 },
  { name: 'tablet', width: 820, height: 1180 },
];

export const COLOR_SCHEMES = ['light', 'dark'];

export const TEXT_SIZES = [
  { name: 'large', textScale: 'L', fontScale: 1 },
  { name: 'extra-large', textScale: 'XL', fontScale: 1 },
  { name: 'extra-large-200', textScale: 'XL', fontScale: 2 },
];
