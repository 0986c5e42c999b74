import { SPACING } from '@fanoos/design-tokens';
import type { BreakdownSuggestion } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { addBreakdownItems } from '../../../stores/production/breakdownThunks';
import { selectBreakdownSuggestions } from '../../../stores/production/deskSelectors';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Chip, ChipGroup } from '../../ui/Chip';
import { SectionLabel } from '../../ui/SectionLabel';
import { TextLink } from '../../ui/TextLink';

/** Offers the scene's speakers and its location, until they are in its breakdown. */
export function BreakdownSuggestions(): ReactElement | null {
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  const suggestions = useAppSelector(selectBreakdownSuggestions);
  if (suggestions.length === 0) return null;

  const renderChip = (suggestion: BreakdownSuggestion): ReactElement => (
    <Chip
      key={suggestion.elementId}
      icon="add"
      label={suggestion.label}
      accessibilityLabel={t('breakdown.addSuggestion', {
        label: suggestion.label,
        category: t(`categories.${suggestion.category}`),
      })}
      onPress={() => dispatch(addBreakdownItems([suggestion]))}
    />
  );

  const categories = new Set(suggestions.map(suggestion => suggestion.category));
  return (
    <Card isRaised style={styles.card}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {t('breakdown.suggestions')}
        </AppText>
        <TextLink
          label={t('breakdown.addAll')}
          onPress={() => dispatch(addBreakdownItems(suggestions))}
        />
      </View>
      {Array.from(categories, category => (
        <ChipGroup key={category} style={styles.chips}>
          <SectionLabel>{t(`categories.${category}`)}</SectionLabel>
          {suggestions.filter(suggestion => suggestion.category === category).map(renderChip)}
        </ChipGroup>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  chips: { alignItems: 'center' },
});
