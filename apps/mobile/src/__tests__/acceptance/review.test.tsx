import { screen, within } from '@testing-library/react-native';

import { ElementFrame } from '../../components/script/ElementFrame';
import { fillField, openTool, press, renderEditor } from '../../test-utils/renderApp';
import {
  addReaderNote,
  completeSignInForm,
  READER_EMAIL,
  renderEditorWithInvite,
  REVIEW_DOCUMENT,
} from '../../test-utils/reviewSteps';

it('takes a signed-out writer to Account, then creates the invite as pending', async () => {
  const { services } = await renderEditor(REVIEW_DOCUMENT);
  await openTool('Send review');
  await fillField('Reader’s email', READER_EMAIL);

  await press('Send review');
  expect(screen.getByRole('heading', { name: 'Account' })).toBeOnTheScreen();
  await completeSignInForm();

  expect(screen.getByText(READER_EMAIL)).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(services.api.reviews).toMatchObject([
    { invite: { email: READER_EMAIL, status: 'pending' } },
  ]);
});

it("pins a reader's note to the line that they marked, and shows its body", async () => {
  const { services } = await renderEditorWithInvite();

  await addReaderNote(services, 'line-3', 'Is she short of the fare?');

  const pinCounts = screen
    .UNSAFE_getAllByType(ElementFrame)
    .map(row => within(row).queryAllByRole('button', { name: '1 note' }).length);
  expect(pinCounts).toEqual([0, 0, 1, 0, 0]);
  await press('1 note');
  expect(screen.getByText('Is she short of the fare?')).toBeOnTheScreen();
});
