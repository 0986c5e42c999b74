import { RADII, REVISION_SWATCHES, SIZES, SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRelativeTime } from '../../i18n/dates';
import { getRevisionName } from '../../i18n/revisionName';
import type { ScriptSummary } from '../../services/scripts/scriptSummary';
import { createStyleHook } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { RaisedPressable } from '../ui/RaisedPressable';
import { ScriptTile } from './ScriptTile';
import { SwipeToDelete } from './SwipeToDelete';

interface ScriptRowProps {
  summary: ScriptSummary;
  now: Date;
  onOpen: () => void;
  onShowMenu: () => void;
  onDelete: () => void;
}

export function ScriptRow({
  summary,
  now,
  onOpen,
  onShowMenu,
  onDelete,
}: ScriptRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['library', 'common']);
  const { title, revision } = summary;
  const language = summary.bilingual
    ? t('bilingual.title')
    : t(`common:languages.${summary.language}`);
  const details = `${language} · ${formatRelativeTime(new Date(summary.updatedAt), now)}`;
  const size = [
    t('common:pageCount', { count: summary.pageCount }),
    t('common:sceneCount', { count: summary.sceneCount }),
  ].join(' · ');
  const revisionName = revision ? getRevisionName(revision) : '';

  return (
    <SwipeToDelete key={summary.id} onDelete={onDelete}>
      <RaisedPressable
        aria-label={title}
        accessibilityHint={`${details} · ${size} ${revisionName}`}
        borderRadius={RADII.row}
        style={styles.root}
        faceStyle={styles.face}
        onPress={onOpen}
        onLongPress={onShowMenu}
      >
        <ScriptTile title={title} revisionColor={revision?.color ?? 'white'} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {revision && (
              <Badge label={revisionName} dotColor={REVISION_SWATCHES[revision.color].mark} />
            )}
          </View>
          <AppText variant="caption" color="secondaryText">
            {details}
          </AppText>
          <AppText variant="metadata" color="tertiaryText">
            {size}
          </AppText>
        </View>
      </RaisedPressable>
      <View style={styles.menuButton}>
        <IconButton
          isPlain
          icon="ellipsis-vertical"
          color="tertiaryText"
          label={t('rowMenu', { title })}
          onPress={onShowMenu}
        />
      </View>
    </SwipeToDelete>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  root: { flexGrow: 1 },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
    paddingStart: SPACING.md,
    paddingEnd: SIZES.touchTarget,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  texts: { flex: 1, gap: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { maxWidth: '100%' },
  menuButton: {
    position: 'absolute',
    top: 0,
    bottom: SIZES.raisedEdge,
    end: 0,
    justifyContent: 'center',
  },
}));
