import { truncateToLength } from '../document/limits';

/** Characters that Android, iOS or Windows refuse in a file name. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|\p{Cc}\p{Cs}]/gu;
/** File systems allow 255 bytes, and a code point takes up to four. */
const MAX_STEM_LENGTH = 60;
const FALLBACK_STEM = 'Fanoos';

/** Splits `fileName` at its last dot. The extension is returned in lowercase. */
export function splitFileName(fileName: string): { stem: string; extension: string } {
  const dotIndex = fileName.lastIndexOf('.');
  if (dotIndex === -1) return { stem: fileName, extension: '' };
  return {
    stem: fileName.slice(0, dotIndex),
    extension: fileName.slice(dotIndex + 1).toLowerCase(),
  };
}

/** Returns a file name that is valid on every platform and keeps the letters of any script. */
export function getExportFileName(title: string, extension: string): string {
  const words = title.normalize('NFC').replace(RESERVED_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const stem = truncateToLength(words, MAX_STEM_LENGTH).replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || FALLBACK_STEM}.${extension}`;
}
