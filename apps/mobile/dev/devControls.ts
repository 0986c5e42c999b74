import { EMPTY_PRODUCTION_DATA, parseFountain, type ScriptDocument } from '@fanoos/screenplay';
import { Dimensions } from 'react-native';

import type { Posture } from '../src/services/posture/posture';
import { changeText } from '../src/stores/editor/typingThunks';
import { addScript, loadLibrary } from '../src/stores/library/libraryThunks';
import { openScript, saveNow } from '../src/stores/openScript/openScriptThunks';
import { entitlementChanged } from '../src/stores/pro/proSlice';
import type { AppStore } from '../src/stores/store';
import type { DevServices } from './createDevServices';
import { SAMPLE_SCRIPTS } from './samples';
import { buildSampleShootDay } from './samples/shootDay';

const HINGE_THICKNESS = 8;

/** For the benchmarks, which time the store without a screen. */
const THUNKS = { addScript, changeText, openScript, saveNow };

type SampleName = keyof typeof SAMPLE_SCRIPTS;

/** What the dev panel and the browser tests can do to the running app. */
export interface DevControls {
  services: DevServices;
  store: AppStore;
  /** Resolves to the title of the added script. */
  addFountainScript: (fountain: string) => Promise<string>;
  addSample: (name: SampleName) => Promise<string>;
  addAllSamples: () => Promise<void>;
  /** Adds a sample that is lined and broken down, with takes logged today. */
  addSampleShootDay: (name?: SampleName) => Promise<string>;
  clearEntitlement: () => Promise<unknown>;
  reloadLibrary: () => void;
  /** Puts the hinge in the middle of the window. */
  setPosture: (kind: Posture['kind']) => void;
  thunks: typeof THUNKS;
}

declare global {
  var fanoosDev: DevControls;
}

export function createDevControls(services: DevServices, store: AppStore): DevControls {
  function parseSample(fountain: string): ScriptDocument {
    const { createId, clock } = services;
    const { document } = parseFountain(fountain, {
      fileName: 'Sample.fountain',
      createId,
      importedAt: clock.getNow(),
    });
    return document;
  }

  async function addFountainScript(fountain: string): Promise<string> {
    const document = parseSample(fountain);
    await store.dispatch(addScript({ document, productionData: EMPTY_PRODUCTION_DATA }));
    return document.script.title;
  }

  return {
    services,
    store,
    thunks: THUNKS,
    addFountainScript,
    addSample: name => addFountainScript(SAMPLE_SCRIPTS[name]),
    addAllSamples: async () => {
      for (const sample of Object.values(SAMPLE_SCRIPTS).reverse()) await addFountainScript(sample);
    },
    addSampleShootDay: async (name = 'en') => {
      const document = parseSample(SAMPLE_SCRIPTS[name]);
      const bundle = buildSampleShootDay(document, services.clock.getNow(), services.createId);
      await store.dispatch(addScript(bundle));
      return document.script.title;
    },
    clearEntitlement: () => {
      store.dispatch(entitlementChanged(null));
      return store.dispatch(saveNow());
    },
    reloadLibrary: () => void store.dispatch(loadLibrary()),
    setPosture: kind => {
      const { width, height } = Dimensions.get('window');
      const hingeStart = ((kind === 'book' ? width : height) - HINGE_THICKNESS) / 2;
      services.posture.setValue({ kind, hingeStart, hingeEnd: hingeStart + HINGE_THICKNESS });
    },
  };
}
