import {
  exceedsLength,
  findSceneAtIndex,
  getCurrentRevision,
  getDisplayText,
  languageSchema,
  listScenes,
  revisionSchema,
  scriptSchema,
  truncateToLength,
  type ScriptDocument,
  type ScriptElement,
} from '@fanoos/screenplay';
import { z } from 'zod';

const MAX_EXCERPT_LENGTH = 180;

const excerptSchema = z.object({ text: z.string(), lang: languageSchema });

type Excerpt = z.infer<typeof excerptSchema>;

/** All that the Library and the widget show of a script. It is stored in the script's pointer. */
export const scriptSummarySchema = scriptSchema
  .pick({ id: true, title: true, language: true, bilingual: true, updatedAt: true })
  .extend({
    revision: revisionSchema.nullable(),
    pageCount: z.int(),
    sceneCount: z.int(),
    /** The scene and the element at the saved position, or the last ones with text before it. */
    scene: excerptSchema.extend({ number: z.string() }).nullable(),
    excerpt: excerptSchema.nullable(),
  });

export type ScriptSummary = z.infer<typeof scriptSummarySchema>;

function createExcerpt(element: ScriptElement): Excerpt {
  const text = getDisplayText(element);
  const ellipsis = exceedsLength(text, MAX_EXCERPT_LENGTH) ? '…' : '';
  return { text: truncateToLength(text, MAX_EXCERPT_LENGTH) + ellipsis, lang: element.lang };
}

function hasText(element: ScriptElement): boolean {
  return element.text.trim() !== '';
}

export function summarizeScript(document: ScriptDocument, pageCount: number): ScriptSummary {
  const { script, elements } = document;
  const scenes = listScenes(document);
  const savedIndex = elements.findIndex(({ id }) => id === script.lastPosition?.elementId);
  const positionIndex = elements.slice(0, Math.max(savedIndex, 0) + 1).findLastIndex(hasText);
  // A position before the first heading, such as a "FADE IN:", counts as the first scene.
  const scene = findSceneAtIndex(scenes, positionIndex) ?? scenes[0];
  const bodyStartIndex = scene ? scene.startIndex + 1 : 0;
  const excerptElement =
    elements.slice(bodyStartIndex, positionIndex + 1).findLast(hasText) ??
    elements.slice(bodyStartIndex, scene?.endIndex).find(hasText);
  return {
    id: script.id,
    title: script.title,
    language: script.language,
    bilingual: script.bilingual,
    updatedAt: script.updatedAt,
    revision: getCurrentRevision(script) ?? null,
    pageCount,
    sceneCount: scenes.filter(({ heading }) => !heading.isOmitted).length,
    scene: scene ? { ...createExcerpt(scene.heading), number: scene.number } : null,
    excerpt: excerptElement ? createExcerpt(excerptElement) : null,
  };
}
