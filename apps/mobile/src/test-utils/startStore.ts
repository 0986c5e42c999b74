import { EMPTY_PRODUCTION_DATA, type ScriptBundle, type ScriptDocument } from '@fanoos/screenplay';

import { FakeLinks } from '../../dev/services/FakeLinks';
import type { LifecycleState } from '../services/lifecycle';
import { createObservable } from '../services/observable';
import { addScript, loadLibrary } from '../stores/library/libraryThunks';
import { openScript } from '../stores/openScript/openScriptThunks';
import { createAppStore } from '../stores/store';
import { createTestServices, type TestServices } from './createTestServices';

export type TestScript = ScriptDocument | ScriptBundle;

/** Starts the app's store without its screens, as a new process does. */
export async function startStore(services: TestServices) {
  const store = createAppStore(services);
  await store.dispatch(loadLibrary());
  return store;
}

/** Drops the running store's timers and subscriptions, and lets storage work for the next store. */
export function killProcess(services: TestServices) {
  jest.clearAllTimers();
  services.writeFaults.operationsUntilKill = Infinity;
  services.connectivity = createObservable(services.connectivity.getValue());
  services.lifecycle = createObservable<LifecycleState>('foreground');
  services.links = new FakeLinks();
  services.api.dropConnections();
}

export function toBundle(script: TestScript): ScriptBundle {
  return 'document' in script
    ? script
    : { document: script, productionData: EMPTY_PRODUCTION_DATA };
}

export async function startStoreWithOpenScript(services: TestServices, script: TestScript) {
  const store = await startStore(services);
  const bundle = toBundle(script);
  await store.dispatch(addScript(bundle));
  await store.dispatch(openScript(bundle.document.script.id));
  return store;
}

/**
 * Runs `scenario` once for each storage operation that it makes after `armKill()`, killing the
 * process at that operation, and once more without a kill. Returns what `inspect` finds after each
 * restart.
 */
export async function killAtEachWrite(scenario, inspect) {
  const findings = [];
  for (let operationCount = 0; ; operationCount += 1) {
    const services = createTestServices();
    const armKill = () => (services.writeFaults.operationsUntilKill = operationCount);
    await scenario(services, armKill).catch(error => {
      if (!services.writeFaults.wasKilled) throw error;
    });
    killProcess(services);
    findings.push(await inspect(await startStore(services), services));
    if (!services.writeFaults.wasKilled) return findings;
  }
}
