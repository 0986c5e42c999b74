import { layoutPrintPages, type PrintLine } from '@fanoos/screenplay';
import { lruMemoize } from '@reduxjs/toolkit';

import { selectDocument } from '../openScript/openScriptSelectors';
import type { AppState } from '../store';

const getPrintPages = lruMemoize(layoutPrintPages);

/** The lines of each page of the PDF, title page included. */
export function selectPrintPages(state: AppState): PrintLine[][] {
  return getPrintPages(selectDocument(state));
}
