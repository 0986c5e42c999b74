import type { Position, ScriptElement } from '../document/element';

export const MAX_UNDO_DEPTH = 200;

/** Typing starts a new undo step after this pause, or once the step has lasted the maximum. */
const TYPING_PAUSE_MS = 1_500;
const MAX_TYPING_GROUP_MS = 10_000;

interface UndoSnapshot {
  elements: ScriptElement[];
  caret: Position;
}

/** A text change in one element, at `time` in milliseconds. */
interface Keystroke {
  elementId: string;
  time: number;
}

interface TypingGroup {
  startTime: number;
  lastKeystroke: Keystroke;
}

export interface UndoHistory {
  undoStack: UndoSnapshot[];
  redoStack: UndoSnapshot[];
  typingGroup: TypingGroup | null;
}

interface UndoResult {
  history: UndoHistory;
  snapshot: UndoSnapshot;
}

export const EMPTY_UNDO_HISTORY: UndoHistory = { undoStack: [], redoStack: [], typingGroup: null };

/** Records the state before an edit. Pass `keystroke` for typing, which is grouped. */
export function recordEdit(
  history: UndoHistory,
  previousSnapshot: UndoSnapshot,
  keystroke?: Keystroke,
): UndoHistory {
  const { typingGroup } = history;
  if (keystroke && typingGroup && continuesGroup(typingGroup, keystroke)) {
    return { ...history, typingGroup: { ...typingGroup, lastKeystroke: keystroke } };
  }
  return {
    undoStack: [...history.undoStack, previousSnapshot].slice(-MAX_UNDO_DEPTH),
    redoStack: [],
    typingGroup: keystroke ? { startTime: keystroke.time, lastKeystroke: keystroke } : null,
  };
}

/** Returns null when there is nothing to undo. */
export function undoEdit(history: UndoHistory, currentSnapshot: UndoSnapshot): UndoResult | null {
  const snapshot = history.undoStack.at(-1);
  if (!snapshot) return null;
  const undoStack = history.undoStack.slice(0, -1);
  const redoStack = [...history.redoStack, currentSnapshot];
  return { snapshot, history: { undoStack, redoStack, typingGroup: null } };
}

/** Returns null when there is nothing to redo. */
export function redoEdit(history: UndoHistory, currentSnapshot: UndoSnapshot): UndoResult | null {
  const snapshot = history.redoStack.at(-1);
  if (!snapshot) return null;
  const undoStack = [...history.undoStack, currentSnapshot];
  const redoStack = history.redoStack.slice(0, -1);
  return { snapshot, history: { undoStack, redoStack, typingGroup: null } };
}

function continuesGroup({ startTime, lastKeystroke }: TypingGroup, keystroke: Keystroke): boolean {
  return (
    keystroke.elementId === lastKeystroke.elementId &&
    keystroke.time - lastKeystroke.time < TYPING_PAUSE_MS &&
    keystroke.time - startTime < MAX_TYPING_GROUP_MS
  );
}
