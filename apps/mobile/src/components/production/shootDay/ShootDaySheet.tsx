import {
  countTakesAboveFrameRate,
  FRAME_RATES,
  getShootDay,
  parseSequenceNumber,
  toAsciiDigits,
} from '@fanoos/screenplay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { editScript } from '../../../stores/openScript/editThunks';
import { selectProductionData, selectScript } from '../../../stores/openScript/openScriptSelectors';
import { selectShootDate } from '../../../stores/production/deskSelectors';
import { startShootDay } from '../../../stores/production/deskThunks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { FieldError } from '../../ui/FieldError';
import { SectionLabel } from '../../ui/SectionLabel';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { ShootDateField } from './ShootDateField';

const FRAME_RATE_OPTIONS = FRAME_RATES.map(rate => ({ value: rate, label: String(rate) }));

export function ShootDaySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['production', 'common']);
  const dispatch = useAppDispatch();
  const data = useAppSelector(selectProductionData);
  const savedFrameRate = useAppSelector(state => selectScript(state).frameRate);
  const [date, setDate] = useState(useAppSelector(selectShootDate));
  const [frameRate, setFrameRate] = useState(savedFrameRate);
  // Until one is typed, the number follows the chosen date.
  const [typedNumber, setTypedNumber] = useState<string | null>(null);
  const shootDay = getShootDay(data, date);
  const numberText = typedNumber ?? String(shootDay.dayNumber);
  const dayNumber = parseSequenceNumber(numberText);
  const changesFrameRate = frameRate !== savedFrameRate;
  const conflictCount = changesFrameRate ? countTakesAboveFrameRate(data.takes, frameRate) : 0;

  const saveDay = (): void => {
    if (dayNumber === null) return;
    if (changesFrameRate) dispatch(editScript({ frameRate }));
    dispatch(startShootDay({ ...shootDay, dayNumber }));
    onClose();
  };

  return (
    <Sheet title={t('day.title')} onClose={onClose}>
      <ShootDateField date={date} onChange={setDate} />
      <TextField
        selectTextOnFocus
        keyboardType="number-pad"
        variant="numeric"
        label={t('day.number')}
        value={numberText}
        normalizeText={toAsciiDigits}
        onChangeText={setTypedNumber}
        error={dayNumber === null ? t('errors.invalidNumber') : null}
      />
      <View style={styles.field}>
        <SectionLabel>{t('day.frameRate')}</SectionLabel>
        <SegmentedControl options={FRAME_RATE_OPTIONS} value={frameRate} onChange={setFrameRate} />
        {conflictCount > 0 ? (
          <FieldError message={t('day.frameRateConflict', { total: conflictCount })} />
        ) : (
          <AppText variant="caption" color="secondaryText">
            {t('day.frameRateHint')}
          </AppText>
        )}
      </View>
      <ButtonRow>
        <Button variant="secondary" label={t('common:actions.cancel')} onPress={onClose} />
        <Button
          label={t('common:actions.save')}
          isDisabled={dayNumber === null || conflictCount > 0}
          onPress={saveDay}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
