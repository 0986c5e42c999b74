* {
  box-sizing: border-box;
  margin: 0;
}

html {
  /* Clears the sticky header when a line is scrolled into view. */
  scroll-padding-block: 104px var(--space-xl);
  text-size-adjust: 100%;
}

body {
  background: var(--screenBackground);
  color: var(--primaryText);
  font: var(--font-body);
  overflow-wrap: break-word;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

input,
textarea {
  display: block;
  width: 100%;
  min-height: 48px;
  padding: var(--space-md) var(--space-lg);
  border: 1px solid var(--outline);
  border-radius: var(--radius-input);
  background: var(--screenBackground);
  color: inherit;
  caret-color: var(--accentFill);
  font: inherit;
  /* Safari on iOS zooms into a field with smaller text. */
  font-size: 1rem;
}

::placeholder {
  color: var(--tertiaryText);
}

:focus-visible {
  outline: 2px solid var(--accentText);
  outline-offset: 2px;
}

:is(input, textarea):focus-visible {
  outline-color: var(--accentFill);
  outline-offset: -1px;
}

:is(input, textarea)[aria-invalid='true'] {
  border-color: var(--errorText);
  outline-color: var(--errorText);
}

svg {
  flex: none;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
