import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectScriptSummaries } from '../../stores/library/librarySelectors';
import { CaptureDraftNotice } from '../capture/CaptureDraftNotice';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ContinueCard } from './ContinueCard';
import { LibraryNotices } from './LibraryNotices';
import { useLibraryColumns } from './useLibraryColumns';
import { useScriptActions } from './useScriptActions';

export type LibraryTab = 'scripts' | 'captures';

interface LibraryOverviewProps {
  tab: LibraryTab;
  onChangeTab: (tab: LibraryTab) => void;
  isSearching: boolean;
}

function formatTabLabel(title: string, count: number): string {
  return count > 0 ? `${title} · ${count}` : title;
}

/** Everything above the Library's rows: notices, the Continue card and the tabs. */
export function LibraryOverview({
  tab,
  onChangeTab,
  isSearching,
}: LibraryOverviewProps): ReactElement {
  const { t } = useTranslation(['library', 'capture']);
  const { openEditor } = useScriptActions();
  const summaries = useAppSelector(selectScriptSummaries);
  const captureCount = useAppSelector(state => state.captures.items.length);
  const { columnCount, columnWidth } = useLibraryColumns();
  const [lastDraft] = summaries;

  return (
    <View style={styles.root}>
      <LibraryNotices />
      <CaptureDraftNotice />
      {lastDraft && !isSearching && (
        <ContinueCard
          summary={lastDraft}
          isWide={columnCount > 1}
          onPress={() => openEditor(lastDraft)}
        />
      )}
      <View style={{ width: columnWidth }}>
        <SegmentedControl
          role="tab"
          options={[
            { value: 'scripts', label: formatTabLabel(t('scriptsTab'), summaries.length) },
            { value: 'captures', label: formatTabLabel(t('capture:inbox.title'), captureCount) },
          ]}
          value={tab}
          onChange={onChangeTab}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
