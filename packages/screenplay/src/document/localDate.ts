/** Returns the calendar date of `date` in the device's time zone, as YYYY-MM-DD. */
export function toLocalIsoDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(field => String(field).padStart(2, '0'))
    .join('-');
}
