import { SIZES, SPACING } from '@fanoos/design-tokens';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../../hooks/useAppStore';
import { usePaneWidth } from '../../../hooks/usePosture';
import { selectShootDate } from '../../../stores/production/deskSelectors';
import { SaveFailureBanner } from '../../ui/SaveFailureBanner';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { DaySummary } from './DaySummary';
import { LogDatePicker } from './LogDatePicker';
import { LogEntries } from './LogEntries';

/** A narrower screen shows the takes and the summary as two tabs. */
const MIN_TWO_COLUMN_WIDTH = 800;
const SUMMARY_WIDTH = 380;

export function DailyLogScreen(): ReactElement {
  const { t } = useTranslation('production');
  const [date, setDate] = useState(useAppSelector(selectShootDate));
  const [tab, setTab] = useState<'takes' | 'summary'>('takes');
  const hasTwoColumns = usePaneWidth() >= MIN_TWO_COLUMN_WIDTH;
  // The dates and the summary follow the takes by one frame, so that the takes show sooner.
  const summaryDate = useDeferredValue<string | null>(date, null);

  return (
    <Screen isWide layout="fixed" header={<ScreenHeader title={t('log.title')} />}>
      <View style={styles.controls}>
        <SaveFailureBanner />
        <View style={styles.dates}>
          {summaryDate && <LogDatePicker date={date} onChange={setDate} />}
        </View>
        {!hasTwoColumns && (
          <SegmentedControl
            role="tab"
            options={[
              { value: 'takes', label: t('totals.takes') },
              { value: 'summary', label: t('log.summary') },
            ]}
            value={tab}
            onChange={setTab}
          />
        )}
      </View>
      <View style={styles.columns}>
        {(hasTwoColumns || tab === 'takes') && (
          <View style={styles.fill}>
            <LogEntries date={date} />
          </View>
        )}
        {(hasTwoColumns || tab === 'summary') && (
          <View style={hasTwoColumns ? styles.sideColumn : styles.fill}>
            {summaryDate && <DaySummary date={summaryDate} />}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  dates: { minHeight: SIZES.touchTarget },
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  sideColumn: { width: SUMMARY_WIDTH, marginStart: -SPACING.lg },
});
