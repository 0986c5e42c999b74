import { SPACING } from '@fanoos/design-tokens';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../../hooks/useAppStore';
import { describeShootDay, formatDayAndMonth } from '../../../i18n/productionLabels';
import {
  selectShootDates,
  selectShootDay,
  selectShootDays,
} from '../../../stores/production/deskSelectors';
import { Chip } from '../../ui/Chip';
import type { ShootCalendarProps } from '../shootDay/ShootCalendar';
import { ShootCalendarSheet } from '../shootDay/ShootCalendarSheet';

interface DateChipProps extends ShootCalendarProps {
  label: string;
  isSelected: boolean;
}

const DateChip = memo(function DateChip({
  date,
  onChange,
  ...chipProps
}: DateChipProps): ReactElement {
  return <Chip {...chipProps} role="radio" onPress={() => onChange(date)} />;
});

/** The shoot dates, latest first, after a calendar that offers any date. */
export function LogDatePicker({ date, onChange }: ShootCalendarProps): ReactElement {
  const { t } = useTranslation('production');
  const shootDates = useAppSelector(selectShootDates);
  const storedDays = useAppSelector(selectShootDays);
  const currentDay = useAppSelector(selectShootDay);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const listedDates = [...new Set([...shootDates, currentDay.date, date])].sort().reverse();

  const describeDate = (listedDate: string): string => {
    const shootDay = [currentDay, ...storedDays].find(day => day.date === listedDate);
    return shootDay ? describeShootDay(shootDay) : formatDayAndMonth(listedDate);
  };

  return (
    <View style={styles.row}>
      <Chip
        tone="card"
        icon="calendar-outline"
        label={t('log.pickDate')}
        onPress={() => setIsCalendarOpen(true)}
      />
      <FlatList
        horizontal
        role="radiogroup"
        data={listedDates}
        keyExtractor={listedDate => listedDate}
        windowSize={3}
        contentContainerStyle={styles.row}
        renderItem={({ item: listedDate }) => (
          <DateChip
            date={listedDate}
            label={describeDate(listedDate)}
            isSelected={listedDate === date}
            onChange={onChange}
          />
        )}
      />
      {isCalendarOpen && (
        <ShootCalendarSheet
          title={t('log.pickDate')}
          date={date}
          onChange={onChange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.sm } });
