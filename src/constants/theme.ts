const LIGHT_COLORS = {
  background: '#FAF6EE',
  surface: '#FFFFFF',
  tint: '#E3EFE7',
  warningSurface: '#FCEBCB',
  text: '#1B2423',
  secondaryText: '#404D4B',
  primary: '#0F4C4A',
  onPrimary: '#FFFFFF',
  hero: '#0F4C4A',
  onHero: '#FFFFFF',
  heroTint: '#4A7775',
  accent: '#F4BC52',
  onAccent: '#1B2423',
  divider: '#E2DBCB',
  disabled: '#EDE8DC',
  outline: '#73807D',
  danger: '#8A1F14',
  onDanger: '#FFFFFF',
  scrim: 'rgba(16, 25, 24, 0.72)',
  illustration: '#E3EFE7',
  onIllustration: '#1B2423',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#101918',
  surface: '#1B2726',
  tint: '#20403B',
  warningSurface: '#41331A',
  text: '#F5F2EA',
  secondaryText: '#CBD6D2',
  primary: '#9ADBC8',
  onPrimary: '#0A2523',
  hero: '#14504C',
  divider: '#2F3D3B',
  disabled: '#2F3D3B',
  outline: '#8A9995',
  danger: '#FFB8AD',
  onDanger: '#3A0B05',
  scrim: 'rgba(0, 0, 0, 0.78)',
};

export const COLOR_SCHEMES = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const FONT_FAMILIES = {
  serif: 'Fraunces_600SemiBold',
  medium: 'Figtree_500Medium',
  bold: 'Figtree_700Bold',
} as const;

export const TEXT_VARIANTS = {
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 34, lineHeight: 40 },
  heading: { fontFamily: FONT_FAMILIES.serif, fontSize: 26, lineHeight: 32 },
  button: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28 },
  strong: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 28 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 20, lineHeight: 28 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const TEXT_SCALES = { L: 1, XL: 1.25 } as const;

export const SIZES = {
  screenMargin: 20,
  blockGap: 14,
  cardPadding: 20,
  cardRadius: 24,
  buttonRadius: 22,
  maxContentWidth: 560,
  minTarget: 64,
  primaryButtonHeight: 72,
  stepperButton: 80,
} as const;
