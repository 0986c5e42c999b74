import { describe, expect, it } from 'vitest';

import {
  buildAction,
  buildDialogue,
  buildDocument,
  buildHeading,
  buildParenthetical,
} from '../../test-utils';
import { convertActionToHeading, setElementType } from '../elementType';

function changeType(element, type, { offset = 0, ...scriptFields } = {}) {
  const result = setElementType(
    buildDocument([element], scriptFields),
    { elementId: element.id, offset },
    type,
  );
  return { ...result.document.elements[0], caretOffset: result.caret.offset };
}

describe('setElementType', () => {
  it('adds parentheses with the caret between them', () => {
    expect(changeType(buildDialogue({ text: '' }), 'parenthetical')).toMatchObject({
      text: '()',
      caretOffset: 1,
    });
  });

  it('removes the parentheses and keeps the caret on its letter', () => {
    const result = changeType(buildParenthetical({ text: '(low)' }), 'dialogue', { offset: 3 });

    expect(result).toMatchObject({ text: 'low', caretOffset: 2 });
  });

  it('gives an empty element the bilingual default of its new type', () => {
    expect(changeType(buildAction({ text: '' }), 'character', { bilingual: true }).lang).toBe('ar');
  });

  it('keeps the language of an element that has text', () => {
    expect(changeType(buildAction(), 'character', { bilingual: true }).lang).toBe('en');
  });

  it('drops the imported style of the former type', () => {
    expect(changeType(buildAction({ styleName: 'Shot' }), 'action')).not.toHaveProperty(
      'styleName',
    );
  });

  it('clears the interior term that a new script began with', () => {
    expect(changeType(buildHeading({ text: 'INT. ' }), 'transition').text).toBe('');
  });
});

describe('convertActionToHeading', () => {
  function convertAction(previousText, text) {
    const document = buildDocument([buildAction({ id: 'a', text })]);
    return convertActionToHeading(document, { elementId: 'a', offset: text.length }, previousText);
  }

  it.each(['ext.', 'داخلي -'])('converts when %s is completed', text => {
    expect(convertAction(text.slice(0, -1), text).document.elements).toMatchObject([
      { type: 'heading', text },
    ]);
  });

  it('waits for the dot or dash', () => {
    expect(convertAction('Interior', 'Interior ')).toBeNull();
  });

  it('leaves an action whose prefix was already complete', () => {
    expect(convertAction('Est.', 'Est. ')).toBeNull();
  });
});
