import { SPACING } from '@fanoos/design-tokens';
import type { Shot } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectScript } from '../../../stores/openScript/openScriptSelectors';
import { deskViewChanged } from '../../../stores/production/deskViewSlice';
import { openShot } from '../../../stores/production/shotThunks';
import { IconButton } from '../../ui/IconButton';
import { ShotSummary } from '../shots/ShotSummary';
import { TakeForm } from './TakeForm';
import { TakeList } from './TakeList';

export function TakeLogger({ shot }: { shot: Shot }): ReactElement {
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  const rate = useAppSelector(state => selectScript(state).frameRate);
  const editedTakeId = useAppSelector(state => state.deskView.editedTakeId);
  return (
    <>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={t('shots.showAll')}
          onPress={() => dispatch(openShot(null))}
        />
        <ShotSummary numberOfLines={1} shot={shot} detail={t('day.framesPerSecond', { rate })} />
        <IconButton
          icon="create-outline"
          label={t('shots.edit')}
          onPress={() => dispatch(deskViewChanged({ isEditingShot: true }))}
        />
      </View>
      <TakeList shot={shot} />
      <TakeForm key={editedTakeId} shot={shot} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
