import type { ElementType, ScriptElement } from '../document/element';
import type { PageLayout, ParagraphStyle } from '../document/pageLayout';

export const POINTS_PER_INCH = 72;

/** Final Draft's name for each element type; the keys of `PageLayout.paragraphStyles`. */
export const STYLE_NAMES: Record<ElementType, string> = {
  heading: 'Scene Heading',
  action: 'Action',
  character: 'Character',
  parenthetical: 'Parenthetical',
  dialogue: 'Dialogue',
  transition: 'Transition',
};

const ACTION_STYLE: ParagraphStyle = {
  startIndent: 108,
  endIndent: 540,
  firstLineIndent: 0,
  spaceBefore: 12,
  lineSpacing: 1,
  alignment: 'start',
  isUppercase: false,
  isBold: false,
  keepsWithNext: false,
};

const DIALOGUE_STYLE = { ...ACTION_STYLE, startIndent: 180, endIndent: 432, spaceBefore: 0 };

const BUILT_IN_STYLES = new Map<string, ParagraphStyle>([
  [
    STYLE_NAMES.heading,
    { ...ACTION_STYLE, spaceBefore: 24, isUppercase: true, isBold: true, keepsWithNext: true },
  ],
  [STYLE_NAMES.character, { ...ACTION_STYLE, startIndent: 252, endIndent: 522, isUppercase: true }],
  [
    STYLE_NAMES.parenthetical,
    { ...DIALOGUE_STYLE, startIndent: 216, endIndent: 396, firstLineIndent: -7.2 },
  ],
  [STYLE_NAMES.dialogue, DIALOGUE_STYLE],
  // Wider than Final Draft's 16 characters, which localized transitions exceed.
  [
    STYLE_NAMES.transition,
    { ...ACTION_STYLE, startIndent: 252, endIndent: 511.2, alignment: 'end', isUppercase: true },
  ],
  ['General', { ...ACTION_STYLE, spaceBefore: 0 }],
  ['Shot', { ...ACTION_STYLE, isUppercase: true, keepsWithNext: true }],
]);

export function getStyleName(element: Pick<ScriptElement, 'type' | 'styleName'>): string {
  return element.styleName ?? STYLE_NAMES[element.type];
}

/** Returns the script's own style called `styleName`, else the built-in one, else Action's. */
export function getNamedStyle(
  paragraphStyles: PageLayout['paragraphStyles'],
  styleName: string,
): ParagraphStyle {
  const ownStyle = Object.hasOwn(paragraphStyles, styleName) ? paragraphStyles[styleName] : null;
  return (
    ownStyle ??
    BUILT_IN_STYLES.get(styleName) ??
    paragraphStyles[STYLE_NAMES.action] ??
    ACTION_STYLE
  );
}

/** Returns the element's named style with its own overrides applied. */
export function resolveParagraphStyle(
  paragraphStyles: PageLayout['paragraphStyles'],
  element: ScriptElement,
): ParagraphStyle {
  const namedStyle = getNamedStyle(paragraphStyles, getStyleName(element));
  if (!element.styleOverrides && !element.alignment) return namedStyle;
  const style = { ...namedStyle, ...element.styleOverrides };
  return { ...style, alignment: element.alignment ?? style.alignment };
}
