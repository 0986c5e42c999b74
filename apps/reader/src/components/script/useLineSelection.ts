import { useMemo, useState } from 'react';

import type { Line } from './layoutSnapshot';
import { findLineForKey, focusLine } from './lineFocus';
import type { LineHandlers } from './ScriptLine';

interface LineSelection {
  /** The line whose note form is open. */
  selectedElementId: string | null;
  /** The script is one tab stop, within which the arrow keys move. */
  tabStopElementId: string | null;
  handlers: LineHandlers;
}

export function useLineSelection(lines: Line[], initialElementId: string | null): LineSelection {
  const [selectedElementId, setSelectedElementId] = useState(initialElementId);
  const [focusedElementId, setFocusedElementId] = useState(initialElementId);

  const handlers = useMemo<LineHandlers>(
    () => ({
      onSelect: setSelectedElementId,
      onFocus: setFocusedElementId,
      onKeyDown(elementId, event) {
        const nextLine = findLineForKey(lines, elementId, event.key);
        if (nextLine) {
          event.preventDefault();
          focusLine(nextLine.element.id, 'nearest');
        } else if (event.key === 'Enter' || event.key === ' ') {
          event.preventDefault();
          setSelectedElementId(elementId);
        }
      },
    }),
    [lines],
  );

  const tabStopLine = lines.find(line => line.element.id === focusedElementId) ?? lines[0];
  return { selectedElementId, tabStopElementId: tabStopLine?.element.id ?? null, handlers };
}
