import { getUnusedFileName } from '../sharing';

describe('getUnusedFileName', () => {
  it('keeps a name that is free', () => {
    expect(getUnusedFileName('Draft.lantern', ['Other.lantern'])).toBe('Draft.lantern');
  });

  it('numbers a name that is used in another case or normalization form', () => {
    const usedNames = ['ÉTÉ.lantern'.normalize('NFD'), 'Été (2).lantern'];

    expect(getUnusedFileName('Été.lantern', usedNames)).toBe('Été (3).lantern');
  });
});
