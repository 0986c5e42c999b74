import type { SceneEntry } from '@fanoos/screenplay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import {
  selectSceneBreakdown,
  selectScriptBreakdown,
} from '../../../stores/production/deskSelectors';
import { scriptSelectionReplaced } from '../../../stores/production/deskViewSlice';
import { Button } from '../../ui/Button';
import { Chip, ChipGroup } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { TextLink } from '../../ui/TextLink';
import { BreakdownItemForm } from './BreakdownItemForm';
import { BreakdownList } from './BreakdownList';
import { BreakdownSuggestions } from './BreakdownSuggestions';

export function BreakdownTab({ scene }: { scene: SceneEntry }): ReactElement {
  const { t } = useTranslation(['production', 'common']);
  const dispatch = useAppDispatch();
  const [isWholeScript, setIsWholeScript] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const groups = useAppSelector(isWholeScript ? selectScriptBreakdown : selectSceneBreakdown);

  const emptyState = (
    <EmptyState
      icon="pricetags-outline"
      title={t('breakdown.emptyTitle')}
      message={t('breakdown.emptyMessage')}
    >
      <TextLink
        label={t('breakdown.startTagging')}
        onPress={() => dispatch(scriptSelectionReplaced({ scriptMode: 'tag' }))}
      />
    </EmptyState>
  );

  return (
    <>
      <ChipGroup role="radiogroup">
        <Chip
          role="radio"
          label={t('common:sceneNumber', { number: scene.number })}
          isSelected={!isWholeScript}
          onPress={() => setIsWholeScript(false)}
        />
        <Chip
          role="radio"
          label={t('breakdown.wholeScript')}
          isSelected={isWholeScript}
          onPress={() => setIsWholeScript(true)}
        />
      </ChipGroup>
      <BreakdownList
        key={isWholeScript ? null : scene.id}
        groups={groups}
        isWholeScript={isWholeScript}
        header={isWholeScript ? null : <BreakdownSuggestions />}
        emptyState={emptyState}
      />
      {isAdding ? (
        <BreakdownItemForm sceneNumber={scene.number} onClose={() => setIsAdding(false)} />
      ) : (
        <Button icon="add" label={t('breakdown.add')} onPress={() => setIsAdding(true)} />
      )}
    </>
  );
}
