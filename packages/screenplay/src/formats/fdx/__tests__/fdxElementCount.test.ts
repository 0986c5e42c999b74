import { describe, expect, it } from 'vitest';

import { MAX_ELEMENT_COUNT } from '../../../document/limits';
import { buildImportOptions } from '../../../test-utils';
import { assertFdxElementCount } from '../fdxElementCount';
import { parseFdx } from '../parseFdx';

const PARAGRAPH = '<Paragraph Type="Action"/>';
const DUAL_DIALOGUE = `<DualDialogue>${PARAGRAPH}${PARAGRAPH}</DualDialogue>`;
const TOO_MANY_ELEMENTS = expect.objectContaining({ code: 'tooManyElements' });

/** Returns a file that reaches the limit exactly when `content` holds two elements. */
function buildFdxNearLimit(content: string, titlePageContent = '') {
  const titlePage = `<TitlePage><Content>${titlePageContent}</Content></TitlePage>`;
  const body = `<Content>${PARAGRAPH.repeat(MAX_ELEMENT_COUNT - 2)}${content}</Content>`;
  return `<?xml version="1.0"?><FinalDraft>${titlePage}${body}</FinalDraft>`;
}

describe('the element limit of an FDX file', () => {
  it('refuses a long body before the parser reaches the malformed end of the file', () => {
    const xml = buildFdxNearLimit(`${PARAGRAPH.repeat(3)}<Unclosed>`);

    expect(() => parseFdx(xml, buildImportOptions('Long.fdx'))).toThrow(TOO_MANY_ELEMENTS);
  });

  it.each([
    ['under Content', DUAL_DIALOGUE],
    ['in a paragraph', `<Paragraph>${DUAL_DIALOGUE}</Paragraph>`],
  ])('counts dual dialogue %s', (_description, content) => {
    const xml = buildFdxNearLimit(content + PARAGRAPH);

    expect(() => assertFdxElementCount(xml)).toThrow(TOO_MANY_ELEMENTS);
  });

  it.each([
    ['around dual dialogue', `<Paragraph>${DUAL_DIALOGUE}</Paragraph>`],
    ['in a note', `${PARAGRAPH}<Paragraph><ScriptNote>${PARAGRAPH}</ScriptNote></Paragraph>`],
    ['in a comment', `${DUAL_DIALOGUE}<!-- ${PARAGRAPH} -->`],
    ['in a CDATA section', `${DUAL_DIALOGUE}<![CDATA[${PARAGRAPH}]]>`],
  ])('does not count a paragraph %s', (_description, content) => {
    expect(() => assertFdxElementCount(buildFdxNearLimit(content))).not.toThrow();
  });

  it('imports a body at the limit whose title page has further paragraphs', () => {
    const xml = buildFdxNearLimit(DUAL_DIALOGUE, PARAGRAPH);

    const { document } = parseFdx(xml, buildImportOptions('Long.fdx'));

    expect(document.elements.length).toBe(MAX_ELEMENT_COUNT);
  });

  it('refuses a long body that follows a document type declaration', () => {
    const xml = buildFdxNearLimit(PARAGRAPH.repeat(3)).replace('?>', '?><!DOCTYPE FinalDraft>');

    expect(() => assertFdxElementCount(xml)).toThrow(TOO_MANY_ELEMENTS);
  });
});
