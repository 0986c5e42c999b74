import { serializeLantern } from '@fanoos/screenplay';
import { buildDocument, buildHeading } from '@fanoos/screenplay/test-utils';

import { createTextFile } from '../../../../dev/services/FakeFilePicker';
import { getPhotoUri } from '../../../services/photos/scriptPhotos';
import { createTestServices } from '../../../test-utils/createTestServices';
import { killAtEachWrite, startStoreWithOpenScript } from '../../../test-utils/startStore';
import { createCheckpoint } from '../../history/checkpointThunks';
import { importFile } from '../../library/importThunks';
import { deleteScript, duplicateScript } from '../../library/libraryThunks';
import { getScriptSnapshot } from '../../openScript/openScriptSelectors';
import { importScenePhotos } from '../photoThunks';

const document = buildDocument([buildHeading({ id: 'scene' })]);
const scriptId = document.script.id;

async function startWithPhoto(services) {
  const store = await startStoreWithOpenScript(services, document);
  await store.dispatch(importScenePhotos('scene', ['file:///cache/1.jpg']));
  return store;
}

function listPhotoOwnerIds({ photoFiles }) {
  return [...photoFiles.urisByPath.keys()].map(path => path.split('/')[1]).sort();
}

function listScriptIds(store) {
  return store
    .getState()
    .library.summaries.map(summary => summary.id)
    .sort();
}

it('leaves no key or file behind when a script with photos and checkpoints is deleted', async () => {
  const services = createTestServices();
  const store = await startWithPhoto(services);
  await store.dispatch(createCheckpoint('First draft'));

  await store.dispatch(deleteScript(scriptId));

  const { storage, files, photoFiles } = services;
  expect([...storage.values, ...files.texts, ...photoFiles.urisByPath]).toEqual([]);
});

it('leaves the photos of a duplicate when the original is deleted', async () => {
  const services = createTestServices();
  const store = await startWithPhoto(services);
  await store.dispatch(duplicateScript(scriptId));

  await store.dispatch(deleteScript(scriptId));

  const [duplicateId] = listScriptIds(store);
  expect(listPhotoOwnerIds(services)).toEqual([duplicateId]);
});

it('copies the photos that a .lantern file refers to on this device', async () => {
  const services = createTestServices();
  const store = await startWithPhoto(services);
  const file = createTextFile(
    'Test.lantern',
    serializeLantern(getScriptSnapshot(store.getState())),
  );

  await Promise.all([store.dispatch(importFile(file)), jest.advanceTimersByTimeAsync(100)]);

  expect(new Set(listPhotoOwnerIds(services)).size).toBe(2);
});

it.each([
  ['duplication', duplicateScript],
  ['deletion', deleteScript],
])('leaves photos for exactly the listed scripts when a %s is killed', async (_name, thunk) => {
  const findings = await killAtEachWrite(
    async (services, armKill) => {
      const store = await startWithPhoto(services);
      armKill();
      await store.dispatch(thunk(scriptId));
    },
    (store, services) => ({
      ownerIds: listPhotoOwnerIds(services),
      scriptIds: listScriptIds(store),
    }),
  );

  expect(findings.map(finding => finding.ownerIds)).toEqual(
    findings.map(finding => finding.scriptIds),
  );
});

it('builds no path from a script id that is not a UUID', async () => {
  const { photoFiles, createId } = createTestServices();
  const photoId = createId();
  photoFiles.urisByPath.set(`photos/../${photoId}`, 'file:///outside.jpg');

  expect(await getPhotoUri(photoFiles, { scriptId: '..', photoId })).toBeNull();
});
