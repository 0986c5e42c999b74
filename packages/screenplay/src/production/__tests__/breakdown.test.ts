import { expect, it } from 'vitest';

import { listScenes } from '../../document/scenes';
import {
  buildAction,
  buildBreakdownItem,
  buildCharacter,
  buildDocument,
  buildHeading,
  buildProductionData,
} from '../../test-utils';
import { findBreakdownHighlights, groupBreakdown, suggestBreakdownItems } from '../breakdown';

it('lists one entry for a prop with its scenes in script order', () => {
  const scenes = listScenes(
    buildDocument([buildHeading({ id: 'h1' }), buildHeading({ id: 'h2' })]),
  );
  const breakdownItems = [
    buildBreakdownItem({ sceneId: 'h2', label: 'KEY' }),
    buildBreakdownItem({ sceneId: 'h1', label: 'key' }),
  ];

  expect(groupBreakdown(buildProductionData({ breakdownItems }), scenes)).toMatchObject([
    { category: 'prop', entries: [{ label: 'key', sceneNumbers: ['1', '2'] }] },
  ]);
});

it('offers the cast and location that are not tagged yet', () => {
  const sceneElements = [
    buildHeading({ id: 'scene' }),
    buildCharacter({ text: 'MAYA' }),
    buildCharacter({ text: 'SAM (O.S.)' }),
  ];
  const data = buildProductionData({
    breakdownItems: [buildBreakdownItem({ category: 'cast', label: 'Maya' })],
  });

  expect(suggestBreakdownItems(data, sceneElements)).toMatchObject([
    { category: 'cast', label: 'SAM' },
    { category: 'location', label: 'KITCHEN' },
  ]);
});

it('highlights the whole word that a tag names', () => {
  const action = buildAction({ text: 'A monkey finds a key.' });

  expect(findBreakdownHighlights([buildBreakdownItem({ elementId: action.id })], action)).toEqual([
    { category: 'prop', start: 17, end: 20 },
  ]);
});

it('highlights each mention in the tagged element', () => {
  const action = buildAction({ text: 'A key. The key.' });

  const highlights = findBreakdownHighlights(
    [buildBreakdownItem({ elementId: action.id })],
    action,
  );

  expect(highlights.map(highlight => highlight.start)).toEqual([2, 11]);
});
