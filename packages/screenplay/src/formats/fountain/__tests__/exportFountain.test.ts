import { Fountain } from 'fountain-js';
import { describe, expect, it } from 'vitest';

import {
  buildAction,
  buildCharacter,
  buildDialogue,
  buildDocument,
  buildHeading,
  buildScene,
  buildTransition,
} from '../../../test-utils';
import { exportFountain } from '../exportFountain';

function exportContent(...args: Parameters<typeof buildDocument>) {
  return exportFountain(buildDocument(...args)).content.trimEnd();
}

describe('exportFountain', () => {
  it('writes ordinary English with no forcing marks', () => {
    const content = exportContent([
      buildHeading(),
      buildAction(),
      buildCharacter(),
      buildDialogue(),
      buildTransition(),
    ]);

    expect(content).toBe('INT. KITCHEN - NIGHT\n\nHe runs.\n\nMAYA\nWait for me.\n\nCUT TO:');
  });

  it('gives an independent parser the same types for Arabic', () => {
    const content = exportContent([
      buildHeading({ text: 'داخلي - المطبخ - ليل', lang: 'ar' }),
      buildAction(),
      buildCharacter({ text: 'ليلى', lang: 'ar' }),
      buildDialogue({ text: 'لا تفتح الباب.', lang: 'ar' }),
      buildTransition({ text: 'قطع إلى:', lang: 'ar' }),
    ]);

    const { tokens } = new Fountain().parse(content, true);

    expect(tokens.filter(token => token.text).map(token => token.type)).toEqual([
      'scene_heading',
      'action',
      'character',
      'dialogue',
      'transition',
    ]);
  });

  it('forces a Russian heading and writes it in capitals', () => {
    expect(exportContent([buildHeading({ text: 'нат. двор - ночь', lang: 'ru' })])).toBe(
      '.НАТ. ДВОР - НОЧЬ',
    );
  });

  it('writes a locked scene number', () => {
    const content = exportContent([buildHeading({ id: 'heading' })], { sceneNumbersLocked: true }, [
      buildScene({ headingElementId: 'heading', lockedNumber: '12A' }),
    ]);

    expect(content).toBe('INT. KITCHEN - NIGHT #12A#');
  });

  it('does not escape a number sign inside a heading', () => {
    expect(exportContent([buildHeading({ text: 'INT. ROOM #2 - DAY' })])).toBe(
      'INT. ROOM #2 - DAY',
    );
  });

  it('escapes asterisks and underscores', () => {
    expect(exportContent([buildAction({ text: 'Dial *67 for a_b' })])).toBe('Dial \\*67 for a\\_b');
  });

  it('moves emphasis delimiters off spaces', () => {
    const action = buildAction({
      text: 'He runs off',
      emphasisRanges: [{ style: 'bold', start: 2, end: 8 }],
    });

    expect(exportContent([action])).toBe('He **runs** off');
  });

  it('lists what Fountain cannot express', () => {
    const document = buildDocument(
      [
        buildHeading({ text: 'INT. HALL\nLATER' }),
        buildAction({ styleName: 'Shot' }),
        buildDialogue({ lang: 'fr' }),
      ],
      { revisions: [{ id: 'blue', color: 'blue', label: '', date: '2027-01-05' }] },
    );

    expect(exportFountain(document).losses.map(loss => loss.code)).toEqual([
      'elementLanguages',
      'revisions',
      'layout',
      'adjustedText',
      'dialogueWithoutCue',
    ]);
  });
});
