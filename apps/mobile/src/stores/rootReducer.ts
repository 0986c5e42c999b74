import { combineReducers } from '@reduxjs/toolkit';

import { accountSlice } from './account/accountSlice';
import { capturesSlice } from './capture/capturesSlice';
import { editorSlice } from './editor/editorSlice';
import { checkpointsSlice } from './history/checkpointsSlice';
import { importSlice } from './library/importSlice';
import { librarySlice } from './library/librarySlice';
import { openScriptReducer } from './openScript/openScriptReducer';
import { proSlice } from './pro/proSlice';
import { deskSessionsSlice } from './production/deskSessionsSlice';
import { deskViewSlice } from './production/deskViewSlice';
import { reviewSlice } from './review/reviewSlice';
import { saveStatusSlice } from './saving/saveStatusSlice';
import { settingsSlice } from './settings/settingsSlice';

export const rootReducer = combineReducers({
  account: accountSlice.reducer,
  captures: capturesSlice.reducer,
  checkpoints: checkpointsSlice.reducer,
  deskSessions: deskSessionsSlice.reducer,
  deskView: deskViewSlice.reducer,
  editor: editorSlice.reducer,
  fileImport: importSlice.reducer,
  library: librarySlice.reducer,
  openScript: openScriptReducer,
  pro: proSlice.reducer,
  review: reviewSlice.reducer,
  saveStatus: saveStatusSlice.reducer,
  settings: settingsSlice.reducer,
});
