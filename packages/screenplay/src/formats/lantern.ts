import { z } from 'zod';

import { idSchema } from '../document/element';
import { scriptDocumentSchema, type ScriptDocument } from '../document/scriptDocument';
import {
  EMPTY_PRODUCTION_DATA,
  productionDataSchema,
  type ProductionData,
} from '../production/productionData';
import { ImportError } from './importError';

const LANTERN_VERSION = 1;

export interface ScriptBundle {
  document: ScriptDocument;
  productionData: ProductionData;
}

export interface LanternOptions {
  /** Whether scene notes and the references to scene photos are written. */
  includesNotes: boolean;
  includesProductionData: boolean;
}

const versionSchema = z.object({ version: z.int() });

const lanternSchema = scriptDocumentSchema.extend({
  version: z.literal(LANTERN_VERSION),
  scenes: z.array(scriptDocumentSchema.shape.scenes.element.omit({ notes: true })),
  notes: z.array(z.object({ sceneId: idSchema, text: z.string() })),
  production: productionDataSchema,
});

export function serializeLantern(
  { document, productionData }: ScriptBundle,
  options: LanternOptions = { includesNotes: true, includesProductionData: true },
): string {
  const file: z.infer<typeof lanternSchema> = {
    version: LANTERN_VERSION,
    script: document.script,
    elements: document.elements,
    scenes: document.scenes.map(({ notes, photoIds, ...scene }) => ({
      ...scene,
      photoIds: options.includesNotes ? photoIds : [],
    })),
    notes: document.scenes
      .filter(scene => options.includesNotes && scene.notes !== '')
      .map(scene => ({ sceneId: scene.headingElementId, text: scene.notes })),
    production: options.includesProductionData ? productionData : EMPTY_PRODUCTION_DATA,
  };
  return JSON.stringify(file);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError('malformedLantern', `invalid JSON: ${String(error)}`);
  }
}

/** Reads a .lantern file with every id unchanged and no size limit. Throws `ImportError`. */
export function parseLantern(text: string): ScriptBundle {
  const json = parseJson(text);
  const version = versionSchema.safeParse(json).data?.version;
  if (version !== undefined && version > LANTERN_VERSION) {
    throw new ImportError(
      'newerVersion',
      `file version ${version} is newer than supported version ${LANTERN_VERSION}`,
    );
  }
  const result = lanternSchema.safeParse(json);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new ImportError('malformedLantern', `${issue?.path.join('.')}: ${issue?.message}`);
  }
  const { script, elements, notes, production } = result.data;
  const noteTexts = new Map(notes.map(note => [note.sceneId, note.text]));
  const scenes = result.data.scenes.map(scene => ({
    ...scene,
    notes: noteTexts.get(scene.headingElementId) ?? '',
  }));
  return { document: { script, elements, scenes }, productionData: production };
}
