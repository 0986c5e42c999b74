.scene-list {
  padding: 0 var(--space-sm) var(--space-lg);
  list-style: none;
}

.scene-list button {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  width: 100%;
  min-height: 48px;
  padding: var(--space-sm);
  border-radius: var(--radius-input);
  outline-offset: -2px;
  text-align: start;
  overflow-wrap: anywhere;
}

.scene-list button:is(:hover, :active) {
  background: var(--accentTint);
}

.scene-list .scene-number {
  flex: none;
  min-width: 32px;
  padding: var(--space-sm) var(--space-xs);
  border-radius: 10px;
  background: var(--accentTint);
}

.scene-list-empty {
  padding: var(--space-lg);
  color: var(--secondaryText);
}
