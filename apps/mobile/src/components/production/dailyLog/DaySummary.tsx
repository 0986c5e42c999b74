import { SPACING } from '@fanoos/design-tokens';
import { formatEighths, isolateText, type DailyLogTotals } from '@fanoos/screenplay';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectDailyLog } from '../../../stores/production/deskSelectors';
import { changeEditorNotes } from '../../../stores/production/deskThunks';
import { useTheme } from '../../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { TextField } from '../../ui/TextField';
import { ReportList } from '../reports/ReportList';

function TotalsCard({ totals }: { totals: DailyLogTotals }): ReactElement {
  const { t } = useTranslation('production');
  const { direction } = useTheme();
  const figures = [
    { label: t('totals.scenes'), value: totals.sceneCount },
    { label: t('totals.pages'), value: isolateText(formatEighths(totals.eighths), direction) },
    { label: t('totals.setups'), value: totals.setupCount },
    { label: t('totals.takes'), value: totals.takeCount },
  ];
  const rollLists = [
    { label: t('totals.cameraRolls'), rolls: totals.cameraRolls },
    { label: t('totals.soundRolls'), rolls: totals.soundRolls },
  ].filter(({ rolls }) => rolls.length > 0);

  return (
    <Card isRaised style={styles.totals}>
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
            <AppText variant="sheetTitle">{value}</AppText>
            <AppText variant="metadata" color="tertiaryText">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {rollLists.length > 0 && (
        <AppText variant="caption" color="secondaryText" align="center">
          {rollLists.map(({ label, rolls }) => `${label}: ${rolls.join(', ')}`).join('\n')}
        </AppText>
      )}
    </Card>
  );
}

export const DaySummary = memo(function DaySummary({ date }: { date: string }): ReactElement {
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  const log = useAppSelector(state => selectDailyLog(state, date));
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <TotalsCard totals={log.totals} />
      <TextField
        multiline
        label={t('log.editorNotes')}
        placeholder={t('log.editorNotesPlaceholder')}
        value={log.editorNotes}
        onChangeText={text => dispatch(changeEditorNotes(date, text))}
      />
      <ReportList log={log} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
  totals: { gap: SPACING.sm, padding: SPACING.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexGrow: 1, alignItems: 'center' },
});
