import { SPACING } from '@fanoos/design-tokens';
import type { Shot } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { describeSetup, joinDetails } from '../../../i18n/productionLabels';
import { selectSceneShots, selectShotTakes } from '../../../stores/production/deskSelectors';
import { scriptSelectionReplaced } from '../../../stores/production/deskViewSlice';
import { addShot, openShot } from '../../../stores/production/shotThunks';
import { selectHasTakeDraft } from '../../../stores/production/takeFormSelectors';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { TextLink } from '../../ui/TextLink';
import { Touchable } from '../../ui/Touchable';
import { UnattachedLines } from '../lining/UnattachedLines';
import { ShotSummary } from './ShotSummary';

function ShotRow({ shot }: { shot: Shot }): ReactElement {
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  const takes = useAppSelector(state => selectShotTakes(state, shot.id));
  const hasDraft = useAppSelector(state => selectHasTakeDraft(state, shot.id));
  const preferredTake = takes.find(take => take.id === shot.preferredTakeId);
  const takeCount = takes.length > 0 ? t('takes.count', { count: takes.length }) : t('takes.none');
  return (
    <Touchable
      aria-label={t('shots.name', { code: shot.code })}
      accessibilityHint={joinDetails([
        shot.description,
        describeSetup(shot),
        takeCount,
        hasDraft && t('takes.unsaved'),
      ])}
      onPress={() => dispatch(openShot(shot.id))}
      style={styles.row}
    >
      <ShotSummary shot={shot} detail={takeCount} />
      {hasDraft && <Icon name="pencil" size={16} color="accentText" />}
      {preferredTake && (
        <View style={styles.preferredTake}>
          <Icon name="star" size={14} color="accentFill" />
          <AppText variant="numeric">{preferredTake.number}</AppText>
        </View>
      )}
      <Icon name="chevron-forward" size={18} color="tertiaryText" />
    </Touchable>
  );
}

export function ShotList(): ReactElement {
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  const shots = useAppSelector(selectSceneShots);
  return (
    <>
      {shots.length === 0 ? (
        <EmptyState
          icon="videocam-outline"
          title={t('shots.emptyTitle')}
          message={t('shots.emptyMessage')}
        >
          <TextLink
            label={t('shots.startLining')}
            onPress={() => dispatch(scriptSelectionReplaced({ scriptMode: 'line' }))}
          />
        </EmptyState>
      ) : (
        <ScrollView contentContainerStyle={styles.list}>
          <UnattachedLines />
          <ListGroup>
            {shots.map(shot => (
              <ShotRow key={shot.id} shot={shot} />
            ))}
          </ListGroup>
        </ScrollView>
      )}
      <Button icon="add" label={t('shots.add')} onPress={() => dispatch(addShot())} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  preferredTake: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
