import { SIZES, SPACING } from '@fanoos/design-tokens';
import { getDisplayText, type ElementChange } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DiffText } from '../script/DiffText';
import { ElementLocation } from '../script/ElementLocation';
import { AppText } from '../ui/AppText';
import { Chip, ChipGroup } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { GroupedList } from '../ui/GroupedList';
import { listRemovedSceneChanges } from './removedScene';

const KIND_COLORS = {
  added: 'successText',
  removed: 'errorText',
  changed: 'accentText',
  moved: 'secondaryText',
} as const;

interface ChangeListProps {
  changes: readonly ElementChange[];
  onRevert: (changes: ElementChange[]) => void;
}

interface ChangeRowProps extends Pick<ChangeListProps, 'onRevert'> {
  change: ElementChange;
  /** The changes of the removed scene that `change` starts, if it starts one. */
  sceneChanges: ElementChange[];
}

function ChangeRow({ change, sceneChanges, onRevert }: ChangeRowProps): ReactElement {
  const { t } = useTranslation('history');
  const { kind, element, newIndex, segments } = change;
  const isFormatOnly =
    kind === 'changed' && segments.every(segment => segment.kind === 'unchanged');
  const displayedSegments = segments.map(segment => ({
    ...segment,
    text: getDisplayText({ type: element.type, lang: element.lang, text: segment.text }),
  }));

  return (
    <View style={styles.row}>
      <View style={styles.rowHeader}>
        <View style={styles.labels}>
          <AppText variant="captionStrong" color={KIND_COLORS[kind]}>
            {t(`preview.kinds.${isFormatOnly ? 'reformatted' : kind}`)}
          </AppText>
          <ElementLocation
            elementIndex={kind === 'removed' ? null : newIndex}
            type={element.type}
          />
        </View>
        {kind !== 'moved' && (
          <Chip
            icon="arrow-undo-outline"
            label={t('preview.revert')}
            onPress={() => onRevert([change])}
          />
        )}
      </View>
      {segments.length > 0 ? (
        <DiffText segments={displayedSegments} lang={element.lang} />
      ) : (
        <AppText color="tertiaryText">{t('preview.emptyLine')}</AppText>
      )}
      {sceneChanges.length > 1 && (
        <ChipGroup>
          <Chip
            tone="accent"
            icon="arrow-undo-outline"
            label={t('preview.revertScene')}
            onPress={() => onRevert(sceneChanges)}
          />
        </ChipGroup>
      )}
    </View>
  );
}

export function ChangeList({ changes, onRevert }: ChangeListProps): ReactElement {
  const { t } = useTranslation('history');
  if (changes.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        tone="success"
        title={t('preview.unchangedTitle')}
        message={t('preview.unchangedMessage')}
      />
    );
  }
  return (
    <GroupedList
      items={changes}
      keyExtractor={change => change.element.id}
      ListHeaderComponent={
        <AppText variant="caption" color="secondaryText" style={styles.legend}>
          {t('preview.legend')}
        </AppText>
      }
      renderRow={(change, index) => (
        <ChangeRow
          change={change}
          sceneChanges={listRemovedSceneChanges(changes, index)}
          onRevert={onRevert}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  legend: { paddingBottom: SPACING.md },
  row: { gap: SPACING.xs, padding: SPACING.lg, paddingTop: SPACING.sm },
  rowHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
  },
  labels: { flex: 1 },
});
