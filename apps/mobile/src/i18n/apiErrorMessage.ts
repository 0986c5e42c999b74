import { getApiErrorCode, type ApiErrorCode } from '@fanoos/api-types';
import type { ParseKeys } from 'i18next';

import { i18n } from './i18n';

const KEY_BY_CODE: Partial<Record<ApiErrorCode, ParseKeys<'account'>>> = {
  invalid_code: 'errors.invalidCode',
  invalid_email: 'errors.invalidEmail',
  payload_too_large: 'errors.tooLarge',
  rate_limited: 'errors.rateLimited',
  review_ended: 'errors.reviewEnded',
  unreachable: 'errors.unreachable',
};

export function getApiErrorMessage(error: unknown): string {
  const key = KEY_BY_CODE[getApiErrorCode(error) ?? 'internal_error'] ?? 'errors.server';
  return i18n.t(key, { ns: 'account' });
}
