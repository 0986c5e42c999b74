import {
  buildAction,
  buildCharacter,
  buildDialogue,
  buildDocument,
  buildHeading,
} from '@fanoos/screenplay/test-utils';
import { act } from '@testing-library/react-native';

import { TEST_SIGN_IN_CODE } from '../../dev/services/InMemoryApi';
import { signIn } from '../stores/account/accountThunks';
import { sendReview } from '../stores/review/sendReview';
import type { AppStore } from '../stores/store';
import type { TestServices } from './createTestServices';
import { advanceTime, fillField, press, renderEditor } from './renderApp';

export const WRITER_EMAIL = 'writer@example.com';
export const READER_EMAIL = 'reader@example.com';

export const REVIEW_DOCUMENT = buildDocument([
  buildHeading({ id: 'line-1' }),
  buildAction({ id: 'line-2', text: 'Rain needles the water.' }),
  buildAction({ id: 'line-3', text: 'Leila counts coins.' }),
  buildCharacter({ id: 'line-4' }),
  buildDialogue({ id: 'line-5' }),
]);

/** Runs `action`, which happens outside the interface, and lets the app react. */
export async function runAction(action: () => unknown) {
  await act(async () => void (await action()));
  await advanceTime();
}

export function signInWriter(store: AppStore, email = WRITER_EMAIL) {
  return runAction(() => store.dispatch(signIn({ email, code: TEST_SIGN_IN_CODE })));
}

export function inviteReader(store: AppStore, document = REVIEW_DOCUMENT, includesPhotos = false) {
  return runAction(() =>
    store.dispatch(sendReview(document, { email: READER_EMAIL, includesPhotos })),
  );
}

export function addReaderNote({ api }: TestServices, elementId: string, body: string) {
  const quote = REVIEW_DOCUMENT.elements.find(({ id }) => id === elementId)!.text;
  return runAction(() => api.addReaderNote(READER_EMAIL, { elementId, quote, body }));
}

export async function completeSignInForm(code = TEST_SIGN_IN_CODE) {
  await fillField('Your email', WRITER_EMAIL);
  await press('Send code');
  await fillField('6-digit code', code);
}

export async function renderSignedInEditor(document = REVIEW_DOCUMENT) {
  const app = await renderEditor(document);
  await signInWriter(app.store);
  return app;
}

export async function renderEditorWithInvite() {
  const app = await renderSignedInEditor();
  await inviteReader(app.store);
  return app;
}
