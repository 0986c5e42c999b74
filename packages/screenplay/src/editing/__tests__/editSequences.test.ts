import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import * as editing from '..';
import { ELEMENT_TYPES, elementsSchema, getSceneRecord, listScenes } from '../../document';
import {
  buildAction,
  buildCharacter,
  buildDialogue,
  buildDocument,
  buildHeading,
  buildParenthetical,
  buildScene,
  buildTransition,
} from '../../test-utils';
import { createId } from './editingTestUtils';

const unlockedDocument = buildDocument(
  ['h1', 'h2', 'h3'].flatMap(id => [
    buildHeading({ id }),
    buildAction({ emphasisRanges: [{ style: 'italic', start: 1, end: 5 }] }),
    buildCharacter(),
    buildParenthetical(),
    buildDialogue(),
    buildTransition(),
  ]),
  { currentRevision: 'blue' },
  [buildScene({ headingElementId: 'h2', notes: 'Rain.', photoIds: ['photo'] })],
);

const COMMANDS = {
  type: ({ document, caret, text }) => editing.changeElementText(document, caret, text, createId),
  insert: ({ document, caret, text }) => editing.insertText(document, caret, text, createId),
  enter: ({ document, caret }) => editing.insertParagraphBreak(document, caret, createId),
  merge: ({ document, caret }) => editing.mergeWithPrevious(document, caret.elementId),
  setType: ({ document, caret, type }) => editing.setElementType(document, caret, type),
  dualDialogue: ({ document, caret }) => editing.toggleDualDialogue(document, caret),
  bold: ({ document, caret: { elementId, offset } }) =>
    editing.toggleEmphasis(document, { elementId, start: 0, end: offset }, 'bold'),
  cut: ({ document, range }) => editing.cutElements(document, range),
  paste: ({ document, caret, clipboard }) =>
    editing.pasteElements(document, caret, clipboard, createId),
  moveLastScene: ({ document, caret }) => {
    const scene = listScenes(document).at(-1);
    return scene ? editing.moveScene(document, scene.id, 0) : { document, caret };
  },
  restore: ({ document }) => ({
    document: editing.restoreElements(document, unlockedDocument.elements),
    caret: { elementId: 'h1', offset: 0 },
  }),
};

const stepsArbitrary = fc.array(
  fc.record({
    command: fc.constantFrom(...Object.keys(COMMANDS)),
    elementSeed: fc.nat(100),
    focusSeed: fc.nat(100),
    offsetSeed: fc.nat(100),
    type: fc.constantFrom(...ELEMENT_TYPES),
    text: fc.string({
      unit: fc.constantFrom('a', ' ', '\n', '(', ')', 'سلمى', 'SAM', 'EXT. ROOF'),
    }),
  }),
  { minLength: 1, maxLength: 25, size: 'max' },
);

/** Applies the steps as the editor's store does. */
function applySteps(initialDocument, steps) {
  let state = {
    document: initialDocument,
    history: editing.EMPTY_UNDO_HISTORY,
    clipboard: { elements: [], keepsIds: false },
  };
  for (const step of steps) {
    const { elements } = state.document;
    const element = elements[step.elementSeed % elements.length];
    const caret = { elementId: element.id, offset: step.offsetSeed % (element.text.length + 1) };
    const range = { anchorId: element.id, focusId: elements[step.focusSeed % elements.length].id };
    const result = COMMANDS[step.command]({ ...state, ...step, caret, range });
    state = {
      ...state,
      ...result,
      document: editing.reconcileSceneNumbers(state.document, result.document, { createId }),
      history: editing.recordEdit(state.history, { elements, caret }),
    };
  }
  return state;
}

function undoAll({ document, history, caret }) {
  const result = editing.undoEdit(history, { elements: document.elements, caret });
  if (!result) return document;
  const undone = { ...document, elements: result.snapshot.elements };
  return undoAll({
    document: editing.reconcileSceneNumbers(document, undone, { createId, isUndoOrRedo: true }),
    history: result.history,
    caret: result.snapshot.caret,
  });
}

function checkSequences(initialDocument, assertState) {
  const property = fc.property(stepsArbitrary, steps =>
    assertState(applySteps(initialDocument, steps)),
  );
  fc.assert(property, { seed: 1, numRuns: 400 });
}

describe.each([
  ['unlocked', unlockedDocument],
  ['locked', editing.lockSceneNumbers(unlockedDocument)],
])('any sequence of edits with %s scene numbers', (_numbering, initialDocument) => {
  it('returns the original elements when undone', () => {
    checkSequences(initialDocument, state => {
      expect(undoAll(state).elements).toEqual(initialDocument.elements);
    });
  });

  it('returns the original scene numbers when undone', () => {
    checkSequences(initialDocument, state => {
      expect(listScenes(undoAll(state)).map(scene => scene.number)).toEqual(['1', '2', '3']);
    });
  });

  it('never loses scene data', () => {
    checkSequences(initialDocument, state => {
      for (const document of [state.document, undoAll(state)]) {
        expect(getSceneRecord(document, 'h2')).toMatchObject({
          notes: 'Rain.',
          photoIds: ['photo'],
        });
      }
    });
  });

  it('leaves valid elements with unique ids', () => {
    checkSequences(initialDocument, ({ document }) => {
      expect(elementsSchema.safeParse(document.elements).error).toBeUndefined();
    });
  });

  it('leaves the caret inside an element', () => {
    checkSequences(initialDocument, ({ document, caret }) => {
      expect(editing.clampPosition(document, caret)).toEqual(caret);
    });
  });

  it('leaves emphasis inside the text', () => {
    checkSequences(initialDocument, ({ document }) => {
      const overruns = document.elements.filter(({ text, emphasisRanges = [] }) =>
        emphasisRanges.some(range => range.end > text.length),
      );

      expect(overruns).toEqual([]);
    });
  });
});

it('keeps each locked number in the script exactly once', () => {
  checkSequences(editing.lockSceneNumbers(unlockedDocument), ({ document }) => {
    const numbers = listScenes(document).map(scene => scene.number);

    expect(numbers.filter(number => /^[123]$/.test(number)).sort()).toEqual(['1', '2', '3']);
  });
});
