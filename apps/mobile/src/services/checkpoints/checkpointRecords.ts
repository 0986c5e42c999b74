import { elementsSchema, timestampSchema, type ScriptElement } from '@fanoos/screenplay';
import { z } from 'zod';

import { getRecordId, getScriptDataKey } from '../scripts/recordKeys';
import type { RecordStore } from '../storage/RecordStore';
import { UnreadableRecordError } from '../storage/storageErrors';

export const MAX_CHECKPOINT_COUNT = 50;

const checkpointSummarySchema = z.object({
  name: z.string(),
  createdAt: timestampSchema,
  pageCount: z.int(),
  /** True for the checkpoint that a restore makes of the draft it replaces. */
  isAutomatic: z.boolean(),
});

export type CheckpointSummary = z.infer<typeof checkpointSummarySchema>;

interface CheckpointReference {
  scriptId: string;
  /** A sequence number, so that the order does not depend on the device's clock. */
  id: number;
}

export interface Checkpoint extends CheckpointReference {
  /** Null when it is damaged. The elements may still be readable. */
  summary: CheckpointSummary | null;
}

function getCheckpointsKey(scriptId: string): string {
  return `${getScriptDataKey(scriptId)}/checkpoint`;
}

function getCheckpointKey({ scriptId, id }: CheckpointReference): string {
  return `${getCheckpointsKey(scriptId)}/${id}`;
}

/** Newest first. Reads no checkpoint's elements. */
export async function listCheckpoints(
  records: RecordStore,
  scriptId: string,
): Promise<Checkpoint[]> {
  const entries = await records.listSummaries(getCheckpointsKey(scriptId), checkpointSummarySchema);
  return entries
    .map(({ key, summary }) => ({ scriptId, id: Number(getRecordId(key)), summary }))
    .sort((first, second) => second.id - first.id);
}

export async function readCheckpointElements(
  records: RecordStore,
  checkpoint: CheckpointReference,
): Promise<ScriptElement[]> {
  const key = getCheckpointKey(checkpoint);
  const record = await records.read(key, elementsSchema);
  if (!record) throw new UnreadableRecordError(key);
  return record.body;
}

export function writeCheckpoint(
  records: RecordStore,
  checkpoint: Checkpoint,
  elements: readonly ScriptElement[],
): Promise<void> {
  return records.write(getCheckpointKey(checkpoint), elements, checkpoint.summary);
}

export function removeCheckpoint(
  records: RecordStore,
  checkpoint: CheckpointReference,
): Promise<void> {
  return records.remove(getCheckpointKey(checkpoint));
}

/** Removes the oldest checkpoints beyond `MAX_CHECKPOINT_COUNT`. */
export async function evictCheckpoints(records: RecordStore, scriptId: string): Promise<void> {
  const checkpoints = await listCheckpoints(records, scriptId);
  for (const checkpoint of checkpoints.slice(MAX_CHECKPOINT_COUNT)) {
    await removeCheckpoint(records, checkpoint);
  }
}
