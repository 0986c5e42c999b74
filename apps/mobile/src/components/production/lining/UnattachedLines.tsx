import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectSceneShots, selectUnattachedLines } from '../../../stores/production/deskSelectors';
import { scriptSelectionReplaced } from '../../../stores/production/deskViewSlice';
import { removeLine } from '../../../stores/production/liningThunks';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Chip, ChipGroup } from '../../ui/Chip';

/** A card for each of the scene's lines that cannot be drawn, because its elements are gone. */
export function UnattachedLines(): ReactElement[] {
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  const shots = useAppSelector(selectSceneShots);
  return useAppSelector(selectUnattachedLines).map(line => (
    <Card key={line.id} isRaised style={styles.card}>
      <AppText variant="caption">
        {t('lining.unattached', { code: shots.find(shot => shot.id === line.shotId)?.code })}
      </AppText>
      <ChipGroup>
        <Chip
          tone="accent"
          label={t('lining.redraw')}
          onPress={() =>
            dispatch(scriptSelectionReplaced({ scriptMode: 'line', linkedShotId: line.shotId }))
          }
        />
        <Chip label={t('lining.delete')} onPress={() => dispatch(removeLine(line))} />
      </ChipGroup>
    </Card>
  ));
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs, padding: SPACING.md } });
