.script-header {
  position: sticky;
  top: 0;
  z-index: 1;
  display: grid;
  grid-template: 'mark title tools' / auto minmax(0, 1fr) auto;
  align-items: center;
  column-gap: var(--space-sm);
  padding: var(--space-sm) var(--space-lg);
  border-bottom: 1px solid var(--outline);
  background: var(--pageBackground);
}

.script-header > svg {
  grid-area: mark;
}

.script-header > h1 {
  grid-area: title;
  overflow: hidden;
  font: var(--font-rowTitle);
  font-size: 1.1875rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* On a phone the details scroll away with the hint instead. */
.script-header > .script-details {
  display: none;
  grid-area: details;
  color: var(--secondaryText);
  font: var(--font-caption);
}

.script-header > nav {
  display: flex;
  grid-area: tools;
  gap: var(--space-sm);
}

.mirrored-icon:dir(rtl) {
  scale: -1 1;
}

@media (min-width: 720px) {
  .script-header {
    grid-template-areas: 'mark title tools' 'mark details tools';
    column-gap: var(--space-md);
    padding: var(--space-md) var(--space-xl);
  }

  .script-header > .script-details {
    display: block;
  }
}
