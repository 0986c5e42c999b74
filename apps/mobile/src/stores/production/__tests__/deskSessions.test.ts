import {
  buildDocument,
  buildHeading,
  buildProductionData,
  buildShot,
} from '@fanoos/screenplay/test-utils';

import { killAtEachWrite, startStoreWithOpenScript } from '../../../test-utils/startStore';
import { deleteScript } from '../../library/libraryThunks';
import { selectProductionData } from '../../openScript/openScriptSelectors';
import { openScript, saveNow } from '../../openScript/openScriptThunks';
import { selectDeskSession } from '../deskSelectors';
import { startDeskSession } from '../deskThunks';
import { changeTakeDraft, submitTakeForm } from '../takeThunks';

const DOCUMENT = buildDocument([buildHeading({ id: 'scene' })]);
const SCRIPT_ID = DOCUMENT.script.id;
const SHOT = buildShot();

async function startStoreWithSavedDraft(services) {
  const store = await startStoreWithOpenScript(services, {
    document: DOCUMENT,
    productionData: buildProductionData({ shots: [SHOT] }),
  });
  store.dispatch(startDeskSession());
  store.dispatch(changeTakeDraft(SHOT.id, { status: 'good', comment: 'Boat horn' }));
  await store.dispatch(saveNow());
  return store;
}

it('has the take or its draft after a kill at any write of a save', async () => {
  const comments = await killAtEachWrite(
    async (services, armKill) => {
      const store = await startStoreWithSavedDraft(services);
      armKill();
      store.dispatch(submitTakeForm(SHOT));
      await store.dispatch(saveNow());
    },
    async store => {
      await store.dispatch(openScript(SCRIPT_ID));
      const [take] = selectProductionData(store.getState()).takes;
      return (take ?? selectDeskSession(store.getState()).takeDrafts[SHOT.id]).comment;
    },
  );

  expect(new Set(comments)).toEqual(new Set(['Boat horn']));
});

it('keeps a session only with its script after a kill at any write of a deletion', async () => {
  const findings = await killAtEachWrite(
    async (services, armKill) => {
      const store = await startStoreWithSavedDraft(services);
      armKill();
      await store.dispatch(deleteScript(SCRIPT_ID));
      await store.dispatch(saveNow());
    },
    async store => {
      const { library, deskSessions } = store.getState();
      return `scripts: ${library.summaries.length}, sessions: ${deskSessions.length}`;
    },
  );

  expect(new Set(findings)).toEqual(
    new Set(['scripts: 1, sessions: 1', 'scripts: 0, sessions: 0']),
  );
});
