import type { KeyValueStorage } from './keyValueStorage';
import type { Generation } from './recordPointer';

export const CHUNK_PREFIX = 'chunk:';

/** Android cannot read back a value over about 2 MB. A UTF-16 unit takes at most 3 bytes. */
const MAX_CHUNK_LENGTH = 400_000;

const HIGH_SURROGATE = /[\uD800-\uDBFF]/;

function getChunkKey(recordKey: string, generationNumber: number, index: number): string {
  return `${CHUNK_PREFIX}${recordKey}:${generationNumber}:${index}`;
}

export function getChunkKeys(recordKey: string, generation: Generation): string[] {
  return Array.from({ length: generation.chunkCount }, (_, index) =>
    getChunkKey(recordKey, generation.number, index),
  );
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_CHUNK_LENGTH;
    // Native storage encodes each value as UTF-8, which destroys half of a surrogate pair.
    if (HIGH_SURROGATE.test(text.charAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** The write need not be atomic, because no pointer refers to the generation yet. */
export async function writeChunks(
  storage: KeyValueStorage,
  recordKey: string,
  generationNumber: number,
  text: string,
): Promise<Generation> {
  const chunks = splitIntoChunks(text);
  await storage.multiSet(
    chunks.map((chunk, index) => [getChunkKey(recordKey, generationNumber, index), chunk]),
  );
  return { number: generationNumber, chunkCount: chunks.length };
}

/** Returns null when a chunk is missing or shorter than it was written. */
export async function readChunks(
  storage: KeyValueStorage,
  recordKey: string,
  generation: Generation,
): Promise<string | null> {
  const chunkKeys = getChunkKeys(recordKey, generation);
  const chunks = await Promise.all(chunkKeys.map(chunkKey => storage.getItem(chunkKey)));
  const isComplete = chunks.every(
    (chunk, index) =>
      chunk !== null && (index === chunks.length - 1 || chunk.length >= MAX_CHUNK_LENGTH - 1),
  );
  return isComplete ? chunks.join('') : null;
}

/** Finds a record's generations from its chunk keys alone, newest first. */
export async function scanGenerations(
  storage: KeyValueStorage,
  recordKey: string,
): Promise<Generation[]> {
  const prefix = `${CHUNK_PREFIX}${recordKey}:`;
  const chunkCounts = new Map<number, number>();
  for (const key of await storage.getAllKeys()) {
    if (!key.startsWith(prefix)) continue;
    const [number = 0, index = 0] = key.slice(prefix.length).split(':').map(Number);
    chunkCounts.set(number, Math.max(chunkCounts.get(number) ?? 0, index + 1));
  }
  return Array.from(chunkCounts, ([number, chunkCount]) => ({ number, chunkCount })).sort(
    (first, second) => second.number - first.number,
  );
}
