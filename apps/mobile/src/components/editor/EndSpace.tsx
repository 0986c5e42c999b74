import { SIZES, SPACING } from '@fanoos/design-tokens';
import { getEndPosition } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { focusRequested, selectionChanged } from '../../stores/editor/editorSlice';
import { selectDocument } from '../../stores/openScript/openScriptSelectors';
import { AppText } from '../ui/AppText';

/** How much of the script's end stays in view when the list is scrolled as far as it goes. */
const VISIBLE_END_HEIGHT = 96;

/** The blank space after the last element, which lets the last scene scroll to the top. */
export function EndSpace({ viewportHeight }: { viewportHeight: number }): ReactElement {
  const { t } = useTranslation('editor');
  const store = useAppStore();
  const isNewScript = useAppSelector(state => {
    const { elements } = selectDocument(state);
    return elements.length === 1 && elements[0]?.type === 'heading';
  });
  const hint = isNewScript ? t('firstSceneHint') : undefined;
  const height = Math.max(viewportHeight - VISIBLE_END_HEIGHT, SIZES.touchTarget);

  const writeAtEnd = (): void => {
    const lastElement = selectDocument(store.getState()).elements.at(-1);
    if (!lastElement) return;
    const { elementId, offset } = getEndPosition(lastElement);
    store.dispatch(selectionChanged({ elementId, start: offset, end: offset }));
    store.dispatch(focusRequested());
  };

  return (
    <Pressable
      role="button"
      aria-label={t('writeAtEnd')}
      accessibilityHint={hint}
      onPress={writeAtEnd}
      style={{ height }}
    >
      {hint && (
        <AppText variant="caption" color="tertiaryText" align="center" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  hint: { alignSelf: 'center', maxWidth: 280, marginTop: SPACING.xxl },
});
