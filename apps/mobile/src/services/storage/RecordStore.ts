import { z } from 'zod';

import type { KeyValueStorage } from './keyValueStorage';
import { parseJson } from './parseJson';
import {
  CHUNK_PREFIX,
  getChunkKeys,
  readChunks,
  scanGenerations,
  writeChunks,
} from './recordChunks';
import {
  createPointer,
  parsePointer,
  POINTER_PREFIX,
  type Generation,
  type RecordPointer,
} from './recordPointer';
import { createSerialQueue } from './serialQueue';
import { UnreadableRecordError } from './storageErrors';

/** The current generation and its fallback. */
const KEPT_GENERATION_COUNT = 2;

export interface StoredRecord<Body> {
  body: Body;
  /** True when the current generation or the pointer was damaged, and `body` is the last good one. */
  isFallback: boolean;
}

interface RecordSummary<Summary> {
  key: string;
  /** Null when the pointer holds no readable summary. */
  summary: Summary | null;
}

/**
 * Versioned JSON records over key-value storage. A record is written in chunks under a new
 * generation, then one pointer key switches to it, so a kill after any single write leaves the
 * complete old or the complete new record. Operations run one at a time, in call order.
 *
 * Record keys are paths separated by "/" and hold no ":".
 */
export class RecordStore {
  private readonly enqueue = createSerialQueue();

  /** Pointers that leave out damaged generations, so that no later write removes their chunks. */
  private readonly repairedPointers = new Map<string, RecordPointer>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Resolves to null for a missing record. Rejects when it is unreadable or too new. */
  read<Body>(key: string, schema: z.ZodType<Body>): Promise<StoredRecord<Body> | null> {
    return this.enqueue(() => this.readRecord(key, schema));
  }

  /** `summary` is kept in the pointer, where `listSummaries` reads it without the body. */
  write(key: string, body: unknown, summary?: unknown): Promise<void> {
    return this.enqueue(() => this.writeRecord(key, body, summary));
  }

  /** Stores a record that has a summary and no body, in one atomic write. */
  writeSummary(key: string, summary: unknown): Promise<void> {
    const pointerText = JSON.stringify(createPointer(0, [], summary));
    return this.enqueue(() => this.storage.setItem(POINTER_PREFIX + key, pointerText));
  }

  /** Reads, changes and writes a record as one operation. A failed read writes nothing. */
  update<Body>(
    key: string,
    schema: z.ZodType<Body>,
    changeBody: (body: Body | null) => Body,
  ): Promise<Body> {
    return this.enqueue(async () => {
      const body = changeBody((await this.readRecord(key, schema))?.body ?? null);
      await this.writeRecord(key, body);
      return body;
    });
  }

  /** Lists the records below `parentKey`. */
  listSummaries<Summary>(
    parentKey: string,
    schema: z.ZodType<Summary>,
  ): Promise<RecordSummary<Summary>[]> {
    return this.enqueue(async () => {
      const allKeys = await this.storage.getAllKeys();
      const pointerKeys = allKeys.filter(key => key.startsWith(`${POINTER_PREFIX}${parentKey}/`));
      const pointerSchema = z.object({ summary: schema });
      return (await this.storage.multiGet(pointerKeys)).map(([pointerKey, text]) => ({
        key: pointerKey.slice(POINTER_PREFIX.length),
        summary: parseJson(text ?? '', pointerSchema)?.summary ?? null,
      }));
    });
  }

  /** Removes the record at `key` and every record below it. */
  remove(key: string): Promise<void> {
    return this.enqueue(async () => {
      const allKeys = await this.storage.getAllKeys();
      // Pointers go first, so that a kill never leaves a pointer without its chunks.
      for (const prefix of [POINTER_PREFIX + key, CHUNK_PREFIX + key]) {
        const isMatch = (storageKey: string): boolean =>
          storageKey.startsWith(prefix) &&
          ['', '/', ':'].includes(storageKey.charAt(prefix.length));
        await this.removeKeys(allKeys.filter(isMatch));
      }
      this.repairedPointers.delete(key);
    });
  }

  private async readRecord<Body>(
    key: string,
    schema: z.ZodType<Body>,
  ): Promise<StoredRecord<Body> | null> {
    const pointerText = await this.storage.getItem(POINTER_PREFIX + key);
    if (pointerText === null) return null;
    const current = parsePointer(pointerText)?.generations[0];
    const body = current && (await this.readGeneration(key, current, schema));
    if (body !== undefined) return { body, isFallback: false };
    return { body: await this.readLastGoodGeneration(key, schema), isFallback: true };
  }

  private async readLastGoodGeneration<Body>(key: string, schema: z.ZodType<Body>): Promise<Body> {
    const generations = await scanGenerations(this.storage, key);
    const lastNumber = generations[0]?.number ?? 0;
    for (const generation of generations) {
      const body = await this.readGeneration(key, generation, schema);
      if (body === undefined) continue;
      this.repairedPointers.set(key, createPointer(lastNumber, [generation]));
      return body;
    }
    this.repairedPointers.set(key, createPointer(lastNumber, []));
    throw new UnreadableRecordError(key);
  }

  private async readGeneration<Body>(
    key: string,
    generation: Generation,
    schema: z.ZodType<Body>,
  ): Promise<Body | undefined> {
    const text = await readChunks(this.storage, key, generation);
    return text === null ? undefined : parseJson(text, schema);
  }

  private async writeRecord(key: string, body: unknown, summary?: unknown): Promise<void> {
    const oldPointer = this.repairedPointers.get(key) ?? (await this.readPointerForWrite(key));
    const number = oldPointer.lastNumber + 1;
    const generation = await writeChunks(this.storage, key, number, JSON.stringify(body));
    const generations = [generation, ...oldPointer.generations];
    const pointer = createPointer(number, generations.slice(0, KEPT_GENERATION_COUNT + 1), summary);
    await this.storage.setItem(POINTER_PREFIX + key, JSON.stringify(pointer));
    this.repairedPointers.delete(key);

    const obsolete = generations.slice(KEPT_GENERATION_COUNT);
    // The record is committed, so the caller need not wait. The next write repeats a failed removal.
    void Promise.allSettled([this.removeKeys(obsolete.flatMap(old => getChunkKeys(key, old)))]);
  }

  private async readPointerForWrite(key: string): Promise<RecordPointer> {
    const pointerText = await this.storage.getItem(POINTER_PREFIX + key);
    if (pointerText === null) return createPointer(0, []);
    const pointer = parsePointer(pointerText);
    if (pointer) return pointer;
    const [newestGeneration] = await scanGenerations(this.storage, key);
    return createPointer(newestGeneration?.number ?? 0, []);
  }

  private async removeKeys(storageKeys: string[]): Promise<void> {
    // AsyncStorage on Android rejects an empty key list.
    if (storageKeys.length > 0) await this.storage.multiRemove(storageKeys);
  }
}
