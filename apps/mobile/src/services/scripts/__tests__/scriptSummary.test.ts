import { buildAction, buildDocument, buildHeading } from '@fanoos/screenplay/test-utils';

import { summarizeScript } from '../scriptSummary';

const elements = [
  buildAction({ id: 'opening', text: 'FADE IN:' }),
  buildHeading({ text: 'EXT. DOCK' }),
  buildAction({ text: 'Rain.' }),
  buildAction({ id: 'second-action', text: 'A lamp.' }),
  buildHeading({ id: 'empty-scene', text: 'INT. CABIN' }),
  buildHeading({ id: 'blank-heading', text: '' }),
];

function summarizeAt(elementId) {
  const document = buildDocument(elements, { lastPosition: { elementId, offset: 0 } });
  const { scene, excerpt } = summarizeScript(document, 1);
  return [scene?.text, excerpt?.text];
}

it('quotes the heading and the element at the saved position', () => {
  expect(summarizeAt('second-action')).toEqual(['EXT. DOCK', 'A lamp.']);
});

it('quotes the start of the first scene for a position before every heading', () => {
  expect(summarizeAt('opening')).toEqual(['EXT. DOCK', 'Rain.']);
});

it('quotes the previous scene for a position on a blank heading', () => {
  expect(summarizeAt('blank-heading')).toEqual(['INT. CABIN', undefined]);
});

it('quotes only the heading of a scene without text', () => {
  expect(summarizeAt('empty-scene')).toEqual(['INT. CABIN', undefined]);
});
