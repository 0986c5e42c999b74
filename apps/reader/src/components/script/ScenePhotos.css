.scene-photos {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
  padding: var(--space-md) var(--gutter) 0;
  list-style: none;
}

.scene-photos > li {
  width: 96px;
  height: 96px;
  border-radius: var(--radius-input);
  background: var(--controlBackground);
  color: var(--secondaryText);
}

.scene-photos > li > button,
.scene-photos > li > button > img {
  display: block;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  object-fit: cover;
}

.enlarged-photo {
  display: block;
  max-width: 100%;
  max-height: calc(100dvh - 120px);
  margin-inline: auto;
}
