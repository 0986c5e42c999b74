import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectCaretPageNumber } from '../../stores/editor/editorSelectors';
import {
  selectCaretSceneId,
  selectOpenScript,
  selectSceneNumber,
} from '../../stores/openScript/openScriptSelectors';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from '../ui/AppText';

export function EditorStatusLine(): ReactElement {
  const { t } = useTranslation('editor');
  const sceneNumber = useAppSelector(state => selectSceneNumber(state, selectCaretSceneId(state)));
  const pageNumber = useAppSelector(selectCaretPageNumber);
  const pageCount = useAppSelector(state => selectOpenScript(state).analysis?.pageCount);
  const saveStatus = useAppSelector(state => state.saveStatus);
  const parts = [
    sceneNumber && t('status.scene', { number: sceneNumber }),
    pageCount && t('status.page', { number: pageNumber, total: pageCount }),
    t(`status.${saveStatus}`),
  ];
  return (
    <AppText
      variant="metadata"
      color={saveStatus === 'failed' ? 'errorText' : 'tertiaryText'}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
    >
      {parts.filter(Boolean).join(' · ')}
    </AppText>
  );
}
