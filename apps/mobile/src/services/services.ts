import type { ApiService } from './api/apiService';
import type { BillingService } from './billing';
import type { ClipboardService } from './clipboard';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { FilePickerService } from './filePicker';
import type { FileService } from './files';
import type { HapticsService } from './haptics';
import type { LifecycleState } from './lifecycle';
import type { LinkService } from './links';
import type { LocaleService } from './locale';
import type { Observable } from './observable';
import type { PostureService } from './posture/posture';
import type { PhotoFileService } from './photos/photoFiles';
import type { PhotoPickerService } from './photos/photoPicker';
import type { PrintService } from './printing';
import type { SecureStorage } from './secureStorage';
import type { SharingService } from './sharing';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { RecordStore } from './storage/RecordStore';
import type { WidgetService } from './widget/widget';

/** Everything that the app needs from outside JavaScript. An entry point supplies it. */
export interface Services {
  /** Null in a build that has no server. */
  api: ApiService | null;
  billing: BillingService;
  clipboard: ClipboardService;
  clock: Clock;
  connectivity: Observable<Connectivity>;
  /** Returns a new UUID. */
  createId: () => string;
  filePicker: FilePickerService;
  files: FileService;
  haptics: HapticsService;
  lifecycle: Observable<LifecycleState>;
  links: LinkService;
  locale: LocaleService;
  photoFiles: PhotoFileService;
  photoPicker: PhotoPickerService;
  posture: PostureService;
  printing: PrintService;
  secureStorage: SecureStorage;
  sharing: SharingService;
  storage: KeyValueStorage;
  widget: WidgetService;
}

/** The services, with the one record store that serializes all access to `storage`. */
export interface ServiceContext extends Services {
  records: RecordStore;
}
