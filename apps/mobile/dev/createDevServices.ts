import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { deviceClipboard } from '../src/services/clipboard';
import { systemClock } from '../src/services/clock';
import { observeConnectivity, type Connectivity } from '../src/services/connectivity';
import { deviceFilePicker } from '../src/services/filePicker';
import { deviceFiles } from '../src/services/files';
import { deviceHaptics } from '../src/services/haptics';
import { observeLifecycle } from '../src/services/lifecycle';
import { deviceLinks } from '../src/services/links';
import { deviceLocale } from '../src/services/locale';
import {
  createObservable,
  type MutableObservable,
  type Observable,
} from '../src/services/observable';
import { observePosture } from '../src/services/posture/observePosture';
import type { Posture } from '../src/services/posture/posture';
import { devicePhotoFiles } from '../src/services/photos/photoFiles';
import { devicePhotoPicker } from '../src/services/photos/photoPicker';
import { devicePrinting } from '../src/services/printing';
import { deviceSecureStorage } from '../src/services/secureStorage';
import type { Services } from '../src/services/services';
import { deviceSharing } from '../src/services/sharing';
import { deviceStorage } from '../src/services/storage/keyValueStorage';
import { createDeviceApi, createPreviewApi, createSwitchableApi } from './createDevApi';
import { browserFilePicker } from './preview/browserFilePicker';
import { createBrowserPhotoFiles } from './preview/browserPhotoFiles';
import { browserPrinting } from './preview/browserPrinting';
import { browserSecureStorage } from './preview/browserSecureStorage';
import { browserSharing } from './preview/browserSharing';
import { createBrowserFiles, createBrowserStorage } from './preview/browserStorage';
import { FakeBilling } from './services/FakeBilling';
import { FakeWidget } from './services/FakeWidget';
import { FaultyStorage } from './services/FaultyStorage';
import { InMemoryApi } from './services/InMemoryApi';
import { InMemoryClipboard } from './services/InMemoryClipboard';

export const IS_PREVIEW = Platform.OS === 'web';

type ApiSource = 'server' | 'memory';

/** The services, with the switches that the dev controls operate. */
export interface DevServices extends Services {
  /** Whether `api` is the development server or `inMemoryApi`. */
  apiSource: MutableObservable<ApiSource>;
  inMemoryApi: InMemoryApi;
  billing: FakeBilling;
  connectivity: MutableObservable<Connectivity>;
  posture: MutableObservable<Posture>;
  storage: FaultyStorage;
}

/** Follows `source`, and can be overridden until `source` next changes. */
function createOverride<Value>(source: Observable<Value>): MutableObservable<Value> {
  const override = createObservable(source.getValue());
  source.subscribe(override.setValue);
  return override;
}

/** Takes the real service wherever it runs, and a stand-in elsewhere. */
export function createDevServices(): DevServices {
  const apiSource = createObservable<ApiSource>('server');
  const serverApi = IS_PREVIEW ? createPreviewApi() : createDeviceApi();
  const inMemoryApi = new InMemoryApi(randomUUID);
  return {
    api: createSwitchableApi(() => (apiSource.getValue() === 'server' ? serverApi : inMemoryApi)),
    apiSource,
    inMemoryApi,
    billing: new FakeBilling(systemClock),
    clipboard: IS_PREVIEW ? new InMemoryClipboard() : deviceClipboard,
    clock: systemClock,
    connectivity: createOverride(observeConnectivity()),
    createId: randomUUID,
    filePicker: IS_PREVIEW ? browserFilePicker : deviceFilePicker,
    files: IS_PREVIEW ? createBrowserFiles() : deviceFiles,
    haptics: IS_PREVIEW ? { playTap: () => undefined } : deviceHaptics,
    lifecycle: observeLifecycle(),
    links: deviceLinks,
    locale: deviceLocale,
    photoFiles: IS_PREVIEW ? createBrowserPhotoFiles() : devicePhotoFiles,
    photoPicker: devicePhotoPicker,
    posture: createOverride(observePosture()),
    printing: IS_PREVIEW ? browserPrinting : devicePrinting,
    secureStorage: IS_PREVIEW ? browserSecureStorage : deviceSecureStorage,
    sharing: IS_PREVIEW ? browserSharing : deviceSharing,
    storage: new FaultyStorage(IS_PREVIEW ? createBrowserStorage() : deviceStorage),
    // The widget library throws in Expo Go.
    widget: new FakeWidget(),
  };
}
