import { combineReducers } from '@reduxjs/toolkit';

import { editorSlice } from './editor/editorSlice';
import { importSlice } from './library/importSlice';
import { librarySlice } from './library/librarySlice';
import { openScriptReducer } from './openScript/openScriptReducer';
import { proSlice } from './pro/proSlice';
import { saveStatusSlice } from './saving/saveStatusSlice';
import { settingsSlice } from './settings/settingsSlice';

export const rootReducer = combineReducers({
  editor: editorSlice.reducer,
  fileImport: importSlice.reducer,
  library: librarySlice.reducer,
  openScript: openScriptReducer,
  pro: proSlice.reducer,
  saveStatus: saveStatusSlice.reducer,
  settings: settingsSlice.reducer,
});
