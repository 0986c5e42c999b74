import { createIdSequence } from '@fanoos/screenplay/test-utils';

import { FakeBilling } from '../../dev/services/FakeBilling';
import { FakeFilePicker } from '../../dev/services/FakeFilePicker';
import { FakeLinks } from '../../dev/services/FakeLinks';
import { FakePhotoPicker } from '../../dev/services/FakePhotoPicker';
import { FakePrinting } from '../../dev/services/FakePrinting';
import { FakeSharing } from '../../dev/services/FakeSharing';
import { FakeWidget } from '../../dev/services/FakeWidget';
import { InMemoryApi } from '../../dev/services/InMemoryApi';
import { InMemoryClipboard } from '../../dev/services/InMemoryClipboard';
import { InMemoryFiles } from '../../dev/services/InMemoryFiles';
import { InMemoryPhotoFiles } from '../../dev/services/InMemoryPhotoFiles';
import { InMemorySecureStorage } from '../../dev/services/InMemorySecureStorage';
import { InMemoryStorage } from '../../dev/services/InMemoryStorage';
import { WriteFaults } from '../../dev/services/WriteFaults';
import { systemClock } from '../services/clock';
import type { Connectivity } from '../services/connectivity';
import type { LifecycleState } from '../services/lifecycle';
import { createObservable } from '../services/observable';
import type { Posture } from '../services/posture/posture';

/** The clock follows Jest's fake timers. */
export function createTestServices() {
  const writeFaults = new WriteFaults();
  return {
    writeFaults,
    api: new InMemoryApi(createIdSequence(7)),
    billing: new FakeBilling(systemClock),
    clipboard: new InMemoryClipboard(),
    clock: systemClock,
    connectivity: createObservable<Connectivity>('online'),
    createId: createIdSequence(1),
    filePicker: new FakeFilePicker(),
    files: new InMemoryFiles(writeFaults),
    haptics: { playTap: jest.fn() },
    lifecycle: createObservable<LifecycleState>('foreground'),
    links: new FakeLinks(),
    locale: { getLanguageTags: () => ['en-US'] },
    photoFiles: new InMemoryPhotoFiles(writeFaults),
    photoPicker: new FakePhotoPicker(),
    posture: createObservable<Posture>({ kind: 'flat' }),
    printing: new FakePrinting(),
    secureStorage: new InMemorySecureStorage(),
    sharing: new FakeSharing(),
    storage: new InMemoryStorage(writeFaults),
    widget: new FakeWidget(),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
