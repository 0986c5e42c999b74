import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { usePaneWidth } from '../../hooks/usePosture';
import { selectCaretIndex, selectOpenScript } from '../../stores/openScript/openScriptSelectors';
import { createStyleHook } from '../../theme/theme';
import { getPageWidth } from '../script/scriptGeometry';
import { useScriptGeometry } from '../script/useScriptGeometry';
import { ListCell } from '../ui/ListCell';
import { ElementRow } from './ElementRow';
import { EndSpace } from './EndSpace';
import { SelectableRow } from './SelectableRow';
import { useCaretScrolling } from './useCaretScrolling';
import { useJumpScrolling } from './useJumpScrolling';

/** A row and not a footer, because FlashList's `scrollToIndex` never scrolls into its footer. */
const END_SPACE_ROW_ID = 'end-space';

/** How far beyond the viewport rows are mounted. FlashList's own default varies by platform. */
const DRAW_DISTANCE = 250;

/** Android has no interactive dismissal. */
const KEYBOARD_DISMISS_MODE = Platform.OS === 'android' ? 'on-drag' : 'interactive';

function getRowKey(elementId: string): string {
  return elementId;
}

/** A type of its own keeps the focused input from being recycled for another element. */
function getRowType(rowId: string, focusedElementId: string | null): string {
  if (rowId === END_SPACE_ROW_ID) return END_SPACE_ROW_ID;
  return rowId === focusedElementId ? `focused-${rowId}` : 'row';
}

/** Unmounting a focused input hides the keyboard, so a removed row stays until the focus leaves. */
function useRowIds(focusedElementId: string | null): string[] {
  const store = useAppStore();
  const { elementIds, elementIndexes } = useAppSelector(state => selectOpenScript(state).outline);
  const removedId =
    focusedElementId === null || elementIndexes.has(focusedElementId) ? null : focusedElementId;
  return useMemo(() => {
    const rowIds = [...elementIds, END_SPACE_ROW_ID];
    if (removedId !== null) rowIds.splice(selectCaretIndex(store.getState()) + 1, 0, removedId);
    return rowIds;
  }, [elementIds, removedId, store]);
}

export function ElementList(): ReactElement {
  const styles = useStyles();
  const store = useAppStore();
  const [width, setWidth] = useState(usePaneWidth());
  const [height, setHeight] = useState(useWindowDimensions().height);
  const geometry = useScriptGeometry(width);
  const pageInset = (width - getPageWidth(geometry)) / 2;
  const focusedElementId = useAppSelector(state => state.editor.focusedElementId);
  const rowIds = useRowIds(focusedElementId);
  const isSelecting = useAppSelector(state => state.editor.mode === 'selecting');
  const Row = isSelecting ? SelectableRow : ElementRow;
  const listRef = useRef<FlashListRef<string>>(null);
  const revealCaret = useCaretScrolling(listRef);
  const { listKey, initialIndex } = useJumpScrolling(listRef);

  const renderRow = useCallback(
    ({ item }: { item: string }) =>
      item === END_SPACE_ROW_ID ? (
        <EndSpace viewportHeight={height} />
      ) : (
        <Row elementId={item} geometry={geometry} />
      ),
    [Row, geometry, height],
  );

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen that is covered by another can report an empty layout.
    if (layout.width === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
    if (store.getState().editor.mode === 'writing') revealCaret();
  };

  return (
    <View onLayout={handleLayout} style={[styles.viewport, geometry.isPage && styles.desk]}>
      {geometry.isPage && <View style={[styles.page, { left: pageInset, right: pageInset }]} />}
      <FlashList
        CellRendererComponent={ListCell}
        key={listKey}
        ref={listRef}
        data={rowIds}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={rowId => getRowType(rowId, focusedElementId)}
        drawDistance={DRAW_DISTANCE}
        initialScrollIndex={initialIndex}
        keyboardShouldPersistTaps="always"
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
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
