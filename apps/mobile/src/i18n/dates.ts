import { toLocalIsoDate } from '@fanoos/screenplay';

import { i18n } from './i18n';

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const DAY_MS = 86_400_000;

/** Constructing a formatter costs far more than using it. */
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formats in the interface language, with the Gregorian calendar and ASCII digits. */
export function formatDate(date: Date, options: Intl.DateTimeFormatOptions): string {
  const locale = `${i18n.language}-u-ca-gregory-nu-latn`;
  const cacheKey = JSON.stringify([locale, date.getTimezoneOffset(), options]);
  const formatter = formatters.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  formatters.set(cacheKey, formatter);
  return formatter.format(date);
}

/** Formats as day and month, with the year when it differs from that of `now`. */
export function formatShortDate(date: Date, now: Date): string {
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return formatDate(date, { day: 'numeric', month: 'short', year });
}

/** Returns local midnight of a YYYY-MM-DD date. */
export function parseIsoDate(isoDate: string): Date {
  return new Date(`${isoDate}T00:00:00`);
}

export function formatRelativeTime(date: Date, now: Date): string {
  const minuteCount = Math.floor((now.getTime() - date.getTime()) / MINUTE_MS);
  if (minuteCount < 1) return i18n.t('time.justNow');
  if (minuteCount < MINUTES_PER_HOUR) return i18n.t('time.minutesAgo', { count: minuteCount });
  const dayCount = (Date.parse(toLocalIsoDate(now)) - Date.parse(toLocalIsoDate(date))) / DAY_MS;
  if (dayCount === 0) {
    return i18n.t('time.hoursAgo', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
  }
  return dayCount === 1 ? i18n.t('time.yesterday') : formatShortDate(date, now);
}
