import { COLORS, RADII, REVISION_SWATCHES, SPACING, TYPE_SCALE } from '@fanoos/design-tokens';

const PIXELS_PER_REM = 16;

function setVariable(name: string, value: string): void {
  document.documentElement.style.setProperty(`--${name}`, value);
}

/** Publishes the tokens as CSS variables: --accentFill, --radius-card, --space-lg, --font-body. */
export function applyDesignTokens(): void {
  const darkQuery = matchMedia('(prefers-color-scheme: dark)');
  function applyColors(): void {
    const colors = COLORS[darkQuery.matches ? 'dark' : 'light'];
    for (const [name, color] of Object.entries(colors)) setVariable(name, color);
  }
  applyColors();
  darkQuery.addEventListener('change', applyColors);

  setVariable('revisionMark', REVISION_SWATCHES.blue.mark);
  for (const [name, size] of Object.entries(RADII)) setVariable(`radius-${name}`, `${size}px`);
  for (const [name, size] of Object.entries(SPACING)) setVariable(`space-${name}`, `${size}px`);
  for (const [name, { typeface, fontSize, lineHeight }] of Object.entries(TYPE_SCALE)) {
    const size = `${fontSize / PIXELS_PER_REM}rem`;
    const leading = `calc(${lineHeight / fontSize} * var(--line-scale))`;
    setVariable(
      `font-${name}`,
      `var(--weight-${typeface}) ${size}/${leading} var(--family-${typeface})`,
    );
  }
}
