import { i18n } from '../../i18n/i18n';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
/** An address of this length fits one line of a small phone with large text. */
const MAX_UNBROKEN_LENGTH = 20;
/** The "@", and each dot but the last. */
const SEPARATOR_PATTERN = /@|\.(?=.*\.)/g;

/** Returns the message for an address of the wrong shape, or null. The server checks the rest. */
export function validateEmail(email: string): string | null {
  return EMAIL_PATTERN.test(email) ? null : i18n.t('account:errors.invalidEmail');
}

/** For display. Zero-width spaces let a long address wrap between its parts, not inside one. */
export function formatEmail(email: string): string {
  return email.length > MAX_UNBROKEN_LENGTH ? email.replace(SEPARATOR_PATTERN, '\u200B$&') : email;
}
