import {
  getDirection,
  toTextAlign,
  type Direction,
  type ElementType,
  type ScriptElement,
  type TextAlign,
} from '@fanoos/screenplay';

/** The 61 characters of a printed action line at the 15 pt script size. */
const PAGE_TEXT_WIDTH = 552;
const MIN_MARGIN = 34;
const PAGE_MARGIN = 80;

/** Start and end indents as fractions of the text width. */
type IndentTable = Partial<Record<ElementType, [number, number]>>;

const PAGE_INDENTS: IndentTable = {
  character: [0.33, 0.04],
  parenthetical: [0.25, 0.3],
  dialogue: [0.17, 0.25],
};

/** A phone is too narrow for the printed indents. */
const REFLOW_INDENTS: IndentTable = {
  character: [0.37, 0],
  parenthetical: [0.24, 0.14],
  dialogue: [0.13, 0.1],
};

export interface ScriptGeometry {
  /** The direction of the page frame. Scene numbers are at its start; stars and pins at its end. */
  direction: Direction;
  scale: number;
  margin: number;
  textWidth: number;
  /** True when the width suffices to draw the script as a centred page with the printed indents. */
  isPage: boolean;
}

interface ElementBox {
  marginLeft: number;
  width: number;
}

export function computeScriptGeometry(
  availableWidth: number,
  scale: number,
  direction: Direction,
): ScriptGeometry {
  const pageTextWidth = PAGE_TEXT_WIDTH * scale;
  const textWidth = Math.min(pageTextWidth, availableWidth - 2 * MIN_MARGIN);
  const margin = Math.min(PAGE_MARGIN, (availableWidth - textWidth) / 2);
  return { direction, scale, margin, textWidth, isPage: textWidth === pageTextWidth };
}

export function getPageWidth({ margin, textWidth }: ScriptGeometry): number {
  return textWidth + 2 * margin;
}

/** An element that runs against the frame is mirrored within the frame's one dialogue column. */
export function computeElementBox(
  element: Pick<ScriptElement, 'type' | 'lang'>,
  { direction, margin, textWidth, isPage }: ScriptGeometry,
): ElementBox {
  const indents = isPage ? PAGE_INDENTS : REFLOW_INDENTS;
  const [startIndent = 0, endIndent = 0] = indents[element.type] ?? [];
  const [columnStart = 0, columnEnd = 0] = (element.type in indents && indents.dialogue) || [];
  const columnShift = columnStart - columnEnd;
  const [frameStart, frameEnd] =
    getDirection(element.lang) === direction
      ? [startIndent, endIndent]
      : [Math.max(0, endIndent + columnShift), startIndent - columnShift];
  return {
    marginLeft: Math.round(margin + textWidth * (direction === 'ltr' ? frameStart : frameEnd)),
    width: Math.round(textWidth * (1 - frameStart - frameEnd)),
  };
}

export function getElementTextAlign({ alignment, type, lang }: ScriptElement): TextAlign {
  return toTextAlign(alignment ?? (type === 'transition' ? 'end' : 'start'), getDirection(lang));
}

const SPACE_BEFORE: Record<ElementType, number> = {
  heading: 22,
  action: 14,
  character: 14,
  parenthetical: 0,
  dialogue: 0,
  transition: 14,
};

export function getSpaceBefore(type: ElementType, scale: number): number {
  return Math.round(SPACE_BEFORE[type] * scale);
}
