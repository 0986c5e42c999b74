import { SPACING } from '@fanoos/design-tokens';
import type { DailyLog, DailyLogScene, DailyLogShot, DailyLogTake } from '@fanoos/screenplay';
import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { formatFullDate, joinDetails } from '../../../i18n/productionLabels';
import { getRevisionName } from '../../../i18n/revisionName';
import { selectDailyLog } from '../../../stores/production/deskSelectors';
import { openTake } from '../../../stores/production/shotThunks';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedCell } from '../../ui/GroupedList';
import { LogSceneRow, LogShotRow, LogTakeRow } from './LogRows';

/** One row of the list. It shows the innermost record that it has. */
interface LogEntry {
  scene: DailyLogScene;
  shot?: DailyLogShot;
  take?: DailyLogTake;
}

function listLogEntries(log: DailyLog): LogEntry[] {
  const entries: LogEntry[] = [];
  for (const scene of log.scenes) {
    entries.push({ scene });
    for (const shot of scene.shots) {
      entries.push({ scene, shot });
      for (const take of shot.takes) entries.push({ scene, shot, take });
    }
  }
  return entries;
}

/** The day's scenes, shots and takes in shooting order. A tap on a take edits it on the desk. */
export function LogEntries({ date }: { date: string }): ReactElement {
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const log = useAppSelector(state => selectDailyLog(state, date));

  const editTake = useCallback(
    (shot: DailyLogShot, takeId: string) => {
      dispatch(openTake(shot, takeId));
      navigation.goBack();
    },
    [dispatch, navigation],
  );

  function renderEntry({ scene, shot, take }: LogEntry): ReactElement {
    if (!shot) return <LogSceneRow scene={scene} />;
    if (!take) return <LogShotRow shot={shot} />;
    return (
      <LogTakeRow shot={shot} take={take} onEdit={scene.heading === null ? undefined : editTake} />
    );
  }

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
      keyExtractor={({ scene, shot, take }) => (take ?? shot ?? scene).id}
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
