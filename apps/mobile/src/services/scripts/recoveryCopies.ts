import { ImportError, parseLantern, serializeLantern, type ScriptBundle } from '@fanoos/screenplay';

import type { FileService } from '../files';

// Android deletes the whole storage database when it fails to open it, so each script also has a
// copy at recovery/<scriptId>.<sequence>.lantern in the document directory.
const RECOVERY_DIRECTORY = 'recovery';
const FILE_NAME_PATTERN = /^(.+)\.(\d+)\.lantern$/;

interface RecoveryFile {
  path: string;
  scriptId: string;
  sequence: number;
}

/** Newest first. */
async function listRecoveryFiles(files: FileService): Promise<RecoveryFile[]> {
  const recoveryFiles: RecoveryFile[] = [];
  for (const name of await files.listDirectory(RECOVERY_DIRECTORY)) {
    const [, scriptId, sequence] = FILE_NAME_PATTERN.exec(name) ?? [];
    if (scriptId === undefined) continue;
    const path = `${RECOVERY_DIRECTORY}/${name}`;
    recoveryFiles.push({ path, scriptId, sequence: Number(sequence) });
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
  const scriptId = bundle.document.script.id;
  const oldFiles = await listScriptFiles(files, scriptId);
  const sequence = (oldFiles[0]?.sequence ?? 0) + 1;
  const path = `${RECOVERY_DIRECTORY}/${scriptId}.${sequence}.lantern`;
  await files.writeText(path, serializeLantern(bundle));
  for (const file of oldFiles) await files.removeFile(file.path);
}

/** Returns the newest readable copy, or null when there is none. */
export async function readRecoveryCopy(
  files: FileService,
  scriptId: string,
): Promise<ScriptBundle | null> {
  for (const file of await listScriptFiles(files, scriptId)) {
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
