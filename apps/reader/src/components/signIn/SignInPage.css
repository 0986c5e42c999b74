.sign-in-form {
  display: grid;
  gap: var(--space-md);
}

.sign-in-form label {
  display: grid;
  gap: var(--space-sm);
  color: var(--secondaryText);
  font: var(--font-captionStrong);
}

.sign-in-form input {
  color: var(--primaryText);
  font-weight: 400;
}

.sign-in-form .code-input {
  font: 600 1.5rem var(--family-mono);
  letter-spacing: 0.4em;
  text-align: center;
}

.sign-in-form [role='status'] {
  color: var(--successText);
  font: var(--font-caption);
}

.sign-in-links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}
