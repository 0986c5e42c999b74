import type { ImportOptions } from '../formats/importResult';
import { createIdSequence } from './builders';

const createImportId = createIdSequence(7);

export function buildImportOptions(fileName: string): ImportOptions {
  return { fileName, createId: createImportId, importedAt: new Date('2027-01-08T12:00:00Z') };
}
