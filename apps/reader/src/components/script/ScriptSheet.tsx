import type { ReviewNote } from '@fanoos/api-types';
import type { ReactElement } from 'react';

import { useUnsentNotes } from '../../hooks/useUnsentNotes';
import { DetachedNotes } from '../notes/DetachedNotes';
import type { Row, ScriptLayout } from './layoutSnapshot';
import { ScriptRow } from './ScriptRow';
import { useLineSelection } from './useLineSelection';

interface ScriptSheetProps {
  layout: ScriptLayout;
  sentNotes: ReviewNote[];
}

export function ScriptSheet({ layout, sentNotes }: ScriptSheetProps): ReactElement {
  const { unsentNotes } = useUnsentNotes();
  const { selectedElementId, tabStopElementId, handlers } = useLineSelection(
    layout.lines,
    unsentNotes.at(-1)?.elementId ?? null,
  );

  function findRow(elementId: string | null): Row | undefined {
    return elementId === null ? undefined : layout.rowByElementId.get(elementId);
  }

  const selectedRow = findRow(selectedElementId);
  const tabStopRow = findRow(tabStopElementId);
  const notedRows = new Set([...sentNotes, ...unsentNotes].map(note => findRow(note.elementId)));

  return (
    <>
      <article className="script-sheet" dir={layout.direction}>
        {layout.rows.map(row => (
          <ScriptRow
            key={row.firstLine.element.id}
            row={row}
            sentNotes={row === selectedRow || notedRows.has(row) ? sentNotes : null}
            selectedElementId={row === selectedRow ? selectedElementId : null}
            tabStopElementId={row === tabStopRow ? tabStopElementId : null}
            handlers={handlers}
          />
        ))}
      </article>
      <DetachedNotes
        sentNotes={sentNotes.filter(note => !findRow(note.elementId))}
        unsentNotes={unsentNotes.filter(note => !findRow(note.elementId))}
        selectedElementId={selectedElementId}
        onSelect={handlers.onSelect}
      />
    </>
  );
}
