import { buildAction, buildDocument } from '@fanoos/screenplay/test-utils';

import { createTextFile } from '../../../../dev/services/FakeFilePicker';
import { createTestServices } from '../../../test-utils/createTestServices';
import {
  killAtEachWrite,
  startStore,
  startStoreWithOpenScript,
} from '../../../test-utils/startStore';
import { changeText } from '../../editor/typingThunks';
import { importFile } from '../importThunks';
import { deleteScript, duplicateScript } from '../libraryThunks';

const document = buildDocument([buildAction()]);

function describeDevice(store, { storage, files }) {
  if (store.getState().library.summaries.length === 1) return 'one script';
  return storage.values.size + files.texts.size === 0 ? 'empty' : 'orphaned data';
}

async function importDraft(store) {
  const importing = store.dispatch(importFile(createTextFile('Draft.fountain', 'INT. HALL - DAY')));
  await jest.advanceTimersByTimeAsync(50);
  await importing;
}

it('lists scripts without reading a script body', async () => {
  const services = createTestServices();
  await startStoreWithOpenScript(services, document);
  const getItem = jest.spyOn(services.storage, 'getItem');

  const store = await startStore(services);

  expect(store.getState().library.summaries).toHaveLength(1);
  expect(getItem).not.toHaveBeenCalledWith(expect.stringMatching(/^chunk:script/));
});

it('leaves the whole script or nothing wherever an import is killed', async () => {
  const findings = await killAtEachWrite(async (services, armKill) => {
    const store = await startStore(services);
    armKill();
    await importDraft(store);
  }, describeDevice);

  expect([...new Set(findings)]).toEqual(['empty', 'one script']);
});

it('reports full storage as the cause of a failed import', async () => {
  const services = createTestServices();
  const store = await startStore(services);
  services.writeFaults.isFull = true;

  await importDraft(store);

  expect(store.getState().fileImport).toEqual({ status: 'failed', failure: { code: 'storage' } });
});

it('refuses an oversized file without reading it', async () => {
  const store = await startStore(createTestServices());
  const file = { name: 'Epic.fdx', byteCount: 21 * 1024 * 1024, readBytes: jest.fn() };

  await store.dispatch(importFile(file));

  expect(store.getState().fileImport.failure.code).toBe('fileTooLarge');
  expect(file.readBytes).not.toHaveBeenCalled();
});

it('leaves the whole script or nothing wherever a deletion is killed', async () => {
  const findings = await killAtEachWrite(async (services, armKill) => {
    const store = await startStoreWithOpenScript(services, document);
    armKill();
    await store.dispatch(deleteScript(document.script.id));
  }, describeDevice);

  expect([...new Set(findings)]).toEqual(['one script', 'empty']);
});

it('deletes a script while storage is full', async () => {
  const services = createTestServices();
  const store = await startStoreWithOpenScript(services, document);
  services.writeFaults.isFull = true;

  await store.dispatch(deleteScript(document.script.id));

  expect(describeDevice(store, services)).toBe('empty');
});

it('does not save a deleted script again for a pending edit', async () => {
  const services = createTestServices();
  const store = await startStoreWithOpenScript(services, document);
  store.dispatch(changeText('Pending.'));

  await store.dispatch(deleteScript(document.script.id));
  await jest.advanceTimersByTimeAsync(5_000);

  expect(describeDevice(store, services)).toBe('empty');
});

it('keeps the title of a duplicate within the limit', async () => {
  const longTitled = buildDocument([buildAction()], { title: 'a'.repeat(120) });
  const store = await startStoreWithOpenScript(createTestServices(), longTitled);

  await store.dispatch(duplicateScript(longTitled.script.id));

  expect(store.getState().library.summaries[0].title).toBe(`${'a'.repeat(113)} (copy)`);
});
