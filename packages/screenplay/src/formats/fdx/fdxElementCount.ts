import { MAX_ELEMENT_COUNT } from '../../document/limits';
import { assertElementCount } from '../importLimits';

const PARAGRAPH_TAG_START = '<Paragraph';
const BODY_PATH = 'FinalDraft/Content';

/** What each tag adds to the element count. A paragraph around dual dialogue may be no element. */
const COUNT_DELTAS_BY_PATH = new Map([
  [`${BODY_PATH}/Paragraph`, 1],
  [`${BODY_PATH}/Paragraph/DualDialogue`, -1],
  [`${BODY_PATH}/Paragraph/DualDialogue/Paragraph`, 1],
  [`${BODY_PATH}/DualDialogue/Paragraph`, 1],
]);
const MAX_COUNTED_DEPTH = 5;

/** Character data, then a comment, CDATA, a doctype, a processing instruction or a tag. */
const TOKEN_PATTERN =
  /[^<]*<(?:!--.*?-->|!\[CDATA\[.*?\]\]>|!DOCTYPE[^>[]*>|\?.*?\?>|(\/?)([\w:.-]+)(?:\s+[\w:.-]+\s*=\s*(?:"[^"]*"|'[^']*')){0,100}\s*(\/?)>)/gsy;

/** Includes the paragraphs of notes and the title page, so it is an upper bound. */
function countParagraphTags(xml: string): number {
  let tagCount = 0;
  let offset = xml.indexOf(PARAGRAPH_TAG_START);
  for (; offset !== -1; offset = xml.indexOf(PARAGRAPH_TAG_START, offset + 1)) tagCount += 1;
  return tagCount;
}

/**
 * Throws `ImportError` as soon as the tags of `xml` show a body with too many elements, which
 * spares the parsing of the whole file. The count is a lower bound, and it ends at any markup
 * that `TOKEN_PATTERN` does not match, so the parsed elements must still be counted.
 */
export function assertFdxElementCount(xml: string): void {
  if (countParagraphTags(xml) <= MAX_ELEMENT_COUNT) return;
  const openTagNames: string[] = [];
  let elementCount = 0;
  for (const [, endTagSlash, tagName, emptyTagSlash] of xml.matchAll(TOKEN_PATTERN)) {
    if (tagName && !endTagSlash) openTagNames.push(tagName);
    if (!endTagSlash && !emptyTagSlash) continue;
    if (openTagNames.length <= MAX_COUNTED_DEPTH) {
      const path = openTagNames.join('/');
      if (path === BODY_PATH) return;
      elementCount += COUNT_DELTAS_BY_PATH.get(path) ?? 0;
      assertElementCount(elementCount);
    }
    openTagNames.pop();
  }
}
