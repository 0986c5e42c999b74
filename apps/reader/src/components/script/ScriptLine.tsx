import type { KeyboardEvent, ReactElement } from 'react';

import type { Line } from './layoutSnapshot';
import { getLineDomId } from './lineFocus';
import { LineMarks } from './LineMarks';
import { LineText } from './LineText';
import './ScriptLine.css';

export interface LineHandlers {
  onSelect: (elementId: string | null) => void;
  onFocus: (elementId: string) => void;
  onKeyDown: (elementId: string, event: KeyboardEvent) => void;
}

interface ScriptLineProps {
  line: Line;
  noteCount: number;
  isSelected: boolean;
  isTabStop: boolean;
  handlers: LineHandlers;
}

export function ScriptLine({
  line,
  noteCount,
  isSelected,
  isTabStop,
  handlers,
}: ScriptLineProps): ReactElement {
  const { id, type, revisionMark } = line.element;
  const isRevised = revisionMark !== null;
  return (
    <div
      id={getLineDomId(id)}
      role="button"
      aria-expanded={isSelected}
      tabIndex={isTabStop ? 0 : -1}
      className={`line line-${type}`}
      onClick={() => handlers.onSelect(id)}
      onFocus={() => handlers.onFocus(id)}
      onKeyDown={event => handlers.onKeyDown(id, event)}
    >
      {line.scene && <bdi className="scene-number">{line.scene.number}</bdi>}
      <LineText line={line} />
      {(noteCount > 0 || isRevised) && <LineMarks noteCount={noteCount} isRevised={isRevised} />}
    </div>
  );
}
