import { randomUUID } from 'expo-crypto';

import { renderDraftWidget } from '../components/widget/renderDraftWidget';
import { createProductionApi } from '../services/api/httpApi';
import { unavailableBilling } from '../services/billing';
import { deviceClipboard } from '../services/clipboard';
import { systemClock } from '../services/clock';
import { observeConnectivity } from '../services/connectivity';
import { deviceFilePicker } from '../services/filePicker';
import { deviceFiles } from '../services/files';
import { deviceHaptics } from '../services/haptics';
import { observeLifecycle } from '../services/lifecycle';
import { deviceLinks } from '../services/links';
import { deviceLocale } from '../services/locale';
import { devicePhotoFiles } from '../services/photos/photoFiles';
import { devicePhotoPicker } from '../services/photos/photoPicker';
import { observePosture } from '../services/posture/observePosture';
import { devicePrinting } from '../services/printing';
import { deviceSecureStorage } from '../services/secureStorage';
import type { Services } from '../services/services';
import { deviceSharing } from '../services/sharing';
import { deviceStorage } from '../services/storage/keyValueStorage';
import { createDeviceWidget } from '../services/widget/deviceWidget';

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
