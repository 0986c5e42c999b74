import type { BreakdownCategory } from '@fanoos/screenplay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../../hooks/useAppStore';
import { addBreakdownItems } from '../../../stores/production/breakdownThunks';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';
import { FormCard } from '../FormCard';
import { CategoryChips } from './CategoryChips';

interface BreakdownItemFormProps {
  sceneNumber: string;
  onClose: () => void;
}

/** Adds needs that the script does not name. It stays open for the next one. */
export function BreakdownItemForm({ sceneNumber, onClose }: BreakdownItemFormProps): ReactElement {
  const { t } = useTranslation(['production', 'common']);
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [wasRejected, setWasRejected] = useState(false);
  const label = text.trim();

  const addItem = (category: BreakdownCategory): void => {
    setWasRejected(label === '');
    if (label === '') return;
    dispatch(addBreakdownItems([{ category, label, elementId: null }]));
    setText('');
  };

  return (
    <FormCard
      title={t('breakdown.addTitle', { number: sceneNumber })}
      commands={
        <IconButton isPlain icon="close" label={t('common:actions.close')} onPress={onClose} />
      }
    >
      <TextField
        autoFocus
        label={t('breakdown.item')}
        value={text}
        onChangeText={setText}
        error={wasRejected && label === '' ? t('breakdown.missingLabel') : null}
      />
      <AppText variant="caption" color="secondaryText">
        {t('breakdown.addHint')}
      </AppText>
      <CategoryChips onChoose={addItem} />
    </FormCard>
  );
}
