import { startOpenedFileListener } from './library/openedFileListener';
import { startAnalysisListener } from './openScript/analysisListener';
import { startReviewListeners } from './review/reviewListeners';
import { startSaveListeners } from './saving/saveListeners';
import type { ListenerSetup } from './store';
import { startWidgetListener } from './widget/widgetListener';

export function startListeners(setup: ListenerSetup): void {
  startAnalysisListener(setup);
  startOpenedFileListener(setup);
  startReviewListeners(setup);
  startSaveListeners(setup);
  startWidgetListener(setup);
}
