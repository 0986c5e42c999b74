import { RADII, SPACING } from '@fanoos/design-tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { TextLink } from '../ui/TextLink';

const INITIAL_BAR_COUNT = 8;
const ADDED_BAR_COUNT = 40;
const BAR_HEIGHT = 8;

export interface Bar {
  label: string;
  value: number;
  /** Replaces the bare number. */
  valueText?: string;
  /** A figure to compare with, drawn in a neutral colour. */
  isReference?: boolean;
}

interface BarChartProps {
  title: string;
  bars: readonly Bar[];
  footnote?: string;
}

/** Horizontal bars scaled to the largest value. Draws nothing without bars. */
export function BarChart({ title, bars, footnote }: BarChartProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('statistics');
  const [shownCount, setShownCount] = useState(INITIAL_BAR_COUNT);
  if (bars.length === 0) return null;
  const maxValue = bars.reduce((maximum, bar) => Math.max(maximum, bar.value), 1);

  return (
    <Card>
      <AppText role="heading" variant="rowTitle">
        {title}
      </AppText>
      {bars.slice(0, shownCount).map(({ label, value, valueText = String(value), isReference }) => (
        <View key={label} accessible aria-label={`${label}: ${valueText}`} style={styles.bar}>
          <View style={styles.labels}>
            <AppText
              variant="caption"
              color={isReference ? 'secondaryText' : 'primaryText'}
              numberOfLines={2}
              style={styles.label}
            >
              {label}
            </AppText>
            <AppText variant="metadata" color="secondaryText">
              {valueText}
            </AppText>
          </View>
          <View style={styles.track}>
            <View
              style={[
                styles.fill,
                isReference && styles.referenceFill,
                { width: `${(100 * value) / maxValue}%` },
              ]}
            />
          </View>
        </View>
      ))}
      {bars.length > shownCount && (
        <TextLink
          label={t('showMore')}
          onPress={() => setShownCount(shownCount + ADDED_BAR_COUNT)}
        />
      )}
      {footnote !== undefined && (
        <AppText variant="caption" color="tertiaryText">
          {footnote}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { gap: SPACING.xs },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  track: {
    flexDirection: 'row',
    height: BAR_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlBackground,
  },
  fill: { minWidth: BAR_HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.accentFill },
  referenceFill: { backgroundColor: colors.tertiaryText, opacity: 0.45 },
}));
