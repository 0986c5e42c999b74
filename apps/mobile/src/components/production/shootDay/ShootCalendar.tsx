import { RADII, SIZES, SPACING } from '@fanoos/design-tokens';
import { toLocalIsoDate } from '@fanoos/screenplay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../../../hooks/useAppStore';
import { useInterfaceLanguage } from '../../../hooks/useInterfaceLanguage';
import { formatDate, parseIsoDate } from '../../../i18n/dates';
import { formatFullDate } from '../../../i18n/productionLabels';
import { selectShootDates } from '../../../stores/production/deskSelectors';
import { createStyleHook } from '../../../theme/theme';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { Touchable } from '../../ui/Touchable';
import { addMonths, listMonthWeeks } from './monthGrid';

const DOT_SIZE = 5;

/** Dates are YYYY-MM-DD. */
export interface ShootCalendarProps {
  date: string;
  onChange: (date: string) => void;
}

/** A month with a dot under each of the script's shoot dates. */
export function ShootCalendar({ date, onChange }: ShootCalendarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('production');
  const shootDates = useAppSelector(selectShootDates);
  const [month, setMonth] = useState(parseIsoDate(date));
  const weeks = listMonthWeeks(month, useInterfaceLanguage());

  function renderDay(day: Date): ReactElement {
    const isoDate = toLocalIsoDate(day);
    const isShootDate = shootDates.includes(isoDate);
    const isInMonth = day.getMonth() === month.getMonth();
    return (
      <Touchable
        key={isoDate}
        role="radio"
        aria-label={formatFullDate(isoDate)}
        aria-checked={isoDate === date}
        accessibilityHint={isShootDate ? t('day.title') : undefined}
        onPress={() => onChange(isoDate)}
        style={[styles.day, isoDate === date && styles.selectedDay]}
      >
        <AppText
          variant={isInMonth ? 'bodyStrong' : 'caption'}
          color={isInMonth ? 'primaryText' : 'tertiaryText'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {day.getDate()}
        </AppText>
        {isShootDate && <View style={styles.dot} />}
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          isPlain
          icon="chevron-back"
          label={t('calendar.previous')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText role="heading" variant="bodyStrong" align="center" style={styles.fill}>
          {formatDate(month, { month: 'long', year: 'numeric' })}
        </AppText>
        <IconButton
          isPlain
          icon="chevron-forward"
          label={t('calendar.next')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map(day => (
          <AppText
            key={day.getDay()}
            variant="metadata"
            color="tertiaryText"
            align="center"
            style={styles.fill}
          >
            {formatDate(day, { weekday: 'narrow' })}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  calendar: { padding: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  day: {
    flex: 1,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedDay: { borderColor: colors.accentOutline, backgroundColor: colors.accentTint },
  dot: {
    position: 'absolute',
    bottom: SPACING.xs,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentText,
  },
}));
