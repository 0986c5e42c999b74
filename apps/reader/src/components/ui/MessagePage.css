.message-page {
  display: grid;
  grid-template: 1fr auto 1.4fr / minmax(0, 1fr);
  gap: var(--space-lg);
  min-height: 100dvh;
  padding: var(--space-lg);
}

.message-page > header {
  justify-self: end;
}

.message-page > main {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  justify-self: center;
  width: min(100%, 440px);
  padding: var(--space-xxl) var(--space-xl);
  border: 1px solid var(--outline);
  border-radius: var(--radius-card);
  background: var(--cardBackground);
  box-shadow: 0 4px var(--neutralEdge);
}

.message-ring {
  display: grid;
  place-items: center;
  align-self: center;
  width: 84px;
  height: 84px;
  border: 1px solid var(--accentOutline);
  border-radius: 50%;
  background: var(--accentTint);
}

.message-page h1 {
  font: var(--font-sheetTitle);
  text-align: center;
}

.message-page h1 + p {
  margin-top: calc(-1 * var(--space-sm));
  color: var(--secondaryText);
  text-align: center;
}
