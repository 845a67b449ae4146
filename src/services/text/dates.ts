const FORMAT_OPTIONS = {
  long: { day: 'numeric', month: 'long' },
  longWithYear: { day: 'numeric', month: 'long', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
  utcTime: { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof FORMAT_OPTIONS;

// Constructing a formatter costs far more than using one.
const formatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

/** Formats a `Date` or an ISO timestamp in the phone's locale. */
export function formatDate(date: Date | string, style: DateStyle): string {
  formatters[style] ??= new Intl.DateTimeFormat(undefined, FORMAT_OPTIONS[style]);
  return formatters[style].format(new Date(date));
}

/** Like `formatDate`, and adds the year only when it differs from `currentYear`. */
export function formatRecentDate(
  date: Date | string,
  style: 'long' | 'short',
  currentYear: number,
): string {
  const isCurrentYear = new Date(date).getFullYear() === currentYear;
  return formatDate(date, isCurrentYear ? style : `${style}WithYear`);
}

/** Works in UTC, because `Date` and a cached formatter can disagree about the time zone. */
export function formatTimeOfDay(hour: number, minute: number): string {
  return formatDate(new Date(Date.UTC(2000, 0, 1, hour, minute)), 'utcTime');
}
