import type { ProductionData, ShootDay } from './productionData';

const MAX_IDLE_MS = 6 * 60 * 60 * 1000;

/** Returns the stored day of `date`, or a new one numbered after the latest day before it. */
export function getShootDay(data: Pick<ProductionData, 'shootDays'>, date: string): ShootDay {
  const storedDay = data.shootDays.find(day => day.date === date);
  if (storedDay) return storedDay;
  const earlierNumbers = data.shootDays.filter(day => day.date < date).map(day => day.dayNumber);
  return { date, dayNumber: Math.max(0, ...earlierNumbers) + 1, editorNotes: '' };
}

export function saveShootDay(data: ProductionData, shootDay: ShootDay): ProductionData {
  return {
    ...data,
    shootDays: [...data.shootDays.filter(day => day.date !== shootDay.date), shootDay],
  };
}

/** Lists each date that has a shot, a take or notes to the editor, earliest first. */
export function listShootDates({ shootDays, shots, takes }: ProductionData): string[] {
  const daysWithNotes = shootDays.filter(day => day.editorNotes.trim() !== '');
  const dates = new Set(daysWithNotes.map(day => day.date));
  for (const shot of shots) dates.add(shot.shootDate);
  for (const take of takes) dates.add(take.shootDate);
  return [...dates].sort();
}

/** The chosen day holds past midnight, and needs confirming again after six idle hours. */
export function needsShootDayConfirmation(lastActivityAt: Date, now: Date): boolean {
  return now.getTime() - lastActivityAt.getTime() >= MAX_IDLE_MS;
}
