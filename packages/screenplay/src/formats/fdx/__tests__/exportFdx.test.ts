import { describe, expect, it } from 'vitest';

import { listScenes } from '../../../document/scenes';
import type { Revision } from '../../../document/script';
import type { ScriptDocument } from '../../../document/scriptDocument';
import { paginateScript } from '../../../pagination/paginateScript';
import {
  buildAction,
  buildDocument,
  buildHeading,
  buildImportOptions,
  buildScene,
  generateScript,
} from '../../../test-utils';
import { exportFdx } from '../exportFdx';
import { parseFdx } from '../parseFdx';

function reimportFdx(document: ScriptDocument) {
  return parseFdx(exportFdx(document).content, buildImportOptions('Test.fdx')).document;
}

const LOCKED_SCENE_WITH_NOTE = buildDocument(
  [buildHeading({ id: 'heading' })],
  { sceneNumbersLocked: true },
  [buildScene({ headingElementId: 'heading', lockedNumber: '12A', notes: 'Private thought' })],
);

const REVISIONS: Revision[] = [
  { id: 'first', color: 'blue', label: '', date: '2027-01-05' },
  { id: 'second', color: 'pink', label: 'Table read', date: '2027-01-07' },
];

describe('exportFdx', () => {
  it('writes the page and length of each scene', () => {
    const document = buildDocument([buildAction(), buildHeading({ startsNewPage: true })]);

    expect(exportFdx(document).content).toContain('<SceneProperties Length="1/8" Page="2"');
  });

  it('returns a locked heading with the same text and number', () => {
    expect(listScenes(reimportFdx(LOCKED_SCENE_WITH_NOTE))).toMatchObject([
      { number: '12A', heading: { text: 'INT. KITCHEN - NIGHT' } },
    ]);
  });

  it('leaves scene notes out and lists them', () => {
    const { content, losses } = exportFdx(LOCKED_SCENE_WITH_NOTE);

    expect(content).not.toContain('Private thought');
    expect(losses).toEqual([{ code: 'sceneNotes', count: 1 }]);
  });

  it('keeps the name of an imported style', () => {
    const { elements } = reimportFdx(buildDocument([buildAction({ styleName: 'Shot' })]));

    expect(elements[0]?.styleName).toBe('Shot');
  });

  it('returns revision sets and marks', () => {
    const { script, elements } = reimportFdx(
      buildDocument([buildAction({ revisionMark: 'first' })], {
        revisions: REVISIONS,
        currentRevision: 'second',
      }),
    );

    expect(script.revisions).toEqual([
      { ...REVISIONS[0], id: elements[0]?.revisionMark },
      { ...REVISIONS[1], id: script.currentRevision },
    ]);
  });

  it('does not reopen a revision that was ended', () => {
    const document = buildDocument([buildAction({ revisionMark: 'second' })], {
      revisions: REVISIONS,
    });

    expect(reimportFdx(document).script.currentRevision).toBeNull();
  });

  it.each(['en', 'ar'] as const)('returns a script in %s on the same pages', language => {
    const document = generateScript({ pageCount: 12, language });

    expect(paginateScript(reimportFdx(document)).elementPageNumbers).toEqual(
      paginateScript(document).elementPageNumbers,
    );
  });

  it('removes and lists characters that XML cannot hold', () => {
    const document = buildDocument([buildAction({ text: 'Bell\u0007 rings' })]);

    expect(reimportFdx(document).elements[0]?.text).toBe('Bell rings');
    expect(exportFdx(document).losses).toEqual([{ code: 'adjustedText', count: 1 }]);
  });
});
