import { loadCheckpointElements, loadCheckpoints } from '../stores/history/checkpointThunks';
import { openScript } from '../stores/openScript/openScriptThunks';
import { createTestServices } from '../test-utils/createTestServices';
import { startStore } from '../test-utils/startStore';
// A device as release 1.0.0 left it. Never regenerate this file.
import device from './__fixtures__/storage-version-1.json';

const SCRIPT_ID = Object.keys(device.storage)
  .find(key => key.startsWith('pointer:script/'))
  .split('/')[1];

function readFixtureBody(recordKey) {
  const [generation] = JSON.parse(device.storage[`pointer:${recordKey}`]).generations;
  return JSON.parse(device.storage[`chunk:${recordKey}:${generation.number}:0`]);
}

const EXPECTED_BUNDLE = {
  document: readFixtureBody(`script/${SCRIPT_ID}`),
  productionData: readFixtureBody(`script-data/${SCRIPT_ID}/production`),
};

async function startOnDevice({ storage = {}, files = {} }) {
  const services = createTestServices();
  for (const [key, value] of Object.entries(storage)) services.storage.values.set(key, value);
  for (const [path, text] of Object.entries(files)) services.files.texts.set(path, text);
  const store = await startStore(services);
  await store.dispatch(openScript(SCRIPT_ID));
  return store;
}

it('opens a script whole from its records', async () => {
  const store = await startOnDevice({ storage: device.storage });

  expect(store.getState().openScript.bundle).toMatchObject(EXPECTED_BUNDLE);
});

it('opens a script whole from its recovery copy', async () => {
  const store = await startOnDevice({ files: device.files });

  expect(store.getState().openScript.bundle).toMatchObject(EXPECTED_BUNDLE);
});

it('opens a checkpoint', async () => {
  const store = await startOnDevice(device);
  await store.dispatch(loadCheckpoints());
  const [checkpoint] = store.getState().checkpoints.items;

  expect(checkpoint.summary.name).toBe('First draft');
  expect(await store.dispatch(loadCheckpointElements(checkpoint))).toMatchObject(
    EXPECTED_BUNDLE.document.elements,
  );
});

it.each([
  ['captures', state => state.captures.items],
  ['capture-draft', state => state.captures.draft],
  ['desk-sessions', state => state.deskSessions],
  ['entitlement', state => state.pro.entitlement],
  ['settings', state => state.settings],
])('loads the %s record', async (recordKey, selectValue) => {
  const store = await startOnDevice(device);

  expect(selectValue(store.getState())).toEqual(readFixtureBody(recordKey));
});

it('loads the invites and their notes', async () => {
  const store = await startOnDevice(device);

  expect(store.getState().review.records).toMatchObject({
    invites: [{ email: 'reader@example.com', status: 'verified' }],
    notes: [{ body: 'Start later.' }],
  });
});
