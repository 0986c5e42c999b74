import { getApiErrorCode, type ApiErrorCode } from '@fanoos/api-types';
import type { ParseKeys } from 'i18next';

const KEY_BY_CODE: Partial<Record<ApiErrorCode, ParseKeys>> = {
  invalid_email: 'errors.invalidEmail',
  invalid_code: 'errors.invalidCode',
  rate_limited: 'errors.rateLimited',
  too_many_notes: 'errors.tooManyNotes',
  unreachable: 'errors.unreachable',
};

export function getErrorMessageKey(error: unknown): ParseKeys {
  return KEY_BY_CODE[getApiErrorCode(error) ?? 'internal_error'] ?? 'errors.server';
}
