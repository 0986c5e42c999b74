import type { ScriptDocument } from '../document/scriptDocument';
import { inferParagraphLanguage } from '../languages/paragraphLanguage';
import type { CodeCount } from './codeCounts';

/** Names content of the script that the exported file does not hold. */
type ExportLossCode =
  | 'sceneNotes'
  | 'photos'
  /** Elements set to a language that their text does not show. */
  | 'elementLanguages'
  | 'revisions'
  /** Imported paragraph styles, indents and alignment. */
  | 'layout'
  /** Elements whose line breaks, brackets or control characters had to change. */
  | 'adjustedText'
  /** Dialogue with no character name above it, which other readers take for action. */
  | 'dialogueWithoutCue';

export type ExportLoss = CodeCount<ExportLossCode>;

export interface ExportResult {
  content: string;
  losses: ExportLoss[];
}

/** Counts the content that only a .lantern file holds. */
export function countLanternOnlyContent({
  script,
  elements,
  scenes,
}: ScriptDocument): ExportLoss[] {
  const relabelledElements = elements.filter(
    element => element.text !== '' && element.lang !== inferParagraphLanguage(element, script),
  );
  return [
    { code: 'sceneNotes', count: scenes.filter(scene => scene.notes.trim() !== '').length },
    { code: 'photos', count: scenes.flatMap(scene => scene.photoIds).length },
    { code: 'elementLanguages', count: relabelledElements.length },
  ];
}
