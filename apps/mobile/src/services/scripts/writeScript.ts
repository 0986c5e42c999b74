import { paginateScript, type ScriptBundle } from '@fanoos/screenplay';

import { copyScriptPhotos } from '../photos/scriptPhotos';
import type { ServiceContext } from '../services';
import { removeScriptData, removeTombstone, writeTombstone } from './deleteScript';
import { getProductionDataKey, getScriptKey } from './recordKeys';
import { writeRecoveryCopy } from './recoveryCopies';
import { summarizeScript, type ScriptSummary } from './scriptSummary';

/** The document is written last, because its record is what makes the script exist. */
export async function writeScript(
  { records }: ServiceContext,
  { document, productionData }: ScriptBundle,
): Promise<ScriptSummary> {
  const summary = summarizeScript(document, paginateScript(document).pages.length);
  await records.write(getProductionDataKey(summary.id), productionData);
  await records.write(getScriptKey(summary.id), document, summary);
  return summary;
}

/**
 * Stores a script under an unused id, whole or not at all: a tombstone stands until the last
 * write, so start-up removes whatever a kill left behind. Photos are copied from `sourceScriptId`.
 */
export async function writeNewScript(
  context: ServiceContext,
  bundle: ScriptBundle,
  sourceScriptId: string | null = null,
): Promise<ScriptSummary> {
  const scriptId = bundle.document.script.id;
  await writeTombstone(context, { scriptId, openInviteIds: [] });
  try {
    if (sourceScriptId) await copyScriptPhotos(context.photoFiles, sourceScriptId, bundle.document);
    const summary = await writeScript(context, bundle);
    await writeRecoveryCopy(context.files, bundle);
    await removeTombstone(context, scriptId);
    return summary;
  } catch (error) {
    await removeScriptData(context, scriptId);
    await removeTombstone(context, scriptId);
    throw error;
  }
}
