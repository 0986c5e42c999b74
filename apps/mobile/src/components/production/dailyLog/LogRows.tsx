import { SIZES, SPACING } from '@fanoos/design-tokens';
import type { DailyLogScene, DailyLogShot, DailyLogTake } from '@fanoos/screenplay';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../../../hooks/useAppStore';
import { joinDetails } from '../../../i18n/productionLabels';
import { selectElement } from '../../../stores/openScript/openScriptSelectors';
import { createStyleHook } from '../../../theme/theme';
import { SceneHeadingText } from '../../scenes/SceneHeadingText';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { ShotSummary } from '../shots/ShotSummary';
import { TakeSummary } from '../takes/TakeSummary';

const STAR_SIZE = 22;

export const LogSceneRow = memo(function LogSceneRow({
  scene,
}: {
  scene: DailyLogScene;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('scenes');
  const heading = useAppSelector(state => selectElement(state, scene.id));
  return (
    <View accessible role="heading" style={[styles.row, styles.sceneRow]}>
      <AppText variant="numeric" color="accentText" align="center" style={styles.sceneNumber}>
        {scene.number}
      </AppText>
      <View style={styles.fill}>
        {heading && scene.heading !== null ? (
          <SceneHeadingText heading={heading} />
        ) : (
          <AppText color="secondaryText">{t('unattached.removedScene')}</AppText>
        )}
      </View>
    </View>
  );
});

export const LogShotRow = memo(function LogShotRow({ shot }: { shot: DailyLogShot }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('production');
  return (
    <View accessible style={[styles.row, styles.shotRow]}>
      <ShotSummary shot={shot} detail={shot.takes.length === 0 ? t('takes.none') : undefined} />
    </View>
  );
});

interface LogTakeRowProps {
  shot: DailyLogShot;
  take: DailyLogTake;
  /** Undefined for a take of a removed scene, which the desk cannot show. */
  onEdit: ((shot: DailyLogShot, takeId: string) => void) | undefined;
}

export const LogTakeRow = memo(function LogTakeRow({
  shot,
  take,
  onEdit,
}: LogTakeRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('production');
  const { duration, cameraRoll, soundRoll, clipName } = take;
  const detail = joinDetails([
    cameraRoll && t('takes.values.cameraRoll', { value: cameraRoll }),
    soundRoll && t('takes.values.soundRoll', { value: soundRoll }),
    clipName && t('takes.values.clipName', { value: clipName }),
    duration && `${t('columns.duration')} ${duration}`,
  ]);
  const rowStyle = [styles.row, take.preferred && styles.preferredRow];
  const content = (
    <>
      <TakeSummary take={take} detail={detail} />
      {take.preferred ? (
        <View accessible role="img" aria-label={t('takes.preferred')}>
          <Icon name="star" size={STAR_SIZE} color="accentFill" />
        </View>
      ) : (
        <View style={styles.star} />
      )}
    </>
  );

  if (!onEdit) {
    return (
      <View accessible style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityHint={t('takes.edit', { number: take.number })}
      onPress={() => onEdit(shot, take.id)}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  sceneRow: { minHeight: SIZES.touchTarget, backgroundColor: colors.controlBackground },
  shotRow: { backgroundColor: colors.insetBackground },
  preferredRow: { backgroundColor: colors.accentTint },
  sceneNumber: { minWidth: SIZES.touchTarget },
  fill: { flex: 1 },
  star: { width: STAR_SIZE },
}));
