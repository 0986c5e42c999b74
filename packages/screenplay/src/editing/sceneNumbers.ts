import { toLetterLabel } from '../document/letterSequence';
import { collectHeadingIds, createSceneRecord, listScenes } from '../document/scenes';
import type { Scene, ScriptDocument } from '../document/scriptDocument';
import { deleteElement } from './deletion';
import { isEmptyElement } from './elementText';

/** Fixes the current numbers, 1 to n. */
export function lockSceneNumbers(document: ScriptDocument): ScriptDocument {
  if (document.script.sceneNumbersLocked) return document;
  const numbersBySceneId = new Map(listScenes(document).map(scene => [scene.id, scene.number]));
  return {
    ...document,
    script: { ...document.script, sceneNumbersLocked: true },
    scenes: setLockedNumbers(clearLockedNumbers(document.scenes), numbersBySceneId),
  };
}

/** Returns to numbering by heading order and removes the omitted headings. */
export function unlockSceneNumbers(document: ScriptDocument): ScriptDocument {
  let unlocked = {
    ...document,
    script: { ...document.script, sceneNumbersLocked: false },
    scenes: clearLockedNumbers(document.scenes),
  };
  for (const element of document.elements) {
    if (element.isOmitted) unlocked = deleteElement(unlocked, element.id).document;
  }
  return unlocked;
}

/**
 * Numbers each heading of a locked script that has no number or repeats an older one: A13, then
 * B13, before scene 13, and the next integer after the last scene. Records outlive their headings,
 * so no number is reused. A heading is numbered once it has text.
 */
export function assignLockedNumbers(document: ScriptDocument): ScriptDocument {
  if (!document.script.sceneNumbersLocked) return document;
  const usedNumbers = new Set(document.scenes.flatMap(scene => scene.lockedNumber ?? []));
  const ownerIds = mapNumbersToOwners(document);
  const assignedNumbers = new Map<string, string>();
  let pendingSceneIds: string[] = [];

  function numberPendingScenes(getCandidate: (index: number) => string): void {
    let candidateIndex = 0;
    for (const sceneId of pendingSceneIds) {
      while (usedNumbers.has(getCandidate(candidateIndex))) candidateIndex += 1;
      usedNumbers.add(getCandidate(candidateIndex));
      assignedNumbers.set(sceneId, getCandidate(candidateIndex));
    }
    pendingSceneIds = [];
  }

  for (const { id, number, heading } of listScenes(document)) {
    if (ownerIds.get(number) === id) {
      numberPendingScenes(index => toLetterLabel(index) + number);
    } else if (number !== '' || !isEmptyElement(heading)) {
      pendingSceneIds.push(id);
    }
  }
  const highestNumber = findHighestNumber(usedNumbers);
  numberPendingScenes(index => String(highestNumber + index + 1));

  if (assignedNumbers.size === 0) return document;
  return { ...document, scenes: setLockedNumbers(document.scenes, assignedNumbers) };
}

/** Stores `numbersBySceneId` in `scenes`, creating the records that do not exist yet. */
export function setLockedNumbers(
  scenes: readonly Scene[],
  numbersBySceneId: ReadonlyMap<string, string>,
): Scene[] {
  const records = new Map(scenes.map(scene => [scene.headingElementId, scene]));
  for (const [sceneId, lockedNumber] of numbersBySceneId) {
    records.set(sceneId, { ...(records.get(sceneId) ?? createSceneRecord(sceneId)), lockedNumber });
  }
  return [...records.values()];
}

/** Of the headings that share a number, the one with the oldest record owns it. */
function mapNumbersToOwners({ elements, scenes }: ScriptDocument): Map<string, string> {
  const headingIds = collectHeadingIds(elements);
  const ownerIds = new Map<string, string>();
  for (const { headingElementId, lockedNumber } of scenes) {
    if (!lockedNumber || ownerIds.has(lockedNumber) || !headingIds.has(headingElementId)) continue;
    ownerIds.set(lockedNumber, headingElementId);
  }
  return ownerIds;
}

/** Records that held only a number are dropped. */
function clearLockedNumbers(scenes: readonly Scene[]): Scene[] {
  return scenes
    .filter(scene => scene.notes !== '' || scene.photoIds.length > 0)
    .map(scene => ({ ...scene, lockedNumber: null }));
}

function findHighestNumber(numbers: Iterable<string>): number {
  let highestNumber = 0;
  for (const number of numbers) {
    // Nine digits keep the successors of any imported label exact integers.
    highestNumber = Math.max(highestNumber, Number(/\d{1,9}/.exec(number)?.[0] ?? 0));
  }
  return highestNumber;
}
