import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getDisplayText, splitStyledRuns } from '../../document/display';
import { ELEMENT_TYPES, EMPHASIS_STYLES, type ScriptElement } from '../../document/element';
import type { ScriptDocument } from '../../document/scriptDocument';
import { normalizeEmphasisRanges } from '../../editing/emphasisRanges';
import { LANGUAGES } from '../../languages/language';
import {
  buildAction,
  buildCharacter,
  buildDialogue,
  buildDocument,
  buildImportOptions,
  generateScript,
} from '../../test-utils';
import { exportFdx, exportFountain, parseFdx, parseFountain } from '..';

const TEXT_PARTS = [
  ...'*_\\/[]()<>#!@.=~^&"\':- \n',
  ...[
    'word',
    'LOUD',
    'INT. ',
    ' TO:',
    'Title: ',
    '&amp;',
    '&#65;',
    '[[',
    ']]',
    '/*',
    '*/',
    '===',
    '#1#',
    '007',
  ],
  ...['ليلى', 'داخلي - ', 'Ёлка', 'स्त्री'],
];

const elementArbitrary = fc
  .record({
    type: fc.constantFrom(...ELEMENT_TYPES),
    parts: fc.array(fc.constantFrom(...TEXT_PARTS), { maxLength: 6 }),
    ranges: fc.array(
      fc.record({ style: fc.constantFrom(...EMPHASIS_STYLES), start: fc.nat(8), end: fc.nat(16) }),
      { maxLength: 3 },
    ),
    isDualDialogue: fc.boolean(),
    startsNewPage: fc.boolean(),
  })
  .map(({ parts, ranges, ...fields }) => {
    const text = fields.type === 'parenthetical' ? `(${parts.join('')})` : parts.join('');
    const emphasisRanges = normalizeEmphasisRanges(
      ranges
        .filter(range => fields.type !== 'heading' || range.style !== 'bold')
        .map(range => ({ ...range, end: Math.min(range.end, text.length) })),
    );
    return buildAction({ ...fields, text, emphasisRanges });
  });

/** Reduces elements to their types, trimmed display text and the emphasis of visible characters. */
function summarizeElements(elements: ScriptElement[]) {
  return elements
    .filter(element => element.text.trim() !== '')
    .map(element => ({
      type: element.type,
      text: getDisplayText(element).trim(),
      emphasis: splitStyledRuns(element.text, element.emphasisRanges).flatMap(run =>
        Array.from(run.text.replace(/\s/g, ''), () =>
          EMPHASIS_STYLES.filter(style => run[style]).join(),
        ),
      ),
    }));
}

describe.each([
  ['FDX', exportFdx, parseFdx],
  ['Fountain', exportFountain, parseFountain],
])('a round trip through %s', (_, exportDocument, parseContent) => {
  function reimportDocument(document: ScriptDocument) {
    return parseContent(exportDocument(document).content, buildImportOptions('Test')).document;
  }

  it('keeps types, text and emphasis unless the export lists an adjustment', () => {
    fc.assert(
      fc.property(fc.array(elementArbitrary, { minLength: 1, maxLength: 5 }), elements => {
        const document = buildDocument(elements);
        fc.pre(exportDocument(document).losses.every(loss => loss.code !== 'adjustedText'));

        expect(summarizeElements(reimportDocument(document).elements)).toEqual(
          summarizeElements(elements),
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('keeps three action paragraphs apart', () => {
    const document = buildDocument([buildAction(), buildAction(), buildAction()]);

    expect(reimportDocument(document).elements).toHaveLength(3);
  });

  it('keeps dual dialogue', () => {
    const elements = [
      buildCharacter(),
      buildDialogue(),
      buildCharacter({ isDualDialogue: true }),
      buildDialogue(),
    ];

    expect(reimportDocument(buildDocument(elements)).elements[2]?.isDualDialogue).toBe(true);
  });

  it('keeps the title page', () => {
    const titlePage = {
      title: 'M*A*Y & <Co>',
      credit: 'A film by',
      author: 'سلمى حداد',
      draftDate: 'May 2027',
      contact: 'Phone: 555 0100\nsalma_h@example.com',
    };

    expect(
      reimportDocument(buildDocument([buildAction()], { titlePage })).script.titlePage,
    ).toEqual(titlePage);
  });

  it.each(LANGUAGES)('keeps the text and language of a script in %s', language => {
    const document = generateScript({ pageCount: 3, language });

    const { script, elements } = reimportDocument(document);

    expect(script.language).toBe(language);
    expect(summarizeElements(elements)).toEqual(summarizeElements(document.elements));
  });
});
