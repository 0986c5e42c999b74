import {
  buildAction,
  buildCharacter,
  buildDialogue,
  buildDocument,
  buildHeading,
  buildProductionData,
  buildShot,
} from '@fanoos/screenplay/test-utils';

import { selectProductionData } from '../stores/openScript/openScriptSelectors';
import { openScriptRow, press, renderEditor, restartApp, TABLET } from './renderApp';

/** The first scene's id is the one that the production builders default to. */
export const DESK_SCRIPT = buildDocument(
  [
    buildHeading({ id: 'scene', text: 'EXT. FERRY DOCK - NIGHT' }),
    buildAction({ id: 'action', text: 'She finds a brass key.' }),
    buildCharacter({ id: 'cue-1', text: 'OMAR' }),
    buildDialogue({ id: 'dialogue-1', text: 'Last boat left.' }),
    buildCharacter({ id: 'cue-2', text: 'ليلى', lang: 'ar' }),
    buildDialogue({ id: 'dialogue-2', text: 'أين الفانوس الأحمر؟', lang: 'ar' }),
    buildHeading({ id: 'scene-2', text: 'INT. WHEELHOUSE - NIGHT' }),
    buildAction({ text: 'The shore slides away.' }),
  ],
  { title: 'The Last Ferry', bilingual: true },
);

/** Opens the desk of `DESK_SCRIPT` on a tablet, with `fields` as its production data. */
export async function renderDesk(fields = {}) {
  const bundle = { document: DESK_SCRIPT, productionData: buildProductionData(fields) };
  const app = await renderEditor(bundle, { size: TABLET });
  await press('Production');
  return { ...app, getData: () => selectProductionData(app.store.getState()) };
}

/** Opens the takes of shot 1. */
export async function renderTakeLogger(fields = {}) {
  const app = await renderDesk({ shots: [buildShot()], ...fields });
  await press('Shot 1');
  return app;
}

export async function restartDesk(services) {
  await restartApp(services, TABLET);
  await openScriptRow(DESK_SCRIPT.script.title);
  await press('Production');
}

export async function logTake(status = 'Good') {
  await press(status, 'radio');
  await press(/^Save take/);
}
