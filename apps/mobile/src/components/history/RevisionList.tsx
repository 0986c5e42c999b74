import { SPACING } from '@fanoos/design-tokens';
import { hasRevisionStar } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { formatShortDate, parseIsoDate } from '../../i18n/dates';
import { getRevisionName } from '../../i18n/revisionName';
import { selectDocument } from '../../stores/openScript/openScriptSelectors';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { EmptyState } from '../ui/EmptyState';
import { GroupedList } from '../ui/GroupedList';
import { RevisionSwatch } from './RevisionSwatch';

export function RevisionList(): ReactElement {
  const { t } = useTranslation('history');
  const now = useNow();
  const { script, elements } = useAppSelector(selectDocument);
  if (script.revisions.length === 0) {
    return (
      <EmptyState
        icon="color-palette-outline"
        title={t('revisions.emptyTitle')}
        message={t('revisions.emptyMessage')}
      />
    );
  }
  const starCount = elements.filter(element => hasRevisionStar(element, script)).length;

  return (
    <GroupedList
      items={[...script.revisions].reverse()}
      keyExtractor={revision => revision.id}
      renderRow={revision => (
        <View accessible style={styles.row}>
          <RevisionSwatch color={revision.color} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{getRevisionName(revision)}</AppText>
            <AppText variant="caption" color="secondaryText">
              {formatShortDate(parseIsoDate(revision.date), now)}
            </AppText>
          </View>
          {revision.id === script.currentRevision && (
            <Badge tone="accent" label={t('revisions.current')} />
          )}
        </View>
      )}
      ListFooterComponent={
        <AppText variant="caption" color="tertiaryText" align="center" style={styles.footnote}>
          {script.currentRevision
            ? t('revisions.starCount', { number: starCount })
            : t('revisions.noneCurrent')}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  footnote: { padding: SPACING.md },
});
