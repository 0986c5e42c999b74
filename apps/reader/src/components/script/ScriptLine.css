/* Columns: scene number, indent, text, indent, marks. They follow the page's direction, so a
   bilingual script keeps one dialogue column. */
.line {
  --start-indent: 0%;
  --end-indent: 0%;
  display: grid;
  grid-template-columns: var(--gutter) var(--start-indent) minmax(0, 1fr) var(--end-indent) var(
      --gutter
    );
  align-items: baseline;
  padding-block: 1px;
  outline: none;
  cursor: pointer;
  -webkit-tap-highlight-color: transparent;
}

/* Thousands of positioned lines would slow every frame, so only those that need it are. */
.line:is(:hover, :focus, [aria-expanded='true']),
.line:has(> .line-marks) {
  position: relative;
}

.line:is(:hover, :focus, [aria-expanded='true'])::before {
  content: '';
  position: absolute;
  inset: -2px calc(var(--gutter) - 5px);
  border-radius: 10px;
  pointer-events: none;
}

@media (hover: hover) {
  .line:hover::before {
    background: var(--accentTint);
    opacity: 0.5;
  }
}

.line[aria-expanded='true']::before {
  background: var(--accentTint);
  opacity: 1;
}

.line:focus-visible::before {
  outline: 2px solid var(--accentText);
  opacity: 1;
}

.line-text {
  grid-column: 3;
  min-height: 1lh;
  white-space: pre-wrap;
}

.line-heading {
  margin-top: 1.9em;
}

.line-action,
.line-character,
.line-transition {
  margin-top: 0.9em;
}

.line-character {
  --start-indent: 30%;
}

.line-parenthetical {
  --start-indent: 19%;
  --end-indent: 14%;
}

.line-dialogue {
  --start-indent: 11%;
  --end-indent: 11%;
}

/* A cue in the other direction than the page stays above its dialogue. */
:is(.line-character, .line-parenthetical):has([dir='rtl']):dir(ltr),
:is(.line-character, .line-parenthetical):has([dir='ltr']):dir(rtl) {
  --start-indent: 11%;
  --end-indent: 24%;
}

.scene-number {
  color: var(--accentText);
  font: var(--font-metadata);
  text-align: center;
}

.line-marks {
  position: absolute;
  inset-inline-end: 0;
  top: -2px;
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: var(--space-xs);
  width: calc(var(--gutter) - 5px);
}

.note-pin {
  min-width: 24px;
  border-radius: 12px;
  border-end-start-radius: 4px;
  background: var(--accentFill);
  color: var(--onAccentText);
  font: var(--font-tabLabel);
  line-height: 24px;
  text-align: center;
}

.revision-star {
  color: var(--revisionMark);
  font: bold 1.1em/26px var(--family-script);
}

.page-rule {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: var(--space-md);
  margin-block: var(--space-lg) var(--space-md);
}

.page-rule::before,
.page-rule::after {
  content: '';
  flex: 1;
  border-top: 1px dashed var(--accentOutline);
}

@media (min-width: 720px) {
  .dual-dialogue {
    --gutter: 32px;
    display: grid;
    grid-template-columns: 1fr 1fr;
    padding-inline: 20px;
  }

  .dual-dialogue .line-dialogue {
    --start-indent: 0%;
    --end-indent: 0%;
  }
}
