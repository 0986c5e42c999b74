import { randomUUID } from 'expo-crypto';

import { deviceClipboard } from './clipboard';
import { systemClock } from './clock';
import { observeConnectivity } from './connectivity';
import { deviceFilePicker } from './filePicker';
import { deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { observeLifecycle } from './lifecycle';
import { deviceLinks } from './links';
import { deviceLocale } from './locale';
import type { Services } from './services';
import { deviceStorage } from './storage/keyValueStorage';

export function createProductionServices(): Services {
  return {
    clipboard: deviceClipboard,
    clock: systemClock,
    connectivity: observeConnectivity(),
    createId: randomUUID,
    filePicker: deviceFilePicker,
    files: deviceFiles,
    haptics: deviceHaptics,
    lifecycle: observeLifecycle(),
    links: deviceLinks,
    locale: deviceLocale,
    storage: deviceStorage,
  };
}
