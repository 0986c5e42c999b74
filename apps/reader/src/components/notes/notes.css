.note-card {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  padding: var(--space-lg);
  border: 1px solid var(--outline);
  border-radius: var(--radius-dialog);
  background: var(--cardBackground);
  font: var(--font-body);
}

.note-card footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  column-gap: var(--space-xs);
}

.note-card footer .metadata {
  margin-inline-end: auto;
}

.note-body {
  white-space: pre-wrap;
}

.note-quote {
  padding-inline-start: var(--space-md);
  border-inline-start: 3px solid var(--accentOutline);
  color: var(--secondaryText);
  font: var(--font-caption);
}

.note-quote p {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.note-form {
  gap: var(--space-md);
  border-color: var(--accentFill);
  box-shadow: 0 4px var(--neutralEdge);
}

.note-actions {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
}

.note-actions .button-primary {
  padding-inline: var(--space-lg);
}

/* Containment keeps a keystroke from laying out the whole script again. */
.note-form :is(textarea, bdi) {
  display: block;
  contain: strict;
}

.note-form bdi {
  width: 12ch;
  height: 1lh;
  text-align: -webkit-match-parent;
  text-align: match-parent;
}

.note-form textarea {
  height: 7rem;
  resize: vertical;
}

.note-form:has([aria-invalid='true']) .metadata {
  color: var(--errorText);
}

.line-notes {
  padding-inline: var(--space-lg);
}

.line-notes .note-card {
  margin-block: var(--space-md);
}

.detached-notes h2 {
  padding: var(--space-xl) var(--space-lg) 0;
  font: var(--font-rowTitle);
}

/* The quote is all that is left of the line. */
.detached-notes .note-quote p {
  white-space: pre-wrap;
}

/* Floats put each line's notes beside it, outside the sheet, and stack them where they collide. */
@media (min-width: 1080px) {
  .script-sheet .line-notes {
    position: relative;
    top: -44px;
    float: inline-end;
    clear: inline-end;
    width: var(--notes-width);
    margin-inline-end: calc(-1 * (var(--notes-width) + var(--notes-gap) + var(--sheet-padding)));
    padding: 0;
  }

  .script-sheet .line-notes .note-card {
    margin-top: 0;
  }
}
