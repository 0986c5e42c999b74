import { getDirection, isolateText, type Language } from '@fanoos/screenplay';
import type { ReactElement } from 'react';

export function NoteQuote({ text, language }: { text: string; language: Language }): ReactElement {
  const direction = getDirection(language);
  return (
    <blockquote className="note-quote" dir={direction}>
      <p className="script-text" lang={language}>
        {isolateText(text, direction)}
      </p>
    </blockquote>
  );
}
