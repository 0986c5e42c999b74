const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Every language uses ASCII digits, as scene and page numbers do. */
function getLocale(language: string): string {
  return `${language}-u-nu-latn`;
}

export function formatDate(timestamp: string, language: string): string {
  return new Date(timestamp).toLocaleDateString(getLocale(language), {
    day: 'numeric',
    month: 'long',
  });
}

/** Returns a phrase such as "12 minutes ago" or "in 27 days". */
export function formatRelativeTime(timestamp: string, language: string, now = Date.now()): string {
  const formatter = new Intl.RelativeTimeFormat(getLocale(language), { numeric: 'auto' });
  const offset = Date.parse(timestamp) - now;
  const distance = Math.abs(offset);
  if (distance >= DAY_MS) return formatter.format(Math.round(offset / DAY_MS), 'day');
  if (distance >= HOUR_MS) return formatter.format(Math.round(offset / HOUR_MS), 'hour');
  if (distance >= MINUTE_MS) return formatter.format(Math.round(offset / MINUTE_MS), 'minute');
  return formatter.format(0, 'second');
}
