import type { ScriptDocument } from '@fanoos/screenplay';
import { z } from 'zod';

import type { PhotoFileService } from './photoFiles';

interface PhotoReference {
  scriptId: string;
  photoId: string;
}

const uuidSchema = z.uuid();

/** Ids can come from an imported file, so only UUIDs may become part of a path. */
function isUuid(id: string): boolean {
  return uuidSchema.safeParse(id).success;
}

function getDirectoryPath(scriptId: string): string {
  return `photos/${uuidSchema.parse(scriptId)}`;
}

function getPhotoPath({ scriptId, photoId }: PhotoReference): string {
  return `${getDirectoryPath(scriptId)}/${uuidSchema.parse(photoId)}`;
}

/** Resolves to null when the photo is not on this device. */
export async function getPhotoUri(
  files: PhotoFileService,
  photo: PhotoReference,
): Promise<string | null> {
  return isUuid(photo.scriptId) && isUuid(photo.photoId) ? files.getUri(getPhotoPath(photo)) : null;
}

export async function storePhoto(
  files: PhotoFileService,
  photo: PhotoReference,
  sourceUri: string,
): Promise<void> {
  await files.copyFile(sourceUri, getPhotoPath(photo));
}

export async function removePhoto(files: PhotoFileService, photo: PhotoReference): Promise<void> {
  await files.removeFile(getPhotoPath(photo));
}

export async function removeScriptPhotos(files: PhotoFileService, scriptId: string): Promise<void> {
  if (isUuid(scriptId)) await files.removeDirectory(getDirectoryPath(scriptId));
}

/** Gives `document` its own copy of each of its photos that `sourceScriptId` has on this device. */
export async function copyScriptPhotos(
  files: PhotoFileService,
  sourceScriptId: string,
  document: ScriptDocument,
): Promise<void> {
  for (const photoId of new Set(document.scenes.flatMap(scene => scene.photoIds))) {
    const sourceUri = await getPhotoUri(files, { scriptId: sourceScriptId, photoId });
    if (sourceUri) await storePhoto(files, { scriptId: document.script.id, photoId }, sourceUri);
  }
}
