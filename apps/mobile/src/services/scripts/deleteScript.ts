import { z } from 'zod';

import { removeScriptPhotos } from '../photos/scriptPhotos';
import type { ServiceContext } from '../services';
import { getScriptDataKey, getScriptKey, getTombstoneKey, TOMBSTONES_KEY } from './recordKeys';
import { removeRecoveryCopies } from './recoveryCopies';

const tombstoneSchema = z.object({ scriptId: z.string(), openInviteIds: z.array(z.string()) });

/** Marks a script as deleted until its data is removed and its invites are closed. */
type Tombstone = z.infer<typeof tombstoneSchema>;

export function writeTombstone({ records }: ServiceContext, tombstone: Tombstone): Promise<void> {
  return records.writeSummary(getTombstoneKey(tombstone.scriptId), tombstone);
}

export function removeTombstone({ records }: ServiceContext, scriptId: string): Promise<void> {
  return records.remove(getTombstoneKey(scriptId));
}

export async function listTombstones({ records }: ServiceContext): Promise<Tombstone[]> {
  const entries = await records.listSummaries(TOMBSTONES_KEY, tombstoneSchema);
  return entries.flatMap(entry => entry.summary ?? []);
}

/** Recovery copies go first, so that an interrupted removal never restores the script. */
export async function removeScriptData(context: ServiceContext, scriptId: string): Promise<void> {
  await removeRecoveryCopies(context.files, scriptId);
  await context.records.remove(getScriptKey(scriptId));
  await context.records.remove(getScriptDataKey(scriptId));
  await removeScriptPhotos(context.photoFiles, scriptId);
}

/** The tombstone stays for as long as it lists open invites. */
export async function finishDeletion(context: ServiceContext, tombstone: Tombstone): Promise<void> {
  await removeScriptData(context, tombstone.scriptId);
  if (tombstone.openInviteIds.length === 0) await removeTombstone(context, tombstone.scriptId);
}

export async function deleteStoredScript(
  context: ServiceContext,
  tombstone: Tombstone,
): Promise<void> {
  try {
    await writeTombstone(context, tombstone);
  } catch {
    // Full storage refuses the tombstone, and deleting a script is how a user frees space.
    await removeScriptData(context, tombstone.scriptId);
    if (tombstone.openInviteIds.length > 0) await writeTombstone(context, tombstone);
  }
  // The tombstone has committed the deletion. Start-up repeats a removal that fails now.
  await Promise.allSettled([finishDeletion(context, tombstone)]);
}
