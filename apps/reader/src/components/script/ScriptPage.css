.script-page {
  --gutter: 34px;
  --sheet-padding: 0px;
  max-width: 800px;
  margin-inline: auto;
  padding-bottom: var(--space-xxl);
}

.script-sheet {
  display: flow-root;
  min-height: 75dvh;
  padding: 0 var(--sheet-padding) 64px;
  border-block: 1px solid var(--outline);
  background: var(--pageBackground);
}

.script-hint {
  padding: var(--space-md) var(--space-lg);
  color: var(--secondaryText);
  font: var(--font-caption);
  text-align: center;
}

.script-hint .script-details {
  display: block;
  margin-bottom: var(--space-sm);
  text-wrap: balance;
}

.script-banner {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 0 var(--space-lg) var(--space-md);
  padding-block: var(--space-xs);
  padding-inline-start: var(--space-lg);
  border-radius: var(--radius-input);
  background: var(--errorTint);
}

.keyboard-hint {
  display: none;
}

.skeleton-bar {
  height: 14px;
  margin: var(--space-lg) var(--gutter);
  border-radius: 7px;
  background: var(--controlBackground);
  animation: pulse 900ms alternate infinite;
}

.skeleton-bar:nth-child(4n + 1) {
  width: 45%;
  margin-top: 40px;
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}

@media (min-width: 720px) {
  .script-page {
    --gutter: 52px;
    --sheet-padding: 36px;
  }

  .script-hint .script-details {
    display: none;
  }

  .script-banner {
    margin-inline: 0;
  }

  .script-sheet {
    padding-top: var(--space-xl);
    border: 1px solid var(--outline);
    border-radius: 6px;
    box-shadow: 0 4px 24px var(--neutralEdge);
    font-size: 1.0625rem;
  }
}

@media (min-width: 720px) and (hover: hover) {
  .keyboard-hint {
    display: inline;
  }
}

/* A column beside the sheet holds the notes. */
@media (min-width: 1080px) {
  .script-page {
    --notes-width: 360px;
    --notes-gap: 28px;
    max-width: 1236px;
    padding-inline: var(--space-xl) calc(var(--notes-width) + var(--notes-gap) + var(--space-xl));
  }
}
