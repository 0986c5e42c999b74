import {
  coversEmphasisRange,
  deleteElement,
  EMPHASIS_STYLES,
  getDualDialogueState,
  toggleDualDialogue,
  type EmphasisStyle,
} from '@fanoos/screenplay';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectPassageRange } from '../../stores/editor/editorSelectors';
import {
  mergeAtCaret,
  runCommand,
  toggleEmphasisAtSelection,
} from '../../stores/editor/typingThunks';
import {
  selectCaretElement,
  selectCaretIndex,
  selectDocument,
} from '../../stores/openScript/openScriptSelectors';
import type { AppState } from '../../stores/store';
import type { IconName } from '../ui/Icon';

export interface FormatCommand {
  label: string;
  symbol: IconName | EmphasisStyle;
  /** Undefined for a command that is not a toggle. */
  isOn?: boolean;
  isDisabled?: boolean;
  run: () => void;
}

function selectHasEmphasis(state: AppState, style: EmphasisStyle): boolean {
  const { start, end } = selectPassageRange(state);
  return coversEmphasisRange(selectCaretElement(state).emphasisRanges ?? [], { style, start, end });
}

/** The commands for the caret's element, shared by the keyboard bar and the Format sheet. */
export function useFormatCommands(): FormatCommand[] {
  const { t } = useTranslation(['editor', 'common']);
  const dispatch = useAppDispatch();
  const activeStyles = useAppSelector(
    state => EMPHASIS_STYLES.filter(style => selectHasEmphasis(state, style)),
    shallowEqual,
  );
  const dualState = useAppSelector(state =>
    getDualDialogueState(selectDocument(state), selectCaretElement(state).id),
  );
  const isFirstElement = useAppSelector(state => selectCaretIndex(state) === 0);

  return [
    ...EMPHASIS_STYLES.map(style => ({
      label: t(`format.${style}`),
      symbol: style,
      isOn: activeStyles.includes(style),
      run: () => dispatch(toggleEmphasisAtSelection(style)),
    })),
    {
      label: t('format.delete'),
      symbol: 'trash-outline',
      run: () =>
        dispatch(runCommand((document, caret) => deleteElement(document, caret.elementId))),
    },
    {
      label: t('format.merge'),
      symbol: 'chevron-collapse-outline',
      isDisabled: isFirstElement,
      run: () => dispatch(mergeAtCaret()),
    },
    {
      label: t('common:dualDialogue'),
      symbol: 'chatbubbles-outline',
      isOn: dualState === 'paired',
      isDisabled: dualState === 'unavailable',
      run: () => dispatch(runCommand(toggleDualDialogue)),
    },
  ];
}
