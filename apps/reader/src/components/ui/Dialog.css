.dialog {
  padding: 0;
  border: 0;
  background: var(--cardBackground);
  color: inherit;
  overscroll-behavior: contain;
  scroll-padding-top: 76px;
  animation: fade-in 180ms;
}

.dialog::backdrop {
  background: var(--backdrop);
}

.dialog form {
  min-height: 100%;
}

.dialog header {
  position: sticky;
  top: 0;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-lg);
  padding: var(--space-lg);
  background: var(--cardBackground);
}

.dialog h2 {
  font: var(--font-sheetTitle);
}

.dialog-center {
  margin: auto;
  border-radius: var(--radius-dialog);
}

.dialog-side {
  width: 420px;
  height: 100%;
  max-height: none;
  margin-inline-start: auto;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
