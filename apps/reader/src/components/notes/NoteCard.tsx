import type { ReactElement, ReactNode } from 'react';

import './notes.css';

interface NoteCardProps {
  quote?: ReactNode;
  body: string;
  status: string;
  actions?: ReactNode;
}

export function NoteCard({ quote, body, status, actions }: NoteCardProps): ReactElement {
  return (
    <div role="note" className="note-card">
      {quote}
      <p className="note-body" dir="auto">
        {body}
      </p>
      <footer>
        <span className="metadata">{status}</span>
        {actions && <div className="note-actions">{actions}</div>}
      </footer>
    </div>
  );
}
