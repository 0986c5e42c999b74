import {
  countCodePoints,
  exceedsLength,
  MAX_TITLE_LENGTH,
  truncateToLength,
} from '@fanoos/screenplay';

import { i18n } from '../../i18n/i18n';

/** Returns the message for an invalid trimmed title, or null. */
export function validateTitle(title: string): string | null {
  if (title === '') return i18n.t('library:titleField.required');
  if (!exceedsLength(title, MAX_TITLE_LENGTH)) return null;
  return i18n.t('library:titleField.tooLong', { maximum: MAX_TITLE_LENGTH });
}

export function getCopyTitle(title: string): string {
  const suffixLength = countCodePoints(i18n.t('library:copyTitle', { title: '' }));
  const shortenedTitle = truncateToLength(title, MAX_TITLE_LENGTH - suffixLength);
  return i18n.t('library:copyTitle', { title: shortenedTitle });
}
