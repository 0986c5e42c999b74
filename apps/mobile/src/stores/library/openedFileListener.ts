import type { ListenerSetup } from '../store';
import { importFileAtUrl } from './importThunks';
import { libraryLoaded } from './librarySlice';

const FILE_URL_PATTERN = /^(?:file|content):/i;

/** Imports each file that another app opens with Fanoos, once the Library has loaded. */
export function startOpenedFileListener({ store, context, startListening }: ListenerSetup): void {
  let lastImport = new Promise<void>(resolve => {
    startListening({ actionCreator: libraryLoaded, effect: () => resolve() });
  });

  function enqueueImport(url: string | null): void {
    if (url === null || !FILE_URL_PATTERN.test(url)) return;
    lastImport = lastImport.then(() => store.dispatch(importFileAtUrl(url)));
  }

  context.links.subscribe(enqueueImport);
  void context.links.getInitialUrl().then(enqueueImport);
}
