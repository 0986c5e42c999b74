import { deleteElement } from '@fanoos/screenplay';
import { screen } from '@testing-library/react-native';

import { editDocument } from '../../../stores/openScript/editThunks';
import { advanceTime, openScriptRow, press, restartApp } from '../../../test-utils/renderApp';
import { addReaderNote, renderEditorWithInvite, runAction } from '../../../test-utils/reviewSteps';

/** Line 2 has one note and line 5 has two. They arrive out of script order. */
async function renderEditorWithNotes() {
  const app = await renderEditorWithInvite();
  await addReaderNote(app.services, 'line-5', 'Second note');
  await addReaderNote(app.services, 'line-2', 'First note');
  await addReaderNote(app.services, 'line-5', 'Third note');
  return app;
}

it('steps through the notes in script order', async () => {
  await renderEditorWithNotes();
  await press('1 note');

  await press('Next note');
  await press('Next note');
  await press('Previous note');

  expect(screen.getByText('Note 2 of 3 · Scene 1')).toBeOnTheScreen();
  expect(screen.getByText('Second note')).toBeOnTheScreen();
});

it("highlights a note's line for as long as the note is open", async () => {
  const { store } = await renderEditorWithNotes();

  await press('2 notes');
  expect(store.getState().editor.highlightedElementId).toBe('line-5');
  await press('Dismiss');

  expect(store.getState().editor.highlightedElementId).toBeNull();
});

it('takes an opened note off the unread badge', async () => {
  await renderEditorWithNotes();

  await press('1 note');
  await press('Dismiss');

  expect(screen.getByRole('button', { name: 'Review notes, 2 unread' })).toBeOnTheScreen();
});

it('clears the unread badge after a visit to the list', async () => {
  await renderEditorWithNotes();

  await press('Review notes, 3 unread');
  await press('Back');

  expect(screen.getByRole('button', { name: 'Review notes' })).toBeOnTheScreen();
});

it('moves on to the next note after Resolve', async () => {
  await renderEditorWithNotes();
  await press('1 note');

  await press('Resolve');

  expect(screen.getByText('Second note')).toBeOnTheScreen();
});

it('removes the pin of a resolved note until it is reopened', async () => {
  await renderEditorWithNotes();
  await press('1 note');
  await press('Resolve');
  await press('Dismiss');
  expect(screen.queryByRole('button', { name: '1 note' })).toBeNull();

  await press(/Review notes/);
  await press('Resolved · 1', 'tab');
  await press('Reopen');
  await press('Back');

  expect(screen.getByRole('button', { name: '1 note' })).toBeOnTheScreen();
});

it('lists a note on a deleted line under Detached, with its quote', async () => {
  const { store } = await renderEditorWithNotes();
  await runAction(() =>
    store.dispatch(editDocument(document => deleteElement(document, 'line-2'))),
  );

  await press(/Review notes/);

  expect(screen.root).toHaveTextContent(/Third note.*Detached.*Rain needles the water\.First note/);
});

it('opens a listed note in the script', async () => {
  const { services } = await renderEditorWithInvite();
  await addReaderNote(services, 'line-2', 'First note');
  await press(/Review notes/);

  await press('Show in script');

  expect(screen.getByText('Note 1 of 1 · Scene 1')).toBeOnTheScreen();
});

it('aligns an Arabic note to the right under an English interface', async () => {
  const { services } = await renderEditorWithInvite();
  await addReaderNote(services, 'line-2', 'لماذا المطر؟');

  await press('1 note');

  expect(screen.getByText('لماذا المطر؟')).toHaveStyle({ textAlign: 'right' });
});

it('shows notes offline after a restart', async () => {
  const { services } = await renderEditorWithNotes();
  await advanceTime(1_000);
  await runAction(() => services.connectivity.setValue('offline'));

  await restartApp(services);
  await openScriptRow('Test');
  await press('1 note');

  expect(screen.getByText('First note')).toBeOnTheScreen();
});

it('leads from the empty list to inviting a reader', async () => {
  await renderEditorWithInvite();
  await press('Review notes');

  await press('Invite a reader');

  expect(screen.getByLabelText('Reader’s email')).toBeOnTheScreen();
});

it('marks the scene of an unresolved note in the Navigator', async () => {
  const { services } = await renderEditorWithInvite();
  await addReaderNote(services, 'line-2', 'Why rain?');

  await press('Scenes');

  expect(screen.getByHintText(/Review notes$/)).toHaveAccessibleName(/^Scene 1:/);
});
