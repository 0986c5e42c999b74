import { z } from 'zod';

import { parseJson } from './parseJson';
import { NewerFormatError } from './storageErrors';

const STORAGE_FORMAT_VERSION = 1;

export const POINTER_PREFIX = 'pointer:';

const generationSchema = z.object({ number: z.int(), chunkCount: z.int() });

export type Generation = z.infer<typeof generationSchema>;

const versionSchema = z.object({ formatVersion: z.int() });

const pointerSchema = z.object({
  formatVersion: z.literal(STORAGE_FORMAT_VERSION),
  /** The highest generation number in use, damaged generations included. */
  lastNumber: z.int(),
  /** Newest first: the current generation, its fallback, and one whose removal may be unfinished. */
  generations: z.array(generationSchema),
  summary: z.unknown().optional(),
});

export type RecordPointer = z.infer<typeof pointerSchema>;

export function createPointer(
  lastNumber: number,
  generations: Generation[],
  summary?: unknown,
): RecordPointer {
  return { formatVersion: STORAGE_FORMAT_VERSION, lastNumber, generations, summary };
}

/** Returns undefined for a damaged pointer. Throws for one written by a newer release. */
export function parsePointer(text: string): RecordPointer | undefined {
  const formatVersion = parseJson(text, versionSchema)?.formatVersion ?? 0;
  if (formatVersion > STORAGE_FORMAT_VERSION) {
    throw new NewerFormatError(formatVersion, STORAGE_FORMAT_VERSION);
  }
  return parseJson(text, pointerSchema);
}
