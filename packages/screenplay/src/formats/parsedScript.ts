import type { ElementType, EmphasisRange, ScriptElement } from '../document/element';
import type { PageLayout } from '../document/pageLayout';
import type { Script, TitlePage } from '../document/script';
import { normalizeEmphasisRanges } from '../editing/emphasisRanges';
import type { ImportWarning } from './importResult';

export interface StyledText {
  text: string;
  emphasisRanges: readonly EmphasisRange[];
}

/** An element whose `id` and `lang` are placeholders until `buildImportResult` assigns them. */
export type ParsedParagraph = ScriptElement;

export interface ParsedNote {
  /** The index of any paragraph of the scene that the note belongs to. */
  paragraphIndex: number;
  text: string;
}

/** What a parser reads from a file, before ids, languages and number locks are assigned. */
export interface ParsedScript {
  paragraphs: ParsedParagraph[];
  /** By the paragraph index of the heading. */
  sceneNumbers: Map<number, string>;
  notes: ParsedNote[];
  titlePage: TitlePage;
  pageLayout?: Partial<PageLayout>;
  revisionState?: Pick<Script, 'revisions' | 'currentRevision'>;
  warnings: ImportWarning[];
}

/** Trims the text, except for the indentation of an action, and fits the emphasis to it. */
export function createParagraph(type: ElementType, source: StyledText): ParsedParagraph {
  const text = type === 'action' ? source.text.trimEnd() : source.text.trim();
  const paragraph: ParsedParagraph = { id: '', type, text, lang: 'en', revisionMark: null };
  if (source.emphasisRanges.length === 0) return paragraph;
  const shift = source.text.trimEnd().length - text.length;
  const emphasisRanges = normalizeEmphasisRanges(
    source.emphasisRanges.map(({ style, start, end }) => ({
      style,
      start: Math.max(0, start - shift),
      end: Math.min(text.length, end - shift),
    })),
  );
  if (emphasisRanges.length > 0) paragraph.emphasisRanges = emphasisRanges;
  return paragraph;
}
