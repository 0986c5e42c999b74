import { ImportError, parseLantern, serializeLantern, type ScriptBundle } from '@fanoos/screenplay';

import type { FileService } from '../files';

// Android deletes the whole storage database when it fails to open it, so each script also has a
// copy at recovery/<scriptId>.<sequence>.<updatedAt>.lantern in the document directory.
const RECOVERY_DIRECTORY = 'recovery';
const FILE_NAME_PATTERN = /^(.+)\.(\d+)\.(-?\d+)\.lantern$/;

interface RecoveryFile {
  path: string;
  scriptId: string;
  sequence: number;
  /** The script's `updatedAt`, in milliseconds since the epoch. */
  updatedAt: number;
}

/** Newest first. */
async function listRecoveryFiles(files: FileService): Promise<RecoveryFile[]> {
  const recoveryFiles: RecoveryFile[] = [];
  for (const name of await files.listDirectory(RECOVERY_DIRECTORY)) {
    const [, scriptId, sequence, updatedAt] = FILE_NAME_PATTERN.exec(name) ?? [];
    if (scriptId === undefined) continue;
    const path = `${RECOVERY_DIRECTORY}/${name}`;
    recoveryFiles.push({
      path,
      scriptId,
      sequence: Number(sequence),
      updatedAt: Number(updatedAt),
    });
  }
  return recoveryFiles.sort((first, second) => second.sequence - first.sequence);
}

async function listScriptFiles(files: FileService, scriptId: string): Promise<RecoveryFile[]> {
  return (await listRecoveryFiles(files)).filter(file => file.scriptId === scriptId);
}

export async function listRecoverableScriptIds(files: FileService): Promise<string[]> {
  return [...new Set((await listRecoveryFiles(files)).map(file => file.scriptId))];
}

/** A file write is not atomic, so the old copy is removed only after the new one is whole. */
export async function writeRecoveryCopy(files: FileService, bundle: ScriptBundle): Promise<void> {
  const { id: scriptId, updatedAt } = bundle.document.script;
  const oldFiles = await listScriptFiles(files, scriptId);
  const sequence = (oldFiles[0]?.sequence ?? 0) + 1;
  const path = `${RECOVERY_DIRECTORY}/${scriptId}.${sequence}.${Date.parse(updatedAt)}.lantern`;
  await files.writeText(path, serializeLantern(bundle));
  for (const file of oldFiles) await files.removeFile(file.path);
}

/** Returns the newest readable copy that was edited after `editedAfter`, or null. */
export async function readRecoveryCopy(
  files: FileService,
  scriptId: string,
  editedAfter = -Infinity,
): Promise<ScriptBundle | null> {
  for (const file of await listScriptFiles(files, scriptId)) {
    if (file.updatedAt <= editedAfter) break;
    try {
      return parseLantern(await files.readText(file.path));
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
    }
  }
  return null;
}

export async function removeRecoveryCopies(files: FileService, scriptId: string): Promise<void> {
  for (const file of await listScriptFiles(files, scriptId)) await files.removeFile(file.path);
}
