import type { ScriptElement } from '../document/element';
import {
  REVISION_COLORS,
  type Revision,
  type RevisionColor,
  type Script,
} from '../document/script';
import type { ScriptDocument } from '../document/scriptDocument';

/** White is the unrevised draft, so every round of revisions starts with blue. */
const FIRST_REVISION_COLOR = 'blue';

export function getCurrentRevision(script: Script): Revision | undefined {
  return script.revisions.find(revision => revision.id === script.currentRevision);
}

export function getNextRevisionColor(script: Script): RevisionColor {
  const lastColor = script.revisions.at(-1)?.color ?? 'white';
  return REVISION_COLORS[REVISION_COLORS.indexOf(lastColor) + 1] ?? FIRST_REVISION_COLOR;
}

/** Starts `revision`, which ends any revision in progress. */
export function markRevision(document: ScriptDocument, revision: Revision): ScriptDocument {
  const revisions = [...document.script.revisions, revision];
  return { ...document, script: { ...document.script, revisions, currentRevision: revision.id } };
}

export function endRevision(document: ScriptDocument): ScriptDocument {
  return { ...document, script: { ...document.script, currentRevision: null } };
}

export function hasRevisionStar(element: ScriptElement, script: Script): boolean {
  return script.currentRevision !== null && element.revisionMark === script.currentRevision;
}

export function stampRevision(element: ScriptElement, script: Script): ScriptElement {
  if (script.currentRevision === null || hasRevisionStar(element, script)) return element;
  return { ...element, revisionMark: script.currentRevision };
}
