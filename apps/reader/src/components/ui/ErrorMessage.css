.error-message {
  display: flex;
  gap: var(--space-xs);
  color: var(--errorText);
  font: var(--font-caption);
}
