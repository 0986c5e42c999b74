import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp, restartApp } from '../../../test-utils/renderApp';
import {
  addReaderNote,
  inviteReader,
  READER_EMAIL,
  REVIEW_DOCUMENT,
  runAction,
  signInWriter,
} from '../../../test-utils/reviewSteps';
import { killAtEachWrite, startStoreWithOpenScript } from '../../../test-utils/startStore';
import { signOut } from '../../account/accountThunks';
import { deleteScript } from '../../library/libraryThunks';
import { buildSnapshot } from '../snapshot';

const SCRIPT_ID = REVIEW_DOCUMENT.script.id;
const CLOSURE_NOTICE = /A reader can still open a script you deleted/;

async function renderSignedInLibrary() {
  const app = await renderApp({ scripts: [REVIEW_DOCUMENT] });
  await signInWriter(app.store);
  return app;
}

async function renderLibraryWithInvite() {
  const app = await renderSignedInLibrary();
  await inviteReader(app.store);
  return app;
}

/** Creates an invite on the server without the app's knowledge. */
function createServerInvite({ services, store }, scriptId) {
  const request = {
    scriptId,
    email: READER_EMAIL,
    snapshot: buildSnapshot(REVIEW_DOCUMENT),
    draftFingerprint: '',
  };
  return services.api.sendReview(store.getState().account.session.token, request);
}

function listNoteBodies(store) {
  return store.getState().review.records.notes.map(note => note.body);
}

async function returnToApp({ lifecycle }) {
  await runAction(() => lifecycle.setValue('background'));
  await runAction(() => lifecycle.setValue('foreground'));
}

describe('notes', () => {
  it('arrive on returning to the app', async () => {
    const { services, store } = await renderLibraryWithInvite();
    await runAction(() => services.lifecycle.setValue('background'));
    await addReaderNote(services, 'line-2', 'While away');
    expect(listNoteBodies(store)).toEqual([]);

    await returnToApp(services);

    expect(listNoteBodies(store)).toEqual(['While away']);
  });

  it('include, once each, one whose event was lost before a later one arrived', async () => {
    const { services, store } = await renderLibraryWithInvite();
    services.api.fault = 'timeout';
    await addReaderNote(services, 'line-2', 'Lost');
    services.api.fault = 'none';
    await addReaderNote(services, 'line-2', 'Live');

    await returnToApp(services);

    expect(listNoteBodies(store)).toEqual(['Live', 'Lost']);
  });
});

describe('deleting a script', () => {
  it('closes its invite and removes its review data', async () => {
    const { services, store } = await renderLibraryWithInvite();
    await addReaderNote(services, 'line-2', 'Lovely.');

    await runAction(() => store.dispatch(deleteScript(SCRIPT_ID)));

    expect(services.api.reviews[0].invite.status).toBe('closed');
    expect(store.getState().review.records).toEqual({
      invites: [],
      notes: [],
      deletedScriptIds: [],
    });
    expect([...services.storage.values.keys()].join()).not.toContain('tombstone');
  });

  it('tells the writer of a failure and retries until the invite is closed', async () => {
    const { services, store } = await renderLibraryWithInvite();
    services.api.fault = 'timeout';
    await runAction(() => store.dispatch(deleteScript(SCRIPT_ID)));
    await advanceTime(10_000);
    expect(screen.getByText(CLOSURE_NOTICE)).toBeOnTheScreen();

    services.api.fault = 'none';
    await advanceTime(30_000);

    expect(services.api.reviews[0].invite.status).toBe('closed');
    expect(screen.queryByText(CLOSURE_NOTICE)).toBeNull();
  });

  it('offline closes the invite after a restart and a reconnection', async () => {
    const { services, store } = await renderLibraryWithInvite();
    await runAction(() => services.connectivity.setValue('offline'));
    await runAction(() => store.dispatch(deleteScript(SCRIPT_ID)));
    await restartApp(services);
    expect(screen.getByText(CLOSURE_NOTICE)).toBeOnTheScreen();

    await runAction(() => services.connectivity.setValue('online'));

    expect(services.api.reviews[0].invite.status).toBe('closed');
  });

  it("waits for the invite's own account to sign in", async () => {
    const { services, store } = await renderLibraryWithInvite();
    await runAction(() => store.dispatch(signOut()));
    await runAction(() => store.dispatch(deleteScript(SCRIPT_ID)));
    await signInWriter(store, 'other@example.com');
    expect(screen.getByText(/Sign in as writer@example.com to close/)).toBeOnTheScreen();

    await signInWriter(store);

    expect(services.api.reviews[0].invite.status).toBe('closed');
  });

  it('closes an invite whose creation the app never heard of', async () => {
    const app = await renderSignedInLibrary();
    await createServerInvite(app, SCRIPT_ID);

    await runAction(() => app.store.dispatch(deleteScript(SCRIPT_ID)));

    expect(app.services.api.reviews[0].invite.status).toBe('closed');
  });

  it('closes an invite whose send finishes after the deletion', async () => {
    const { services, store } = await renderSignedInLibrary();
    await runAction(() => store.dispatch(deleteScript(SCRIPT_ID)));

    await inviteReader(store);

    expect(services.api.reviews[0].invite.status).toBe('closed');
  });

  it("leaves the invites of another device's script open", async () => {
    const app = await renderSignedInLibrary();
    await createServerInvite(app, 'script-on-tablet');

    await runAction(() => app.store.dispatch(deleteScript(SCRIPT_ID)));

    expect(app.services.api.reviews[0].invite.status).toBe('pending');
  });

  it('never leaves the script deleted and its invite open, wherever the app is killed', async () => {
    const findings = await killAtEachWrite(
      async (services, armKill) => {
        const store = await startStoreWithOpenScript(services, REVIEW_DOCUMENT);
        await signInWriter(store);
        await inviteReader(store);
        services.connectivity.setValue('offline');
        armKill();
        await store.dispatch(deleteScript(SCRIPT_ID));
      },
      async (store, services) => {
        await runAction(() => services.connectivity.setValue('online'));
        return `${store.getState().library.summaries.length} scripts, ${services.api.reviews[0].invite.status}`;
      },
    );

    expect(new Set(findings)).toEqual(new Set(['1 scripts, pending', '0 scripts, closed']));
  });
});
