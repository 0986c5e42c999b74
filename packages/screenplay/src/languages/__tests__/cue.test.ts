import { expect, it } from 'vitest';

import { parseCue } from '../cue';

it('separates the name from its extensions', () => {
  expect(parseCue("MAYA (V.O.) (CONT'D)")).toEqual({
    name: 'MAYA',
    extensions: ['(V.O.)', "(CONT'D)"],
  });
});

it('keeps the dots of a name', () => {
  expect(parseCue(' DR. NO ')).toEqual({ name: 'DR. NO', extensions: [] });
});

it('reads the Arabic voice-over abbreviation before the name', () => {
  expect(parseCue('ص. سلمى')).toEqual({ name: 'سلمى', extensions: ['ص.'] });
});
