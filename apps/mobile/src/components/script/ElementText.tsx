import { getDisplayText, type ScriptElement } from '@fanoos/screenplay';
import type { ReactElement } from 'react';

import { getElementTextAlign } from './scriptGeometry';
import { ScriptText } from './ScriptText';
import type { TextHighlight } from './textRuns';

interface ElementTextProps {
  element: ScriptElement;
  scale?: number;
  highlights?: readonly TextHighlight[];
}

/** An element's text as it is displayed: with its capitals, emphasis and alignment. */
export function ElementText({ element, scale, highlights }: ElementTextProps): ReactElement {
  return (
    <ScriptText
      // An empty Text has no height.
      text={getDisplayText(element) || ' '}
      lang={element.lang}
      isBold={element.type === 'heading'}
      scale={scale}
      color={element.isOmitted ? 'secondaryText' : 'primaryText'}
      textAlign={getElementTextAlign(element)}
      emphasisRanges={element.emphasisRanges}
      highlights={highlights}
    />
  );
}
