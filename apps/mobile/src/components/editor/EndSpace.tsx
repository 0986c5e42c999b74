import { getEndPosition } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { focusRequested, selectionChanged } from '../../stores/editor/editorSlice';
import { selectDocument } from '../../stores/openScript/openScriptSelectors';

const WINDOW_HEIGHT_RATIO = 0.8;

/** The blank space after the last element, which lets the last scene scroll to the top. */
export function EndSpace(): ReactElement {
  const { t } = useTranslation('editor');
  const store = useAppStore();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;

  const writeAtEnd = (): void => {
    const lastElement = selectDocument(store.getState()).elements.at(-1);
    if (!lastElement) return;
    const { elementId, offset } = getEndPosition(lastElement);
    store.dispatch(selectionChanged({ elementId, start: offset, end: offset }));
    store.dispatch(focusRequested());
  };

  return (
    <Pressable role="button" aria-label={t('writeAtEnd')} onPress={writeAtEnd} style={{ height }} />
  );
}
