import type { ComponentType, ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { sheetClosed, type EditorSheet } from '../../stores/editor/editorSlice';
import { CapturesSheet } from '../capture/CapturesSheet';
import { PolishSheet } from '../polish/PolishSheet';
import { NoteSheet } from '../review/NoteSheet';
import { FormatSheet } from './FormatSheet';
import { LanguageSheet } from './LanguageSwitch';
import { ToolsSheet } from './ToolsSheet';

const SHEETS: Record<EditorSheet, ComponentType<{ onClose: () => void }>> = {
  captures: CapturesSheet,
  format: FormatSheet,
  language: LanguageSheet,
  polish: PolishSheet,
  reviewNote: NoteSheet,
  tools: ToolsSheet,
};

export function EditorSheets(): ReactElement | null {
  const dispatch = useAppDispatch();
  const sheet = useAppSelector(state => state.editor.sheet);
  if (!sheet) return null;
  const OpenSheet = SHEETS[sheet];
  return <OpenSheet onClose={() => dispatch(sheetClosed())} />;
}
