import { randomUUID } from 'expo-crypto';

import { renderDraftWidget } from '../components/widget/renderDraftWidget';
import { createProductionApi } from './api/httpApi';
import { unavailableBilling } from './billing';
import { deviceClipboard } from './clipboard';
import { systemClock } from './clock';
import { observeConnectivity } from './connectivity';
import { deviceFilePicker } from './filePicker';
import { deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { observeLifecycle } from './lifecycle';
import { deviceLinks } from './links';
import { deviceLocale } from './locale';
import { devicePhotoFiles } from './photos/photoFiles';
import { devicePhotoPicker } from './photos/photoPicker';
import { observePosture } from './posture/observePosture';
import { devicePrinting } from './printing';
import { deviceSecureStorage } from './secureStorage';
import type { Services } from './services';
import { deviceSharing } from './sharing';
import { deviceStorage } from './storage/keyValueStorage';
import { createDeviceWidget } from './widget/deviceWidget';

export function createProductionServices(): Services {
  return {
    api: createProductionApi(process.env.EXPO_PUBLIC_API_URL),
    billing: unavailableBilling,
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
    photoFiles: devicePhotoFiles,
    photoPicker: devicePhotoPicker,
    posture: observePosture(),
    printing: devicePrinting,
    secureStorage: deviceSecureStorage,
    sharing: deviceSharing,
    storage: deviceStorage,
    widget: createDeviceWidget(renderDraftWidget),
  };
}
