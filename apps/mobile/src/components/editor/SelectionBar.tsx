import type { ElementRange } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import { selectRangeIndexes } from '../../stores/editor/editorSelectors';
import { readingStarted } from '../../stores/editor/editorSlice';
import { copyRange, cutRange, deleteRange, pasteClipboard } from '../../stores/editor/rangeThunks';
import type { AppState, AppThunk } from '../../stores/store';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { BarButton, BarButtonGroup } from './BarButton';
import { BarRow } from './BarRow';
import { HistoryButtons } from './HistoryButtons';

function selectRangeSize(state: AppState): number {
  const indexes = selectRangeIndexes(state);
  return indexes ? indexes[1] - indexes[0] + 1 : 0;
}

export function SelectionBar(): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const dispatch = useAppDispatch();
  const range = useAppSelector(state => state.editor.elementRange);
  const rangeSize = useAppSelector(selectRangeSize);
  const finishSelecting = (): void => void dispatch(readingStarted());
  useBackButton(finishSelecting);

  const applyToRange = (command: (elementRange: ElementRange) => AppThunk<unknown>): void => {
    if (range) dispatch(command(range));
  };

  return (
    <>
      <BarRow
        leading={
          <IconButton icon="checkmark" label={t('common:actions.done')} onPress={finishSelecting} />
        }
        trailing={<HistoryButtons />}
      >
        <AppText variant="captionStrong" color="secondaryText">
          {range ? t('select.count', { number: rangeSize }) : t('select.hint')}
        </AppText>
      </BarRow>
      <BarButtonGroup>
        <BarButton
          label={t('select.copy')}
          disabled={!range}
          onPress={() => applyToRange(copyRange)}
        >
          <Icon name="copy-outline" />
        </BarButton>
        <BarButton label={t('select.cut')} disabled={!range} onPress={() => applyToRange(cutRange)}>
          <Icon name="cut-outline" />
        </BarButton>
        <BarButton label={t('select.paste')} onPress={() => dispatch(pasteClipboard())}>
          <Icon name="clipboard-outline" />
        </BarButton>
        <BarButton
          label={t('common:actions.delete')}
          color="errorText"
          disabled={!range}
          onPress={() => applyToRange(deleteRange)}
        >
          <Icon name="trash-outline" color="errorText" />
        </BarButton>
      </BarButtonGroup>
    </>
  );
}
