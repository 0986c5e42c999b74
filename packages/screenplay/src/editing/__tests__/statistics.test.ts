import { expect, it } from 'vitest';

import { buildAction, buildCharacter, buildHeading } from '../../test-utils';
import { computeStatistics } from '../statistics';

const headings = ['INT. BAR - NIGHT', 'ext. bar - continuous', 'НАТ. ДВОР - УТРО', 'LIMBO'].map(
  text => buildHeading({ text }),
);

it('counts the speeches of a character across case and extensions', () => {
  const cues = ['SAM', 'Maya', 'MAYA (V.O.)'].map(text => buildCharacter({ text }));

  expect(computeStatistics(cues).characters).toMatchObject([
    { name: 'MAYA', count: 2 },
    { name: 'SAM', count: 1 },
  ]);
});

it('counts the scenes of each location', () => {
  expect(computeStatistics(headings).locations[0]).toMatchObject({ name: 'BAR', count: 2 });
});

it('counts interior and exterior scenes in any language', () => {
  expect(computeStatistics(headings).sceneCountsBySetting).toEqual({
    interior: 1,
    exterior: 2,
    interiorExterior: 0,
    unspecified: 1,
  });
});

it('counts a continuous scene with the lighting of the scene before', () => {
  expect(computeStatistics(headings).sceneCountsByLighting).toEqual({
    day: 1,
    night: 2,
    unspecified: 1,
  });
});

it('leaves out omitted scenes', () => {
  expect(computeStatistics([buildHeading({ isOmitted: true })]).sceneCount).toBe(0);
});

it('does not count a dash as a word', () => {
  expect(computeStatistics([buildAction({ text: 'He waits -- ट्रेन आई।' })]).wordCount).toBe(4);
});
