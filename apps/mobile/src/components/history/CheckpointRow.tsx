import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatShortDate } from '../../i18n/dates';
import type { Checkpoint, CheckpointSummary } from '../../services/checkpoints/checkpointRecords';
import { getCheckpointName } from '../../stores/history/checkpointNames';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

interface CheckpointRowProps {
  checkpoint: Checkpoint;
  now: Date;
  onPress: () => void;
  onShowMenu: () => void;
}

export function CheckpointRow({
  checkpoint,
  now,
  onPress,
  onShowMenu,
}: CheckpointRowProps): ReactElement {
  const { t } = useTranslation(['common', 'library']);
  const { summary } = checkpoint;
  const title = getCheckpointName(checkpoint);

  function describeSummary({ createdAt, pageCount }: CheckpointSummary): string {
    const date = new Date(createdAt);
    const time = formatDate(date, { hour: 'numeric', minute: '2-digit' });
    return [formatShortDate(date, now), time, t('pageCount', { count: pageCount })].join(' · ');
  }

  return (
    <View style={styles.row}>
      <View style={styles.target}>
        <ListRow
          icon={summary?.isAutomatic ? 'shield-checkmark-outline' : 'bookmark-outline'}
          title={title}
          subtitle={summary ? describeSummary(summary) : t('storage.unreadable')}
          trailing={null}
          onPress={onPress}
        />
      </View>
      <IconButton
        isPlain
        icon="ellipsis-vertical"
        color="tertiaryText"
        label={t('library:rowMenu', { title })}
        onPress={onShowMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: { flex: 1, marginEnd: -SPACING.md },
});
