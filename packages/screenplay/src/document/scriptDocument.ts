import { z } from 'zod';

import { elementSchema, idSchema } from './element';
import { scriptSchema } from './script';

/**
 * The stored data of one scene. A scene's id is its heading element's id. The record exists once
 * the scene has data, and outlives the heading so that no text edit deletes that data.
 */
const sceneSchema = z.object({
  headingElementId: idSchema,
  lockedNumber: z.string().nullable(),
  notes: z.string(),
  photoIds: z.array(z.uuid()),
});

export type Scene = z.infer<typeof sceneSchema>;

/** Compiled, because validating the elements is a large part of opening a script. */
export const elementsSchema = z.compile(
  z
    .array(elementSchema)
    .min(1)
    .refine(elements => new Set(elements.map(element => element.id)).size === elements.length, {
      error: 'element ids must be unique',
    }),
);

export const scriptDocumentSchema = z.object({
  script: scriptSchema,
  elements: elementsSchema,
  scenes: z.array(sceneSchema),
});

/** Immutable: every edit returns a new document that shares its unchanged elements. */
export type ScriptDocument = z.infer<typeof scriptDocumentSchema>;
