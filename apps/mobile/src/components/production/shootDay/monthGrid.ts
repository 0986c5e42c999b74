import type { Language } from '@fanoos/screenplay';

const DAYS_PER_WEEK = 7;
/** Enough for any month, so that the calendar keeps its height. */
const WEEK_COUNT = 6;

/** As in `Date.getDay`: 0 is Sunday. */
const FIRST_WEEKDAYS: Record<Language, number> = {
  en: 0,
  ar: 6,
  ru: 1,
  es: 1,
  fr: 1,
  hi: 0,
  'pt-BR': 0,
};

/** Returns the first day of the month `monthCount` months after that of `date`. */
export function addMonths(date: Date, monthCount: number): Date {
  return new Date(date.getFullYear(), date.getMonth() + monthCount, 1);
}

/** Returns six weeks that hold the month of `month`, with the days around it. */
export function listMonthWeeks(month: Date, language: Language): Date[][] {
  const firstWeekday = addMonths(month, 0).getDay();
  const leadingDayCount = (firstWeekday - FIRST_WEEKDAYS[language] + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const dayOfMonth = weekIndex * DAYS_PER_WEEK + dayIndex + 1 - leadingDayCount;
      return new Date(month.getFullYear(), month.getMonth(), dayOfMonth);
    }),
  );
}
