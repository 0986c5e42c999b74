import { expect, it } from 'vitest';

import { buildSnapshot } from '../../../test-utils/builders';
import { layoutSnapshot } from '../layoutSnapshot';

it.each([
  { language: 'en', bilingual: false, direction: 'ltr' },
  { language: 'ar', bilingual: false, direction: 'rtl' },
  { language: 'ar', bilingual: true, direction: 'ltr' },
] as const)(
  'gives $language with bilingual $bilingual a $direction page',
  ({ direction, ...script }) => {
    expect(layoutSnapshot(buildSnapshot(undefined, script)).direction).toBe(direction);
  },
);

it('puts dual dialogue in one row of two columns', () => {
  const { rows } = layoutSnapshot(
    buildSnapshot([
      { type: 'character', text: 'Omar' },
      { type: 'dialogue', text: 'No.' },
      { type: 'character', text: 'Leila', isDualDialogue: true },
      { type: 'dialogue', text: 'Yes.' },
      { text: 'Silence.' },
    ]),
  );

  const texts = rows.map(row => row.columns.map(lines => lines.map(line => line.displayText)));

  expect(texts).toEqual([
    [
      ['OMAR', 'No.'],
      ['LEILA', 'Yes.'],
    ],
    [['Silence.']],
  ]);
});
