import fc from 'fast-check';
import { z } from 'zod';

import { InMemoryStorage } from '../../../../dev/services/InMemoryStorage';
import { RecordStore } from '../RecordStore';
import { NewerFormatError, UnreadableRecordError } from '../storageErrors';

const KEY = 'note/1';

async function createStorage(...bodies) {
  const storage = new InMemoryStorage();
  for (const body of bodies) await new RecordStore(storage).write(KEY, body);
  return storage;
}

function readAfterRestart(storage) {
  storage.faults.operationsUntilKill = Infinity;
  return new RecordStore(storage).read(KEY, z.string());
}

it('returns null for a missing record', async () => {
  expect(await readAfterRestart(await createStorage())).toBeNull();
});

it('reads back a body larger than the value limit of Android', async () => {
  const body = 'क्ष'.repeat(400_000);

  const record = await readAfterRestart(await createStorage(body));

  expect(record.body === body).toBe(true);
});

it('keeps a surrogate pair that falls on a chunk boundary', async () => {
  const body = '🎬'.repeat(250_000);

  const record = await readAfterRestart(await createStorage(body));

  expect(record.body === body).toBe(true);
});

it('keeps only the current generation and its fallback', async () => {
  const storage = await createStorage('first', 'second', 'third', 'fourth');

  expect([...storage.values.keys()].sort()).toEqual([
    'chunk:note/1:3:0',
    'chunk:note/1:4:0',
    'pointer:note/1',
  ]);
});

it('applies concurrent updates one after another', async () => {
  const records = new RecordStore(await createStorage());

  await Promise.all(
    ['a', 'b', 'c'].map(letter => records.update(KEY, z.string(), body => (body ?? '') + letter)),
  );

  expect((await records.read(KEY, z.string())).body).toBe('abc');
});

it('removes the records below a key and no neighbour with the same prefix', async () => {
  const records = new RecordStore(await createStorage('parent'));
  await records.write('note/1/child', 'child');
  await records.write('note/10', 'neighbour', 'summary');

  await records.remove(KEY);

  expect(await records.listSummaries('note', z.string())).toEqual([
    { key: 'note/10', summary: 'summary' },
  ]);
});

it('holds the last acknowledged body after any sequence of interrupted writes', async () => {
  const write = fc.record({
    text: fc.string({ unit: 'grapheme', maxLength: 5 }),
    repeatCount: fc.constantFrom(1, 100_000),
    operationsUntilKill: fc.nat(6),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(write, { maxLength: 6 }), async writes => {
      const storage = await createStorage('initial');
      let expectedBody = 'initial';
      for (const { text, repeatCount, operationsUntilKill } of writes) {
        const body = text.repeat(repeatCount);
        storage.faults.operationsUntilKill = operationsUntilKill;
        const [outcome] = await Promise.allSettled([new RecordStore(storage).write(KEY, body)]);
        if (outcome.status === 'fulfilled') expectedBody = body;

        expect(await readAfterRestart(storage)).toEqual({ body: expectedBody, isFallback: false });
      }
    }),
    { seed: 7, numRuns: 40 },
  );
});

describe('damaged data', () => {
  it('falls back to the previous generation', async () => {
    const storage = await createStorage('old', 'new');
    storage.values.set('chunk:note/1:2:0', '"ne');

    expect(await readAfterRestart(storage)).toEqual({ body: 'old', isFallback: true });
  });

  it('finds the newest generation without its pointer', async () => {
    const storage = await createStorage('old', 'new');
    storage.values.set('pointer:note/1', '{"format');

    expect(await readAfterRestart(storage)).toEqual({ body: 'new', isFallback: true });
  });

  it('is reported when no generation is readable', async () => {
    const storage = await createStorage('only');
    storage.values.set('chunk:note/1:1:0', '42');

    await expect(readAfterRestart(storage)).rejects.toThrow(UnreadableRecordError);
  });

  it('outlives later writes', async () => {
    const storage = await createStorage('old', 'new');
    storage.values.set('chunk:note/1:2:0', '"ne');
    const records = new RecordStore(storage);

    await records.read(KEY, z.string());
    for (const body of ['third', 'fourth', 'fifth']) await records.write(KEY, body);

    expect(storage.values.get('chunk:note/1:2:0')).toBe('"ne');
  });
});

describe('a record from a newer release', () => {
  async function createNewerStorage() {
    const storage = await createStorage();
    storage.values.set('pointer:note/1', '{"formatVersion":2}');
    return storage;
  }

  it('is not read', async () => {
    await expect(readAfterRestart(await createNewerStorage())).rejects.toThrow(NewerFormatError);
  });

  it('is not overwritten', async () => {
    const records = new RecordStore(await createNewerStorage());

    await expect(records.write(KEY, 'older')).rejects.toThrow(NewerFormatError);
  });
});
