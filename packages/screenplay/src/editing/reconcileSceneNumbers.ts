import type { ScriptElement } from '../document/element';
import { listScenes } from '../document/scenes';
import type { ScriptDocument } from '../document/scriptDocument';
import { stampRevision } from './revisions';
import { assignLockedNumbers, setLockedNumbers } from './sceneNumbers';

interface ReconcileOptions {
  createId: () => string;
  /** True for undo and redo, whose elements return exactly as they were recorded. */
  isUndoOrRedo?: boolean;
}

/**
 * Keeps locked scene numbers valid after any change of elements from `previousDocument`: a removed
 * scene stays as an omitted heading, one that returns replaces it, and a new one gets a number.
 *
 * An omitted heading has its own id and shares only the number, so the removed heading's data is
 * unattached and its id can return through paste, undo or restore.
 */
export function reconcileSceneNumbers(
  previousDocument: ScriptDocument,
  document: ScriptDocument,
  { createId, isUndoOrRedo = false }: ReconcileOptions,
): ScriptDocument {
  if (!document.script.sceneNumbersLocked) return document;
  if (hasSameHeadings(previousDocument.elements, document.elements)) return document;
  if (isUndoOrRedo || !previousDocument.script.sceneNumbersLocked)
    return assignLockedNumbers(document);
  const withOmissions = insertOmittedHeadings(previousDocument, document, createId);
  return assignLockedNumbers(removeSupersededOmissions(withOmissions));
}

/** The fast path for typing: every changed element is no heading, or a heading that keeps text. */
function hasSameHeadings(
  previousElements: readonly ScriptElement[],
  elements: readonly ScriptElement[],
): boolean {
  if (previousElements.length !== elements.length) return false;
  return elements.every((element, index) => {
    const previous = previousElements[index];
    if (previous === element) return true;
    if (previous?.id !== element.id || previous.type !== element.type) return false;
    if (element.type !== 'heading') return true;
    return previous.text !== '' && previous.isOmitted === element.isOmitted;
  });
}

/** Each omitted heading goes before the scene that followed it, so it never holds any text. */
function insertOmittedHeadings(
  previousDocument: ScriptDocument,
  document: ScriptDocument,
  createId: () => string,
): ScriptDocument {
  const sceneIdsByNumber = new Map(listScenes(document).map(scene => [scene.number, scene.id]));
  const omissionsByNextSceneId = new Map<string, ScriptElement[]>();
  const omittedNumbers = new Map<string, string>();
  let pendingOmissions: ScriptElement[] = [];

  for (const { number, heading } of listScenes(previousDocument)) {
    if (number === '') continue;
    const sceneId = sceneIdsByNumber.get(number);
    if (sceneId !== undefined) {
      omissionsByNextSceneId.set(sceneId, pendingOmissions);
      pendingOmissions = [];
      continue;
    }
    const { lang, revisionMark } = heading;
    const omission: ScriptElement = {
      id: createId(),
      type: 'heading',
      text: '',
      lang,
      revisionMark,
      isOmitted: true,
    };
    pendingOmissions.push(heading.isOmitted ? omission : stampRevision(omission, document.script));
    omittedNumbers.set(omission.id, number);
  }
  if (omittedNumbers.size === 0) return document;

  const elements = document.elements.flatMap(element => [
    ...(omissionsByNextSceneId.get(element.id) ?? []),
    element,
  ]);
  return {
    ...document,
    elements: [...elements, ...pendingOmissions],
    scenes: setLockedNumbers(document.scenes, omittedNumbers),
  };
}

function removeSupersededOmissions(document: ScriptDocument): ScriptDocument {
  const scenes = listScenes(document);
  const activeNumbers = new Set(
    scenes.filter(scene => !scene.heading.isOmitted).map(scene => scene.number),
  );
  const supersededIds = new Set(
    scenes
      .filter(scene => scene.heading.isOmitted && activeNumbers.has(scene.number))
      .map(scene => scene.id),
  );
  if (supersededIds.size === 0) return document;
  return { ...document, elements: document.elements.filter(({ id }) => !supersededIds.has(id)) };
}
