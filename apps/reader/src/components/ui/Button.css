.button {
  position: relative;
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-width: 44px;
  min-height: 44px;
  padding-inline: var(--space-md);
  border-radius: var(--radius-pill);
  font: var(--font-bodyStrong);
  transition: transform 80ms;
}

.button:disabled {
  opacity: 0.55;
  cursor: default;
}

.button svg {
  font-size: 20px;
}

.button-primary {
  min-height: 48px;
  margin-bottom: 4px;
  padding-inline: var(--space-xl);
  background: var(--accentFill);
  box-shadow: 0 4px var(--accentEdge);
  color: var(--onAccentText);
}

.button-primary:enabled:active {
  box-shadow: 0 1px var(--accentEdge);
  transform: translateY(3px);
}

.button-text {
  color: var(--accentText);
}

.button-pill {
  background: var(--controlBackground);
  color: var(--secondaryText);
}

:is(.button-text, .button-pill):is(:hover, :active) {
  background: var(--accentTint);
}

/* On a phone a pill shows only its icon. */
.button-pill > span {
  display: none;
}

@media (min-width: 720px) {
  .button-pill {
    padding-inline: var(--space-lg);
  }

  .button-pill > span {
    display: inline;
  }
}
