import type { BreakdownCategory } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectElement } from '../../../stores/openScript/openScriptSelectors';
import { addBreakdownItems } from '../../../stores/production/breakdownThunks';
import { scriptSelectionReplaced } from '../../../stores/production/deskViewSlice';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { CategoryChips } from './CategoryChips';

export function TagBar(): ReactElement {
  const { t } = useTranslation(['production', 'common']);
  const dispatch = useAppDispatch();
  const selection = useAppSelector(state => state.deskView.wordSelection);
  const element = useAppSelector(state => selection && selectElement(state, selection.elementId));
  if (!selection || !element) {
    return (
      <AppText variant="caption" color="secondaryText">
        {t('breakdown.tagHint')}
      </AppText>
    );
  }

  const label = element.text.slice(selection.start, selection.end);
  const tagSelection = (category: BreakdownCategory): void => {
    dispatch(addBreakdownItems([{ category, label, elementId: element.id }]));
    dispatch(scriptSelectionReplaced({ tab: 'breakdown' }));
  };

  return (
    <>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" numberOfLines={2} aria-live="polite" style={styles.title}>
          {t('breakdown.tagAs', { label })}
        </AppText>
        <IconButton
          icon="close"
          label={t('common:actions.cancel')}
          onPress={() => dispatch(scriptSelectionReplaced({}))}
        />
      </View>
      <CategoryChips onChoose={tagSelection} />
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
