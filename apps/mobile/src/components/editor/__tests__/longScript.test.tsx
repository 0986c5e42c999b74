import { buildAction, buildDocument, buildHeading } from '@fanoos/screenplay/test-utils';
import { screen } from '@testing-library/react-native';

import * as scriptAnalysis from '../../../stores/openScript/scriptAnalysis';
import { getFocusedInputProps, tapText, typeKeys } from '../../../test-utils/fakeKeyboard';
import {
  advanceTime,
  openScriptRow,
  press,
  renderEditor,
  restartApp,
} from '../../../test-utils/renderApp';
import * as elementFrame from '../../script/ElementFrame';

function buildScript(sceneCount) {
  const scenes = Array.from({ length: sceneCount }, (_, index) => [
    buildHeading({ text: `INT. ROOM ${index + 1} - DAY` }),
    buildAction({ id: `action-${index + 1}`, text: `Action ${index + 1}.` }),
  ]);
  return buildDocument(scenes.flat());
}

afterEach(() => jest.restoreAllMocks());

describe('typing 100 letters in the first of 220 scenes', () => {
  const letters = 'abcdefghij'.repeat(10);

  async function focusFirstAction() {
    await renderEditor(buildScript(220));
    await advanceTime(200);
    await tapText('Action 1.');
    jest.clearAllMocks();
  }

  it('renders only the row that receives them', async () => {
    const renderRow = jest.spyOn(elementFrame, 'ElementFrame');
    await focusFirstAction();

    await typeKeys(letters);

    expect(getFocusedInputProps().value).toBe(`Action 1.${letters}`);
    expect(new Set(renderRow.mock.calls.map(([props]) => props.element.id))).toEqual(
      new Set(['action-1']),
    );
  });

  it('analyzes the script only in the pause that follows', async () => {
    const analyzeScript = jest.spyOn(scriptAnalysis, 'analyzeScript');
    await focusFirstAction();

    await typeKeys(letters);
    await advanceTime(1_000);

    expect(analyzeScript).toHaveBeenCalledTimes(1);
  });
});

it('restores a distant position and takes keys there before any analysis', async () => {
  const document = buildScript(220);
  document.script.lastPosition = { elementId: 'action-200', offset: 6 };
  jest.spyOn(scriptAnalysis, 'analyzeScript').mockReturnValue(null);
  await renderEditor(document);

  await press('Write');
  await typeKeys('s');

  expect(getFocusedInputProps().value).toBe('Actions 200.');
});

it('saves the position on leaving the editor', async () => {
  const { services } = await renderEditor(buildScript(3));
  await tapText('Action 2.', 6);
  await press('Back');

  const { store } = await restartApp(services);
  await openScriptRow('Test');

  expect(store.getState().editor.selection).toEqual({ elementId: 'action-2', start: 6, end: 6 });
});

it('draws a rule where a page starts', async () => {
  await renderEditor(buildDocument([buildAction(), buildAction({ startsNewPage: true })]));

  await advanceTime(200);

  expect(screen.getByText('Page 2')).toBeOnTheScreen();
});

it('opens the last good copy, with a notice, when the stored script is damaged', async () => {
  const { services } = await renderEditor(buildScript(60));
  await tapText('Action 1.');
  await typeKeys('!');
  await advanceTime(1_000);
  const [key, value] = [...services.storage.values].find(
    ([name, text]) => name.startsWith('chunk:') && text.includes('Action 1.!'),
  );
  services.storage.values.set(key, value.slice(0, value.indexOf('ROOM 5')));

  await restartApp(services);
  await openScriptRow('Test');

  expect(screen.getByText(/last good copy/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Action 1.')).toBeOnTheScreen();
});

describe('while storage refuses writes', () => {
  async function typeIntoFullStorage() {
    const { services } = await renderEditor(buildScript(1));
    services.writeFaults.isFull = true;
    await tapText('Action 1.');
    await typeKeys('!');
    await advanceTime(10_000);
    return services;
  }

  it('shows "Not saved" until a retry succeeds', async () => {
    const services = await typeIntoFullStorage();
    expect(screen.getByText('Not saved')).toBeOnTheScreen();

    services.writeFaults.isFull = false;
    await press('Retry');

    expect(screen.queryByText(/Not saved/)).toBeNull();
  });
});
