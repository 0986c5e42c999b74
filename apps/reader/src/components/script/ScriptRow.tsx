import type { ReviewNote } from '@fanoos/api-types';
import { memo, type ReactElement } from 'react';

import { LineNotes } from '../notes/LineNotes';
import type { Line, Row } from './layoutSnapshot';
import { PageRule } from './PageRule';
import { ScenePhotos } from './ScenePhotos';
import { ScriptLine, type LineHandlers } from './ScriptLine';

interface ScriptRowProps {
  row: Row;
  /** These three are null unless they concern this row, so that other rows do not render again. */
  sentNotes: ReviewNote[] | null;
  selectedElementId: string | null;
  tabStopElementId: string | null;
  handlers: LineHandlers;
}

export const ScriptRow = memo(function ScriptRow({
  row,
  sentNotes,
  selectedElementId,
  tabStopElementId,
  handlers,
}: ScriptRowProps): ReactElement {
  const { firstLine, columns } = row;
  const [firstBreak] = firstLine.pageBreaks;
  const photoIds = firstLine.scene?.photoIds ?? [];

  function listSentNotes(line: Line): ReviewNote[] {
    return sentNotes?.filter(note => note.elementId === line.element.id) ?? [];
  }

  function renderLine(line: Line): ReactElement {
    return (
      <ScriptLine
        key={line.element.id}
        line={line}
        noteCount={listSentNotes(line).length}
        isSelected={line.element.id === selectedElementId}
        isTabStop={line.element.id === tabStopElementId}
        handlers={handlers}
      />
    );
  }

  return (
    <div>
      {firstBreak?.offset === 0 && <PageRule pageNumber={firstBreak.pageNumber} />}
      {columns.length === 1 ? (
        renderLine(firstLine)
      ) : (
        <div className="dual-dialogue">
          {columns.map((lines, columnIndex) => (
            <div key={columnIndex}>{lines.map(renderLine)}</div>
          ))}
        </div>
      )}
      {sentNotes &&
        columns
          .flat()
          .map(line => (
            <LineNotes
              key={line.element.id}
              elementId={line.element.id}
              lineText={line.displayText}
              language={line.element.lang}
              sentNotes={listSentNotes(line)}
              isSelected={line.element.id === selectedElementId}
              onSelect={handlers.onSelect}
            />
          ))}
      {photoIds.length > 0 && <ScenePhotos photoIds={photoIds} />}
    </div>
  );
});
