import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceSharing, getUnusedFileName } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('shareFile', () => {
  it('escapes the characters that Android refuses in a file URI', async () => {
    const file = { name: 'Pilot [v2].fdx', mimeType: 'text/xml', content: { text: 'Rain.' } };

    await deviceSharing.shareFile(file);

    const [uri] = shareAsync.mock.lastCall;
    expect(uri).toMatch(/\/exports\/Pilot%20%5Bv2%5D\.fdx$/);
    expect(await new File(uri).text()).toBe('Rain.');
  });
});

describe('getUnusedFileName', () => {
  it('keeps a name that is free', () => {
    expect(getUnusedFileName('Draft.lantern', ['Other.lantern'])).toBe('Draft.lantern');
  });

  it('numbers a name that is used in another case or normalization form', () => {
    const usedNames = ['ÉTÉ.lantern'.normalize('NFD'), 'Été (2).lantern'];

    expect(getUnusedFileName('Été.lantern', usedNames)).toBe('Été (3).lantern');
  });
});
