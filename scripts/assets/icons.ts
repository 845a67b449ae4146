import { LOGO } from '../../src/constants/logo';

export interface IconSpec {
  fileName: string;
  sizePx: number;
  /** The logo's size as a fraction of the image's. */
  logoScale: number;
  background: 'square' | 'rounded' | 'none';
  /** Android uses only the alpha channel of a monochrome icon. */
  isMonochrome?: boolean;
}

/** A launcher shows the central 72 of an adaptive icon's 108 dp, and may mask it to a circle. */
const ADAPTIVE_LOGO_SCALE = 64 / 108;

export const ICON_SPECS: readonly IconSpec[] = [
  { fileName: 'icon.png', sizePx: 1024, logoScale: 1, background: 'square' },
  {
    fileName: 'adaptive-icon.png',
    sizePx: 432,
    logoScale: ADAPTIVE_LOGO_SCALE,
    background: 'none',
  },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sizePx: 432,
    logoScale: ADAPTIVE_LOGO_SCALE,
    background: 'none',
    isMonochrome: true,
  },
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    logoScale: 1.3,
    background: 'none',
    isMonochrome: true,
  },
  { fileName: 'splash-icon.png', sizePx: 512, logoScale: 1, background: 'rounded' },
];

function createBackgroundSvg({ background }: IconSpec): string {
  if (background === 'none') {
    return '';
  }
  const cornerRadius = background === 'rounded' ? LOGO.cornerRadius : 0;
  return `<rect width="${LOGO.viewBoxSize}" height="${LOGO.viewBoxSize}" rx="${cornerRadius}"
    fill="${LOGO.backgroundColor}"/>`;
}

export function createIconSvg(spec: IconSpec): string {
  const viewBoxSize = LOGO.viewBoxSize / spec.logoScale;
  const origin = (LOGO.viewBoxSize - viewBoxSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${spec.sizePx}" height="${spec.sizePx}"
    viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}">
    ${createBackgroundSvg(spec)}
    <g fill="none" stroke-width="${LOGO.strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${LOGO.chairPath}" stroke="${spec.isMonochrome ? 'white' : LOGO.chairColor}"/>
      <path d="${LOGO.arrowPath}" stroke="${spec.isMonochrome ? 'white' : LOGO.arrowColor}"/>
    </g>
  </svg>`;
}
