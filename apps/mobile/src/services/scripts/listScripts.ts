import type { ServiceContext } from '../services';
import { finishDeletion, listTombstones } from './deleteScript';
import { readScript } from './readScript';
import { getRecordId, SCRIPTS_KEY } from './recordKeys';
import { listRecoverableScriptIds, readRecoveryCopy } from './recoveryCopies';
import { scriptSummarySchema, type ScriptSummary } from './scriptSummary';
import { writeScript } from './writeScript';

export interface ScriptListing {
  summaries: ScriptSummary[];
  /** Scripts that were rebuilt from an older generation or a recovery copy. */
  restoredCount: number;
  /** Scripts that could not be listed or rebuilt. Their data is left untouched. */
  unreadableScriptIds: string[];
}

async function restoreScript(context: ServiceContext, scriptId: string): Promise<ScriptSummary> {
  const bundle =
    (await readScript(context, scriptId))?.body ??
    (await readRecoveryCopy(context.files, scriptId));
  if (!bundle) throw new Error(`script ${scriptId} has no readable recovery copy`);
  return writeScript(context, bundle);
}

/**
 * Finishes interrupted deletions, lists the scripts, and restores those whose record is missing
 * or has no summary. It reads the body of no healthy script.
 */
export async function listScripts(context: ServiceContext): Promise<ScriptListing> {
  const tombstones = await listTombstones(context);
  // A deletion that fails again keeps its tombstone, which hides the script until the next start.
  await Promise.allSettled(tombstones.map(tombstone => finishDeletion(context, tombstone)));

  const entries = await context.records.listSummaries(SCRIPTS_KEY, scriptSummarySchema);
  const summariesById = new Map(entries.map(({ key, summary }) => [getRecordId(key), summary]));
  const scriptIds = new Set([
    ...summariesById.keys(),
    ...(await listRecoverableScriptIds(context.files)),
  ]);
  for (const { scriptId } of tombstones) scriptIds.delete(scriptId);

  const listing: ScriptListing = { summaries: [], restoredCount: 0, unreadableScriptIds: [] };
  for (const scriptId of scriptIds) {
    const summary = summariesById.get(scriptId);
    try {
      listing.summaries.push(summary ?? (await restoreScript(context, scriptId)));
      if (!summary) listing.restoredCount += 1;
    } catch {
      listing.unreadableScriptIds.push(scriptId);
    }
  }
  return listing;
}
