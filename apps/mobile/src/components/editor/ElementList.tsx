import { getEndPosition } from '@fanoos/screenplay';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  Pressable,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { usePaneWidth } from '../../hooks/usePosture';
import { focusRequested, selectionChanged } from '../../stores/editor/editorSlice';
import {
  selectCaretIndex,
  selectDocument,
  selectOpenScript,
} from '../../stores/openScript/openScriptSelectors';
import { createStyleHook } from '../../theme/theme';
import { getPageWidth } from '../script/scriptGeometry';
import { useScriptGeometry } from '../script/useScriptGeometry';
import { ElementRow } from './ElementRow';
import { useCaretScrolling } from './useCaretScrolling';
import { useJumpScrolling } from './useJumpScrolling';

/** Rows shown above the saved position when the editor opens. */
const CONTEXT_ROW_COUNT = 3;

/** The blank space after the last row lets the last scene scroll to the top. */
const FOOTER_HEIGHT_RATIO = 0.7;

/** Android has no interactive dismissal. */
const KEYBOARD_DISMISS_MODE = Platform.OS === 'android' ? 'on-drag' : 'interactive';

function getRowKey(elementId: string): string {
  return elementId;
}

/** Unmounting a focused input hides the keyboard, so a removed row stays until the focus leaves. */
function useRowIds(focusedElementId: string | null): string[] {
  const store = useAppStore();
  const { elementIds, elementIndexes } = useAppSelector(state => selectOpenScript(state).outline);
  const removedId =
    focusedElementId === null || elementIndexes.has(focusedElementId) ? null : focusedElementId;
  return useMemo(
    () =>
      removedId === null
        ? elementIds
        : elementIds.toSpliced(selectCaretIndex(store.getState()) + 1, 0, removedId),
    [elementIds, removedId, store],
  );
}

export function ElementList(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('editor');
  const store = useAppStore();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(usePaneWidth());
  const geometry = useScriptGeometry(width);
  const pageInset = (width - getPageWidth(geometry)) / 2;
  const focusedElementId = useAppSelector(state => state.editor.focusedElementId);
  const rowIds = useRowIds(focusedElementId);
  const [initialIndex] = useState(() =>
    Math.max(0, selectCaretIndex(store.getState()) - CONTEXT_ROW_COUNT),
  );
  const listRef = useRef<FlashListRef<string>>(null);
  const revealCaret = useCaretScrolling(listRef);
  useJumpScrolling(listRef);

  const renderRow = useCallback(
    ({ item }: { item: string }) => <ElementRow elementId={item} geometry={geometry} />,
    [geometry],
  );

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen that is covered by another can report an empty layout.
    if (layout.width === 0) return;
    setWidth(layout.width);
    if (store.getState().editor.mode === 'writing') revealCaret();
  };

  const writeAtEnd = (): void => {
    const lastElement = selectDocument(store.getState()).elements.at(-1);
    if (!lastElement) return;
    const { elementId, offset } = getEndPosition(lastElement);
    store.dispatch(selectionChanged({ elementId, start: offset, end: offset }));
    store.dispatch(focusRequested());
  };

  return (
    <View onLayout={handleLayout} style={[styles.viewport, geometry.isPage && styles.desk]}>
      {geometry.isPage && <View style={[styles.page, { left: pageInset, right: pageInset }]} />}
      <FlashList
        ref={listRef}
        data={rowIds}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        // A type of its own keeps the focused input from being recycled for another element.
        getItemType={elementId => (elementId === focusedElementId ? `focused-${elementId}` : 'row')}
        initialScrollIndex={initialIndex}
        keyboardShouldPersistTaps="always"
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        ListFooterComponent={
          <Pressable
            role="button"
            aria-label={t('writeAtEnd')}
            onPress={writeAtEnd}
            style={{ height: window.height * FOOTER_HEIGHT_RATIO }}
          />
        }
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  viewport: { flex: 1, backgroundColor: colors.pageBackground },
  desk: { backgroundColor: colors.screenBackground },
  page: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.pageBackground,
  },
}));
