import type { Settings } from '../../src/services/userData/schema';

/** Reads `?scenario=` and removes it from the address, so that a reload keeps the user's changes. */
export function takeScenarioParameter(): string | null {
  const url = new URL(window.location.href);
  const name = url.searchParams.get('scenario');
  url.searchParams.delete('scenario');
  window.history.replaceState(null, '', url);
  return name;
}

/** `?textScale=XL` starts a scenario with Extra large text. */
export function getTextScaleParameter(): Settings['textScale'] {
  return new URLSearchParams(window.location.search).get('textScale') === 'XL' ? 'XL' : 'L';
}

/** `?fontScale=2` simulates a 200% system font, which a browser does not report. */
export function getFontScaleParameter(): number {
  return Number(new URLSearchParams(window.location.search).get('fontScale')) || 1;
}
