import { describe, expect, it } from 'vitest';

import { listScenes } from '../../../document/scenes';
import { paginateScript } from '../../../pagination/paginateScript';
import { positionLines } from '../../../pagination/positionLines';
import { buildImportOptions } from '../../../test-utils';
import { parseFdx } from '../parseFdx';

function buildParagraph(type: string, text: string, attributes = '') {
  return `<Paragraph Type="${type}" ${attributes}><Text>${text}</Text></Paragraph>`;
}

function buildTitlePage(...paragraphs: [alignment: string, text: string][]) {
  const content = paragraphs.map(([alignment, text]) =>
    buildParagraph('', text, `Alignment="${alignment}"`),
  );
  return `<TitlePage><Content>${content.join('')}</Content></TitlePage>`;
}

function importFdx(content: string, otherSections = '') {
  const xml = `<FinalDraft><Content>${content}</Content>${otherSections}</FinalDraft>`;
  const { document, ...report } = parseFdx(xml, buildImportOptions('Night Shift.fdx'));
  return { ...document, ...report };
}

const HEADING = buildParagraph('Scene Heading', 'INT. HALL - DAY');
const DUAL_DIALOGUE = `<DualDialogue>${[
  buildParagraph('Character', 'MAYA'),
  buildParagraph('Dialogue', 'Stay.'),
  buildParagraph('Character', 'OMAR'),
  buildParagraph('Dialogue', 'Go.'),
].join('')}</DualDialogue>`;

describe('FDX paragraphs', () => {
  it('joins runs exactly and keeps their emphasis', () => {
    const { elements } = importFdx(
      '<Paragraph Type="Action"><Text>Locker </Text><Text Style="Bold">007</Text><Text> is open &amp; empty.</Text></Paragraph>',
    );

    expect(elements).toMatchObject([
      {
        text: 'Locker 007 is open & empty.',
        emphasisRanges: [{ style: 'bold', start: 7, end: 10 }],
      },
    ]);
  });

  it('decodes numeric character references', () => {
    expect(importFdx(buildParagraph('Action', 'caf&#233; &#x2014;')).elements[0]?.text).toBe(
      'café —',
    );
  });

  it.each([
    ['an untyped paragraph', `<Paragraph>${DUAL_DIALOGUE}</Paragraph>`],
    ['a General paragraph', `<Paragraph Type="General">${DUAL_DIALOGUE}</Paragraph>`],
    ['the body itself', DUAL_DIALOGUE],
  ])('pairs dual dialogue in %s and adds no element for the wrapper', (_, content) => {
    expect(
      importFdx(content).elements.map(({ text, isDualDialogue }) => [text, isDualDialogue]),
    ).toEqual([
      ['MAYA', undefined],
      ['Stay.', undefined],
      ['OMAR', true],
      ['Go.', undefined],
    ]);
  });

  it('reads an unknown type as action that keeps the name of its style', () => {
    const { elements } = importFdx(buildParagraph('Cast List', 'Maya'));

    expect(elements).toMatchObject([{ type: 'action', styleName: 'Cast List' }]);
  });

  it('keeps a page break, an alignment and an indent', () => {
    const attributes = 'StartsNewPage="Yes" Alignment="Center" LeftIndent="2.00"';

    expect(importFdx(buildParagraph('Action', 'The end', attributes)).elements).toMatchObject([
      { startsNewPage: true, alignment: 'center', styleOverrides: { startIndent: 144 } },
    ]);
  });

  it('lays paragraphs out by the element settings of the file', () => {
    const document = importFdx(
      buildParagraph('Dialogue', 'Stay.'),
      '<ElementSettings Type="Dialogue"><ParagraphSpec LeftIndent="2.00" RightIndent="6.50"/></ElementSettings>',
    );

    expect(positionLines(paginateScript(document).pages[0])).toMatchObject([
      { left: 144, width: 324 },
    ]);
  });

  it('keeps right-aligned Arabic on the right', () => {
    const document = importFdx(buildParagraph('Action', 'تفتح الباب.', 'Alignment="Right"'));

    expect(positionLines(paginateScript(document).pages[0])[0]?.textAlign).toBe('right');
  });

  it('infers a bilingual script from Arabic speeches in English action', () => {
    const { script, elements } = importFdx(
      buildParagraph('Action', 'She opens the door.') +
        buildParagraph('Character', 'ليلى (V.O.)') +
        buildParagraph('Dialogue', 'لا تفتح الباب.'),
    );

    expect(script.bilingual).toBe(true);
    expect(elements.map(element => element.lang)).toEqual(['en', 'ar', 'ar']);
  });
});

describe('FDX scene numbers', () => {
  function importNumberedScenes(...numbers: string[]) {
    return importFdx(
      numbers
        .map(number => buildParagraph('Scene Heading', 'INT. HALL', `Number="${number}"`))
        .join(''),
    );
  }

  it('locks numbers that do not count from 1', () => {
    const scenes = listScenes(importNumberedScenes('12', ' 12A '));

    expect(scenes.map(scene => scene.number)).toEqual(['12', '12A']);
  });

  it('leaves consecutive numbers unlocked', () => {
    expect(importNumberedScenes('1', '2')).toMatchObject({
      script: { sceneNumbersLocked: false },
      hasSequentialSceneNumbers: true,
    });
  });

  it('reads a numbered OMITTED heading as an omitted scene', () => {
    const { elements } = importFdx(buildParagraph('Scene Heading', 'OMITTED', 'Number="1"'));

    expect(elements).toMatchObject([{ isOmitted: true, text: '' }]);
  });
});

describe('FDX title page', () => {
  it('keeps its fields out of the body', () => {
    const { script, elements } = importFdx(
      HEADING,
      buildTitlePage(
        ['Center', 'Low Tide'],
        ['Center', 'by'],
        ['Center', 'A. Writer'],
        ['Left', 'Agency\tMay 2027'],
      ),
    );

    expect(script).toMatchObject({
      title: 'Low Tide',
      titlePage: {
        title: 'Low Tide',
        credit: 'by',
        author: 'A. Writer',
        contact: 'Agency',
        draftDate: 'May 2027',
      },
    });
    expect(elements).toHaveLength(1);
  });

  it('takes the title from the file name when the page holds template text', () => {
    expect(importFdx(HEADING, buildTitlePage(['Center', 'Script Title'])).script.title).toBe(
      'Night Shift',
    );
  });
});

describe('FDX notes', () => {
  it('turns a summary and a script note into scene notes', () => {
    const { scenes } = importFdx(
      `<Paragraph Type="Scene Heading"><SceneProperties><Summary>${buildParagraph('', 'They meet.')}</Summary></SceneProperties></Paragraph>` +
        `<Paragraph Type="Action"><ScriptNote>${buildParagraph('', 'Too slow?')}</ScriptNote></Paragraph>`,
    );

    expect(scenes).toMatchObject([{ notes: 'They meet.\n\nToo slow?' }]);
  });

  it('attaches a note with a range to the scene at that offset', () => {
    const { scenes, elements } = importFdx(
      HEADING + HEADING,
      `<ScriptNotes><ScriptNote Range="16,20">${buildParagraph('', 'Cut this.')}</ScriptNote></ScriptNotes>`,
    );

    expect(scenes).toMatchObject([{ headingElementId: elements[1]?.id, notes: 'Cut this.' }]);
  });
});

describe('FDX revisions', () => {
  it('keeps the marked set as the current revision and drops unused template sets', () => {
    const { script, elements } = importFdx(
      '<Paragraph Type="Action"><Text RevisionID="2">New.</Text></Paragraph>',
      '<Revisions ActiveSet="2"><Revision ID="1" Name="Blue"/><Revision ID="2" Name="Pink Rev."/></Revisions>',
    );

    expect(script.revisions).toMatchObject([
      { id: script.currentRevision, color: 'pink', label: 'Pink Rev.' },
    ]);
    expect(elements[0]?.revisionMark).toBe(script.currentRevision);
  });
});

describe('FDX warnings', () => {
  it('lists what the script cannot keep', () => {
    const { warnings } = importFdx(
      '<Paragraph Type="Action"><Text Style="Strikeout" TagNumber="4">Gone.</Text></Paragraph>',
      '<LockedPages><LockedPage/><LockedPage/></LockedPages>',
    );

    expect(warnings).toEqual([
      { code: 'textStyles', count: 1 },
      { code: 'tags', count: 1 },
      { code: 'lockedPages', count: 2 },
    ]);
  });
});
