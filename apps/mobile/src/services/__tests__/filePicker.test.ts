import { File } from 'expo-file-system';

import { deviceFilePicker } from '../filePicker';

async function createAndRead(url) {
  const file = new File(url);
  file.create({ intermediates: true });
  file.write('Rain.');
  const bytes = await deviceFilePicker.openFile(url).readBytes();
  return { text: new TextDecoder().decode(bytes), exists: file.exists };
}

describe('openFile', () => {
  it.each([
    ['file:///app/Documents/Inbox/Low%20Tide.FDX', 'Low Tide.FDX'],
    ['content://storage/document/primary%3ADraft.fountain', 'Draft.fountain'],
    ['content://storage/document/primary%3ADownload%2FDraft.lantern', 'Draft.lantern'],
    ['content://downloads/document/msf%3A1042', 'Imported script'],
    ['content://mail/message/7/attachment/0.1?rendition=1', 'Imported script'],
  ])('names %s "%s"', (url, expected) => {
    expect(deviceFilePicker.openFile(url).name).toBe(expected);
  });

  it('removes the copy in the iOS inbox after reading it', async () => {
    const result = await createAndRead('file:///app/Documents/Inbox/Draft.fountain');

    expect(result).toEqual({ text: 'Rain.', exists: false });
  });

  it('keeps a file outside the inbox', async () => {
    const result = await createAndRead('file:///app/Documents/Draft.fountain');

    expect(result).toEqual({ text: 'Rain.', exists: true });
  });
});
