import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '../core/App';
import { writeNewScript } from '../services/scripts/writeScript';
import { RecordStore } from '../services/storage/RecordStore';
import { createAppStore } from '../stores/store';
import { createTestServices, type TestServices } from './createTestServices';
import { installFakeKeyboard } from './fakeKeyboard';
import { killProcess, toBundle, type TestScript } from './startStore';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

/** Long enough for a screen to settle, and shorter than the autosave delay. */
const SETTLE_MS = 50;

interface RenderOptions {
  scripts?: TestScript[];
  services?: TestServices;
  size?: { width: number; height: number };
}

export async function advanceTime(milliseconds = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function setScreenSize(size: { width: number; height: number }) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

/** Renders the whole app over stand-ins, with `scripts` already in storage. */
export async function renderApp({
  scripts = [],
  services = createTestServices(),
  size = PHONE,
}: RenderOptions = {}) {
  const context = { ...services, records: new RecordStore(services.storage) };
  for (const script of scripts) await writeNewScript(context, toBundle(script));
  installFakeKeyboard();
  setScreenSize(size);
  const store = createAppStore(services);
  render(<App services={services} store={store} />);
  await advanceTime();
  return { services, store };
}

/** Kills the app without letting it write anything more, and starts it again on the same storage. */
export async function restartApp(services: TestServices, size = PHONE) {
  services.writeFaults.operationsUntilKill = 0;
  screen.unmount();
  await advanceTime();
  killProcess(services);
  return renderApp({ services, size });
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Renders the app and opens `script` from the Library. */
export async function renderEditor(
  script: TestScript,
  options: Omit<RenderOptions, 'scripts'> = {},
) {
  const app = await renderApp({ ...options, scripts: [script] });
  await openScriptRow(toBundle(script).document.script.title);
  return app;
}

export async function openScriptRow(title: string) {
  fireEvent.press(screen.getByLabelText(title));
  await advanceTime();
}

export async function openTool(label: string) {
  await press('Tools');
  await press(label);
}
