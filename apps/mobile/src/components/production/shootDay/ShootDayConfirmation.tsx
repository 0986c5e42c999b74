import { SPACING } from '@fanoos/design-tokens';
import { getShootDay, needsShootDayConfirmation, toLocalIsoDate } from '@fanoos/screenplay';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useNow } from '../../../hooks/useNow';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import { describeShootDay } from '../../../i18n/productionLabels';
import { selectDeskSession, selectShootDays } from '../../../stores/production/deskSelectors';
import { confirmShootDate } from '../../../stores/production/deskThunks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { TextLink } from '../../ui/TextLink';

/** Asks for the day after six idle hours. It needs an answer, or takes could go to the wrong day. */
export function ShootDayConfirmation({
  onChooseOtherDay,
}: {
  onChooseOtherDay: () => void;
}): ReactElement | null {
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { shootDate, lastActivityAt } = useAppSelector(selectDeskSession);
  const shootDays = useAppSelector(selectShootDays);
  // Timers stop in the background, so returning from it must also read the clock again.
  useObservable(useServices().lifecycle);
  const now = useNow();
  if (!isFocused || !needsShootDayConfirmation(new Date(lastActivityAt), now)) return null;

  const today = toLocalIsoDate(now);
  return (
    <Dialog>
      <AppText role="heading" variant="sheetTitle">
        {t('day.confirmTitle')}
      </AppText>
      <AppText color="secondaryText">{t('day.confirmMessage')}</AppText>
      <View style={styles.choices}>
        {today !== shootDate && (
          <Button
            label={t('day.start', { day: describeShootDay(getShootDay({ shootDays }, today)) })}
            onPress={() => dispatch(confirmShootDate(today))}
          />
        )}
        <Button
          variant={today === shootDate ? 'primary' : 'secondary'}
          label={t('day.keep', { day: describeShootDay(getShootDay({ shootDays }, shootDate)) })}
          onPress={() => dispatch(confirmShootDate(shootDate))}
        />
        <TextLink label={t('day.chooseOther')} onPress={onChooseOtherDay} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACING.sm } });
