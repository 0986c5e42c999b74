import type { ElementClipboard, ElementRange, TextRange } from '@fanoos/screenplay';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { documentChanged, scriptOpened } from '../openScript/openScriptActions';

export type EditorSheet = 'tools' | 'captures' | 'format' | 'language' | 'polish' | 'reviewNote';

interface EditorState {
  /** "writing" lasts for as long as one of the script's inputs has the focus. */
  mode: 'reading' | 'writing' | 'selecting' | 'finding';
  /** Where the caret is. After a command the native focus follows it asynchronously. */
  selection: TextRange;
  /** The selection that an input has yet to take. Each request is a new object. */
  focusRequest: TextRange | null;
  /** The element whose input has the native focus. It may no longer be in the script. */
  focusedElementId: string | null;
  /** The list has yet to scroll the selected element to its top. */
  isJumpPending: boolean;
  /** An element that is tinted because something beside the script refers to it. */
  highlightedElementId: string | null;
  elementRange: ElementRange | null;
  clipboard: ElementClipboard | null;
  search: { query: string; matchesWholeWord: boolean };
  sheet: EditorSheet | null;
  /** In tabletop posture, the writer chose the system keyboard over the on-screen keys. */
  prefersSystemKeyboard: boolean;
  /** The stored script was damaged, and an earlier copy is open. */
  showsFallbackNotice: boolean;
}

const initialState: EditorState = {
  mode: 'reading',
  selection: { elementId: '', start: 0, end: 0 },
  focusRequest: null,
  focusedElementId: null,
  isJumpPending: false,
  highlightedElementId: null,
  elementRange: null,
  clipboard: null,
  search: { query: '', matchesWholeWord: false },
  sheet: null,
  prefersSystemKeyboard: false,
  showsFallbackNotice: false,
};

function setMode(state: EditorState, mode: EditorState['mode']): void {
  state.mode = mode;
  state.focusRequest = null;
  state.elementRange = null;
}

function requestFocus(state: EditorState): void {
  setMode(state, 'writing');
  state.focusRequest = { ...state.selection };
}

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    focusRequested: requestFocus,
    inputFocused: (state, action: PayloadAction<string>) => {
      state.mode = 'writing';
      state.focusedElementId = action.payload;
    },
    inputBlurred: (state, action: PayloadAction<string>) => {
      if (state.focusedElementId === action.payload) state.focusedElementId = null;
    },
    selectionChanged: (state, action: PayloadAction<TextRange>) => {
      state.selection = action.payload;
      state.focusRequest = null;
    },
    focusSettled: state => {
      const hasFocus = state.focusedElementId !== null || state.focusRequest !== null;
      if (state.mode === 'writing' && !hasFocus) state.mode = 'reading';
    },
    readingStarted: state => setMode(state, 'reading'),
    editorClosed: state => {
      setMode(state, 'reading');
      state.focusedElementId = null;
      state.sheet = null;
    },
    jumpRequested: (state, { payload: elementId }: PayloadAction<string>) => {
      state.selection = { elementId, start: 0, end: 0 };
      state.isJumpPending = true;
    },
    jumpCompleted: state => {
      state.isJumpPending = false;
    },
    highlightChanged: (state, action: PayloadAction<string | null>) => {
      state.highlightedElementId = action.payload;
    },
    selectingStarted: state => setMode(state, 'selecting'),
    /** The first tap anchors the range, a later one moves its other end, and the anchor clears it. */
    rangeElementTapped: (state, { payload: elementId }: PayloadAction<string>) => {
      const anchorId = state.elementRange?.anchorId;
      state.elementRange =
        anchorId === elementId ? null : { anchorId: anchorId ?? elementId, focusId: elementId };
    },
    clipboardChanged: (state, action: PayloadAction<ElementClipboard>) => {
      state.clipboard = action.payload;
    },
    findingStarted: state => setMode(state, 'finding'),
    searchChanged: (state, action: PayloadAction<Partial<EditorState['search']>>) => {
      state.search = { ...state.search, ...action.payload };
    },
    sheetOpened: (state, action: PayloadAction<EditorSheet>) => {
      setMode(state, 'reading');
      state.sheet = action.payload;
    },
    sheetClosed: state => {
      state.sheet = null;
    },
    keyboardSwitched: state => {
      state.prefersSystemKeyboard = !state.prefersSystemKeyboard;
      requestFocus(state);
    },
    fallbackNoticeDismissed: state => {
      state.showsFallbackNotice = false;
    },
  },
  extraReducers: builder => {
    builder.addCase(scriptOpened, (state, { payload: { position, isFallback } }) => ({
      ...initialState,
      selection: { elementId: position.elementId, start: position.offset, end: position.offset },
      clipboard: state.clipboard && { ...state.clipboard, keepsIds: false },
      prefersSystemKeyboard: state.prefersSystemKeyboard,
      showsFallbackNotice: isFallback,
    }));
    builder.addCase(documentChanged, (state, { payload }) => {
      state.selection = payload.selection;
      state.elementRange = null;
      if (payload.takesFocus || state.focusRequest) requestFocus(state);
    });
  },
});

export const {
  clipboardChanged,
  editorClosed,
  fallbackNoticeDismissed,
  findingStarted,
  focusRequested,
  focusSettled,
  highlightChanged,
  inputBlurred,
  inputFocused,
  jumpCompleted,
  jumpRequested,
  keyboardSwitched,
  rangeElementTapped,
  readingStarted,
  searchChanged,
  selectingStarted,
  selectionChanged,
  sheetClosed,
  sheetOpened,
} = editorSlice.actions;
