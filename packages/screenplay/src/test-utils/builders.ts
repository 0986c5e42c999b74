import { createScript } from '../document/createScript';
import type { ElementType, ScriptElement } from '../document/element';
import type { Script } from '../document/script';
import type { Scene, ScriptDocument } from '../document/scriptDocument';

type ElementBuilder = (fields?: Partial<ScriptElement>) => ScriptElement;

/** Returns a generator of sequential, valid UUIDs. Distinct prefixes give disjoint sequences. */
export function createIdSequence(prefix = 0): () => string {
  let count = 0;
  return () => {
    count += 1;
    return `${String(prefix).padStart(8, '0')}-0000-4000-8000-${String(count).padStart(12, '0')}`;
  };
}

const createBuilderId = createIdSequence(9);

function createElementBuilder(type: ElementType, text: string): ElementBuilder {
  return fields => ({
    id: createBuilderId(),
    type,
    text,
    lang: 'en',
    revisionMark: null,
    ...fields,
  });
}

export const buildHeading = createElementBuilder('heading', 'INT. KITCHEN - NIGHT');
export const buildAction = createElementBuilder('action', 'He runs.');
export const buildCharacter = createElementBuilder('character', 'MAYA');
export const buildParenthetical = createElementBuilder('parenthetical', '(quietly)');
export const buildDialogue = createElementBuilder('dialogue', 'Wait for me.');
export const buildTransition = createElementBuilder('transition', 'CUT TO:');

export function buildScene(fields: Partial<Scene> & Pick<Scene, 'headingElementId'>): Scene {
  return { lockedNumber: null, notes: '', photoIds: [], ...fields };
}

export function buildDocument(
  elements: ScriptElement[],
  scriptFields: Partial<Script> = {},
  scenes: Scene[] = [],
): ScriptDocument {
  const script = createScript({
    id: createBuilderId(),
    title: 'Test',
    language: scriptFields.language ?? 'en',
    bilingual: false,
    createdAt: new Date('2027-01-04T09:00:00Z'),
  });
  return { script: { ...script, ...scriptFields }, elements, scenes };
}
