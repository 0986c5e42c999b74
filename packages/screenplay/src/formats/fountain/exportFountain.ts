import { getDisplayText } from '../../document/display';
import type { ScriptElement } from '../../document/element';
import { listScenes } from '../../document/scenes';
import type { ScriptDocument } from '../../document/scriptDocument';
import { isSpeechType } from '../../languages/defaultLanguage';
import { isSpeechBody } from '../../pagination/speeches';
import { omitZeroCounts } from '../codeCounts';
import { countLanternOnlyContent, type ExportResult } from '../exportResult';
import { formatElement, isCenteredLine } from './formatElement';
import { formatTitlePage } from './fountainTitlePage';
import { CONNECTOR_LINE } from './readSourceLines';

const PAGE_BREAK = '===';
/** A cue with no name, which keeps the lines below it dialogue. */
const EMPTY_CUE = '@';

function hasOwnLayout(element: ScriptElement): boolean {
  const hasAlignment = element.alignment !== undefined && !isCenteredLine(element);
  return hasAlignment || element.styleName !== undefined || element.styleOverrides !== undefined;
}

export function exportFountain(document: ScriptDocument): ExportResult {
  const { script } = document;
  const elements = document.elements.filter(element => getDisplayText(element).trim() !== '');
  const lockedScenes = script.sceneNumbersLocked ? listScenes(document) : [];
  const lockedNumbers = new Map(lockedScenes.map(scene => [scene.id, scene.number]));
  const titlePage = formatTitlePage(script.titlePage);
  const lines = titlePage === '' ? [] : [titlePage];
  let adjustedCount = 0;
  let missingCueCount = 0;

  elements.forEach((element, index) => {
    const previousElement = elements[index - 1];
    const nextElement = elements[index + 1];
    const followsSpeech =
      previousElement !== undefined && isSpeechType(previousElement.type) && !element.startsNewPage;
    if (lines.length > 0 && !(isSpeechBody(element) && followsSpeech)) lines.push('');
    if (element.startsNewPage) lines.push(PAGE_BREAK, '');
    if (isSpeechBody(element) && !followsSpeech) {
      lines.push(EMPTY_CUE);
      missingCueCount += 1;
    }
    if (followsSpeech && element.type === 'dialogue' && previousElement.type === 'dialogue') {
      lines.push(CONNECTOR_LINE);
    }
    const { markup, isAdjusted } = formatElement(element, {
      lockedNumber: lockedNumbers.get(element.id),
      isFollowedBySpeechBody: isSpeechBody(nextElement) && !nextElement?.startsNewPage,
    });
    lines.push(markup);
    if (isAdjusted) adjustedCount += 1;
  });

  return {
    content: `${lines.join('\n')}\n\n`,
    losses: omitZeroCounts([
      ...countLanternOnlyContent(document),
      { code: 'revisions', count: script.revisions.length },
      { code: 'layout', count: elements.filter(hasOwnLayout).length },
      { code: 'adjustedText', count: adjustedCount },
      { code: 'dialogueWithoutCue', count: missingCueCount },
    ]),
  };
}
