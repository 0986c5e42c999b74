import {
  exceedsLength,
  MAX_ELEMENT_COUNT,
  MAX_ELEMENT_LENGTH,
  MAX_IMPORT_BYTES,
  MAX_TITLE_LENGTH,
  truncateToLength,
} from '../document/limits';
import { ImportError } from './importError';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Call this with a file's size before reading it. */
export function assertImportSize(byteCount: number): void {
  if (byteCount <= MAX_IMPORT_BYTES) return;
  const limit = MAX_IMPORT_BYTES / BYTES_PER_MEGABYTE;
  throw new ImportError('fileTooLarge', `file size ${byteCount} bytes exceeds ${limit} MB`, {
    limit,
  });
}

export function assertElementCount(elementCount: number): void {
  if (elementCount <= MAX_ELEMENT_COUNT) return;
  throw new ImportError('tooManyElements', `element count exceeds ${MAX_ELEMENT_COUNT}`, {
    limit: MAX_ELEMENT_COUNT,
  });
}

export function createElementLengthError(elementIndex: number): ImportError {
  return new ImportError(
    'elementTooLong',
    `element ${elementIndex + 1} exceeds ${MAX_ELEMENT_LENGTH} characters`,
    { limit: MAX_ELEMENT_LENGTH },
  );
}

export function assertElementLimits(elements: readonly { text: string }[]): void {
  assertElementCount(elements.length);
  const index = elements.findIndex(({ text }) => exceedsLength(text, MAX_ELEMENT_LENGTH));
  if (index !== -1) throw createElementLengthError(index);
}

export function truncateTitle(title: string): string {
  return truncateToLength(title, MAX_TITLE_LENGTH);
}
