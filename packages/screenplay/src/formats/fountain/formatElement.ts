import { getDisplayText } from '../../document/display';
import type { ScriptElement } from '../../document/element';
import { formatInlineMarkup } from './inlineMarkup';
import { ENGLISH_HEADING_PATTERN, isHeadingLine, isParentheticalLine } from './lineRules';
import { CONNECTOR_LINE } from './readSourceLines';

interface FormattedElement {
  markup: string;
  /** Whether Fountain could not hold the text exactly. */
  isAdjusted: boolean;
}

interface ElementContext {
  lockedNumber: string | undefined;
  isFollowedBySpeechBody: boolean;
}

/** Lines that no reader can mistake for another type, and that therefore need no forcing mark. */
const PLAIN_ACTION_PATTERN = /^[A-Za-z][^a-z(:\n]*[a-z][^:\n]*(?:\n|$)/;
const PLAIN_CUE_PATTERN = /^[A-Z][A-Z0-9 ]*(?:\([^()^]*\))?$/;
const PLAIN_TRANSITION_PATTERN = /^[A-Z ]+ TO:$/;

const CONTROL_CHARACTERS = /(?![\t\n])\p{Cc}/gu;

/** Fountain centres single lines of action and nothing else. */
export function isCenteredLine({ type, alignment, text }: ScriptElement): boolean {
  return type === 'action' && alignment === 'center' && !text.includes('\n');
}

function escapeLineStart(line: string): string {
  return line.replace(/^(\s*)([!@.>~=#])/, '$1\\$2');
}

function formatHeading(line: string, lockedNumber: string | undefined): string {
  // Only a final number sign can close a scene number.
  const text = line.replace(/#$/, '\\#').replace(/^\./, '\\.');
  const heading = ENGLISH_HEADING_PATTERN.test(text) ? text : `.${text}`;
  const number = lockedNumber?.replace(/[#\\\s]/g, '');
  return number ? `${heading} #${number}#` : heading;
}

function formatCue(line: string, element: ScriptElement, context: ElementContext): string {
  const isPlain =
    context.isFollowedBySpeechBody && PLAIN_CUE_PATTERN.test(line) && !isHeadingLine(line);
  const cue = isPlain ? line : `@${line.replace(/\^$/, '\\^')}`;
  return element.isDualDialogue ? `${cue} ^` : cue;
}

function formatTransition(line: string): string {
  const isPlain = PLAIN_TRANSITION_PATTERN.test(line) && !isHeadingLine(line);
  return isPlain ? line : `> ${line.replace(/<$/, '\\<')}`;
}

function formatAction(markup: string): string {
  const [firstLine = '', ...otherLines] = markup.split('\n');
  const isPlain = PLAIN_ACTION_PATTERN.test(markup) && !isHeadingLine(markup.replace(/[*_]/g, ''));
  return [
    isPlain ? firstLine : `!${firstLine}`,
    ...otherLines.map(line => (line === '' ? CONNECTOR_LINE : escapeLineStart(line))),
  ].join('\n');
}

function formatDialogueLine(line: string): string {
  return isParentheticalLine(line) ? line.replace('(', '\\(') : line.replace(/^~/, '\\~');
}

/** Returns the nearest markup that an element of this type can hold. */
function fitToType(markup: string, element: ScriptElement): string {
  const lines = markup.replace(CONTROL_CHARACTERS, '').split('\n');
  if (element.type === 'action') return lines.map(line => line.trimEnd()).join('\n');
  const nonEmptyLines = lines.map(line => line.trim()).filter(line => line !== '');
  if (element.type === 'dialogue') return nonEmptyLines.join('\n');
  const line = nonEmptyLines.join(' ');
  return element.type === 'parenthetical' && !isParentheticalLine(line) ? `(${line})` : line;
}

function addTypeMarks(markup: string, element: ScriptElement, context: ElementContext): string {
  switch (element.type) {
    case 'heading':
      return formatHeading(markup, context.lockedNumber);
    case 'character':
      return formatCue(markup, element, context);
    case 'transition':
      return formatTransition(markup);
    case 'parenthetical':
      return markup;
    case 'dialogue':
      return markup.split('\n').map(formatDialogueLine).join('\n');
    case 'action':
      return isCenteredLine(element) ? `> ${markup} <` : formatAction(markup);
  }
}

/** Formats an element whose display text is not blank. */
export function formatElement(element: ScriptElement, context: ElementContext): FormattedElement {
  const markup = formatInlineMarkup({
    text: getDisplayText(element),
    emphasisRanges: element.emphasisRanges ?? [],
  }).trimEnd();
  const fittedMarkup = fitToType(markup, element);
  return {
    markup: addTypeMarks(fittedMarkup, element, context),
    isAdjusted: fittedMarkup.trim() !== markup.trim(),
  };
}
