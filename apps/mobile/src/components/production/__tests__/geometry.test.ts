import { toLocalIsoDate } from '@fanoos/screenplay';

import { computeEdgeScrollStep, findNearestIndex } from '../lining/dragGeometry';
import { computeLaneLayout } from '../lining/laneLayout';
import { listMonthWeeks } from '../shootDay/monthGrid';

describe('computeLaneLayout', () => {
  it.each([3, 7])('gives %i lines a full touch target each in a landscape pane', lineCount => {
    expect(computeLaneLayout(660, lineCount)).toMatchObject({
      laneWidth: 44,
      hasHiddenLines: false,
    });
  });

  it('narrows lines that do not fit into an overview', () => {
    expect(computeLaneLayout(660, 12)).toMatchObject({ laneWidth: 23, isOverview: true });
  });

  it('spreads an overview to full touch targets within the same gutter', () => {
    const { gutterWidth } = computeLaneLayout(660, 12);

    expect(computeLaneLayout(660, 12, { isSpread: true })).toMatchObject({
      laneWidth: 44,
      gutterWidth,
    });
  });

  it.each([
    [660, false],
    [582, false],
    [298, true],
  ])('with twelve lines in a pane of %i, hasHiddenLines is %s', (paneWidth, expected) => {
    expect(computeLaneLayout(paneWidth, 12).hasHiddenLines).toBe(expected);
  });
});

describe('findNearestIndex', () => {
  const extents = [
    { top: 20, bottom: 40 },
    { top: 60, bottom: 100 },
  ];

  it.each([
    [-50, 0],
    [49, 0],
    [51, 1],
    [900, 1],
  ])('snaps y %i to element %i', (y, expectedIndex) => {
    expect(findNearestIndex(extents, y)).toBe(expectedIndex);
  });
});

describe('computeEdgeScrollStep', () => {
  it.each([
    [-100, -14],
    [300, 0],
    [576, 7],
    [700, 14],
  ])('at y %i of 600 scrolls by %i', (viewportY, expectedStep) => {
    expect(computeEdgeScrollStep(viewportY, 600)).toBe(expectedStep);
  });
});

describe('listMonthWeeks', () => {
  it.each([
    ['en', '2026-12-27'],
    ['ru', '2026-12-28'],
    ['ar', '2026-12-26'],
  ])('starts January 2027 in %s on %s', (language, expectedDate) => {
    expect(toLocalIsoDate(listMonthWeeks(new Date(2027, 0, 31), language)[0][0])).toBe(
      expectedDate,
    );
  });
});
