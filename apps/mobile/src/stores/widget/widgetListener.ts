import { matchLanguage } from '@fanoos/screenplay';
import { isAnyOf } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { WidgetContent } from '../../services/widget/widget';
import { buildWidgetContent } from '../../services/widget/widgetContent';
import { selectScriptSummaries } from '../library/librarySelectors';
import { libraryLoaded, scriptDeleted, summarySaved } from '../library/librarySlice';
import { settingsChanged } from '../settings/settingsSlice';
import type { ListenerSetup } from '../store';

export function startWidgetListener({ context, startListening }: ListenerSetup): void {
  let shownContent: WidgetContent | undefined;
  startListening({
    matcher: isAnyOf(libraryLoaded, summarySaved, scriptDeleted, settingsChanged),
    effect: async (_action, { getState }) => {
      const state = getState();
      if (state.library.status !== 'ready') return;
      const language =
        state.settings.interfaceLanguage ?? matchLanguage(context.locale.getLanguageTags());
      const content = buildWidgetContent(selectScriptSummaries(state)[0], language);
      if (shallowEqual(content, shownContent)) return;
      // Unknown until the update finishes, so that a change back is not skipped meanwhile.
      shownContent = undefined;
      await context.widget.showContent(content);
      shownContent = content;
    },
  });
}
