import { buildAction, buildDocument, buildTake } from '@fanoos/screenplay/test-utils';

import { createTestServices } from '../../../test-utils/createTestServices';
import {
  killAtEachWrite,
  killProcess,
  startStore,
  startStoreWithOpenScript,
  toBundle,
} from '../../../test-utils/startStore';
import { changeText } from '../../editor/typingThunks';
import { addScript } from '../../library/libraryThunks';
import { editProductionData } from '../../openScript/editThunks';
import { selectDocument, selectProductionData } from '../../openScript/openScriptSelectors';
import { openScript, saveNow, saveWithRecoveryCopy } from '../../openScript/openScriptThunks';

const document = buildDocument([buildAction({ text: 'Old.' })]);
const scriptId = document.script.id;

async function startEditing(services = createTestServices()) {
  const store = await startStoreWithOpenScript(services, document);
  store.dispatch(changeText('New.'));
  return { services, store };
}

async function readFirstText(store) {
  await store.dispatch(openScript(scriptId));
  return selectDocument(store.getState()).elements[0].text;
}

async function readFirstTextAfterKill(services) {
  killProcess(services);
  return readFirstText(await startStore(services));
}

describe('an edit', () => {
  it('is not written while the writer may still be typing', async () => {
    const { services } = await startEditing();

    await jest.advanceTimersByTimeAsync(999);

    expect(await readFirstTextAfterKill(services)).toBe('Old.');
  });

  it('is saved 1 s after the last keystroke', async () => {
    const { services } = await startEditing();

    await jest.advanceTimersByTimeAsync(1_000);

    expect(await readFirstTextAfterKill(services)).toBe('New.');
  });

  it('is saved when the app goes to the background', async () => {
    const { services } = await startEditing();
    await jest.advanceTimersByTimeAsync(200);

    services.lifecycle.setValue('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(await readFirstTextAfterKill(services)).toBe('New.');
  });

  it('is at most 5 s ahead of storage during a minute of unbroken typing', async () => {
    const { services, store } = await startEditing();

    for (let elapsedMs = 100; elapsedMs <= 60_000; elapsedMs += 100) {
      await jest.advanceTimersByTimeAsync(100);
      store.dispatch(changeText(String(elapsedMs)));
    }

    expect(Number(await readFirstTextAfterKill(services))).toBeGreaterThanOrEqual(55_000);
  });

  it('that is made during a save is saved next', async () => {
    const { services, store } = await startEditing();
    const setItem = services.storage.setItem.bind(services.storage);
    jest.spyOn(services.storage, 'setItem').mockImplementationOnce((key, value) => {
      store.dispatch(changeText('Newer.'));
      return setItem(key, value);
    });

    await jest.advanceTimersByTimeAsync(2_000);

    expect(await readFirstTextAfterKill(services)).toBe('Newer.');
  });
});

it('leaves the complete old or new script wherever a save is killed', async () => {
  const longActions = Array.from({ length: 60 }, () =>
    buildAction({ text: 'Rain falls. '.repeat(1_500) }),
  );
  const longDocument = { ...document, elements: [...document.elements, ...longActions] };

  const findings = await killAtEachWrite(
    async (services, armKill) => {
      const store = await startStoreWithOpenScript(services, longDocument);
      store.dispatch(changeText('New.'));
      armKill();
      await store.dispatch(saveWithRecoveryCopy());
    },
    async store =>
      `${await readFirstText(store)} ${selectDocument(store.getState()).elements.length}`,
  );

  expect([...new Set(findings)]).toEqual(['Old. 61', 'New. 61']);
});

describe('while storage is full', () => {
  async function failFirstSave() {
    const editing = await startEditing();
    editing.services.writeFaults.isFull = true;
    await jest.advanceTimersByTimeAsync(1_000);
    return editing;
  }

  it('the status stays failed through further typing', async () => {
    const { store } = await failFirstSave();

    store.dispatch(changeText('Newer.'));

    expect(store.getState().saveStatus).toBe('failed');
  });

  it('a retry saves everything once there is room', async () => {
    const { services, store } = await failFirstSave();
    await jest.advanceTimersByTimeAsync(30_000);

    services.writeFaults.isFull = false;
    await jest.advanceTimersByTimeAsync(3_000);

    expect(store.getState().saveStatus).toBe('saved');
    expect(await readFirstTextAfterKill(services)).toBe('New.');
  });

  it('another script does not replace the unsaved one', async () => {
    const { services, store } = await startEditing();
    const otherDocument = buildDocument([buildAction()]);
    await store.dispatch(addScript(toBundle(otherDocument)));
    services.writeFaults.isFull = true;

    const failure = await store.dispatch(openScript(otherDocument.script.id));

    expect(failure).toBe('otherScriptUnsaved');
    expect(selectDocument(store.getState()).elements[0].text).toBe('New.');
  });
});

describe('the recovery copy', () => {
  async function saveAndDamage(damageStorage) {
    const { services, store } = await startEditing();
    await store.dispatch(saveWithRecoveryCopy());
    killProcess(services);
    damageStorage(services.storage.values);
    return startStore(services);
  }

  it('restores a script under its id after the database is deleted', async () => {
    const store = await saveAndDamage(values => values.clear());

    expect(store.getState().library.restoredCount).toBe(1);
    expect(await readFirstText(store)).toBe('New.');
  });

  it('opens when it holds edits that storage refused', async () => {
    const { services, store } = await startEditing();
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('database is full'));

    await store.dispatch(saveWithRecoveryCopy());

    expect(await readFirstTextAfterKill(services)).toBe('New.');
  });

  it('gives way to a later edit that was made after the clock was set back', async () => {
    const { services, store } = await startEditing();
    await store.dispatch(saveWithRecoveryCopy());
    jest.setSystemTime(Date.now() - 3_600_000);

    store.dispatch(changeText('Newer.'));
    await store.dispatch(saveNow());

    expect(await readFirstTextAfterKill(services)).toBe('Newer.');
  });

  it('opens when every stored generation is damaged', async () => {
    const store = await saveAndDamage(values => {
      for (const key of values.keys()) if (key.startsWith('chunk:script/')) values.set(key, '{');
    });

    expect(await readFirstText(store)).toBe('New.');
  });
});

describe('a take that storage refused', () => {
  function logTake(store, id) {
    return store.dispatch(
      editProductionData(data => ({ ...data, takes: [...data.takes, buildTake({ id })] })),
    );
  }

  async function leaveDeskWithRefusedTake() {
    const services = createTestServices();
    const store = await startStoreWithOpenScript(services, document);
    const setItem = jest.spyOn(services.storage, 'setItem');
    setItem.mockRejectedValue(new Error('database is full'));
    await logTake(store, 'refused');
    await store.dispatch(saveWithRecoveryCopy());
    setItem.mockRestore();
    return { services, store };
  }

  async function readTakeIdsAfterKill(services) {
    killProcess(services);
    const store = await startStore(services);
    await store.dispatch(openScript(scriptId));
    return selectProductionData(store.getState()).takes.map(take => take.id);
  }

  it('opens from the recovery copy', async () => {
    const { services } = await leaveDeskWithRefusedTake();

    expect(await readTakeIdsAfterKill(services)).toEqual(['refused']);
  });

  it('does not hide a take that storage accepted later', async () => {
    const { services, store } = await leaveDeskWithRefusedTake();

    await logTake(store, 'accepted');

    expect(await readTakeIdsAfterKill(services)).toEqual(['refused', 'accepted']);
  });
});

it('writes nothing when nothing has changed', async () => {
  const services = createTestServices();
  const store = await startStoreWithOpenScript(services, document);
  const setItem = jest.spyOn(services.storage, 'setItem');

  await store.dispatch(saveNow());

  expect(setItem).not.toHaveBeenCalled();
});
