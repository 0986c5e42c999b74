import { ApiError } from '@fanoos/api-types';
import { replaceTextRange } from '@fanoos/screenplay';
import { buildAction, buildDocument } from '@fanoos/screenplay/test-utils';
import { screen } from '@testing-library/react-native';

import { editDocument, undoLastEdit } from '../../../stores/openScript/editThunks';
import { selectElement } from '../../../stores/openScript/openScriptSelectors';
import { createTestServices } from '../../../test-utils/createTestServices';
import { tapText } from '../../../test-utils/fakeKeyboard';
import { advanceTime, openTool, press, renderEditor } from '../../../test-utils/renderApp';
import { runAction } from '../../../test-utils/reviewSteps';

const TEXT = 'He really runs. She waits.';

function createServices(proposal = 'He sprints. She waits.') {
  const services = createTestServices();
  jest.spyOn(services.api, 'polishPassage').mockResolvedValue({ text: proposal });
  return services;
}

async function openPolish({ services = createServices(), selection = [], ...fields } = {}) {
  const element = buildAction({ id: 'action-1', text: TEXT, ...fields });
  const { store } = await renderEditor(buildDocument([element]), { services });
  await tapText(element.text, ...selection);
  await openTool('Polish');
  return { services, store, getElement: () => selectElement(store.getState(), 'action-1') };
}

it('sends the whole element when nothing is selected', async () => {
  const { services } = await openPolish();

  expect(services.api.polishPassage).toHaveBeenCalledWith({
    text: TEXT,
    mode: 'tighter',
    language: 'en',
  });
});

it('marks the removed and the added words', async () => {
  await openPolish();

  expect(screen.getByText('really runs')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(screen.getByText('sprints')).toHaveStyle({ textDecorationLine: 'underline' });
});

it('requests each mode once', async () => {
  const { services } = await openPolish();

  for (const mode of ['Looser', 'Clearer', 'Tighter']) await press(mode, 'radio');

  const modes = services.api.polishPassage.mock.calls.map(([request]) => request.mode);
  expect(modes).toEqual(['tighter', 'looser', 'clearer']);
});

it('replaces only the selection, and keeps the space after it', async () => {
  const { getElement } = await openPolish({
    services: createServices('Omar flees.'),
    selection: [0, 16],
  });

  await press('Apply');

  expect(getElement().text).toBe('Omar flees. She waits.');
});

it('applies several changed words as one undo step', async () => {
  const { store, getElement } = await openPolish({
    services: createServices('He runs. Leila waits.'),
  });
  await press('Apply');
  expect(getElement().text).toBe('He runs. Leila waits.');

  await runAction(() => store.dispatch(undoLastEdit()));

  expect(getElement().text).toBe(TEXT);
});

it('keeps the emphasis of unchanged words', async () => {
  const { getElement } = await openPolish({
    emphasisRanges: [{ style: 'italic', start: 16, end: 19 }],
  });

  await press('Apply');

  expect(getElement().emphasisRanges).toEqual([{ style: 'italic', start: 12, end: 15 }]);
});

it('leaves the script as it is on Discard', async () => {
  const { getElement } = await openPolish();

  await press('Discard');

  expect(getElement().text).toBe(TEXT);
});

it('refuses to apply once the passage has changed', async () => {
  const { store, getElement } = await openPolish();
  const range = { elementId: 'action-1', start: 0, end: 2 };
  await runAction(() =>
    store.dispatch(editDocument(document => replaceTextRange(document, range, 'It'))),
  );

  await press('Apply');

  expect(getElement().text).toBe('It really runs. She waits.');
  expect(screen.getByText(/The passage has changed/)).toBeOnTheScreen();
});

it.each([
  ['offline', services => services.connectivity.setValue('offline')],
  ['slow', services => (services.api.fault = 'timeout')],
  [
    'refused',
    services =>
      jest
        .spyOn(services.api, 'polishPassage')
        .mockRejectedValue(new ApiError('polish_unavailable')),
  ],
])('says that it needs a connection when %s', async (_name, arrangeFailure) => {
  const services = createTestServices();
  arrangeFailure(services);

  await openPolish({ services });
  await advanceTime(10_000);

  expect(screen.getByText('Polish needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

it.each([
  ['an empty line', ' ', /Tap a line that has text/],
  ['a passage over the limit', 'a'.repeat(2001), /up to 2000 characters/],
])('explains %s and sends nothing', async (_name, text, message) => {
  const { services } = await openPolish({ text });

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(services.api.polishPassage).not.toHaveBeenCalled();
});
