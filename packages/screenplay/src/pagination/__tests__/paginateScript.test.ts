import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { getDisplayText } from '../../document/display';
import { ELEMENT_TYPES } from '../../document/element';
import { LANGUAGES } from '../../languages/language';
import {
  buildAction,
  buildCharacter,
  buildDialogue,
  buildDocument,
  buildHeading,
  buildTransition,
  generateScript,
} from '../../test-utils';
import { getPageGeometry } from '../pageGeometry';
import { paginateScript } from '../paginateScript';
import { positionLines } from '../positionLines';
import { formatEighths } from '../sceneExtents';
import { wrapText } from '../wrapText';

vi.mock('../wrapText', { spy: true });

function listFirstPageLines(...args: Parameters<typeof buildDocument>) {
  return positionLines(paginateScript(buildDocument(...args)).pages[0]);
}

/** Leaves out the remainders that are wrapped again after a page break. */
function listWrappedTexts() {
  return vi.mocked(wrapText).mock.calls.flatMap(([text, , offset]) => (offset ? [] : [text]));
}

describe('line positions', () => {
  it('sets dual dialogue side by side', () => {
    const lines = listFirstPageLines([
      buildCharacter(),
      buildDialogue(),
      buildCharacter({ isDualDialogue: true }),
      buildDialogue(),
    ]);

    expect(lines.map(({ left, top }) => [left, top])).toEqual([
      [108, 72],
      [108, 84],
      [333, 72],
      [333, 84],
    ]);
  });

  it('mirrors an Arabic page', () => {
    const lines = listFirstPageLines(
      [buildAction({ text: 'يركض.', lang: 'ar' }), buildTransition({ text: 'قطع', lang: 'ar' })],
      { language: 'ar' },
    );

    expect(lines).toMatchObject([
      { left: 55, width: 432, textAlign: 'right' },
      { left: expect.closeTo(83.8), textAlign: 'left' },
    ]);
  });

  it('keeps an Arabic speech inside the dialogue column of a bilingual page', () => {
    const lines = listFirstPageLines(
      [buildCharacter({ text: 'سلمى', lang: 'ar' }), buildDialogue({ text: 'OK يلا', lang: 'ar' })],
      { bilingual: true },
    );

    expect(lines.map(line => [line.left + line.width, line.textAlign])).toEqual([
      [360, 'right'],
      [432, 'right'],
    ]);
  });

  it('gives English action that quotes Arabic the taller line', () => {
    expect(listFirstPageLines([buildAction({ text: 'The sign says خروج.' })])[0]?.height).toBe(18);
  });
});

describe('scene extents', () => {
  it('gives each scene its page and its length in eighths', () => {
    const document = buildDocument([
      buildHeading({ id: 'long' }),
      buildAction({ text: 'x\n'.repeat(77).trim() }),
      buildHeading({ id: 'short' }),
    ]);

    expect(Object.fromEntries(paginateScript(document).sceneExtents)).toEqual({
      long: { pageNumber: 1, eighths: 12 },
      short: { pageNumber: 2, eighths: 1 },
    });
  });

  it.each([
    [3, '3/8'],
    [12, '1 4/8'],
    [16, '2'],
  ])('formats %i eighths as %s', (eighths, expected) => {
    expect(formatEighths(eighths)).toBe(expected);
  });
});

describe('pagination after an edit', () => {
  it('wraps no unchanged element again', () => {
    const document = generateScript({ pageCount: 10 });
    paginateScript(document);
    vi.mocked(wrapText).mockClear();

    paginateScript({ ...document, elements: document.elements.with(1, buildAction()) });

    expect(listWrappedTexts()).toEqual(['He runs.']);
  });

  it('wraps no moved element again', () => {
    const document = generateScript({ pageCount: 10 });
    paginateScript(document);
    vi.mocked(wrapText).mockClear();

    paginateScript({ ...document, elements: [buildAction(), ...document.elements].reverse() });

    expect(listWrappedTexts()).toEqual(['He runs.']);
  });
});

describe('any script', () => {
  const textArbitrary = fc
    .array(fc.constantFrom('word ', 'End. ', '-', '\n', 'الباب؟ ', 'स्त्री', '😆', 'x'.repeat(70)), {
      maxLength: 150,
      size: 'max',
    })
    .map(parts => parts.join(''));
  const elementArbitrary = fc
    .record(
      {
        type: fc.constantFrom(...ELEMENT_TYPES),
        text: fc.oneof(textArbitrary, fc.constantFrom('', 'Short.')),
        lang: fc.constantFrom(...LANGUAGES),
        isDualDialogue: fc.boolean(),
        startsNewPage: fc.boolean(),
        styleOverrides: fc.record({
          startIndent: fc.integer({ min: -900, max: 900 }),
          spaceBefore: fc.nat(900),
          lineSpacing: fc.constantFrom(0.1, 1, 1.5, 90),
        }),
      },
      { requiredKeys: ['type', 'text', 'lang'] },
    )
    .map(buildAction);
  const documentArbitrary = fc
    .tuple(fc.array(elementArbitrary, { minLength: 1, maxLength: 30 }), fc.nat(900))
    .map(([elements, margin]) => {
      const { pageLayout } = buildDocument(elements).script;
      return buildDocument(elements, {
        pageLayout: { ...pageLayout, topMargin: margin, bottomMargin: margin },
      });
    });

  it('prints each element once and whole', () => {
    fc.assert(
      fc.property(documentArbitrary, document => {
        const printedTexts = document.elements.map(() => '');
        for (const line of paginateScript(document).pages.flatMap(positionLines)) {
          if (line.kind === 'text') printedTexts[line.elementIndex] += line.text;
        }

        expect(printedTexts).toEqual(document.elements.map(element => getDisplayText(element)));
      }),
      { seed: 1 },
    );
  });

  it('keeps every line inside the page body', () => {
    fc.assert(
      fc.property(documentArbitrary, document => {
        const { bodyTop, bodyHeight } = getPageGeometry(document.script);

        const overflowingLines = paginateScript(document)
          .pages.flatMap(positionLines)
          .filter(line => line.kind === 'text' && line.top + line.height > bodyTop + bodyHeight);

        expect(overflowingLines).toEqual([]);
      }),
      { seed: 2 },
    );
  });

  it('reports the page on which each element prints its first line', () => {
    fc.assert(
      fc.property(documentArbitrary, document => {
        const { pages, elementPageNumbers } = paginateScript(document);

        const expected = pages.flatMap(page =>
          positionLines(page)
            .filter(line => line.kind === 'text' && line.offset === 0)
            .map(() => page.pageNumber),
        );

        expect(elementPageNumbers).toEqual(expected);
      }),
      { seed: 3 },
    );
  });
});
