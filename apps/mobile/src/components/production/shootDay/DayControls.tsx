import { SPACING } from '@fanoos/design-tokens';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../../hooks/useAppStore';
import { describeShootDay } from '../../../i18n/productionLabels';
import { selectShootDay } from '../../../stores/production/deskSelectors';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ShootDayConfirmation } from './ShootDayConfirmation';
import { ShootDaySheet } from './ShootDaySheet';

export function DayControls(): ReactElement {
  const { t } = useTranslation('production');
  const navigation = useNavigation();
  const dayName = describeShootDay(useAppSelector(selectShootDay));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.row}>
      <Chip
        icon="chevron-down"
        label={dayName}
        accessibilityLabel={t('day.change', { day: dayName })}
        onPress={() => setIsSheetOpen(true)}
      />
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={t('log.title')}
        onPress={() => navigation.navigate('DailyLog')}
      />
      {isSheetOpen ? (
        <ShootDaySheet onClose={() => setIsSheetOpen(false)} />
      ) : (
        <ShootDayConfirmation onChooseOtherDay={() => setIsSheetOpen(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
