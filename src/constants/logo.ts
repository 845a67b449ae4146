/**
 * A chair in side view and an up arrow on a rounded square. Both paths are stroked, with round
 * caps and joins. The app draws it directly, and scripts/assets renders the icons from it.
 */
export const LOGO = {
  viewBoxSize: 36,
  cornerRadius: 10,
  strokeWidth: 3.1,
  chairPath: 'M10 9V28M10 21H20V28',
  arrowPath: 'M24 17V8M20 12L24 8L28 12',
  backgroundColor: '#0F4C4A',
  chairColor: '#FAF6EE',
  arrowColor: '#F4BC52',
} as const;
