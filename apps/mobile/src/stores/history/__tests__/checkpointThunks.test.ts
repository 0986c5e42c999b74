import { buildAction, buildDocument } from '@fanoos/screenplay/test-utils';

import { createTestServices } from '../../../test-utils/createTestServices';
import { killAtEachWrite, startStoreWithOpenScript } from '../../../test-utils/startStore';
import { changeText } from '../../editor/typingThunks';
import { selectDocument } from '../../openScript/openScriptSelectors';
import { openScript, saveNow } from '../../openScript/openScriptThunks';
import {
  createCheckpoint,
  loadCheckpointElements,
  loadCheckpoints,
  restoreCheckpoint,
} from '../checkpointThunks';

const document = buildDocument([buildAction()]);

/** Each checkpoint is named after its text, "Draft 1" onwards. The saved draft reads "Current". */
async function startWithCheckpoints(services, checkpointCount) {
  const store = await startStoreWithOpenScript(services, document);
  for (let number = 1; number <= checkpointCount; number += 1) {
    store.dispatch(changeText(`Draft ${number}`));
    await store.dispatch(createCheckpoint(`Draft ${number}`));
  }
  store.dispatch(changeText('Current'));
  await store.dispatch(saveNow());
  return store;
}

function listNames(store) {
  return store.getState().checkpoints.items.map(checkpoint => checkpoint.summary.name);
}

function getDraftText(store) {
  return selectDocument(store.getState()).elements[0].text;
}

function restoreOldest(store) {
  return store.dispatch(restoreCheckpoint(store.getState().checkpoints.items.at(-1)));
}

it('deletes the oldest checkpoint when the fifty-first is made', async () => {
  const names = listNames(await startWithCheckpoints(createTestServices(), 51));

  expect([names.length, names[0], names.at(-1)]).toEqual([50, 'Draft 51', 'Draft 2']);
});

it('keeps both of two checkpoints that are requested at once', async () => {
  const store = await startWithCheckpoints(createTestServices(), 0);

  await Promise.all(['First', 'Second'].map(name => store.dispatch(createCheckpoint(name))));

  expect(listNames(store)).toEqual(['Second', 'First']);
});

it('restores the oldest of fifty checkpoints', async () => {
  const store = await startWithCheckpoints(createTestServices(), 50);

  await restoreOldest(store);

  expect(getDraftText(store)).toBe('Draft 1');
  expect(listNames(store)).toHaveLength(50);
});

it('keeps both drafts when the app is killed after any write of a restore', async () => {
  const findings = await killAtEachWrite(
    async (services, armKill) => {
      const store = await startWithCheckpoints(services, 50);
      armKill();
      await restoreOldest(store);
    },
    async store => {
      await store.dispatch(openScript(document.script.id));
      await store.dispatch(loadCheckpoints());
      const { items } = store.getState().checkpoints;
      const [newest] = await store.dispatch(loadCheckpointElements(items[0]));
      const [oldest] = await store.dispatch(loadCheckpointElements(items.at(-1)));
      return `${getDraftText(store)}; checkpoints ${oldest.text} to ${newest.text}`;
    },
  );

  expect([...new Set(findings)]).toEqual([
    'Current; checkpoints Draft 1 to Draft 50',
    'Current; checkpoints Draft 1 to Current',
    'Draft 1; checkpoints Draft 1 to Current',
    'Draft 1; checkpoints Draft 2 to Current',
  ]);
});

it.each([
  ['the automatic checkpoint', 0],
  ['the restored document', 2],
])('leaves the draft as it was when storage refuses %s', async (_record, acceptedWriteCount) => {
  const services = createTestServices();
  const store = await startWithCheckpoints(services, 1);
  services.writeFaults.operationsUntilKill = acceptedWriteCount;

  await expect(restoreOldest(store)).rejects.toThrow();

  expect(getDraftText(store)).toBe('Current');
});

it('writes nothing when the checkpoint to restore is damaged', async () => {
  const services = createTestServices();
  const store = await startWithCheckpoints(services, 1);
  const { values } = services.storage;
  values.set(
    [...values.keys()].find(key => /^chunk:.*checkpoint/.test(key)),
    '[{"id"',
  );
  const storedValues = new Map(values);

  await expect(restoreOldest(store)).rejects.toThrow('no readable generation');

  expect(values).toEqual(storedValues);
});
