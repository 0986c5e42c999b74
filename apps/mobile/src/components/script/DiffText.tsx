import type { Colors } from '@fanoos/design-tokens';
import type { DiffSegment, Language } from '@fanoos/screenplay';
import type { ReactElement } from 'react';

import { useTheme } from '../../theme/theme';
import { ScriptText } from './ScriptText';
import type { TextHighlight } from './textRuns';

const SEPARATOR: DiffSegment = { kind: 'unchanged', text: ' ' };

interface DiffTextProps {
  segments: readonly DiffSegment[];
  lang: Language;
  scale?: number;
}

/** A removed word would otherwise run into its replacement, and in Arabic their letters would join. */
function separateReplacements(segments: readonly DiffSegment[]): DiffSegment[] {
  return segments.flatMap((segment, index) => {
    const touchesAddition = segments[index + 1]?.kind === 'added' && /\S$/.test(segment.text);
    return segment.kind === 'removed' && touchesAddition ? [segment, SEPARATOR] : [segment];
  });
}

function listHighlights(segments: readonly DiffSegment[], colors: Colors): TextHighlight[] {
  const appearances = {
    removed: { backgroundColor: colors.errorTint, color: colors.errorText, isStruckOut: true },
    added: {
      backgroundColor: colors.successTint,
      color: colors.successText,
      underlineColor: colors.successText,
    },
  };
  const highlights: TextHighlight[] = [];
  let offset = 0;
  for (const { kind, text } of segments) {
    // The spaces around a word stay unmarked, unless they are the whole change.
    const markedText = text.trim() || text;
    const start = offset + text.indexOf(markedText);
    const end = start + markedText.length;
    if (kind !== 'unchanged') highlights.push({ start, end, ...appearances[kind] });
    offset += text.length;
  }
  return highlights;
}

/** Script text with its removed words struck out and its added words underlined. */
export function DiffText({ segments, lang, scale }: DiffTextProps): ReactElement {
  const { colors } = useTheme();
  const shownSegments = separateReplacements(segments);
  const text = shownSegments.map(segment => segment.text).join('');
  return (
    <ScriptText
      text={text}
      lang={lang}
      scale={scale}
      highlights={listHighlights(shownSegments, colors)}
    />
  );
}
