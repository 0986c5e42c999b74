import { i18n } from '../../i18n/i18n';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** An address copied from right-to-left text can carry invisible direction marks. */
export function normalizeEmail(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

/** Returns the message for an address of the wrong shape, or null. The server checks the rest. */
export function validateEmail(email: string): string | null {
  return EMAIL_PATTERN.test(email) ? null : i18n.t('account:errors.invalidEmail');
}
