import { SPACING } from '@fanoos/design-tokens';
import type { DailyLog, DailyLogScene, DailyLogShot, DailyLogTake } from '@fanoos/screenplay';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatFullDate, joinDetails } from '../../../i18n/productionLabels';
import { getRevisionName } from '../../../i18n/revisionName';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { LogSceneRow, LogShotRow, LogTakeRow } from './LogRows';

/** Every mounted row renders again when the day changes, so few are kept beyond the viewport. */
const DRAW_DISTANCE = 150;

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
  const listRef = useRef<FlashListRef<LogEntry>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [log.date]);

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

  return (
    <GroupedList
      ref={listRef}
      drawDistance={DRAW_DISTANCE}
      items={listLogEntries(log)}
      keyExtractor={entry => entry.record.id}
      getItemType={entry => entry.type}
      ListHeaderComponent={header}
      renderRow={renderEntry}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.md } });
