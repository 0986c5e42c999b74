/* The transparent select covers the pill, so that the platform's own menu opens. */
.language-picker select {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  font-size: 1rem;
  cursor: pointer;
}

.language-picker:has(:focus-visible) {
  outline: 2px solid var(--accentText);
}
