import {
  getDirection,
  languageSchema,
  type ShootDay,
  type Shot,
  type Take,
} from '@fanoos/screenplay';

import { formatDate, parseIsoDate } from './dates';
import { i18n } from './i18n';

export function joinDetails(details: readonly (string | false | null | undefined)[]): string {
  const shownDetails = details.filter(Boolean);
  if (getDirection(languageSchema.parse(i18n.language)) === 'ltr') return shownDetails.join(' · ');
  // The mark keeps the details in right-to-left order, and the isolate keeps "50 mm" in its own.
  return shownDetails.map(detail => `\u200F\u2068${detail}\u2069`).join(' · ');
}

export function describeCamera({ camera }: Shot): string {
  return camera && i18n.t('production:shots.cameraName', { camera });
}

/** Names the camera and the lens of a shot. Empty when it has neither. */
export function describeSetup(shot: Shot): string {
  return joinDetails([describeCamera(shot), shot.lens]);
}

export function formatDayAndMonth(isoDate: string): string {
  return formatDate(parseIsoDate(isoDate), { day: 'numeric', month: 'short' });
}

export function formatFullDate(isoDate: string): string {
  return formatDate(parseIsoDate(isoDate), { day: 'numeric', month: 'long', year: 'numeric' });
}

export function describeShootDay({ date, dayNumber }: ShootDay): string {
  return joinDetails([
    i18n.t('production:day.name', { number: dayNumber }),
    formatDayAndMonth(date),
  ]);
}

/** Isolated, so that in precedes out under a right-to-left interface. Null without timecode. */
export function formatTimecodeRange({ tcIn, tcOut }: Take): string | null {
  return tcIn || tcOut ? `\u2066${tcIn ?? '…'} – ${tcOut ?? '…'}\u2069` : null;
}
