import {
  EMPTY_PRODUCTION_DATA,
  productionDataSchema,
  scriptDocumentSchema,
  type ScriptBundle,
} from '@fanoos/screenplay';
import type { z } from 'zod';

import type { ServiceContext } from '../services';
import type { StoredRecord } from '../storage/RecordStore';
import { UnreadableRecordError } from '../storage/storageErrors';
import { getProductionDataKey, getScriptKey } from './recordKeys';
import { readRecoveryCopy } from './recoveryCopies';

/** Resolves to null when no script has `scriptId`. A damaged record falls back to a good copy. */
export async function readScript(
  { records, files }: ServiceContext,
  scriptId: string,
): Promise<StoredRecord<ScriptBundle> | null> {
  async function readPart<Part extends keyof ScriptBundle>(
    part: Part,
    key: string,
    schema: z.ZodType<ScriptBundle[Part]>,
  ): Promise<StoredRecord<ScriptBundle[Part]> | null> {
    try {
      return await records.read(key, schema);
    } catch (error) {
      if (!(error instanceof UnreadableRecordError)) throw error;
      const recoveryCopy = await readRecoveryCopy(files, scriptId);
      if (!recoveryCopy) throw error;
      return { body: recoveryCopy[part], isFallback: true };
    }
  }

  const document = await readPart('document', getScriptKey(scriptId), scriptDocumentSchema);
  if (!document) return null;

  // The recovery copy is ahead of the record when storage refused the last save.
  const newerCopy = await readRecoveryCopy(
    files,
    scriptId,
    Date.parse(document.body.script.updatedAt),
  );
  if (newerCopy) return { body: newerCopy, isFallback: true };

  const production = await readPart(
    'productionData',
    getProductionDataKey(scriptId),
    productionDataSchema,
  );
  return {
    body: { document: document.body, productionData: production?.body ?? EMPTY_PRODUCTION_DATA },
    isFallback: document.isFallback || Boolean(production?.isFallback),
  };
}
