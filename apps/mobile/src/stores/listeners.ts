import { startAnalysisListener } from './openScript/analysisListener';
import { startSaveListeners } from './saving/saveListeners';
import type { ListenerSetup } from './store';

export function startListeners(setup: ListenerSetup): void {
  startAnalysisListener(setup);
  startSaveListeners(setup);
}
