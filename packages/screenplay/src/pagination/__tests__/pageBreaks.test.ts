import { describe, expect, it } from 'vitest';

import type { ScriptElement } from '../../document/element';
import {
  buildAction,
  buildCharacter,
  buildDialogue,
  buildDocument,
  buildHeading,
  buildParenthetical,
  buildTransition,
} from '../../test-utils';
import { paginateScript } from '../paginateScript';
import { positionLines } from '../positionLines';

const LINES_PER_LETTER_PAGE = 54;
const SENTENCE = 'This sentence fills one line. ';

/** Paginates `elements` after an action that leaves `freeLineCount` lines on the first page. */
function paginateAtPageFoot(freeLineCount: number, elements: ScriptElement[]) {
  const filler = buildAction({ text: 'x\n'.repeat(LINES_PER_LETTER_PAGE - freeLineCount).trim() });
  return paginateScript(buildDocument([filler, ...elements]));
}

function listMarkers({ pages }: ReturnType<typeof paginateScript>) {
  return pages.flatMap(page => positionLines(page).filter(line => line.kind !== 'text'));
}

describe('page breaks', () => {
  it('moves a heading to the next page with what follows it', () => {
    const pagination = paginateAtPageFoot(3, [buildHeading(), buildAction()]);

    expect(pagination.elementPageNumbers).toEqual([1, 2, 2]);
  });

  it('moves an imported Shot to the next page with what follows it', () => {
    const pagination = paginateAtPageFoot(2, [buildAction({ styleName: 'Shot' }), buildAction()]);

    expect(pagination.elementPageNumbers).toEqual([1, 2, 2]);
  });

  it('moves a cue and parenthetical to the next page with their dialogue', () => {
    const pagination = paginateAtPageFoot(3, [
      buildCharacter(),
      buildParenthetical(),
      buildDialogue(),
    ]);

    expect(pagination.elementPageNumbers).toEqual([1, 2, 2, 2]);
  });

  it('never starts a page with a transition', () => {
    const pagination = paginateAtPageFoot(2, [buildAction(), buildTransition()]);

    expect(pagination.elementPageNumbers).toEqual([1, 2, 2]);
  });

  it('drops the space before the first element of a page', () => {
    const { pages } = paginateAtPageFoot(0, [buildHeading()]);

    expect(positionLines(pages[1])[0]?.top).toBe(72);
  });

  it('starts a new page where an element asks for one', () => {
    const pagination = paginateAtPageFoot(40, [
      buildAction({ id: 'act-two', startsNewPage: true }),
    ]);

    expect(pagination.pageBreaks).toEqual([{ pageNumber: 2, elementId: 'act-two', offset: 0 }]);
  });

  it('splits a long speech after a sentence', () => {
    const dialogue = buildDialogue({ id: 'speech', text: 'I will wait for you here. '.repeat(20) });

    const { pageBreaks } = paginateAtPageFoot(6, [buildCharacter(), dialogue]);

    expect(pageBreaks).toEqual([{ pageNumber: 2, elementId: 'speech', offset: 5 * 26 }]);
  });

  it('puts MORE and CONT’D in the margins of a split speech', () => {
    const speech = [buildCharacter(), buildDialogue({ text: SENTENCE.repeat(20) })];

    expect(listMarkers(paginateAtPageFoot(6, speech))).toMatchObject([
      { kind: 'more', text: '(MORE)', top: 720 },
      { kind: 'continued', text: "MAYA (CONT'D)", top: 60 },
    ]);
  });

  it('drops MORE and CONT’D once the speech fits', () => {
    const speech = [buildCharacter(), buildDialogue({ text: SENTENCE.repeat(20) })];
    paginateAtPageFoot(6, speech);

    expect(listMarkers(paginateAtPageFoot(30, speech))).toEqual([]);
  });

  it('does not repeat CONT’D on a cue that already has it', () => {
    const speech = [
      buildCharacter({ text: 'Maya (cont’d)' }),
      buildDialogue({ text: SENTENCE.repeat(9) }),
    ];

    expect(listMarkers(paginateAtPageFoot(6, speech))[1]?.text).toBe('MAYA (CONT’D)');
  });

  it('writes MORE and CONT’D in the language of the cue', () => {
    const speech = [
      buildCharacter({ text: 'ليلى', lang: 'ar' }),
      buildDialogue({ text: 'لا تفتح الباب. '.repeat(40), lang: 'ar' }),
    ];

    const markers = listMarkers(paginateAtPageFoot(8, speech));

    expect(markers.map(line => line.text)).toEqual(['(يتبع)', 'ليلى (تابع)']);
  });

  it('keeps the language and line height on both halves of Hindi dialogue', () => {
    const dialogue = buildDialogue({ text: 'क्षमा कीजिए।\n'.repeat(12).trim(), lang: 'hi' });

    const { pages } = paginateAtPageFoot(10, [
      buildCharacter({ text: 'प्रिया', lang: 'hi' }),
      dialogue,
    ]);

    const expectedLine = { element: dialogue, height: 18 };
    expect([positionLines(pages[0]).at(-2), positionLines(pages[1])[1]]).toMatchObject([
      expectedLine,
      expectedLine,
    ]);
  });

  it('splits a speech before a parenthetical', () => {
    const pagination = paginateAtPageFoot(5, [
      buildCharacter(),
      buildDialogue({ text: 'and\nthen' }),
      buildParenthetical(),
      buildDialogue(),
    ]);

    expect(pagination.elementPageNumbers).toEqual([1, 1, 1, 2, 2]);
  });

  it('leaves at least two lines after a split', () => {
    const { pages } = paginateAtPageFoot(5, [buildAction({ text: 'A.\nB.\nC.\nD.\nE.' })]);

    expect(positionLines(pages[1]).map(line => line.text)).toEqual(['D.\n', 'E.']);
  });

  it('does not split after a title such as Dr.', () => {
    const pagination = paginateAtPageFoot(3, [
      buildAction({ text: 'In\ncomes Dr.\nBennett\nalone.' }),
    ]);

    expect(pagination.elementPageNumbers).toEqual([1, 2]);
  });

  it('splits a block taller than a page at a line when it has no sentence end', () => {
    const { pages } = paginateScript(
      buildDocument([buildAction({ text: 'x\n'.repeat(60).trim() })]),
    );

    expect(pages.map(page => positionLines(page).length)).toEqual([54, 6]);
  });

  it('fills pages that hold only headings', () => {
    const { pages } = paginateScript(
      buildDocument(Array.from({ length: 20 }, () => buildHeading())),
    );

    expect(pages.map(page => positionLines(page).length)).toEqual([18, 2]);
  });

  it('holds 58 lines on A4', () => {
    const action = buildAction({ text: 'x\n'.repeat(60).trim() });

    const { pages } = paginateScript(buildDocument([action], { language: 'fr' }));

    expect(positionLines(pages[0])).toHaveLength(58);
  });
});
