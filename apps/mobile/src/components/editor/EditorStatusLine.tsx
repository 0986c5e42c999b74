import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { usePaneWidth } from '../../hooks/usePosture';
import { selectCaretPageNumber } from '../../stores/editor/editorSelectors';
import {
  selectCaretSceneId,
  selectOpenScript,
  selectSceneNumber,
} from '../../stores/openScript/openScriptSelectors';
import type { SaveStatus } from '../../stores/saving/saveStatusSlice';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

const STATUS_ICONS: Record<SaveStatus, IconName> = {
  saved: 'checkmark-circle',
  pending: 'ellipsis-horizontal-circle-outline',
  failed: 'warning',
};

/** A narrower header shows the save status as an icon alone. */
const MIN_STATUS_TEXT_WIDTH = 600;

export function EditorStatusLine(): ReactElement {
  const { t } = useTranslation('editor');
  const showsStatusText = usePaneWidth() >= MIN_STATUS_TEXT_WIDTH;
  const sceneNumber = useAppSelector(state => selectSceneNumber(state, selectCaretSceneId(state)));
  const pageNumber = useAppSelector(selectCaretPageNumber);
  const pageCount = useAppSelector(state => selectOpenScript(state).analysis?.pageCount);
  const saveStatus = useAppSelector(state => state.saveStatus);
  const statusText = t(`status.${saveStatus}`);
  const color = saveStatus === 'failed' ? 'errorText' : 'tertiaryText';
  const parts = [
    sceneNumber && t('status.scene', { number: sceneNumber }),
    pageCount && t('status.page', { number: pageNumber, total: pageCount }),
    showsStatusText && statusText,
  ];
  return (
    <View style={styles.line}>
      <AppText
        variant="metadata"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.text}
      >
        {saveStatus === 'failed' ? statusText : parts.filter(Boolean).join(' · ')}
      </AppText>
      <View accessible role="img" aria-label={statusText}>
        <Icon name={STATUS_ICONS[saveStatus]} size={13} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: SPACING.lg },
  text: { flexShrink: 1 },
});
