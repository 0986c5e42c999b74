import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useHasOwnKeys } from '../../hooks/usePosture';
import { focusRequested } from '../../stores/editor/editorSlice';
import { createStyleHook } from '../../theme/theme';
import { KeyboardSwitch } from '../foldable/KeyboardSwitch';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { BarRow } from './BarRow';
import { ElementTypeButtons } from './ElementTypeButtons';
import { FindBar } from './FindBar';
import { FormatButtons } from './FormatButtons';
import { HistoryButtons } from './HistoryButtons';
import { LanguageSwitch } from './LanguageSwitch';
import { SelectionBar } from './SelectionBar';
import { SuggestionChips } from './SuggestionChips';
import { useIsShortWindow } from './useIsShortWindow';

/** Wide enough for an unfolded foldable; on a tablet the controls stay below the page. */
const MAX_BAR_WIDTH = 860;

function KeyboardBar(): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const elementId = useAppSelector(state => state.editor.selection.elementId);
  const hasSelectedText = useAppSelector(
    ({ editor }) => editor.selection.start < editor.selection.end,
  );
  return (
    <>
      {/* The key returns the strip to its first suggestion on each new element. */}
      <BarRow
        key={elementId}
        leading={<LanguageSwitch />}
        trailing={
          <>
            <KeyboardSwitch />
            <HistoryButtons />
            {isShortWindow && (
              <IconButton icon="checkmark" label={t('actions.done')} onPress={Keyboard.dismiss} />
            )}
          </>
        }
      >
        {!hasSelectedText && <SuggestionChips />}
        <FormatButtons />
      </BarRow>
      <ElementTypeButtons />
    </>
  );
}

function ReadingBar(): ReactElement {
  const { t } = useTranslation('editor');
  const dispatch = useAppDispatch();
  return (
    <BarRow trailing={<HistoryButtons />}>
      <Chip
        tone="accent"
        icon="create-outline"
        label={t('write')}
        onPress={() => dispatch(focusRequested())}
      />
    </BarRow>
  );
}

const BARS = {
  reading: ReadingBar,
  writing: KeyboardBar,
  selecting: SelectionBar,
  finding: FindBar,
};

/** The controls of the current mode. They ride on the keyboard. */
export function EditorBar(): ReactElement {
  const styles = useStyles();
  const mode = useAppSelector(state => state.editor.mode);
  const hasOwnKeys = useHasOwnKeys();
  const isShortWindow = useIsShortWindow();
  const Bar = BARS[hasOwnKeys && mode === 'reading' ? 'writing' : mode];
  return (
    <View role="toolbar" style={styles.bar}>
      <View style={[styles.column, isShortWindow && styles.singleRow]}>
        <Bar />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.outline },
  column: { width: '100%', maxWidth: MAX_BAR_WIDTH, alignSelf: 'center' },
  singleRow: { flexDirection: 'row', alignItems: 'center' },
}));
