export const SCRIPTS_KEY = 'script';
export const TOMBSTONES_KEY = 'tombstone';

export function getScriptKey(scriptId: string): string {
  return `${SCRIPTS_KEY}/${scriptId}`;
}

/** The parent of every other record that belongs to a script and is deleted with it. */
export function getScriptDataKey(scriptId: string): string {
  return `script-data/${scriptId}`;
}

export function getProductionDataKey(scriptId: string): string {
  return `${getScriptDataKey(scriptId)}/production`;
}

export function getTombstoneKey(scriptId: string): string {
  return `${TOMBSTONES_KEY}/${scriptId}`;
}

/** Returns the last segment of a record key. */
export function getRecordId(recordKey: string): string {
  return recordKey.slice(recordKey.lastIndexOf('/') + 1);
}
