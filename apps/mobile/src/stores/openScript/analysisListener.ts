import { isAnyOf } from '@reduxjs/toolkit';

import type { ListenerSetup } from '../store';
import { documentChanged, scriptAnalyzed, scriptOpened } from './openScriptActions';
import { analyzeScript } from './scriptAnalysis';

/** Lets the editor paint its first rows before the analysis runs. */
const DELAY_AFTER_OPENING_MS = 150;
const DELAY_AFTER_EDIT_MS = 400;

export function startAnalysisListener({ startListening }: ListenerSetup): void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  startListening({
    matcher: isAnyOf(scriptOpened, documentChanged),
    effect: (action, { dispatch, getState }) => {
      const delay = scriptOpened.match(action) ? DELAY_AFTER_OPENING_MS : DELAY_AFTER_EDIT_MS;
      clearTimeout(timeout);
      timeout = setTimeout(() => {
        const { openScript } = getState();
        if (openScript) dispatch(scriptAnalyzed(analyzeScript(openScript.bundle.document)));
      }, delay);
    },
  });
}
