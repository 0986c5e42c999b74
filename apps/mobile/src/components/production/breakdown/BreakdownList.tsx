import { BREAKDOWN_COLORS, RADII, SIZES, SPACING } from '@fanoos/design-tokens';
import type { BreakdownCategory, BreakdownEntry, BreakdownGroup } from '@fanoos/screenplay';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch } from '../../../hooks/useAppStore';
import { joinDetails } from '../../../i18n/productionLabels';
import { removeBreakdownEntry } from '../../../stores/production/breakdownThunks';
import { createStyleHook } from '../../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/IconButton';
import { ListCell } from '../../ui/ListCell';

interface BreakdownListProps {
  groups: readonly BreakdownGroup[];
  /** Names the scenes of each entry. An entry is removed from one scene at a time. */
  isWholeScript: boolean;
  header: ReactElement | null;
  emptyState: ReactElement;
}

interface EntryRowProps extends Pick<BreakdownListProps, 'isWholeScript'> {
  category: BreakdownCategory;
  entry: BreakdownEntry;
}

function CategoryHeading({ category, entries }: BreakdownGroup): ReactElement {
  const { t } = useTranslation('production');
  return (
    <View accessible role="heading" style={useStyles().heading}>
      <Badge
        label={joinDetails([t(`categories.${category}`), String(entries.length)])}
        dotColor={BREAKDOWN_COLORS[category]}
      />
    </View>
  );
}

function EntryRow({ category, entry, isWholeScript }: EntryRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  return (
    <View style={styles.row}>
      <View style={[styles.colorBar, { backgroundColor: BREAKDOWN_COLORS[category] }]} />
      <View style={styles.texts}>
        <AppText>{entry.label}</AppText>
        {isWholeScript && (
          <AppText variant="metadata" color="tertiaryText">
            {t('breakdown.scenes', { numbers: entry.sceneNumbers.join(', ') })}
          </AppText>
        )}
      </View>
      {!isWholeScript && (
        <IconButton
          isPlain
          icon="close"
          color="tertiaryText"
          label={t('breakdown.remove', { label: entry.label })}
          onPress={() => dispatch(removeBreakdownEntry(entry))}
        />
      )}
    </View>
  );
}

export function BreakdownList({
  groups,
  isWholeScript,
  header,
  emptyState,
}: BreakdownListProps): ReactElement {
  const rows = groups.flatMap(group => [null, ...group.entries].map(entry => ({ group, entry })));
  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={rows}
      keyExtractor={({ group, entry }) => entry?.items[0]?.id ?? group.category}
      getItemType={({ entry }) => (entry ? 'entry' : 'heading')}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item: { group, entry } }) =>
        entry ? (
          <EntryRow category={group.category} entry={entry} isWholeScript={isWholeScript} />
        ) : (
          <CategoryHeading {...group} />
        )
      }
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  heading: { flexDirection: 'row', paddingVertical: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    minHeight: SIZES.touchTarget,
    marginBottom: SPACING.xs,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  colorBar: { alignSelf: 'stretch', width: SPACING.xs },
  texts: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
