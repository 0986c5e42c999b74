export class UnreadableRecordError extends Error {
  constructor(key: string) {
    super(`record "${key}" has no readable generation`);
  }
}

export class NewerFormatError extends Error {
  constructor(formatVersion: number, supportedVersion: number) {
    super(`formatVersion ${formatVersion} is newer than the supported version ${supportedVersion}`);
  }
}

export type StorageFailure = 'unreadable' | 'newerFormat' | 'unavailable';

export function classifyStorageError(error: unknown): StorageFailure {
  if (error instanceof UnreadableRecordError) return 'unreadable';
  if (error instanceof NewerFormatError) return 'newerFormat';
  return 'unavailable';
}
