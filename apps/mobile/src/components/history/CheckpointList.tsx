import { SPACING } from '@fanoos/design-tokens';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import {
  MAX_CHECKPOINT_COUNT,
  type Checkpoint,
} from '../../services/checkpoints/checkpointRecords';
import { getCheckpointName } from '../../stores/history/checkpointNames';
import { loadCheckpoints } from '../../stores/history/checkpointThunks';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { GroupedList } from '../ui/GroupedList';
import { MenuSheet } from '../ui/MenuSheet';
import { Skeleton } from '../ui/Skeleton';
import { StorageFailureState } from '../ui/StorageFailureState';
import { CheckpointNameSheet } from './CheckpointNameSheet';
import { CheckpointRow } from './CheckpointRow';
import { useCheckpointActions } from './useCheckpointActions';

const SKELETON_HEIGHTS = [56, 56, 56];

export function CheckpointList(): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const now = useNow();
  const { requestRename, requestDelete } = useCheckpointActions();
  const { status, items } = useAppSelector(state => state.checkpoints);
  const [menuTarget, setMenuTarget] = useState<Checkpoint | null>(null);
  const [renameTarget, setRenameTarget] = useState<Checkpoint | null>(null);

  useEffect(() => {
    void dispatch(loadCheckpoints());
  }, [dispatch]);

  if (status === 'loading') {
    return (
      <View style={styles.skeleton}>
        <Skeleton heights={SKELETON_HEIGHTS} />
      </View>
    );
  }
  if (status !== 'ready') {
    return (
      <StorageFailureState
        title={t('checkpoints.loadFailed')}
        failure={status}
        onRetry={() => dispatch(loadCheckpoints())}
      />
    );
  }
  if (items.length === 0) {
    return (
      <EmptyState
        icon="time-outline"
        title={t('checkpoints.emptyTitle')}
        message={t('checkpoints.emptyMessage')}
      />
    );
  }

  const openPreview = (checkpoint: Checkpoint): void =>
    navigation.navigate('CheckpointPreview', { checkpoint });

  return (
    <>
      <GroupedList
        items={items}
        keyExtractor={checkpoint => String(checkpoint.id)}
        renderRow={checkpoint => (
          <CheckpointRow
            checkpoint={checkpoint}
            now={now}
            onPress={() => openPreview(checkpoint)}
            onShowMenu={() => setMenuTarget(checkpoint)}
          />
        )}
        ListFooterComponent={
          <AppText variant="caption" color="tertiaryText" align="center" style={styles.footnote}>
            {t('checkpoints.limit', { maximum: MAX_CHECKPOINT_COUNT })}
          </AppText>
        }
      />
      {menuTarget && (
        <MenuSheet
          title={getCheckpointName(menuTarget)}
          onClose={() => setMenuTarget(null)}
          items={[
            {
              icon: 'eye-outline',
              title: t('checkpoints.preview'),
              onPress: () => openPreview(menuTarget),
            },
            {
              icon: 'create-outline',
              title: t('common:actions.rename'),
              isDisabled: menuTarget.summary === null,
              onPress: () => setRenameTarget(menuTarget),
            },
            {
              icon: 'trash-outline',
              title: t('common:actions.delete'),
              isDestructive: true,
              onPress: () => requestDelete(menuTarget),
            },
          ]}
        />
      )}
      {renameTarget && (
        <CheckpointNameSheet
          title={t('common:actions.rename')}
          initialValue={getCheckpointName(renameTarget)}
          onSubmit={name => requestRename(renameTarget, name)}
          onClose={() => setRenameTarget(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: SPACING.lg },
  footnote: { padding: SPACING.md },
});
