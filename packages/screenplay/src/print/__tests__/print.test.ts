import { describe, expect, it } from 'vitest';

import type { Script, TitlePage } from '../../document/script';
import type { ScriptDocument } from '../../document/scriptDocument';
import { buildAction, buildCharacter, buildDocument, buildHeading } from '../../test-utils';
import { buildScriptPrintDocument, layoutPrintPages, renderPrintHtml } from '..';

const BLUE_REVISION: Partial<Script> = {
  currentRevision: 'blue',
  revisions: [{ id: 'blue', color: 'blue', label: '', date: '2027-01-08' }],
};

function listPageTexts(document: ScriptDocument) {
  return layoutPrintPages(document).map(lines =>
    lines.map(line => line.runs.map(run => run.text).join('')),
  );
}

function buildTitledDocument(fields: Partial<TitlePage>) {
  const titlePage = {
    title: 'Low Tide',
    credit: 'Written by',
    author: '',
    draftDate: '',
    contact: '',
    ...fields,
  };
  return buildDocument([buildAction()], { titlePage });
}

function renderHtml(document: ScriptDocument) {
  return renderPrintHtml(buildScriptPrintDocument(document), {
    hasWatermark: false,
    loadFont: async () => '',
  });
}

describe('printed pages', () => {
  it('numbers pages from the second', () => {
    const document = buildDocument([buildAction(), buildAction({ startsNewPage: true })]);

    expect(listPageTexts(document)).toEqual([['He runs.'], ['2.', 'He runs.']]);
  });

  it('prints a lowercase Russian heading in capitals with its number', () => {
    const document = buildDocument([buildHeading({ text: 'нат. двор - ночь', lang: 'ru' })]);

    expect(listPageTexts(document)).toEqual([['1', 'НАТ. ДВОР - НОЧЬ']]);
  });

  it('leaves scene numbers out when they are switched off', () => {
    const pageLayout = { ...buildDocument([]).script.pageLayout, showsSceneNumbers: false };

    expect(listPageTexts(buildDocument([buildHeading()], { pageLayout }))).toEqual([
      ['INT. KITCHEN - NIGHT'],
    ]);
  });

  it('names the current revision and stars only its lines', () => {
    const elements = [
      buildAction({ text: 'New.', revisionMark: 'blue' }),
      buildAction({ text: 'Old.', revisionMark: 'white' }),
    ];

    expect(listPageTexts(buildDocument(elements, BLUE_REVISION))).toEqual([
      ['Blue Revision (2027-01-08)', 'New.', '*', 'Old.'],
    ]);
  });

  it('puts the scene number on the right and the star on the left of an Arabic page', () => {
    const heading = buildHeading({ text: 'داخلي', lang: 'ar', revisionMark: 'blue' });

    const [lines = []] = layoutPrintPages(
      buildDocument([heading], { ...BLUE_REVISION, language: 'ar' }),
    );

    expect(lines.slice(1).map(line => [line.runs[0]?.text, line.left])).toEqual([
      ['1', 523],
      ['داخلي', 55],
      ['*', 17],
    ]);
  });

  it('continues emphasis onto the next line', () => {
    const text = `${'x'.repeat(58)} bold plain`;
    const action = buildAction({ text, emphasisRanges: [{ style: 'bold', start: 0, end: 63 }] });

    const [lines = []] = layoutPrintPages(buildDocument([action]));

    expect(lines[1]?.runs).toMatchObject([
      { text: 'bold', bold: true },
      { text: ' plain', bold: false },
    ]);
  });
});

describe('the title page', () => {
  it('comes first and has no page number', () => {
    expect(listPageTexts(buildTitledDocument({ author: 'A. Writer', contact: 'Agency' }))).toEqual([
      ['LOW TIDE', 'Written by', 'A. Writer', 'Agency'],
      ['He runs.'],
    ]);
  });

  it('leaves out "Written by" until there is an author', () => {
    expect(listPageTexts(buildTitledDocument({}))[0]).toEqual(['LOW TIDE']);
  });

  it('continues on a second page when its text overflows', () => {
    expect(listPageTexts(buildTitledDocument({ contact: 'Line\n'.repeat(70) }))).toHaveLength(3);
  });
});

describe('print HTML', () => {
  it('keeps markup in a script as text', async () => {
    const html = await renderHtml(
      buildDocument([buildAction({ text: '<img src="x">' })], { title: '</title>' }),
    );

    expect(html).toContain('&lt;img src=&quot;x&quot;&gt;');
    expect(html).toContain('<title>&lt;/title&gt;</title>');
  });

  it('isolates a Latin extension in an Arabic cue', async () => {
    const html = await renderHtml(
      buildDocument([buildCharacter({ text: 'ليلى (V.O.)', lang: 'ar' })]),
    );

    expect(html).toContain('<span dir="rtl">ليلى <bdi dir="ltr">(V.O.)</bdi></span>');
  });

  it('embeds only the fonts that the text needs', () => {
    const document = buildDocument([buildAction({ text: 'The sign — it says “خروج”.' })]);

    expect(buildScriptPrintDocument(document).fontNames).toEqual([
      'CourierPrime_400Regular',
      'NotoNaskhArabic_400Regular',
    ]);
  });
});
