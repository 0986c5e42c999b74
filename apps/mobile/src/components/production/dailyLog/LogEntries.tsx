import { SPACING } from '@fanoos/design-tokens';
import type { DailyLog, DailyLogScene, DailyLogShot, DailyLogTake } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { formatFullDate, joinDetails } from '../../../i18n/productionLabels';
import { getRevisionName } from '../../../i18n/revisionName';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedCell } from '../../ui/GroupedList';
import { LogSceneRow, LogShotRow, LogTakeRow } from './LogRows';

type LogEntry =
  | { type: 'scene'; record: DailyLogScene }
  | { type: 'shot'; record: DailyLogShot }
  | { type: 'take'; record: DailyLogTake };

function listLogEntries(log: DailyLog): LogEntry[] {
  const entries: LogEntry[] = [];
  for (const scene of log.scenes) {
    entries.push({ type: 'scene', record: scene });
    for (const shot of scene.shots) {
      entries.push({ type: 'shot', record: shot });
      for (const take of shot.takes) entries.push({ type: 'take', record: take });
    }
  }
  return entries;
}

function renderEntry({ type, record }: LogEntry): ReactElement {
  switch (type) {
    case 'scene':
      return <LogSceneRow scene={record} />;
    case 'shot':
      return <LogShotRow shot={record} />;
    case 'take':
      return <LogTakeRow take={record} />;
  }
}

/** The day's scenes, shots and takes in shooting order. */
export function LogEntries({ log }: { log: DailyLog }): ReactElement {
  const { t } = useTranslation('production');

  if (log.scenes.length === 0) {
    return (
      <EmptyState
        icon="calendar-clear-outline"
        title={t('log.emptyTitle')}
        message={t('log.emptyMessage')}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="sheetTitle">
        {formatFullDate(log.date)}
      </AppText>
      <AppText variant="metadata" color="tertiaryText">
        {joinDetails([
          log.title,
          t('day.framesPerSecond', { rate: log.frameRate }),
          log.revision && getRevisionName(log.revision),
        ])}
      </AppText>
    </View>
  );

  // A day is short enough for FlatList, which paints its first rows without measuring them.
  const entries = listLogEntries(log);
  return (
    <FlatList
      key={log.date}
      data={entries}
      keyExtractor={entry => entry.record.id}
      windowSize={3}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <GroupedCell index={index} rowCount={entries.length}>
          {renderEntry(item)}
        </GroupedCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  header: { paddingBottom: SPACING.md },
});
