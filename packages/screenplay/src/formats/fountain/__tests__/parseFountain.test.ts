import { describe, expect, it } from 'vitest';

import { listScenes } from '../../../document/scenes';
import { buildImportOptions } from '../../../test-utils';
import { parseFountain } from '../parseFountain';

function importFountain(text: string) {
  const { document, ...report } = parseFountain(text, buildImportOptions('Night Shift.fountain'));
  return { ...document, ...report };
}

function listTypes(text: string) {
  return importFountain(text).elements.map(element => element.type);
}

describe('Fountain elements', () => {
  it('detects the six types', () => {
    expect(listTypes('INT. HALL - DAY\n\nRain.\n\nMAYA\n(softly)\nStay.\n\nCUT TO:\n')).toEqual([
      'heading',
      'action',
      'character',
      'parenthetical',
      'dialogue',
      'transition',
    ]);
  });

  it('obeys forcing marks', () => {
    expect(listTypes('.The hall\n\n!INT. HALL\nLOUD\n\n@McCoy\nStay.\n\n> Later')).toEqual([
      'heading',
      'action',
      'character',
      'dialogue',
      'transition',
    ]);
  });

  it.each([
    ['Arabic', 'داخلي - المطبخ - ليل\n\nليلى\nلا تفتح الباب.\n\nقطع إلى:'],
    ['Russian', 'нат. двор - ночь\n\nНИНА\nЕщё чаю?\n\nСКЛЕЙКА:'],
    ['Hindi', 'अंदर - रसोई - रात\n\nप्रिया\nक्षमा कीजिए।\n\nकट टू:'],
  ])('detects %s headings, cues and transitions without marks', (_, text) => {
    expect(listTypes(text)).toEqual(['heading', 'character', 'dialogue', 'transition']);
  });

  it('does not take an Arabic sentence for a cue', () => {
    expect(listTypes('تفتح الباب.\nتدخل الريح.')).toEqual(['action']);
  });

  it('does not take an ellipsis for a forced heading', () => {
    expect(listTypes('...and then nothing.')).toEqual(['action']);
  });

  it('keeps the line breaks of an action', () => {
    expect(importFountain('One.\n  Two.').elements).toMatchObject([{ text: 'One.\n  Two.' }]);
  });

  it('pairs a cue that ends with a caret', () => {
    const { elements } = importFountain('MAYA\nStay.\n\nOMAR ^\nGo.');

    expect(elements[2]).toMatchObject({ text: 'OMAR', isDualDialogue: true });
  });

  it('reads centred text after a page break', () => {
    const { elements } = importFountain('Rain.\n\n===\n\n> THE END <');

    expect(elements[1]).toMatchObject({
      text: 'THE END',
      alignment: 'center',
      startsNewPage: true,
    });
  });

  it('leaves scene numbers that count up from 1 unlocked', () => {
    expect(importFountain('INT. HALL #1#\n\nEXT. YARD #2#')).toMatchObject({
      script: { sceneNumbersLocked: false },
      scenes: [],
      hasSequentialSceneNumbers: true,
    });
  });

  it.each([
    ['a gap', 'INT. HALL #1#\n\nEXT. YARD #3#'],
    ['an omitted scene', 'INT. HALL #1#\n\n.OMITTED #2#'],
  ])('locks scene numbers that have %s', (_description, text) => {
    expect(importFountain(text)).toMatchObject({
      script: { sceneNumbersLocked: true },
      hasSequentialSceneNumbers: false,
    });
  });

  it('keeps a lettered scene number', () => {
    expect(listScenes(importFountain('INT. HALL #12A#'))).toMatchObject([
      { number: '12A', heading: { text: 'INT. HALL' } },
    ]);
  });
});

describe('Fountain emphasis', () => {
  it('reads nested styles', () => {
    expect(importFountain('_A **bold** move_').elements[0]).toMatchObject({
      text: 'A bold move',
      emphasisRanges: [
        { style: 'bold', start: 2, end: 6 },
        { style: 'underline', start: 0, end: 11 },
      ],
    });
  });

  it.each(['Two * three * four', 'One *star', 'It *opens\nand never* closes'])(
    'keeps the asterisks of %j',
    text => {
      expect(importFountain(text).elements[0]?.text).toBe(text);
    },
  );
});

describe('Fountain notes', () => {
  it('turns synopses and notes into scene notes', () => {
    const { scenes, elements } = importFountain(
      'INT. HALL\n\n= They meet.\n\nRain[[Real rain?]] falls.',
    );

    expect(scenes).toMatchObject([{ notes: 'They meet.\n\nReal rain?' }]);
    expect(elements[1]?.text).toBe('Rain falls.');
  });

  it('does not end a speech at a line that holds only a note', () => {
    expect(listTypes('MAYA\n[[louder]]\nStay.')).toEqual(['character', 'dialogue']);
  });

  it('keeps brackets that span an empty line as text', () => {
    expect(importFountain('A [[ b\n\nc ]]').elements.map(({ text }) => text)).toEqual([
      'A [[ b',
      'c ]]',
    ]);
  });

  it('lists sections and commented text as not kept', () => {
    expect(importFountain('# Act one\n\n/* Old\n\nscene */\n\nRain.').warnings).toEqual([
      { code: 'outline', count: 1 },
      { code: 'commentedText', count: 1 },
    ]);
  });

  it('lists notes that have no scene to hold them', () => {
    expect(importFountain('Rain. [[Real?]]').warnings).toEqual([{ code: 'notes', count: 1 }]);
  });
});

describe('Fountain title page', () => {
  it('reads indented values and drops their emphasis', () => {
    const { script } = importFountain('Title:\n\t_**LOW**_\n\tTIDE\nAuthor: A. Writer\n\nRain.');

    expect(script).toMatchObject({
      title: 'LOW TIDE',
      titlePage: { title: 'LOW\nTIDE', author: 'A. Writer' },
    });
  });

  it('does not take FADE IN for a key', () => {
    expect(importFountain('FADE IN:\n\nRain.').elements[0]?.text).toBe('FADE IN:');
  });
});
