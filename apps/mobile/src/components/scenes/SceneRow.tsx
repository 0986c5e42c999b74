import { RADII, SPACING } from '@fanoos/design-tokens';
import { formatEighths, getDisplayText, isolateText, type SceneEntry } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectPagination } from '../../stores/openScript/openScriptSelectors';
import { selectPinnedSceneIds } from '../../stores/review/noteSelectors';
import { selectSceneRecord } from '../../stores/scenes/sceneSelectors';
import { createStyleHook, useTheme } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { SceneHeadingText } from './SceneHeadingText';

const NUMBER_TILE_SIZE = 38;
const HEADING_SCALE = 0.93;

interface SceneRowProps {
  scene: SceneEntry;
  isCurrent: boolean;
  onPress: () => void;
  onShowMenu?: () => void;
}

export function SceneRow({ scene, isCurrent, onPress, onShowMenu }: SceneRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['scenes', 'common', 'review']);
  const { direction } = useTheme();
  const extent = useAppSelector(state => selectPagination(state).sceneExtents.get(scene.id));
  const record = useAppSelector(state => selectSceneRecord(state, scene.id));
  const hasNotes = Boolean(record?.notes.trim());
  const hasPhotos = Boolean(record?.photoIds.length);
  const hasReviewNotes = useAppSelector(state => selectPinnedSceneIds(state).has(scene.id));
  const details = extent
    ? t('pageAndLength', { page: extent.pageNumber, length: formatEighths(extent.eighths) })
    : '';
  const hints = [
    details,
    hasNotes && t('panel.notes'),
    hasPhotos && t('photos.title'),
    hasReviewNotes && t('review:notes.title'),
  ];

  return (
    <View style={[styles.row, isCurrent && styles.currentRow]}>
      <Touchable
        aria-label={`${t('common:sceneNumber', { number: scene.number })}: ${getDisplayText(scene.heading)}`}
        aria-selected={isCurrent}
        accessibilityHint={hints.filter(Boolean).join(' · ')}
        onPress={onPress}
        onLongPress={onShowMenu}
        style={styles.target}
      >
        <View style={[styles.numberTile, isCurrent && styles.currentNumberTile]}>
          <AppText
            variant="numeric"
            color={isCurrent ? 'onAccentText' : 'accentText'}
            numberOfLines={1}
          >
            {scene.number}
          </AppText>
        </View>
        <View style={styles.texts}>
          <SceneHeadingText heading={scene.heading} scale={HEADING_SCALE} />
          <View style={styles.details}>
            <AppText variant="metadata" color="secondaryText">
              {isolateText(details, direction)}
            </AppText>
            {hasNotes && <Icon name="create-outline" size={14} color="secondaryText" />}
            {hasPhotos && <Icon name="image-outline" size={14} color="secondaryText" />}
            {hasReviewNotes && <Icon name="chatbubble-outline" size={14} color="secondaryText" />}
          </View>
        </View>
      </Touchable>
      {onShowMenu && (
        <IconButton
          isPlain
          icon="ellipsis-vertical"
          color="tertiaryText"
          label={t('rowMenu', { number: scene.number })}
          onPress={onShowMenu}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  currentRow: { backgroundColor: colors.accentTint },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.xs,
  },
  numberTile: {
    minWidth: NUMBER_TILE_SIZE,
    maxWidth: 2 * NUMBER_TILE_SIZE,
    minHeight: NUMBER_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.input,
    backgroundColor: colors.controlBackground,
  },
  currentNumberTile: { backgroundColor: colors.accentFill },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
