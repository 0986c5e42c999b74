import { SPACING } from '@fanoos/design-tokens';
import { computeStatistics, SETTING_TERMS, type NameEntry } from '@fanoos/screenplay';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectDocument, selectPagination } from '../../stores/openScript/openScriptSelectors';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { BarChart, type Bar } from './BarChart';
import { FigureTile } from './FigureTile';

const MINUTES_PER_HOUR = 60;

const REFERENCE_LENGTHS = [
  { format: 'short', minuteCount: 15 },
  { format: 'episode', minuteCount: 50 },
  { format: 'feature', minuteCount: 110 },
] as const;

function toNameBar({ name, count }: NameEntry): Bar {
  return { label: name, value: count };
}

function hasValue(bar: Bar): boolean {
  return bar.value > 0;
}

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation('statistics');
  const elements = useAppSelector(state => selectDocument(state).elements);
  const pageCount = useAppSelector(state => selectPagination(state).pages.length);
  const statistics = useMemo(() => computeStatistics(elements), [elements]);

  function toDurationBar(label: string, minuteCount: number): Bar {
    const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
    const minutes = minuteCount % MINUTES_PER_HOUR;
    const parts = [
      hours > 0 && t('duration.hours', { hours }),
      (minutes > 0 || hours === 0) && t('duration.minutes', { minutes }),
    ];
    return { label, value: minuteCount, valueText: parts.filter(Boolean).join(' ') };
  }

  const durationBars = [
    toDurationBar(t('duration.script'), pageCount),
    ...REFERENCE_LENGTHS.map(({ format, minuteCount }) => ({
      ...toDurationBar(t(`duration.${format}`), minuteCount),
      isReference: true,
    })),
  ];
  const settingBars = [...SETTING_TERMS, 'unspecified' as const].map(setting => ({
    label: t(`categories.${setting}`),
    value: statistics.sceneCountsBySetting[setting],
  }));
  const lightingBars = (['day', 'night', 'unspecified'] as const).map(lighting => ({
    label: t(`categories.${lighting}`),
    value: statistics.sceneCountsByLighting[lighting],
  }));

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <View style={styles.figures}>
        <FigureTile label={t('pages')} value={pageCount} />
        <FigureTile label={t('scenes')} value={statistics.sceneCount} />
        <FigureTile label={t('words')} value={statistics.wordCount} />
      </View>
      <BarChart title={t('duration.title')} bars={durationBars} footnote={t('duration.footnote')} />
      <BarChart title={t('speeches')} bars={statistics.characters.map(toNameBar)} />
      <BarChart title={t('locations')} bars={statistics.locations.map(toNameBar)} />
      <BarChart title={t('settings')} bars={settingBars.filter(hasValue)} />
      <BarChart title={t('lighting')} bars={lightingBars.filter(hasValue)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
