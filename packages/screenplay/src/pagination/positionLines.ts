import type { ScriptElement } from '../document/element';
import type { Alignment } from '../document/pageLayout';
import { parseCue } from '../languages/cue';
import { isSpeechType } from '../languages/defaultLanguage';
import { getDirection, type Direction } from '../languages/language';
import { recognizeTerm } from '../languages/termRecognition';
import { getTerm } from '../languages/terms';
import { getFragmentGap, type Fragment } from './blocks';
import type { PageGeometry } from './pageGeometry';
import type { Page } from './paginateScript';

export type TextAlign = 'left' | 'center' | 'right';

/** A box in points from the top left corner of the paper. Text may overhang its far side. */
export interface LineBox {
  top: number;
  height: number;
  left: number;
  width: number;
  textAlign: TextAlign;
}

export interface PageLine extends LineBox {
  /** `more` and `continued` lines lie in the margins, and their element is the speech's cue. */
  kind: 'text' | 'more' | 'continued';
  element: ScriptElement;
  elementIndex: number;
  /** As displayed, with any trailing whitespace. */
  text: string;
  /** The UTF-16 offset of `text` in the element. */
  offset: number;
  isBold: boolean;
}

export function toTextAlign(alignment: Alignment, direction: Direction): TextAlign {
  if (alignment === 'center') return 'center';
  return (alignment === 'start') === (direction === 'ltr') ? 'left' : 'right';
}

/** Converts a distance from the binding edge to the left coordinate of a box of `width`. */
export function toLeftCoordinate(indent: number, width: number, geometry: PageGeometry): number {
  return geometry.direction === 'ltr' ? indent : geometry.width - indent - width;
}

function createLine(
  { wrapped, elementIndex }: Fragment,
  offset: number,
  end: number,
  top: number,
  geometry: PageGeometry,
): PageLine {
  const { element, style } = wrapped;
  const direction = getDirection(element.lang);
  let indent = style.startIndent + (offset === 0 ? style.firstLineIndent : 0);
  const width = style.endIndent - indent;
  if (direction !== geometry.direction && isSpeechType(element.type)) {
    // A speech that runs against the page is mirrored within the dialogue column.
    const column = wrapped.dualColumn ?? geometry.dialogueColumn;
    indent = column.startIndent + column.endIndent - style.endIndent;
  }
  // A transition belongs to the page's outer margin, whatever its own direction.
  const alignmentDirection = element.type === 'transition' ? geometry.direction : direction;
  return {
    kind: 'text',
    element,
    elementIndex,
    text: wrapped.displayText.slice(offset, end),
    offset,
    isBold: style.isBold,
    top: geometry.bodyTop + top,
    height: wrapped.lineHeight,
    left: toLeftCoordinate(indent, width, geometry),
    width,
    textAlign: toTextAlign(style.alignment, alignmentDirection),
  };
}

function createCueLine(cue: Fragment, top: number, geometry: PageGeometry): PageLine {
  return createLine(cue, 0, cue.lineEnds[0] ?? 0, top, geometry);
}

/** Repeats `cue` above the page body with CONT'D, unless it already carries that extension. */
function createContinuedLine(cue: Fragment, geometry: PageGeometry): PageLine {
  const line = createCueLine(cue, -cue.wrapped.lineHeight, geometry);
  const cueText = line.text.trim();
  const hasMarker = parseCue(cueText).extensions.some(extension =>
    recognizeTerm(extension, ['continuedMarker']),
  );
  const marker = getTerm(line.element.lang, 'continuedMarker');
  return { ...line, kind: 'continued', text: hasMarker ? cueText : `${cueText} ${marker}` };
}

/** Returns the MORE line of `cue`'s speech, `top` points below the top of the page body. */
function createMoreLine(cue: Fragment, top: number, geometry: PageGeometry): PageLine {
  const line = createCueLine(cue, top, geometry);
  return { ...line, kind: 'more', text: getTerm(line.element.lang, 'moreMarker') };
}

function appendColumnLines(
  lines: PageLine[],
  fragments: Fragment[],
  blockTop: number,
  geometry: PageGeometry,
): void {
  let top = blockTop;
  let fragmentIndex = 0;
  for (const fragment of fragments) {
    top += getFragmentGap(fragment, fragmentIndex);
    fragmentIndex += 1;
    let offset = fragment.startOffset;
    for (const end of fragment.lineEnds) {
      lines.push(createLine(fragment, offset, end, top, geometry));
      top += fragment.wrapped.lineHeight;
      offset = end;
    }
  }
}

/** Returns the lines that `page` prints, with MORE and CONT'D. */
export function positionLines({ geometry, blocks, continuedCue, unfinishedCue }: Page): PageLine[] {
  const lines = continuedCue ? [createContinuedLine(continuedCue, geometry)] : [];
  let bottom = 0;
  for (const { fragments, dualFragments, top, height } of blocks) {
    appendColumnLines(lines, fragments, top, geometry);
    if (dualFragments) appendColumnLines(lines, dualFragments, top, geometry);
    bottom = top + height;
  }
  if (unfinishedCue) lines.push(createMoreLine(unfinishedCue, bottom, geometry));
  return lines;
}
