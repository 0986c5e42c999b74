import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { joinDetails } from '../../../i18n/productionLabels';
import { addBreakdownItems } from '../../../stores/production/breakdownThunks';
import { selectBreakdownSuggestions } from '../../../stores/production/deskSelectors';
import { Card } from '../../ui/Card';
import { Chip, ChipGroup } from '../../ui/Chip';
import { SectionLabel } from '../../ui/SectionLabel';

/** Offers the scene's speakers and its location, until they are in its breakdown. */
export function BreakdownSuggestions(): ReactElement | null {
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  const suggestions = useAppSelector(selectBreakdownSuggestions);
  if (suggestions.length === 0) return null;

  return (
    <Card isRaised style={styles.card}>
      <SectionLabel>{t('breakdown.suggestions')}</SectionLabel>
      <ChipGroup>
        {suggestions.map(suggestion => {
          const { label } = suggestion;
          const category = t(`categories.${suggestion.category}`);
          return (
            <Chip
              key={suggestion.elementId}
              icon="add"
              label={joinDetails([label, category])}
              accessibilityLabel={t('breakdown.addSuggestion', { label, category })}
              onPress={() => dispatch(addBreakdownItems([suggestion]))}
            />
          );
        })}
        {suggestions.length > 1 && (
          <Chip
            tone="accent"
            label={t('breakdown.addAll')}
            onPress={() => dispatch(addBreakdownItems(suggestions))}
          />
        )}
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs, padding: SPACING.md } });
