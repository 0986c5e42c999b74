import type { TextRange } from '@fanoos/screenplay';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { scriptOpened } from '../openScript/openScriptActions';

export const SCRIPT_MODES = ['read', 'line', 'tag'] as const;

type ScriptMode = (typeof SCRIPT_MODES)[number];

/** What a tap or a drag on the script does. Every tool but "draw" changes the selected line. */
export type LiningTool = 'draw' | 'moveStart' | 'moveEnd' | 'offCamera';

/** The work in progress on the script, which ends with its mode or its scene. */
interface ScriptSelection {
  liningTool: LiningTool;
  selectedLineId: string | null;
  /** The existing shot that the next line is drawn for. Null creates a shot. */
  linkedShotId: string | null;
  /** The index, within the scene, of the first of the two taps that draw a line. */
  anchorIndex: number | null;
  wordSelection: TextRange | null;
}

/** Held in the store because a change of window size or posture remounts the desk's panes. */
interface DeskView extends ScriptSelection {
  scriptMode: ScriptMode;
  isScriptExpanded: boolean;
  /** The lane around which an overview of the lines was spread. Null shows the overview. */
  spreadLane: number | null;
  tab: 'shots' | 'breakdown' | 'notes';
  isEditingShot: boolean;
  editedTakeId: string | null;
}

const NO_SCRIPT_SELECTION: ScriptSelection = {
  liningTool: 'draw',
  selectedLineId: null,
  linkedShotId: null,
  anchorIndex: null,
  wordSelection: null,
};

const initialState: DeskView = {
  ...NO_SCRIPT_SELECTION,
  scriptMode: 'read',
  isScriptExpanded: false,
  spreadLane: null,
  tab: 'shots',
  isEditingShot: false,
  editedTakeId: null,
};

export const deskViewSlice = createSlice({
  name: 'deskView',
  initialState,
  reducers: {
    deskViewChanged: (state, action: PayloadAction<Partial<DeskView>>) => {
      Object.assign(state, action.payload);
    },
    /** Clears the script selection before it applies the payload. */
    scriptSelectionReplaced: (state, action: PayloadAction<Partial<DeskView>>) => {
      Object.assign(state, NO_SCRIPT_SELECTION, action.payload);
    },
  },
  extraReducers: builder => builder.addCase(scriptOpened, () => initialState),
});

export const { deskViewChanged, scriptSelectionReplaced } = deskViewSlice.actions;
