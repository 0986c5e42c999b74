import { createIdSequence } from '@fanoos/screenplay/test-utils';

import { FakeFilePicker } from '../../dev/services/FakeFilePicker';
import { FakeLinks } from '../../dev/services/FakeLinks';
import { InMemoryClipboard } from '../../dev/services/InMemoryClipboard';
import { InMemoryFiles } from '../../dev/services/InMemoryFiles';
import { InMemoryStorage } from '../../dev/services/InMemoryStorage';
import { WriteFaults } from '../../dev/services/WriteFaults';
import { systemClock } from '../services/clock';
import type { Connectivity } from '../services/connectivity';
import type { LifecycleState } from '../services/lifecycle';
import { createObservable } from '../services/observable';

/** The clock follows Jest's fake timers. */
export function createTestServices() {
  const writeFaults = new WriteFaults();
  return {
    writeFaults,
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
    storage: new InMemoryStorage(writeFaults),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
