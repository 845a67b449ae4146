/** Formats `wallTimeMs` as `YYYY-MM-DD` in the device's time zone. */
export function toLocalDate(wallTimeMs: number): string {
  const date = new Date(wallTimeMs);
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

/** Returns noon on `localDate` in the device's time zone; noon exists on every daylight-saving day. */
export function parseLocalDate(localDate: string): Date {
  const [year = 0, month = 1, day = 1] = localDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function addDays(localDate: string, dayCount: number): string {
  const date = parseLocalDate(localDate);
  date.setDate(date.getDate() + dayCount);
  return toLocalDate(date.getTime());
}
