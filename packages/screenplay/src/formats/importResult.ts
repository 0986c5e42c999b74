import type { ScriptDocument } from '../document/scriptDocument';
import type { CodeCount } from './codeCounts';

export interface ImportOptions {
  fileName: string;
  createId: () => string;
  importedAt: Date;
}

/** Names content of the file that the script does not keep. */
type ImportWarningCode =
  /** Fountain sections and Final Draft beats. */
  | 'outline'
  /** Fountain text that is commented out. */
  | 'commentedText'
  /** Notes of a script that has no scene to hold them. */
  | 'notes'
  /** Further title pages and unknown title page fields. */
  | 'titlePageText'
  | 'headerText'
  /** Strikeout and other styles besides bold, italic and underline. */
  | 'textStyles'
  | 'tags'
  | 'lockedPages'
  | 'images'
  | 'alternateDialogue'
  /** A paper size other than Letter and A4. */
  | 'paperSize';

export type ImportWarning = CodeCount<ImportWarningCode>;

export interface ImportResult {
  document: ScriptDocument;
  warnings: ImportWarning[];
  /** The file numbers its scenes from 1 in order, and the script does not lock those numbers. */
  hasSequentialSceneNumbers: boolean;
}
